import {
  calculateDistanceMeters,
  DRIVING_LEG_MODE,
  formatIsoTime,
  MINUTE_MS,
  roundTimeUp,
  WALKING_LEG_MODE,
  type FoundRoute,
  type Leg,
  type RouteRequest,
} from "@evenway/core";

const MAX_DIRECT_WALK_METERS = 100;
const WALKING_METERS_PER_MINUTE = 80;

/** The request time as a whole minute, rounded so that a route that meets it meets the request. */
export function getBoundTimeMs({ time, timing }: RouteRequest): number {
  const timeMs = Date.parse(time);
  return timing === "arriveBy" ? timeMs - (timeMs % MINUTE_MS) : roundTimeUp(timeMs, MINUTE_MS);
}

/** A route with no timetable, which starts or ends at the request time. */
export function createDirectRoute(
  request: RouteRequest,
  mode: typeof WALKING_LEG_MODE | typeof DRIVING_LEG_MODE,
  minutes: number,
): FoundRoute {
  const durationMs = minutes * MINUTE_MS;
  const departureMs = getBoundTimeMs(request) - (request.timing === "arriveBy" ? durationMs : 0);
  const totals = {
    minutes,
    walkMinutes: mode === WALKING_LEG_MODE ? minutes : 0,
    departureTime: formatIsoTime(departureMs),
    arrivalTime: formatIsoTime(departureMs + durationMs),
  };
  const leg: Leg = {
    ...totals,
    mode,
    lineId: null,
    lineName: null,
    fromName: "",
    toName: "",
    departureStopId: null,
    arrivalStopId: null,
    direction: null,
    towards: null,
    stops: [],
    disruptions: [],
  };
  const legs = minutes > 0 ? [leg] : [];
  return { ...totals, status: "ok", changes: 0, legs, isAccessConfirmed: true };
}

/** Returns the route between equal or adjacent endpoints, which needs no provider call. */
export function findTrivialRoute(request: RouteRequest): FoundRoute | null {
  const { origin, destination, mode } = request;
  const isSameStop = origin.stopId !== null && origin.stopId === destination.stopId;
  const distanceMeters = isSameStop ? 0 : calculateDistanceMeters(origin, destination);
  if (distanceMeters > (mode === "transit" ? MAX_DIRECT_WALK_METERS : 0)) return null;
  const minutes = Math.ceil(distanceMeters / WALKING_METERS_PER_MINUTE);
  return createDirectRoute(request, WALKING_LEG_MODE, minutes);
}
