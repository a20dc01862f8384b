import * as Location from "expo-location";
import type { LocationProvider } from "../dependencies";

export const locationProvider: LocationProvider = {
  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    return granted && (await Location.hasServicesEnabledAsync());
  },

  async getPosition() {
    const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyMeters: coords.accuracy ?? undefined,
    };
  },
};
