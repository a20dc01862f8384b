import { distance } from "geokdbush";
import type { Coordinates } from "../model";

/** Great-circle distance. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  return distance(from.lon, from.lat, to.lon, to.lat) * 1000;
}
