import type { SavedPlaceId } from "@evenway/core";
import type { IconName } from "../components/Global/Icon";

export const SAVED_PLACE_ICONS: Record<SavedPlaceId, IconName> = {
  home: "home",
  work: "briefcase",
};
