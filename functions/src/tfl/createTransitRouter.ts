import {
  formatLondonDateTime,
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

function createJourneyQuery(request: RouteRequest): Record<string, string> {
  const digits = formatLondonDateTime(getBoundTimeMs(request)).replace(/\D/g, "");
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

  async function fetchJourney(request: RouteRequest, signal: AbortSignal): Promise<Route> {
    const query = createJourneyQuery(request);
    const path = formatJourneyPath(request, 0);
    const movedPath = formatJourneyPath(request, RETRY_LATITUDE_OFFSET);
    let result = await fetchTfl(path, query, signal);
    if (result.isRefused && result.status === 404 && movedPath !== path) {
      result = await fetchTfl(movedPath, query, signal);
    }
    return result.isRefused ? NO_ROUTE : parseJourneyResponse(result.body, request);
  }

  return async (clientRequest, signal) => {
    const request = {
      ...clientRequest,
      origin: await resolveEndpoint(clientRequest.origin),
      destination: await resolveEndpoint(clientRequest.destination),
    };
    // The instant is in the key because the query is ambiguous in the repeated autumn hour.
    const keyParts = [formatJourneyPath(request, 0), createJourneyQuery(request), request.time];
    return (
      findTrivialRoute(request) ??
      loadCachedRoute(
        JSON.stringify(keyParts),
        (sharedSignal) => fetchJourney(request, sharedSignal),
        signal,
      )
    );
  };
}
