import {
  CHARING_CROSS,
  formatIsoTime,
  isInServiceArea,
  MINUTE_MS,
  NO_ROUTE,
  type Coordinates,
  type RouteRequest,
} from "@evenway/core";
import { toNormalised as normalizePostcode } from "postcode";
import { createCallQueue } from "../proxy/createCallQueue";
import { createRateLimiter } from "../proxy/createRateLimiter";
import { findTrivialRoute, getBoundTimeMs } from "../proxy/directRoutes";
import { fetchProviderResponse, type ProviderSettings } from "../proxy/fetchProviderResponse";
import type { ProxyLimits, RateLimit } from "../proxy/limits";
import type { RoadProvider } from "../proxy/RoadProvider";
import { parseAddressResponse } from "./parseAddressResponse";
import { parseDrivingResponse } from "./parseDrivingResponse";
import { isNoRouteResponse, readSuccessBody } from "./tomtomErrors";

/** TomTom refuses a past time, and a nearer one could pass while the call is queued. */
const MIN_LEAD_MS = MINUTE_MS;

const ROUTE_QUERY = {
  travelMode: "car",
  routeType: "fastest",
  traffic: "true",
  routeRepresentation: "summaryOnly",
};

const SEARCH_QUERY = {
  typeahead: "true",
  limit: "8",
  countrySet: "GB",
  language: "en-GB",
  geobias: `point:${CHARING_CROSS.lat},${CHARING_CROSS.lon}`,
  // The result for a postcode has the type "Street", so it needs the index "Str".
  extendedPostalCodesFor: "PAD,Addr,POI,Str",
};

function formatPoint({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

/** With no timing parameter, TomTom routes for the current traffic. */
function createTimingQuery(request: RouteRequest, nowMs: number): Record<string, string> {
  const timeMs = getBoundTimeMs(request);
  if (timeMs - nowMs <= MIN_LEAD_MS) return {};
  const name = request.timing === "arriveBy" ? "arriveAt" : "departAt";
  return { [name]: formatIsoTime(timeMs).replace(".000Z", "Z") };
}

/** Gives every spelling of a postcode the same text, and drops characters that URLs cannot hold. */
function normalizeQuery(query: string): string {
  const text = query.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim();
  return normalizePostcode(text) ?? text;
}

/** TomTom's terms forbid a cache that users share, so every call reaches the provider. */
export function createTomtomProvider(
  { baseUrl, key }: ProviderSettings,
  limits: ProxyLimits,
  getCurrentTimeMs: () => number,
): RoadProvider {
  function createApiClient(dailyLimit: RateLimit) {
    const waitForQuota = createCallQueue(limits.tomtomCallsPerApi, limits.maxQueueWaitMs);
    const countDailyCall = createRateLimiter(dailyLimit, "providerRejected");
    const timeoutMs = limits.requestTimeoutMs;
    return async (path: string, query: Record<string, string>, signal: AbortSignal) => {
      await waitForQuota(signal);
      await countDailyCall("all");
      const queryWithKey = { key: key.trim(), ...query };
      return fetchProviderResponse({ baseUrl, path, query: queryWithKey, timeoutMs }, signal);
    };
  }
  const fetchRouting = createApiClient(limits.tomtomDailyRoutes);
  const fetchSearch = createApiClient(limits.tomtomDailySearches);

  return {
    async fetchRoute(request, signal) {
      const trivialRoute = findTrivialRoute(request);
      if (trivialRoute) return trivialRoute;
      const points = [request.origin, request.destination].map(formatPoint).join(":");
      const query = { ...ROUTE_QUERY, ...createTimingQuery(request, getCurrentTimeMs()) };
      const response = await fetchRouting(
        `/routing/1/calculateRoute/${points}/json`,
        query,
        signal,
      );
      if (isNoRouteResponse(response)) return NO_ROUTE;
      return parseDrivingResponse(readSuccessBody(response), request);
    },

    async searchAddresses(query, signal) {
      const path = `/search/2/search/${encodeURIComponent(normalizeQuery(query))}.json`;
      const response = await fetchSearch(path, SEARCH_QUERY, signal);
      // `geobias` only ranks, and a shortcut takes the first result.
      return parseAddressResponse(readSuccessBody(response)).sort(
        (first, second) => Number(isInServiceArea(second)) - Number(isInServiceArea(first)),
      );
    },
  };
}
