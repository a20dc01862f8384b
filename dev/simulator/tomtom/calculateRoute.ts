import {
  calculateDistanceMeters,
  CHARING_CROSS,
  coordinatesSchema,
  formatLondonDateTime,
  getLondonOffsetMs,
  parseLondonDateTime,
  SECOND_MS,
} from "@evenway/core";
import { z } from "zod";
import type { ProviderRequest, ProviderResponse } from "../server/types";
import { estimateDrive } from "./driving";
import { createTomTomError } from "./errors";

const MAP_RADIUS_METERS = 150_000;

const pointSchema = z
  .string()
  .transform((text) => text.split(",").map(parseFloat))
  .transform(([lat, lon]) => ({ lat, lon }))
  .pipe(coordinatesSchema);
const timeSchema = z.iso.datetime({ offset: true, local: true }).optional();

const inputSchema = z
  .object({
    points: z.tuple([pointSchema, pointSchema]),
    departAt: timeSchema,
    arriveAt: timeSchema,
  })
  .refine(({ departAt, arriveAt }) => !(departAt && arriveAt), "Use departAt or arriveAt");

/** A time with no offset is local time. */
function parseTime(text: string, nowMs: number): number {
  return /(Z|[+-]\d\d:\d\d)$/.test(text) ? Date.parse(text) : parseLondonDateTime(text, nowMs);
}

function formatLocalTime(timeMs: number): string {
  return `${formatLondonDateTime(timeMs)}${getLondonOffsetMs(timeMs) === 0 ? "+00:00" : "+01:00"}`;
}

/** GET /routing/1/calculateRoute/{lat},{lon}:{lat},{lon}/json */
export function handleCalculateRoute(
  { query, timeMs: nowMs }: ProviderRequest,
  locations: string,
): ProviderResponse {
  const { data, error } = inputSchema.safeParse({ ...query, points: locations.split(":") });
  if (error) return createTomTomError(400, "BAD_INPUT", z.prettifyError(error));
  const timeText = data.departAt ?? data.arriveAt;
  const timeMs = timeText ? parseTime(timeText, nowMs) : nowMs;
  if (timeMs < nowMs) {
    return createTomTomError(400, "BAD_INPUT", "departAt and arriveAt must be in the future");
  }
  if (
    data.points.some((point) => calculateDistanceMeters(point, CHARING_CROSS) > MAP_RADIUS_METERS)
  ) {
    return createTomTomError(400, "MAP_MATCHING_FAILURE", "A point is not near a road");
  }

  const { lengthMeters, travelSeconds } = estimateDrive(...data.points, timeMs);
  // As at TomTom, a near `arriveAt` can give a departure in the past.
  const departureMs = data.arriveAt ? timeMs - travelSeconds * SECOND_MS : timeMs;
  const summary = {
    lengthInMeters: lengthMeters,
    travelTimeInSeconds: travelSeconds,
    trafficDelayInSeconds: 0,
    trafficLengthInMeters: 0,
    departureTime: formatLocalTime(departureMs),
    arrivalTime: formatLocalTime(departureMs + travelSeconds * SECOND_MS),
  };
  return {
    status: 200,
    body: { formatVersion: "0.0.12", routes: [{ summary, legs: [{ summary }] }] },
  };
}
