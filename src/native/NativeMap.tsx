import { CHARING_CROSS, type Coordinates } from "@evenway/core";
import { Fragment, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, { Circle, Polyline, type LatLng } from "react-native-maps";
import { getMapColors } from "../constants/mapStyle";
import type { MapProps } from "../dependencies";
import { useIsMotionEnabled } from "../hooks/Global/useDeviceStatus";
import { useTheme } from "../hooks/Global/useTheme";
import { calculateMetersPerPoint, separateMarkers } from "../utils/mapGeometry";
import { createGoogleMapStyle } from "./googleMapStyle";
import NativeMarker from "./NativeMarker";

function convertCoordinates({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

const INITIAL_REGION = {
  ...convertCoordinates(CHARING_CROSS),
  latitudeDelta: 0.2,
  longitudeDelta: 0.3,
};

/** The camera moves when the identity of `fittedPoints` or `padding` changes, or on a resize. */
const NativeMap = ({ markers, area, fittedPoints, padding }: MapProps) => {
  const theme = useTheme();
  const colors = getMapColors(theme);
  const isMotionEnabled = useIsMotionEnabled();
  const mapRef = useRef<MapView>(null);
  const hasFittedRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [longitudeDelta, setLongitudeDelta] = useState(INITIAL_REGION.longitudeDelta);

  useEffect(() => {
    if (!isReady || width === 0 || height === 0) return;
    const animated = isMotionEnabled && hasFittedRef.current;
    mapRef.current?.fitToCoordinates(fittedPoints.map(convertCoordinates), { animated });
    hasFittedRef.current = true;
  }, [isReady, width, height, fittedPoints, padding, isMotionEnabled]);

  const regionWidth = width - padding.left - padding.right;
  const positionedMarkers = separateMarkers(
    markers,
    calculateMetersPerPoint(longitudeDelta, regionWidth),
  );

  // On Android, react-native-maps overwrites an overlay when another is inserted before it, which
  // leaves stale pins. So all overlays are mounted again whenever their set or order changes.
  const overlayKey = JSON.stringify([
    area !== null,
    positionedMarkers.map(({ marker, isDisplaced }) => [marker.id, marker.zIndex, isDisplaced]),
  ]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={INITIAL_REGION}
      // Android cannot take padding before the map is ready. It also keeps the map's logo visible.
      mapPadding={isReady ? padding : undefined}
      userInterfaceStyle={theme.isDark ? "dark" : "light"}
      customMapStyle={createGoogleMapStyle(colors)}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onRegionChangeComplete={(region) => setLongitudeDelta(region.longitudeDelta)}
    >
      <Fragment key={overlayKey}>
        {area && (
          <Circle
            center={convertCoordinates(area.centroid)}
            radius={area.radiusMeters}
            fillColor={colors.areaFill}
            strokeColor={colors.areaOutline}
          />
        )}
        {positionedMarkers
          .filter(({ isDisplaced }) => isDisplaced)
          .map(({ marker, position }) => (
            <Polyline
              key={marker.id}
              coordinates={[marker.coordinates, position].map(convertCoordinates)}
              strokeColor={colors.leaderLine}
              strokeWidth={1.5}
            />
          ))}
        {positionedMarkers.map(({ marker, position }) => (
          <NativeMarker key={marker.id} marker={marker} coordinate={convertCoordinates(position)} />
        ))}
      </Fragment>
    </MapView>
  );
};

export default NativeMap;
