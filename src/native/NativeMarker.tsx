import { useRef } from "react";
import { View } from "react-native";
import { Marker, type LatLng, type MapMarker as MarkerHandle } from "react-native-maps";
import type { MapMarker } from "../dependencies";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface NativeMarkerProps {
  marker: MapMarker;
  coordinate: LatLng;
}

/** Android draws a marker into a bitmap. This one does so after each layout, not on each frame. */
const NativeMarker = ({ marker, coordinate }: NativeMarkerProps) => {
  const markerRef = useRef<MarkerHandle>(null);
  return (
    <Marker
      ref={markerRef}
      coordinate={coordinate}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={false}
      accessible={marker.accessibilityLabel !== undefined}
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityRole={marker.onPress ? "button" : "image"}
      onPress={marker.onPress}
    >
      <View
        key={marker.appearanceKey}
        collapsable={false}
        onLayout={() => markerRef.current?.redraw()}
      >
        {marker.view}
      </View>
    </Marker>
  );
};

export default NativeMarker;
