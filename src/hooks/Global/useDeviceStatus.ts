import { useStore } from "zustand";
import { useServices } from "../../contexts/ServicesContext";

export function useIsOnline(): boolean {
  return useStore(useServices().deviceStore, (state) => state.isOnline);
}

export function useIsInForeground(): boolean {
  return useStore(useServices().deviceStore, (state) => state.isInForeground);
}

/** False while the system's reduce-motion setting is on. */
export function useIsMotionEnabled(): boolean {
  return useStore(useServices().deviceStore, (state) => !state.isReduceMotionEnabled);
}
