import {
  getStaleTimeMs,
  SECOND_MS,
  selectArrival,
  type ArrivalHint,
  type Boarding,
} from "@evenway/core";
import { useIsFocused } from "@react-navigation/native";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useServices } from "../../contexts/ServicesContext";
import { useIsInForeground, useIsOnline } from "../Global/useDeviceStatus";
import { useNowAt } from "./useNowAt";

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

interface LiveArrival {
  hint: ArrivalHint;
  isStale: boolean;
}

/** Polls while the screen is visible and online. Returns null if no live service fits `boarding`. */
export function useLiveArrival(boarding: Boarding): LiveArrival | null {
  const { journeyClient } = useServices();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const { request } = boarding;

  const { data: hints = [], dataUpdatedAt } = useQuery({
    queryKey: ["arrivals", request],
    queryFn: request ? ({ signal }) => journeyClient.fetchArrivals(request, signal) : skipToken,
    enabled: isFocused && isInForeground && isOnline,
    refetchInterval: REFRESH_INTERVAL_MS,
    // The next refresh is the retry.
    retry: false,
    gcTime: 0,
  });

  const changeTimesMs = hints.flatMap((hint) => [
    Date.parse(hint.expectedArrival),
    getStaleTimeMs(hint),
  ]);
  const nowMs = Math.max(useNowAt(changeTimesMs), dataUpdatedAt);
  const hint = selectArrival(hints, boarding, nowMs);
  return hint ? { hint, isStale: nowMs >= getStaleTimeMs(hint) } : null;
}
