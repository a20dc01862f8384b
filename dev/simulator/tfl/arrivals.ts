import { MINUTE_MS, SECOND_MS } from "@evenway/core";
import { hashToInteger } from "../hash";
import { getNetwork } from "../network/getNetwork";
import { findBusDeparture, parseBusStopId } from "../planner/buses";
import type { BusStop } from "../planner/types";
import type { ProviderRequest, ProviderResponse } from "../server/types";
import { createUnknownStopError } from "./errors";
import { formatVia } from "./stopPoints";
import { describeBusRoute, formatBusStopName } from "./streetNames";
import {
  formatCallStops,
  formatUtcTime,
  getDelayMs,
  listTrainCalls,
  type TrainCall,
} from "./trainCalls";

const HORIZON_MS = 30 * MINUTE_MS;
/** TfL serves predictions from a cache, so `timestamp` and `timeToStation` are this old. */
const CACHE_AGE_MS = 45 * SECOND_MS;
const UNIDENTIFIED_TRAIN_ODDS = 12;

function formatTimes(expectedMs: number, timestampMs: number) {
  return {
    timestamp: formatUtcTime(timestampMs),
    timeToStation: Math.round((expectedMs - timestampMs) / SECOND_MS),
    expectedArrival: formatUtcTime(expectedMs),
    timeToLive: formatUtcTime(expectedMs),
  };
}

function formatTrainPredictions(call: TrainCall, timestampMs: number): object[] {
  const { pattern, position, stop, destination, tripNumber, expectedMs } = call;
  const { line, direction } = pattern;
  const via = formatVia(pattern, position).replace("Charing Cross", "CX");
  const prediction = {
    // As at TfL, the id is not unique.
    id: String(hashToInteger(`${stop.naptanId}/${line.id}`, 2 ** 31)),
    vehicleId: String(tripNumber).padStart(3, "0"),
    ...formatCallStops(call),
    lineId: line.id,
    lineName: line.name,
    modeName: line.mode,
    platformName: direction === "outbound" ? "Platform 1" : "Platform 2",
    direction,
    towards: line.mode === "tube" ? `${destination.name}${via}` : "",
    ...formatTimes(expectedMs, timestampMs),
  };

  // A terminus lists each terminating train once per platform, and no departing train.
  if (call.isOrigin) return [];
  if (call.isTerminating) {
    return [1, 2].map((platformNumber) => ({
      ...prediction,
      direction: "",
      platformName: `Platform ${platformNumber}`,
    }));
  }
  if (line.mode !== "tube" || tripNumber % UNIDENTIFIED_TRAIN_ODDS !== 0) return [prediction];
  // An extra train that is not in the timetable, so every planned train stays identifiable.
  const unidentifiedTrain = {
    ...prediction,
    direction: undefined,
    destinationNaptanId: undefined,
    destinationName: undefined,
    towards: "Check Front of Train",
    ...formatTimes(expectedMs + MINUTE_MS, timestampMs),
  };
  return [unidentifiedTrain, prediction];
}

/** Lists the route that the planner uses at this stop, and a second route that it does not. */
function listBusPredictions(stop: BusStop, timestampMs: number): object[] {
  const { routeNumber, destinationName } = describeBusRoute(stop);
  const formatPrediction = (lineNumber: number, minute: number) => {
    const tripNumber = hashToInteger(`${stop.id}/${minute}`, 1000);
    return {
      id: String(hashToInteger(`${stop.id}/${lineNumber}`, 2 ** 31)),
      vehicleId: `LTZ${tripNumber}`,
      naptanId: stop.id,
      stationName: formatBusStopName(stop),
      destinationNaptanId: "",
      destinationName,
      lineId: String(lineNumber),
      lineName: String(lineNumber),
      modeName: "bus",
      platformName: stop.letter,
      direction: "outbound",
      towards: destinationName,
      ...formatTimes(minute * MINUTE_MS + getDelayMs(tripNumber), timestampMs),
    };
  };

  const predictions: object[] = [];
  let minute = findBusDeparture(stop, Math.ceil(timestampMs / MINUTE_MS), 1);
  while (minute * MINUTE_MS < timestampMs + HORIZON_MS) {
    predictions.push(
      formatPrediction(routeNumber + 1, minute + 4),
      formatPrediction(routeNumber, minute),
    );
    minute = findBusDeparture(stop, minute + 1, 1);
  }
  return predictions;
}

/** GET /StopPoint/{id}/Arrivals. Hubs, bus stop groups and National Rail trains have no rows. */
export function handleArrivals(request: ProviderRequest, id: string): ProviderResponse {
  const timestampMs = request.timeMs - CACHE_AGE_MS;
  const busStop = parseBusStopId(id);
  if (busStop) return { status: 200, body: listBusPredictions(busStop, timestampMs) };
  if (!getNetwork().stationsById.has(id) && !id.startsWith("490G")) {
    return createUnknownStopError(request, id);
  }
  const body = listTrainCalls(id, timestampMs, timestampMs + HORIZON_MS)
    .filter(({ pattern }) => pattern.line.mode !== "national-rail")
    .sort((left, right) => left.tripNumber - right.tripNumber)
    .flatMap((call) => formatTrainPredictions(call, timestampMs));
  return { status: 200, body };
}
