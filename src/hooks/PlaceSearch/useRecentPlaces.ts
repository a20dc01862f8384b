import { listPlanPlaces, type Place } from "@evenway/core";
import { useStore } from "zustand";
import { useServices } from "../../contexts/ServicesContext";

const MAX_RECENT_PLACE_COUNT = 8;

/** The distinct searched places of the recent plans, newest first. */
export function useRecentPlaces(): Place[] {
  const searches = useStore(useServices().recentPlansStore, (state) => state.searches);
  const places = searches
    .flatMap(({ plan }) => listPlanPlaces(plan))
    .filter(({ source }) => source === "search");
  const placesByPosition = new Map(places.map((place) => [`${place.lat},${place.lon}`, place]));
  return [...placesByPosition.values()].slice(0, MAX_RECENT_PLACE_COUNT);
}
