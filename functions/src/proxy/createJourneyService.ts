import {
  isInServiceArea,
  ProxyError,
  SERVICE_AREA_RADIUS_METERS,
  type Coordinates,
  type JourneyClient,
} from "@evenway/core";
import { createDirectoryLoader } from "../stations/createDirectoryLoader";
import type { IndexStorage } from "../stations/indexStorage";
import { createArrivalsFinder } from "../tfl/createArrivalsFinder";
import { createTflClient } from "../tfl/createTflClient";
import { createTransitRouter } from "../tfl/createTransitRouter";
import { createTomtomProvider } from "../tomtom/createTomtomProvider";
import { runWithTimeout } from "./cancellation";
import type { ProviderSettings } from "./fetchProviderResponse";
import type { ProxyLimits } from "./limits";
import { describeError, type Logger } from "./logger";

export interface ProxyDependencies {
  tfl: ProviderSettings;
  tomtom: ProviderSettings;
  limits: ProxyLimits;
  indexStorage: IndexStorage;
  logger: Logger;
  getCurrentTimeMs: () => number;
}

function assertInServiceArea(points: Coordinates[]): void {
  if (points.every(isInServiceArea)) return;
  const message = `A point is over ${SERVICE_AREA_RADIUS_METERS} m from Charing Cross`;
  throw new ProxyError("outsideServiceArea", message);
}

/** The server side of `JourneyClient`: each operation, without HTTP. */
export function createJourneyService(dependencies: ProxyDependencies): JourneyClient {
  const { limits, logger, getCurrentTimeMs } = dependencies;
  const fetchTfl = createTflClient(dependencies.tfl, limits);
  const getDirectory = createDirectoryLoader({ ...dependencies, fetchTfl }, getCurrentTimeMs);
  const fetchTransitRoute = createTransitRouter(fetchTfl, getDirectory, limits.routeCacheTtlMs);
  const roadProvider = createTomtomProvider(dependencies.tomtom, limits, getCurrentTimeMs);

  return {
    async listCandidates(request) {
      assertInServiceArea([request.centroid, ...request.origins]);
      return (await getDirectory()).listCandidates(request);
    },

    async fetchRoute(request, signal) {
      assertInServiceArea([request.origin, request.destination]);
      return request.mode === "drive"
        ? roadProvider.fetchRoute(request, signal)
        : fetchTransitRoute(request, signal);
    },

    async searchPlaces({ query }, signal) {
      const searchStations = async () => (await getDirectory()).searchStations(query);
      const searchAddresses = (sourceSignal: AbortSignal) =>
        roadProvider.searchAddresses(query, sourceSignal);
      const [stations, addresses] = await Promise.allSettled([
        runWithTimeout(searchStations, limits.stationSearchTimeoutMs, signal),
        runWithTimeout(searchAddresses, limits.addressSearchTimeoutMs, signal),
      ]);
      signal.throwIfAborted();
      if (addresses.status === "fulfilled") {
        return stations.status === "fulfilled"
          ? { stations: stations.value, addresses: addresses.value, failedSource: null }
          : { stations: [], addresses: addresses.value, failedSource: "stations" };
      }
      logger.warn("The address search failed", describeError(addresses.reason));
      if (stations.status === "rejected") throw stations.reason;
      return { stations: stations.value, addresses: [], failedSource: "addresses" };
    },

    fetchArrivals: createArrivalsFinder({
      fetchTfl,
      getDirectory,
      getCurrentTimeMs,
      cacheTtlMs: limits.arrivalsCacheTtlMs,
    }),
  };
}
