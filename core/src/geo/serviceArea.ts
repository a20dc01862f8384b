import type { Coordinates } from "../model";
import { calculateDistanceMeters } from "./distance";

export const CHARING_CROSS: Coordinates = { lat: 51.5074, lon: -0.1278 };
export const SERVICE_AREA_RADIUS_METERS = 100_000;

export function isInServiceArea(point: Coordinates): boolean {
  return calculateDistanceMeters(CHARING_CROSS, point) <= SERVICE_AREA_RADIUS_METERS;
}
