import { Platform } from "react-native";
import type { IconName } from "../components/Global/Icon";
import {
  createAppleDirectionsLink,
  createCitymapperLink,
  createGoogleDirectionsLink,
  createHereLink,
  type DirectionsRequest,
} from "../services/mapLinks";

export interface NavigationApp {
  name: string;
  icon: IconName;
  supportsDriving: boolean;
  supportsArrivalTime: boolean;
  createLink: (request: DirectionsRequest) => string;
}

const APPLE_MAPS: NavigationApp = {
  name: "Apple Maps",
  icon: "map",
  supportsDriving: true,
  supportsArrivalTime: false,
  createLink: createAppleDirectionsLink,
};

const GOOGLE_MAPS: NavigationApp = {
  name: "Google Maps",
  icon: "location",
  supportsDriving: true,
  supportsArrivalTime: false,
  createLink: createGoogleDirectionsLink,
};

const CITYMAPPER: NavigationApp = {
  name: "Citymapper",
  icon: "subway",
  supportsDriving: false,
  supportsArrivalTime: true,
  createLink: createCitymapperLink,
};

const HERE_WEGO: NavigationApp = {
  name: "HERE WeGo",
  icon: "compass",
  supportsDriving: true,
  supportsArrivalTime: false,
  createLink: createHereLink,
};

export const NAVIGATION_APPS =
  Platform.OS === "ios"
    ? [APPLE_MAPS, GOOGLE_MAPS, CITYMAPPER]
    : [GOOGLE_MAPS, CITYMAPPER, HERE_WEGO];
