import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { getMapColors } from "../../src/constants/mapStyle";
import type { MapProps } from "../../src/dependencies";
import { useTheme } from "../../src/hooks/Global/useTheme";
import { separateMarkers } from "../../src/utils/mapGeometry";
import BaseLayer from "./map/BaseLayer";
import BrowserMarker from "./map/BrowserMarker";
import { fitCamera, type Size } from "./map/camera";
import { useRailNetwork } from "./map/railNetwork";
import StationLabels from "./map/StationLabels";

/** A stand-in for the native map, drawn in SVG. It does not pan or zoom. */
const BrowserMap = ({ markers, area, fittedPoints, padding }: MapProps) => {
  const theme = useTheme();
  const colors = useMemo(() => getMapColors(theme), [theme]);
  const { lines, stations } = useRailNetwork();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const camera = useMemo(
    () => fitCamera(fittedPoints, size, padding),
    [fittedPoints, size, padding],
  );
  const positionedMarkers = separateMarkers(markers, camera.metersPerPoint);
  const areaCenter = area && camera.project(area.centroid);

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: colors.land }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size.width > 0 && (
        <>
          <svg width={size.width} height={size.height} aria-hidden>
            <BaseLayer camera={camera} colors={colors} lines={lines} />
            <StationLabels
              camera={camera}
              colors={colors}
              padding={padding}
              stations={stations}
              markerPositions={positionedMarkers.map(({ position }) => position)}
            />
            {areaCenter && (
              <circle
                cx={areaCenter.x}
                cy={areaCenter.y}
                r={area.radiusMeters / camera.metersPerPoint}
                fill={colors.areaFill}
                stroke={colors.areaOutline}
                strokeDasharray="4 4"
              />
            )}
            {positionedMarkers
              .filter(({ isDisplaced }) => isDisplaced)
              .map(({ marker, position }) => {
                const [from, to] = [camera.project(marker.coordinates), camera.project(position)];
                const path = `M${from.x} ${from.y}L${to.x} ${to.y}`;
                return (
                  <path key={marker.id} d={path} stroke={colors.leaderLine} strokeWidth={1.5} />
                );
              })}
          </svg>
          {positionedMarkers.map(({ marker, position }) => (
            <BrowserMarker key={marker.id} marker={marker} point={camera.project(position)} />
          ))}
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { overflow: "hidden" },
});

export default BrowserMap;
