import { MAX_PLACE_NAME_LENGTH, type Address, type Place, type Station } from "@evenway/core";

export function convertStation({ name, lat, lon, stopId }: Station): Place {
  return { name, lat, lon, stopId, source: "search" };
}

/** The name includes the locality, because many streets and shops share a name. */
export function convertAddress({ name, detail, lat, lon }: Address): Place {
  const fullName = [name, detail].filter(Boolean).join(", ").slice(0, MAX_PLACE_NAME_LENGTH);
  return { name: fullName, lat, lon, stopId: null, source: "search" };
}
