import { hasAccessNeeds, NO_ACCESS_FLAGS, NO_ROUTE, type Person, type Route } from "../model";
import type { RouteEndpoint, RouteRequest } from "../proxy";
import { HOUR_MS } from "../time";

const MAX_EARLY_ARRIVAL_MS = HOUR_MS;

export type Schedule = Pick<RouteRequest, "timing" | "time">;

export interface RouteCall {
  /** Equal for identical requests, which share one call. */
  key: string;
  request: RouteRequest;
}

/** Fetched routes by `RouteCall.key`. */
export type RouteCache = Map<string, Route>;

function pickEndpoint({ lat, lon, stopId }: RouteEndpoint): RouteEndpoint {
  return { lat, lon, stopId };
}

export function createRouteCall(
  person: Person,
  origin: RouteEndpoint,
  destination: RouteEndpoint,
  { timing, time }: Schedule,
): RouteCall {
  const { stepFree, noStairs, noEscalators } = hasAccessNeeds(person) ? person : NO_ACCESS_FLAGS;
  const request = {
    origin: pickEndpoint(origin),
    destination: pickEndpoint(destination),
    mode: person.mode,
    timing,
    time,
    stepFree,
    noStairs,
    noEscalators,
  };
  return { key: JSON.stringify(request), request };
}

function createEmptyRoute(time: string): Route {
  return {
    status: "ok",
    minutes: 0,
    walkMinutes: 0,
    changes: 0,
    legs: [],
    departureTime: time,
    arrivalTime: time,
    isAccessConfirmed: true,
  };
}

function isRouteUsable(route: Route, request: RouteRequest, nowMs: number): boolean {
  if (route.status === "noRoute") return false;
  if (route.status === "accessUnmet" && hasAccessNeeds(request)) return false;
  if (request.timing !== "arriveBy") return true;
  const earlyMs = Date.parse(request.time) - Date.parse(route.arrivalTime);
  return (
    Date.parse(route.departureTime) >= nowMs && earlyMs >= 0 && earlyMs <= MAX_EARLY_ARRIVAL_MS
  );
}

/**
 * Returns the route of a call, `NO_ROUTE` if the person cannot use it at `nowMs`, or undefined if
 * it has yet to be fetched. A trip from a station to itself needs no call.
 */
export function resolveRoute(
  { key, request }: RouteCall,
  cache: RouteCache,
  nowMs: number,
): Route | undefined {
  const { origin, destination, time } = request;
  if (origin.stopId !== null && origin.stopId === destination.stopId) return createEmptyRoute(time);
  const route = cache.get(key);
  return route && (isRouteUsable(route, request, nowMs) ? route : NO_ROUTE);
}
