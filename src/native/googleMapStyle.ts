import type { MapStyleElement } from "react-native-maps";
import type { MapColors } from "../constants/mapStyle";

/** The style of Android's map: the app's colours, with no points of interest. */
export function createGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: "geometry", stylers: [{ color: colors.land }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.label }] },
    { elementType: "labels.text.stroke", stylers: [{ color: colors.land }] },
    { featureType: "poi", elementType: "labels", stylers: [{ visibility: "off" }] },
    { featureType: "poi.park", elementType: "geometry", stylers: [{ color: colors.park }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: colors.road }] },
    { featureType: "road", elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: colors.water }] },
  ];
}
