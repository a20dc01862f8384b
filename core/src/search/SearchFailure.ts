import type { SearchError } from "../model";

/** Ends a run in the "failed" state, with `reason` as its error. */
export class SearchFailure extends Error {
  override readonly name = "SearchFailure";

  constructor(readonly reason: SearchError) {
    super(`The search failed with code ${reason.code}`);
  }
}
