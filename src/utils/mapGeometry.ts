import { CHARING_CROSS, type Coordinates, type SearchArea } from "@evenway/core";
import type { MapMarker } from "../dependencies";

const METERS_PER_LATITUDE_DEGREE = 111_195;
/** One factor serves the whole service area, where it varies by 2%. */
const METERS_PER_LONGITUDE_DEGREE =
  METERS_PER_LATITUDE_DEGREE * Math.cos((CHARING_CROSS.lat * Math.PI) / 180);

/** What a map shows before it knows the starting points. */
export const LONDON_AREA: SearchArea = { centroid: CHARING_CROSS, radiusMeters: 8_000 };

/** The minimum distance between the centres of two pins, in points. */
export const PIN_SPACING = 34;
const OFFSET_STEP = 3;
const DIRECTION_COUNT = 24;

/** A position in points, east and south of Charing Cross. */
export interface MapPoint {
  x: number;
  y: number;
}

export interface PositionedMarker {
  marker: MapMarker;
  /** Where the marker is drawn. Differs from `marker.coordinates` if `isDisplaced`. */
  position: Coordinates;
  isDisplaced: boolean;
}

export function projectCoordinates({ lat, lon }: Coordinates, metersPerPoint: number): MapPoint {
  return {
    x: ((lon - CHARING_CROSS.lon) * METERS_PER_LONGITUDE_DEGREE) / metersPerPoint,
    y: ((CHARING_CROSS.lat - lat) * METERS_PER_LATITUDE_DEGREE) / metersPerPoint,
  };
}

function offsetCoordinates({ lat, lon }: Coordinates, east: number, north: number): Coordinates {
  return {
    lat: lat + north / METERS_PER_LATITUDE_DEGREE,
    lon: lon + east / METERS_PER_LONGITUDE_DEGREE,
  };
}

/** The south-west and north-east corners of the square around `area`. */
export function listAreaCorners({ centroid, radiusMeters }: SearchArea): Coordinates[] {
  return [-radiusMeters, radiusMeters].map((meters) => offsetCoordinates(centroid, meters, meters));
}

export function calculateMetersPerPoint(longitudeDelta: number, width: number): number {
  return (longitudeDelta * METERS_PER_LONGITUDE_DEGREE) / width;
}

/** The position nearest to `origin` that is at least `PIN_SPACING` from all of `occupied`. */
function findFreePosition(
  origin: Coordinates,
  occupied: Coordinates[],
  metersPerPoint: number,
): Coordinates {
  const occupiedPoints = occupied.map((position) => projectCoordinates(position, metersPerPoint));
  const isFree = (position: Coordinates) => {
    const { x, y } = projectCoordinates(position, metersPerPoint);
    return occupiedPoints.every((point) => Math.hypot(point.x - x, point.y - y) >= PIN_SPACING);
  };
  if (isFree(origin)) return origin;

  for (let offset = OFFSET_STEP; ; offset += OFFSET_STEP) {
    const meters = offset * metersPerPoint;
    const position = Array.from({ length: DIRECTION_COUNT }, (_, index) => {
      const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
      return offsetCoordinates(origin, meters * Math.cos(angle), meters * Math.sin(angle));
    }).find(isFree);
    if (position) return position;
  }
}

/**
 * Moves pins apart until none overlaps at this scale; earlier pins keep their position. A marker
 * without an `accessibilityLabel` is decoration and never moves, nor does any marker while
 * `metersPerPoint` is not a positive finite number, as before the first layout.
 */
export function separateMarkers(markers: MapMarker[], metersPerPoint: number): PositionedMarker[] {
  const hasScale = Number.isFinite(metersPerPoint) && metersPerPoint > 0;
  const occupied: Coordinates[] = [];
  return markers.map((marker) => {
    if (!hasScale || !marker.accessibilityLabel) {
      return { marker, position: marker.coordinates, isDisplaced: false };
    }
    const position = findFreePosition(marker.coordinates, occupied, metersPerPoint);
    occupied.push(position);
    return { marker, position, isDisplaced: position !== marker.coordinates };
  });
}
