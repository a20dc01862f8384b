import { calculateDistanceMeters } from "../geo";
import type { Coordinates, SearchArea } from "../model";
import { sumBy } from "./sumBy";

const MIN_RADIUS_METERS = 1_500;
const MAX_RADIUS_METERS = 15_000;
const RADIUS_PER_LARGEST_DISTANCE = 0.6;

/** The centroid of `points`, and 0.6 × their largest distance from it, clamped to 1.5–15 km. */
export function calculateSearchArea(points: readonly Coordinates[]): SearchArea {
  if (points.length === 0) throw new RangeError("points must hold at least one coordinate pair");
  const centroid = {
    lat: sumBy(points, ({ lat }) => lat) / points.length,
    lon: sumBy(points, ({ lon }) => lon) / points.length,
  };
  const distances = points.map((point) => calculateDistanceMeters(centroid, point));
  const radiusMeters = RADIUS_PER_LARGEST_DISTANCE * Math.max(...distances);
  return {
    centroid,
    radiusMeters: Math.min(Math.max(radiusMeters, MIN_RADIUS_METERS), MAX_RADIUS_METERS),
  };
}
