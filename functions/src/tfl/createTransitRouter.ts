import {
  formatLondonDateTime,
  HOUR_MS,
  listLondonInstants,
  MINUTE_MS,
  NO_ROUTE,
  type Route,
  type RouteEndpoint,
  type RouteRequest,
} from "@evenway/core";
import { createCallCache } from "../proxy/createCallCache";
import { findTrivialRoute, getBoundTimeMs } from "../proxy/directRoutes";
import type { GetStationDirectory } from "../stations/createStationDirectory";
import { formatAccessPreference } from "./accessibility";
import type { TflClient } from "./createTflClient";
import { parseJourneyResponse } from "./parseJourneyResponse";

/** About 50 m north. TfL finds no journey from some exact points, such as station centres. */
const RETRY_LATITUDE_OFFSET = 0.00045;

function createJourneyQuery(request: RouteRequest, timeMs: number): Record<string, string> {
  const digits = formatLondonDateTime(timeMs).replace(/\D/g, "");
  const accessibilityPreference = formatAccessPreference(request);
  return {
    date: digits.slice(0, 8),
    time: digits.slice(8, 12),
    timeIs: request.timing === "arriveBy" ? "Arriving" : "Departing",
    journeyPreference: "LeastTime",
    calcOneDirection: "true",
    nationalSearch: "true",
    ...(accessibilityPreference && { accessibilityPreference }),
  };
}

/**
 * Lists the times to ask TfL for, until one gives a route. TfL can read a time in the repeated
 * autumn hour as its other occurrence, so the nearest permitted minute outside that hour follows.
 */
function listQueryTimes(request: RouteRequest): number[] {
  const boundMs = getBoundTimeMs(request);
  const [firstMs, secondMs] = listLondonInstants(formatLondonDateTime(boundMs));
  if (secondMs === undefined) return [boundMs];
  const startMs = firstMs - (firstMs % HOUR_MS);
  return [boundMs, request.timing === "arriveBy" ? startMs - MINUTE_MS : startMs + 2 * HOUR_MS];
}

function formatJourneyPath({ origin, destination }: RouteRequest, latitudeOffset: number): string {
  const formatEndpoint = ({ stopId, lat, lon }: RouteEndpoint) =>
    stopId ?? `${(lat + latitudeOffset).toFixed(6)},${lon.toFixed(6)}`;
  return `/Journey/JourneyResults/${formatEndpoint(origin)}/to/${formatEndpoint(destination)}`;
}

export function createTransitRouter(
  fetchTfl: TflClient,
  getDirectory: GetStationDirectory,
  cacheTtlMs: number,
): (request: RouteRequest, signal: AbortSignal) => Promise<Route> {
  const loadCachedRoute = createCallCache<Route>(cacheTtlMs);

  /** Replaces `stopId` with an id that the planner accepts, or with null for an unknown stop. */
  async function resolveEndpoint(endpoint: RouteEndpoint): Promise<RouteEndpoint> {
    if (endpoint.stopId === null) return endpoint;
    const station = (await getDirectory()).stationsByStopId.get(endpoint.stopId);
    return { ...endpoint, stopId: station?.icsCode ?? station?.stopPoints[0]?.id ?? null };
  }

  async function fetchJourney(request: RouteRequest, timeMs: number, signal: AbortSignal) {
    const query = createJourneyQuery(request, timeMs);
    const path = formatJourneyPath(request, 0);
    const movedPath = formatJourneyPath(request, RETRY_LATITUDE_OFFSET);
    let result = await fetchTfl(path, query, signal);
    if (result.isRefused && result.status === 404 && movedPath !== path) {
      result = await fetchTfl(movedPath, query, signal);
    }
    return result.isRefused ? NO_ROUTE : parseJourneyResponse(result.body, request);
  }

  async function fetchRoute(request: RouteRequest, signal: AbortSignal): Promise<Route> {
    for (const timeMs of listQueryTimes(request)) {
      const route = await fetchJourney(request, timeMs, signal);
      if (route.status !== "noRoute") return route;
    }
    return NO_ROUTE;
  }

  return async (clientRequest, signal) => {
    const request = {
      ...clientRequest,
      origin: await resolveEndpoint(clientRequest.origin),
      destination: await resolveEndpoint(clientRequest.destination),
    };
    const trivialRoute = findTrivialRoute(request);
    if (trivialRoute) return trivialRoute;
    const boundMs = getBoundTimeMs(request);
    // The instant is in the key because the query is ambiguous in the repeated autumn hour.
    const keyParts = [formatJourneyPath(request, 0), createJourneyQuery(request, boundMs), boundMs];
    const loadRoute = (sharedSignal: AbortSignal) => fetchRoute(request, sharedSignal);
    return loadCachedRoute(JSON.stringify(keyParts), loadRoute, signal);
  };
}
