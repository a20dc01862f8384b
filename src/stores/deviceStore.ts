import { AccessibilityInfo, AppState } from "react-native";
import { createStore } from "zustand";
import type { NetworkMonitor } from "../dependencies";

interface DeviceState {
  isOnline: boolean;
  isInForeground: boolean;
  isReduceMotionEnabled: boolean;
}

export function createDeviceStore() {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    isInForeground: true,
    isReduceMotionEnabled: false,
  }));
}
type DeviceStore = ReturnType<typeof createDeviceStore>;

export async function loadMotionSetting(store: DeviceStore): Promise<void> {
  store.setState({ isReduceMotionEnabled: await AccessibilityInfo.isReduceMotionEnabled() });
}

/** Keeps `store` in step with the device. Returns an unsubscribe function. */
export function observeDevice(store: DeviceStore, network: NetworkMonitor): () => void {
  const motionListener = AccessibilityInfo.addEventListener(
    "reduceMotionChanged",
    (isReduceMotionEnabled) => store.setState({ isReduceMotionEnabled }),
  );
  // iOS reports "inactive" behind system dialogs, where the app still runs.
  const appStateListener = AppState.addEventListener("change", (status) =>
    store.setState({ isInForeground: status !== "background" }),
  );
  const unsubscribeNetwork = network.subscribe((isOnline) => store.setState({ isOnline }));

  return () => {
    motionListener.remove();
    appStateListener.remove();
    unsubscribeNetwork();
  };
}
