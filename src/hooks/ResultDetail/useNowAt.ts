import { useEffect, useState } from "react";
import { useIsInForeground } from "../Global/useDeviceStatus";

/**
 * Returns a time that advances only when one of `instantsMs` passes. Comparing it with those
 * instants is as exact as a ticking clock, with one render per instant.
 */
export function useNowAt(instantsMs: number[]): number {
  const isInForeground = useIsInForeground();
  const [nowMs, setNowMs] = useState(Date.now);
  const nextMs = Math.min(...instantsMs.filter((instantMs) => instantMs > nowMs));

  useEffect(() => {
    if (!isInForeground || nextMs === Infinity) return;
    const advanceNow = () => setNowMs(Math.max(nextMs, Date.now()));
    const timeoutId = setTimeout(advanceNow, Math.max(0, nextMs - Date.now()));
    return () => clearTimeout(timeoutId);
  }, [isInForeground, nextMs]);

  return nowMs;
}
