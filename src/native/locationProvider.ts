import * as Location from "expo-location";
import type { LocationProvider } from "../dependencies";

/** A search that starts just after the user was located does not wait for a second fix. */
const REUSABLE_POSITION = { maxAge: 30_000, requiredAccuracy: 100 };

export const locationProvider: LocationProvider = {
  async requestPermission() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return false;
    if (await Location.hasServicesEnabledAsync()) return true;
    // Android offers to turn location on, and rejects if the user declines. iOS does nothing.
    await Location.enableNetworkProviderAsync().catch(() => undefined);
    return Location.hasServicesEnabledAsync();
  },

  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync(REUSABLE_POSITION)) ??
      (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }));
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyMeters: coords.accuracy ?? undefined,
    };
  },
};
