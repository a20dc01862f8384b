import type { Coordinates } from "@evenway/core";
import type { MapColors } from "../../../src/constants/mapStyle";
import { FONT_FAMILIES } from "../../../src/constants/theme";
import type { MapProps } from "../../../src/dependencies";
import type { MapPoint } from "../../../src/utils/mapGeometry";
import type { Camera } from "./camera";
import type { RailNetwork } from "./railNetwork";

const MAX_NAME_LENGTH = 13;
const LABEL_CLEARANCE = { x: 104, y: 52 };
const MARKER_CLEARANCE = { x: 54, y: 26 };
const EDGE_CLEARANCE = 40;

function isClear(point: MapPoint, others: MapPoint[], clearance: MapPoint): boolean {
  return others.every(
    ({ x, y }) => Math.abs(x - point.x) > clearance.x || Math.abs(y - point.y) > clearance.y,
  );
}

interface StationLabelsProps {
  camera: Camera;
  colors: MapColors;
  padding: MapProps["padding"];
  stations: RailNetwork["stations"];
  markerPositions: Coordinates[];
}

/** Names as many stations as fit between the markers. */
const StationLabels = ({
  camera,
  colors,
  padding,
  stations,
  markerPositions,
}: StationLabelsProps) => {
  const markerPoints = markerPositions.map(camera.project);
  const labels: (MapPoint & { name: string })[] = [];
  for (const station of stations) {
    const point = camera.project(station);
    const isInView =
      point.x > padding.left + EDGE_CLEARANCE / 2 &&
      point.x < camera.width - EDGE_CLEARANCE &&
      point.y > padding.top &&
      point.y < camera.height - EDGE_CLEARANCE;
    if (
      isInView &&
      station.name.length <= MAX_NAME_LENGTH &&
      isClear(point, markerPoints, MARKER_CLEARANCE) &&
      isClear(point, labels, LABEL_CLEARANCE)
    ) {
      labels.push({ ...point, name: station.name });
    }
  }

  return (
    <g
      fontFamily={FONT_FAMILIES.semiBold}
      fontSize={9.5}
      textAnchor="middle"
      fill={colors.label}
      stroke={colors.land}
      strokeWidth={3}
      strokeLinejoin="round"
      paintOrder="stroke"
      opacity={0.8}
    >
      {labels.map(({ name, x, y }) => (
        <text key={`${name}:${x}`} x={x} y={y + 3}>
          {name}
        </text>
      ))}
    </g>
  );
};

export default StationLabels;
