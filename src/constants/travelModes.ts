import type { TravelMode } from "@evenway/core";
import type { IconName } from "../components/Global/Icon";

export const TRAVEL_MODES: Record<TravelMode, { label: string; icon: IconName }> = {
  transit: { label: "Public transport", icon: "subway-outline" },
  drive: { label: "Drive", icon: "car-outline" },
};
