import { calculateDistanceMeters, type Coordinates } from "@evenway/core";

/** 4.8 km/h along streets that are a quarter longer than the straight line. */
const STRAIGHT_LINE_METERS_PER_MINUTE = 64;

export function calculateWalkMinutes(from: Coordinates, to: Coordinates): number {
  return Math.round(calculateDistanceMeters(from, to) / STRAIGHT_LINE_METERS_PER_MINUTE);
}
