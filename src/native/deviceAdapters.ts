import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { Share } from "react-native";
import type { AppDependencies } from "../dependencies";
import { composeMail } from "./composeMail";
import { linkProvider } from "./linkProvider";
import { locationProvider } from "./locationProvider";
import NativeMap from "./NativeMap";
import NativeTimePicker from "./NativeTimePicker";
import { networkMonitor } from "./networkMonitor";
import { playHaptic } from "./playHaptic";

/** The dependencies that come from the phone. An entry point adds those of its backend. */
export const deviceAdapters = {
  storage: AsyncStorage,
  location: locationProvider,
  network: networkMonitor,
  links: linkProvider,
  shareText: async (message) => {
    await Share.share({ message });
  },
  composeMail,
  playHaptic,
  MapView: NativeMap,
  TimePicker: NativeTimePicker,
  appVersion: Constants.expoConfig?.version ?? "unknown",
} satisfies Partial<AppDependencies>;
