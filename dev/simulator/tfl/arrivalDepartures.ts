import { MINUTE_MS } from "@evenway/core";
import { getNetwork } from "../network/getNetwork";
import type { ProviderRequest, ProviderResponse } from "../server/types";
import { createTflError, createUnknownStopError } from "./errors";
import { formatCallStops, formatUtcTime, listTrainCalls, type TrainCall } from "./trainCalls";

const HORIZON_MS = 90 * MINUTE_MS;
const DUPLICATE_ODDS = 7;
const CANCELLATION_ODDS = 10;

function hasDepartureBoard(lineId: string): boolean {
  const mode = getNetwork().lines.find(({ id }) => id === lineId)?.mode;
  return mode === "overground" || mode === "elizabeth-line" || lineId === "thameslink";
}

function formatRows(call: TrainCall): object[] {
  const { pattern, tripNumber, scheduledMs, expectedMs, isOrigin, isTerminating } = call;
  const train = {
    platformName: pattern.direction === "outbound" ? "Platform 1" : "Platform 2",
    ...formatCallStops(call),
  };
  const scheduledTime = formatUtcTime(scheduledMs);
  const estimatedTime = formatUtcTime(expectedMs);
  const row = {
    ...train,
    ...(!isOrigin && {
      scheduledTimeOfArrival: scheduledTime,
      estimatedTimeOfArrival: estimatedTime,
    }),
    ...(!isTerminating && {
      scheduledTimeOfDeparture: scheduledTime,
      estimatedTimeOfDeparture: estimatedTime,
    }),
    departureStatus: "OnTime",
  };
  if (tripNumber % DUPLICATE_ODDS === 0) return [row, row];
  if (isTerminating || tripNumber % CANCELLATION_ODDS !== 0) return [row];
  // An extra train that is not in the timetable, so no planned train is ever cancelled.
  const cancelledRow = {
    ...train,
    scheduledTimeOfDeparture: formatUtcTime(scheduledMs + 3 * MINUTE_MS),
    cause: "This service has been cancelled because of a fault on this train",
    departureStatus: "Cancelled",
  };
  return [row, cancelledRow];
}

/** GET /StopPoint/{id}/ArrivalDepartures?lineIds= */
export function handleArrivalDepartures(request: ProviderRequest, id: string): ProviderResponse {
  const { query, timeMs } = request;
  const lineIds = (query.lineIds ?? "").split(",");
  if (!lineIds.every(hasDepartureBoard)) {
    return createTflError(request, 400, `The following lineIds are not valid: ${lineIds.join()}`);
  }
  if (!getNetwork().stationsById.has(id)) return createUnknownStopError(request, id);
  const body = listTrainCalls(id, timeMs, timeMs + HORIZON_MS)
    .filter(({ pattern }) => lineIds.includes(pattern.line.id))
    .sort((left, right) => left.scheduledMs - right.scheduledMs)
    .flatMap(formatRows);
  return { status: 200, body };
}
