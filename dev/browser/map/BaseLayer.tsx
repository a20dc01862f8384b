import type { Coordinates } from "@evenway/core";
import { curveCatmullRom, curveCatmullRomClosed, line } from "d3-shape";
import { memo } from "react";
import { getVisibleLineColor, LINE_COLORS } from "../../../src/constants/lineColors";
import type { MapColors } from "../../../src/constants/mapStyle";
import type { Camera } from "./camera";
import { PARKS, RING_ROADS, THAMES } from "./geography";
import type { RailNetwork } from "./railNetwork";

interface BaseLayerProps {
  camera: Camera;
  colors: MapColors;
  lines: RailNetwork["lines"];
}

/** Parks, roads, the Thames and the rail lines. */
const BaseLayer = ({ camera, colors, lines }: BaseLayerProps) => {
  const tracePaths = (paths: Coordinates[][], curve = curveCatmullRom) =>
    paths
      .map((path) => line().curve(curve)(path.map(camera.project).map(({ x, y }) => [x, y])))
      .join("");
  const railPaths = lines.flatMap(({ paths }) => paths);

  return (
    <g fill="none" strokeLinecap="round" strokeLinejoin="round">
      <path d={tracePaths(PARKS, curveCatmullRomClosed)} fill={colors.park} />
      <path
        d={tracePaths(RING_ROADS, curveCatmullRomClosed)}
        stroke={colors.road}
        strokeWidth={3}
      />
      <path d={tracePaths(railPaths)} stroke={colors.road} strokeWidth={1.25} opacity={0.7} />
      {THAMES.map(({ widthMeters, path }) => (
        <path
          key={widthMeters}
          d={tracePaths([path])}
          stroke={colors.water}
          strokeWidth={2 + widthMeters / camera.metersPerPoint}
        />
      ))}
      {lines.map(({ id, mode, paths }) => {
        const color = LINE_COLORS[id];
        if (!color || mode === "overground") return null;
        return (
          <path
            key={id}
            d={tracePaths(paths)}
            stroke={getVisibleLineColor(color, { surface: colors.land, outline: colors.label })}
            strokeWidth={1.25}
            opacity={0.22}
          />
        );
      })}
    </g>
  );
};

export default memo(BaseLayer);
