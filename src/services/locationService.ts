import { LocationError, type Place } from "@evenway/core";
import pTimeout from "p-timeout";
import type { LocationProvider } from "../dependencies";

const LOCATION_TIMEOUT_MS = 10_000;
const MAX_ACCURATE_METERS = 200;

/** Rejects with a `LocationError`. The timeout starts after the permission prompt. */
export async function locateDevice(location: LocationProvider): Promise<Place> {
  try {
    if (await location.requestPermission()) {
      const position = await pTimeout(location.getPosition(), {
        milliseconds: LOCATION_TIMEOUT_MS,
      });
      return { ...position, name: "Current location", stopId: null, source: "current" };
    }
  } catch {
    throw new LocationError("locationUnavailable");
  }
  throw new LocationError("locationDenied");
}

export function isInaccurate(place: Place): boolean {
  return (place.accuracyMeters ?? 0) > MAX_ACCURATE_METERS;
}

/** "Location accurate to 40 m" */
export function describeAccuracy({ accuracyMeters }: Place): string {
  if (accuracyMeters === undefined) return "Location found";
  return `Location accurate to ${Math.max(1, Math.round(accuracyMeters))} m`;
}
