import type { Route } from "../model";
import type { RouteRequest } from "../proxy";
import type { Evaluator } from "./objectives/objective";
import { assessCandidates, type Assessment } from "./pruning";
import { MAX_RESULT_COUNT } from "./ranking";
import { MAX_CONCURRENT_CALLS } from "./requests/busyBackoff";
import { resolveRoute, type RouteCache, type RouteCall } from "./routeCall";

interface SchedulerOptions {
  evaluate: Evaluator;
  /** Read for routes that are already known, and filled with those fetched. */
  cache: RouteCache;
  /** Resolves with null when the call failed but the run continues. */
  fetchRoute: (request: RouteRequest) => Promise<Route | null>;
  now: () => number;
  onProgress: (assessment: Assessment) => void;
}

/**
 * Orders the calls of the open candidates, best predicted score first. Until there are five
 * results, the leading candidates send all their calls at once, to establish a cutoff score early.
 * Any other candidate sends one call at a time, because each response may prune it. Capacity that
 * is still idle goes to the calls that pruning is not predicted to save.
 */
function orderCalls({ results, cutoffScore, openCandidates }: Assessment): RouteCall[] {
  const callLists = [...openCandidates.values()]
    .sort((first, second) => first.predictedScore - second.predictedScore)
    .map(({ missingCalls }) => missingCalls);
  const leadingCalls = callLists.slice(0, MAX_RESULT_COUNT - results.length).flat();
  const nextCalls = callLists.flatMap((calls) => calls.slice(0, 1));
  const likelyCalls = callLists
    .flat()
    .filter(({ predictedBound }) => predictedBound <= cutoffScore);
  return [...leadingCalls, ...nextCalls, ...likelyCalls].map(({ call }) => call);
}

/** Fetches routes, six at a time, until no further call can change the top five. */
export async function checkCandidates(options: SchedulerOptions): Promise<Assessment> {
  const { evaluate, cache, fetchRoute, now, onProgress } = options;
  const callsInFlight = new Map<string, Promise<void>>();
  const failedKeys = new Set<string>();

  async function sendCall({ key, request }: RouteCall): Promise<void> {
    const route = await fetchRoute(request);
    if (route) cache.set(key, route);
    else failedKeys.add(key);
    callsInFlight.delete(key);
  }

  for (;;) {
    // Every candidate is evaluated afresh: under "arriveBy", a route expires when its start passes.
    const nowMs = now();
    const evaluations = evaluate((call) => resolveRoute(call, cache, nowMs));
    const assessment = assessCandidates(evaluations, failedKeys);
    onProgress(assessment);
    if (assessment.openCandidates.size === 0) return assessment;

    for (const call of orderCalls(assessment)) {
      if (callsInFlight.size === MAX_CONCURRENT_CALLS) break;
      if (!callsInFlight.has(call.key)) callsInFlight.set(call.key, sendCall(call));
    }
    await Promise.race(callsInFlight.values());
  }
}
