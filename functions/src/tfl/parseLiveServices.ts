import { keepValidElements } from "@evenway/core";
import { z } from "zod";
import { allowMissing, optionalTextSchema, parseProviderBody } from "../proxy/providerSchemas";
import { directionSchema } from "./journeySchema";

/** A row of either live feed. A field is undefined where the feed does not state it. */
export interface LiveService {
  timeMs: number;
  /** Tells apart two vehicles that are due together. */
  vehicleId?: string;
  naptanId?: string;
  lineId?: string;
  lineName?: string;
  direction?: "inbound" | "outbound";
  destinationNaptanId?: string;
  destinationName?: string;
  towards?: string;
}

const NOT_RUNNING_STATUSES = ["Cancelled", "NotStoppingAtStation"];

/** Unlike journey times, these have an offset. */
const instantSchema = z.iso.datetime({ offset: true }).transform((time) => Date.parse(time));

const rowSchema = z.object({
  destinationNaptanId: optionalTextSchema,
  destinationName: optionalTextSchema,
});

const predictionSchema = rowSchema.extend({
  naptanId: optionalTextSchema,
  lineId: z.string().toLowerCase(),
  lineName: optionalTextSchema,
  direction: directionSchema,
  towards: optionalTextSchema,
  vehicleId: optionalTextSchema,
  expectedArrival: instantSchema,
});

const departureSchema = rowSchema.extend({
  departureStatus: optionalTextSchema,
  estimatedTimeOfDeparture: allowMissing(instantSchema),
  scheduledTimeOfDeparture: allowMissing(instantSchema),
});

/** Parses `/StopPoint/{id}/Arrivals`. `timeToStation` is ignored because TfL caches the feed. */
export function parsePredictions(body: unknown): LiveService[] {
  const rows = parseProviderBody(keepValidElements(predictionSchema), body, "TfL arrivals");
  return rows.map(({ expectedArrival, ...row }) => ({ ...row, timeMs: expectedArrival }));
}

/**
 * Parses `/StopPoint/{id}/ArrivalDepartures`. It omits trains that are cancelled, that terminate
 * at the stop, or that are delayed with no estimate.
 */
export function parseDepartures(body: unknown): LiveService[] {
  const rows = parseProviderBody(keepValidElements(departureSchema), body, "TfL departures");
  return rows.flatMap((row) => {
    const { departureStatus = "", estimatedTimeOfDeparture, scheduledTimeOfDeparture } = row;
    const timeMs =
      estimatedTimeOfDeparture ??
      (departureStatus === "Delayed" ? undefined : scheduledTimeOfDeparture);
    if (timeMs === undefined || NOT_RUNNING_STATUSES.includes(departureStatus)) return [];
    const { destinationNaptanId, destinationName } = row;
    const vehicleId = scheduledTimeOfDeparture?.toString();
    return [{ timeMs, vehicleId, destinationNaptanId, destinationName }];
  });
}
