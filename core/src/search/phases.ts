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
  candidates: { station: Station; evaluate: Evaluator }[];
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
    candidates: candidates.map(({ estimatedMinutes, ...station }) => ({
      station,
      evaluate: objective.createEvaluator(station, estimatedMinutes),
    })),
    cache: new Map(),
  };
}

/** Runs the "routing" phase. It publishes its progress once at first, then whenever that rises. */
export async function routeCandidates(
  { candidates, cache }: PreparedSearch,
  { client, now, sendCall, publish }: RunContext,
): Promise<Assessment> {
  const checkedIndexes = new Set<number>();
  let publishedCount: number | null = null;

  function publishProgress({ results, requiredCalls }: Assessment): void {
    requiredCalls.forEach((calls, index) => {
      if (calls.length === 0) checkedIndexes.add(index);
    });
    if (checkedIndexes.size === publishedCount) return;
    publishedCount = checkedIndexes.size;
    publish({
      state: "routing",
      error: null,
      failedCount: 0,
      checked: checkedIndexes.size,
      total: candidates.length,
      results,
      candidates: candidates.map(({ station }, index) => ({
        candidate: station,
        isChecked: checkedIndexes.has(index),
      })),
    });
  }

  return checkCandidates({
    evaluators: candidates.map(({ evaluate }) => evaluate),
    cache,
    fetchRoute: (request) => sendCall((signal) => client.fetchRoute(request, signal)),
    now,
    onProgress: publishProgress,
  });
}
