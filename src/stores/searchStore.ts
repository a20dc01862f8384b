import {
  createSearch,
  formatIsoTime,
  MINUTE_MS,
  type CompletedSearch,
  type JourneyClient,
  type Place,
  type Plan,
  type SearchRun,
} from "@evenway/core";
import { createStore } from "zustand";

/** After a longer pause, the routes of a "now" search would depart in the past. */
const MAX_PAUSE_MS = 2 * MINUTE_MS;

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
  pauseSearch: () => void;
  /** Continues the search, or starts it again if its departure time is out of date. */
  resumeSearch: () => void;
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

function isRunningForNow({ state, plan }: SearchRun): boolean {
  return plan.timing === "now" && ["locating", "listing", "routing"].includes(state);
}

export function createSearchStore({ client, locate, onComplete }: SearchStoreDependencies) {
  let search: ReturnType<typeof createSearch> | null = null;
  let pausedAtMs = Infinity;

  return createStore<SearchState>((set, get) => ({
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
    pauseSearch: () => {
      pausedAtMs = Date.now();
      search?.pause();
    },
    resumeSearch: () => {
      const { run, startSearch } = get();
      const isOutdated = Date.now() - pausedAtMs > MAX_PAUSE_MS;
      if (isOutdated && run && isRunningForNow(run)) startSearch(run.plan);
      else search?.resume();
    },
  }));
}
