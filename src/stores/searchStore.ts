import {
  createSearch,
  formatIsoTime,
  type CompletedSearch,
  type JourneyClient,
  type Place,
  type Plan,
  type SearchRun,
} from "@evenway/core";
import { createStore } from "zustand";

interface SearchStoreDependencies {
  client: JourneyClient;
  locate: () => Promise<Place>;
  onComplete: (search: CompletedSearch) => void;
}

interface SearchState {
  run: SearchRun | null;
  /** Cancels the previous search, whose later updates are ignored. */
  startSearch: (plan: Plan) => void;
  cancelSearch: () => void;
  retrySearch: () => void;
  setPaused: (isPaused: boolean) => void;
}

function summarizeRun({ plan, results, total, failedCount }: SearchRun): CompletedSearch {
  return {
    plan,
    results,
    candidateCount: total,
    failedCount,
    checkedAt: formatIsoTime(Date.now()),
  };
}

export function createSearchStore({ client, locate, onComplete }: SearchStoreDependencies) {
  let search: ReturnType<typeof createSearch> | null = null;

  return createStore<SearchState>((set) => ({
    run: null,
    startSearch: (plan) => {
      search?.cancel();
      search = createSearch(plan, { client, locate, now: () => Date.now() }, (run) => {
        if (run.state === "done") onComplete(summarizeRun(run));
        set({ run });
      });
      search.start();
    },
    cancelSearch: () => search?.cancel(),
    retrySearch: () => search?.retry(),
    setPaused: (isPaused) => (isPaused ? search?.pause() : search?.resume()),
  }));
}
