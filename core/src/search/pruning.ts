import type { MeetingResult } from "../model";
import type { Evaluation } from "./objectives/objective";
import { MAX_RESULT_COUNT, rankResults } from "./ranking";
import type { RouteCall } from "./routeCall";

export interface Assessment {
  /** The top five among the complete candidates. */
  results: MeetingResult[];
  /** Per candidate, the calls that it still needs. A candidate that needs none is checked. */
  requiredCalls: RouteCall[][];
  /** Candidates that could be in the top five, but lack a route because its call failed. */
  failedCount: number;
}

/**
 * Decides which calls can still change the top five. A candidate is pruned only when its bound is
 * strictly above the fifth-best score, because an equal score can win the tie-break.
 */
export function assessCandidates(
  evaluations: readonly Evaluation[],
  failedKeys: ReadonlySet<string>,
): Assessment {
  const results = rankResults(
    evaluations.flatMap((evaluation) =>
      evaluation.status === "complete" ? evaluation.result : [],
    ),
  );
  const cutoffScore = results[MAX_RESULT_COUNT - 1]?.score ?? Infinity;

  let failedCount = 0;
  const requiredCalls = evaluations.map((evaluation) => {
    if (evaluation.status !== "incomplete" || evaluation.scoreBound > cutoffScore) return [];
    // The other routes of a candidate with a failed call are still fetched: they may prune it.
    const calls = evaluation.missingCalls.filter(({ key }) => !failedKeys.has(key));
    if (calls.length === 0) failedCount += 1;
    return calls;
  });
  return { results, requiredCalls, failedCount };
}
