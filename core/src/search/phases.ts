import type { Place, Plan, SearchRun, Station } from "../model";
import type { JourneyClient } from "../proxy";
import { MINUTE_MS, roundTimeUp } from "../time";
import { applyCurrentLocation, usesCurrentLocation } from "./currentLocation";
import { createObjective } from "./objectives/createObjective";
import type { Evaluator } from "./objectives/objective";
import { findPlanProblem } from "./planProblem";
import type { Assessment } from "./pruning";
import type { CallSender } from "./requests/requestPolicy";
import type { RouteCache } from "./routeCall";
import { checkCandidates } from "./scheduler";
import { SearchFailure } from "./SearchFailure";
import { selectCandidates } from "./selection";

export interface SearchDependencies {
  client: Pick<JourneyClient, "listCandidates" | "fetchRoute">;
  now: () => number;
  /** Rejects with a `LocationError`. */
  locate: () => Promise<Place>;
}

/** What the phases of one run share. */
export interface RunContext extends SearchDependencies {
  sendCall: CallSender;
  publish: (changes: Partial<SearchRun>) => void;
}

/** The input of the routing phase. It outlives a run, so that a retry keeps the fetched routes. */
export interface PreparedSearch {
  /** The time to depart at or arrive by. */
  timeMs: number;
  /** Best estimate first. */
  stations: Station[];
  evaluate: Evaluator;
  cache: RouteCache;
}

function assertPlanValid(plan: Plan, nowMs: number): void {
  const problem = findPlanProblem(plan, nowMs);
  if (problem) throw new SearchFailure(problem);
}

function getSearchTimeMs({ timing, time }: Plan, nowMs: number): number {
  return timing === "now" || time === null ? roundTimeUp(nowMs, MINUTE_MS) : Date.parse(time);
}

/** Runs the "locating" and "listing" phases of a plan that has passed `findPlanProblem`. */
export async function prepareSearch(
  submittedPlan: Plan,
  { client, now, locate, sendCall, publish }: RunContext,
): Promise<PreparedSearch> {
  const submitMs = now();
  const timeMs = getSearchTimeMs(submittedPlan, submitMs);
  let plan = submittedPlan;
  if (usesCurrentLocation(plan)) {
    publish({ state: "locating" });
    plan = applyCurrentLocation(plan, await locate());
    assertPlanValid(plan, submitMs);
  }

  publish({ state: "listing", plan });
  const objective = createObjective(plan, timeMs);
  const { area, candidates } = await selectCandidates(objective, async (request) => {
    const stations = await sendCall((signal) => client.listCandidates(request, signal));
    if (!stations) throw new SearchFailure({ code: "journeyDataUnreachable" });
    return stations;
  });
  publish({ area });

  return {
    timeMs,
    stations: candidates.map(({ station }) => station),
    evaluate: objective.createEvaluator(candidates),
    cache: new Map(),
  };
}

/** Runs the "routing" phase. It publishes its progress once at first, then whenever that rises. */
export async function routeCandidates(
  { stations, evaluate, cache }: PreparedSearch,
  { client, now, sendCall, publish }: RunContext,
): Promise<Assessment> {
  let candidates = stations.map((candidate) => ({ candidate, isChecked: false }));
  let publishedCount: number | null = null;

  function publishProgress({ results, openCandidates }: Assessment): void {
    // A candidate stays checked even if an expired route reopens it, so the count never falls.
    candidates = candidates.map((progress, index) =>
      progress.isChecked || openCandidates.has(index) ? progress : { ...progress, isChecked: true },
    );
    const checked = candidates.filter(({ isChecked }) => isChecked).length;
    if (checked === publishedCount) return;
    publishedCount = checked;
    publish({ state: "routing", checked, total: candidates.length, candidates, results });
  }

  return checkCandidates({
    evaluate,
    cache,
    fetchRoute: (request) => sendCall((signal) => client.fetchRoute(request, signal)),
    now,
    onProgress: publishProgress,
  });
}
