import type { RouteCall } from "../routeCall";
import type { ScoredRoute } from "../score";
import type { RouteLookup } from "./objective";

/** One person's journey to one candidate. */
export interface Trip {
  personId: string;
  call: RouteCall;
  estimatedMinutes: number;
}

export type RoutePredictor = (trip: Trip) => ScoredRoute;

const EMPTY_TOTALS = { routeCount: 0, errorMinutes: 0, walkMinutes: 0, changes: 0 };

/**
 * Corrects each person's estimates by the mean of their known routes. Much of the estimate's error
 * is constant per person: a sparse timetable, a long walk to the station, access needs or traffic.
 */
export function createRoutePredictor(
  trips: readonly Trip[],
  getRoute: RouteLookup,
): RoutePredictor {
  const totalsByPersonId = new Map<string, typeof EMPTY_TOTALS>();
  for (const { personId, call, estimatedMinutes } of trips) {
    const route = getRoute(call);
    if (!route || route.status === "noRoute") continue;
    const totals = totalsByPersonId.get(personId) ?? EMPTY_TOTALS;
    totalsByPersonId.set(personId, {
      routeCount: totals.routeCount + 1,
      errorMinutes: totals.errorMinutes + route.minutes - estimatedMinutes,
      walkMinutes: totals.walkMinutes + route.walkMinutes,
      changes: totals.changes + route.changes,
    });
  }

  return ({ personId, estimatedMinutes }) => {
    const totals = totalsByPersonId.get(personId) ?? EMPTY_TOTALS;
    const divisor = Math.max(totals.routeCount, 1);
    return {
      minutes: estimatedMinutes + totals.errorMinutes / divisor,
      walkMinutes: totals.walkMinutes / divisor,
      changes: totals.changes / divisor,
    };
  };
}
