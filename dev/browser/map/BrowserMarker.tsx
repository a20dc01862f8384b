import { Pressable, StyleSheet, View } from "react-native";
import type { MapMarker } from "../../../src/dependencies";
import type { MapPoint } from "../../../src/utils/mapGeometry";

interface BrowserMarkerProps {
  marker: MapMarker;
  point: MapPoint;
}

const BrowserMarker = ({ marker, point }: BrowserMarkerProps) => {
  const { id, view, zIndex, accessibilityLabel, onPress } = marker;
  const props = {
    testID: `marker-${id}`,
    "aria-label": accessibilityLabel,
    style: [styles.marker, { left: point.x, top: point.y, zIndex }],
    children: view,
  };
  if (onPress) return <Pressable role="button" onPress={onPress} {...props} />;
  return <View role={accessibilityLabel ? "img" : undefined} {...props} />;
};

const styles = StyleSheet.create({
  marker: { position: "absolute", transform: [{ translateX: "-50%" }, { translateY: "-50%" }] },
});

export default BrowserMarker;
