import type { Route } from "../model";
import type { RouteRequest } from "../proxy";
import type { Evaluator } from "./objectives/objective";
import { assessCandidates, type Assessment } from "./pruning";
import { MAX_RESULT_COUNT } from "./ranking";
import { MAX_CONCURRENT_CALLS } from "./requests/busyBackoff";
import { resolveRoute, type RouteCache, type RouteCall } from "./routeCall";

interface SchedulerOptions {
  /** One per candidate, best estimate first. */
  evaluators: readonly Evaluator[];
  /** Read for routes that are already known, and filled with those fetched. */
  cache: RouteCache;
  /** Resolves with null when the call failed but the run continues. */
  fetchRoute: (request: RouteRequest) => Promise<Route | null>;
  now: () => number;
  onProgress: (assessment: Assessment) => void;
}

/**
 * Orders the required calls for sending. The five best estimates send all their calls at once, to
 * establish a cutoff score early. Any other candidate sends one call at a time, because each
 * response may prune it; its further calls only fill capacity that would be idle.
 */
function orderCalls(requiredCalls: readonly RouteCall[][]): RouteCall[] {
  const leading = requiredCalls.slice(0, MAX_RESULT_COUNT);
  const trailing = requiredCalls.slice(MAX_RESULT_COUNT);
  return [...leading, ...trailing.map((calls) => calls.slice(0, 1)), ...trailing].flat();
}

/** Fetches routes, six at a time, until no further call can change the top five. */
export async function checkCandidates(options: SchedulerOptions): Promise<Assessment> {
  const { evaluators, cache, fetchRoute, now, onProgress } = options;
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
    const getRoute = (call: RouteCall) => resolveRoute(call, cache, nowMs);
    const evaluations = evaluators.map((evaluate) => evaluate(getRoute));
    const assessment = assessCandidates(evaluations, failedKeys);
    onProgress(assessment);

    const calls = orderCalls(assessment.requiredCalls);
    if (calls.length === 0) return assessment;
    for (const call of calls) {
      if (callsInFlight.size === MAX_CONCURRENT_CALLS) break;
      if (!callsInFlight.has(call.key)) callsInFlight.set(call.key, sendCall(call));
    }
    await Promise.race(callsInFlight.values());
  }
}
