import { useCallback, useSyncExternalStore } from "react";
import { useIsInForeground } from "./useDeviceStatus";

/** Returns the current time rounded down to `stepMs`, and renders again when that value changes. */
export function useNow(stepMs: number): number {
  const isInForeground = useIsInForeground();
  const subscribe = useCallback(
    (onStep: () => void) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      const scheduleStep = () => {
        timeoutId = setTimeout(
          () => {
            onStep();
            scheduleStep();
          },
          stepMs - (Date.now() % stepMs),
        );
      };
      if (isInForeground) scheduleStep();
      return () => clearTimeout(timeoutId);
    },
    [isInForeground, stepMs],
  );
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / stepMs) * stepMs);
}
