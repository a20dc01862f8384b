import type { Place } from "@evenway/core";
import type { IconName } from "../components/Global/Icon";
import { SAVED_PLACE_ICONS } from "../constants/savedPlaces";
import { describeAccuracy } from "../services/locationService";

/** The icon and the second line of a row that shows `place`. */
export function describePlace(place: Place): { icon: IconName; detail: string } {
  if (place.savedPlaceId)
    return { icon: SAVED_PLACE_ICONS[place.savedPlaceId], detail: place.name };
  if (place.source === "current") return { icon: "locate", detail: describeAccuracy(place) };
  return place.stopId
    ? { icon: "subway", detail: "Station" }
    : { icon: "location", detail: "Address or place" };
}
