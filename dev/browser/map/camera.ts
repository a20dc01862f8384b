import type { Coordinates } from "@evenway/core";
import type { MapProps } from "../../../src/dependencies";
import { projectCoordinates, type MapPoint } from "../../../src/utils/mapGeometry";

export interface Size {
  width: number;
  height: number;
}

export interface Camera extends Size {
  metersPerPoint: number;
  /** Returns a position relative to the top left corner of the map. */
  project: (coordinates: Coordinates) => MapPoint;
}

function measureRange(values: number[]): { middle: number; span: number } {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, span: max - min };
}

/** The closest camera that shows all of `points` inside `padding`. */
export function fitCamera(points: Coordinates[], size: Size, padding: MapProps["padding"]): Camera {
  const pointsInMeters = points.map((point) => projectCoordinates(point, 1));
  const xRange = measureRange(pointsInMeters.map(({ x }) => x));
  const yRange = measureRange(pointsInMeters.map(({ y }) => y));
  const innerWidth = Math.max(1, size.width - padding.left - padding.right);
  const innerHeight = Math.max(1, size.height - padding.top - padding.bottom);
  const metersPerPoint = Math.max(xRange.span / innerWidth, yRange.span / innerHeight);
  const left = padding.left + innerWidth / 2 - xRange.middle / metersPerPoint;
  const top = padding.top + innerHeight / 2 - yRange.middle / metersPerPoint;

  return {
    ...size,
    metersPerPoint,
    project: (coordinates) => {
      const { x, y } = projectCoordinates(coordinates, metersPerPoint);
      return { x: left + x, y: top + y };
    },
  };
}
