import { formatIsoTime, SECOND_MS, type ArrivalHint, type ArrivalsRequest } from "@evenway/core";
import { createCallCache } from "../proxy/createCallCache";
import type { GetStationDirectory, StationDirectory } from "../stations/createStationDirectory";
import { cleanStationName, cleanStopName } from "./cleanStopName";
import { createServiceFilter } from "./createServiceFilter";
import type { TflClient } from "./createTflClient";
import { BUS_MODE, isHubId, isRailStopId } from "./modes";
import { parseDepartures, parsePredictions, type LiveService } from "./parseLiveServices";

const PREDICTION_MODES = ["tube", "dlr", "tram", BUS_MODE];
const DEPARTURE_MODES = ["overground", "elizabeth-line"];
/** The only National Rail operator for which TfL has live data. */
const THAMESLINK_LINE_ID = "thameslink";
/** One vehicle can be listed once per platform, at times that differ by less than this. */
const DUPLICATE_INTERVAL_MS = 30 * SECOND_MS;

interface ArrivalsDependencies {
  fetchTfl: TflClient;
  getDirectory: GetStationDirectory;
  getCurrentTimeMs: () => number;
  cacheTtlMs: number;
}

/**
 * The stops to query in order: the boarding stop, then the line's other rail stops in its hub.
 * Elizabeth line legs from Paddington name 910GPADTON, whose trains are listed under 910GPADTLL.
 */
function listFeedStopIds({ stopId, lineId }: ArrivalsRequest, directory: StationDirectory) {
  const siblingIds = (directory.stationsByStopId.get(stopId)?.stopPoints ?? [])
    .filter(({ id, lineIds }) => id !== stopId && lineIds.includes(lineId))
    .map(({ id }) => id);
  if (isHubId(stopId)) return siblingIds;
  const routes = directory.linesById.get(lineId)?.routes ?? [];
  const isKnownStop =
    directory.stationsByStopId.has(stopId) ||
    routes.some(({ stopIds }) => stopIds.includes(stopId));
  return isKnownStop ? [stopId, ...siblingIds.filter(isRailStopId)] : [];
}

function createHints(
  services: LiveService[],
  { stopId, mode }: ArrivalsRequest,
  defaultLineName: string,
  nowMs: number,
): ArrivalHint[] {
  const cleanName = mode === BUS_MODE ? cleanStopName : cleanStationName;
  const upcoming = services
    .filter(({ timeMs }) => timeMs >= nowMs)
    .sort((first, second) => first.timeMs - second.timeMs);
  const isDuplicate = ({ vehicleId, destinationName, timeMs }: LiveService, index: number) =>
    upcoming
      .slice(0, index)
      .some(
        (earlier) =>
          earlier.vehicleId === vehicleId &&
          earlier.destinationName === destinationName &&
          timeMs - earlier.timeMs < DUPLICATE_INTERVAL_MS,
      );
  return upcoming
    .filter((service, index) => !isDuplicate(service, index))
    .map(({ lineName = defaultLineName, destinationName, towards, timeMs }) => ({
      stopId,
      lineName,
      destination: cleanName(destinationName ?? towards ?? ""),
      expectedArrival: formatIsoTime(timeMs),
      secondsLeft: Math.round((timeMs - nowMs) / SECOND_MS),
      fetchedAt: formatIsoTime(nowMs),
    }));
}

/** Lists the upcoming services that make a leg. A line or stop with no live data has none. */
export function createArrivalsFinder(
  dependencies: ArrivalsDependencies,
): (request: ArrivalsRequest, signal: AbortSignal) => Promise<ArrivalHint[]> {
  const { fetchTfl, getDirectory, getCurrentTimeMs, cacheTtlMs } = dependencies;
  const loadCachedServices = createCallCache<LiveService[]>(cacheTtlMs);

  async function fetchServices({ stopId, mode, lineId }: ArrivalsRequest, signal: AbortSignal) {
    const isPredictionFeed = PREDICTION_MODES.includes(mode);
    const path = `/StopPoint/${stopId}/${isPredictionFeed ? "Arrivals" : "ArrivalDepartures"}`;
    const query: Record<string, string> = isPredictionFeed ? {} : { lineIds: lineId };
    const parseBody = isPredictionFeed ? parsePredictions : parseDepartures;
    const loadServices = async (sharedSignal: AbortSignal) => {
      const result = await fetchTfl(path, query, sharedSignal);
      return result.isRefused ? [] : parseBody(result.body);
    };
    const key = JSON.stringify([path, query]);
    const services = await loadCachedServices(key, loadServices, signal);
    return services.filter((service) => !service.lineId || service.lineId === lineId.toLowerCase());
  }

  async function findTrainHints(request: ArrivalsRequest, signal: AbortSignal) {
    const directory = await getDirectory();
    const lineName = directory.linesById.get(request.lineId)?.name ?? request.lineId;
    for (const stopId of listFeedStopIds(request, directory)) {
      const stopRequest = { ...request, stopId };
      const services = await fetchServices(stopRequest, signal);
      const matches = services.filter(createServiceFilter(stopRequest, directory));
      const hints = createHints(matches, stopRequest, lineName, getCurrentTimeMs());
      if (hints.length > 0) return hints;
    }
    return [];
  }

  return async (request, signal) => {
    const { mode, lineId } = request;
    if (mode === BUS_MODE) {
      // A bus stop serves one direction, so the line is the only filter.
      return createHints(await fetchServices(request, signal), request, lineId, getCurrentTimeMs());
    }
    const hasLiveData =
      [...PREDICTION_MODES, ...DEPARTURE_MODES].includes(mode) || lineId === THAMESLINK_LINE_ID;
    return hasLiveData ? findTrainHints(request, signal) : [];
  };
}
