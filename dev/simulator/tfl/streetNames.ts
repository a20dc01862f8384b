import type { Coordinates } from "@evenway/core";
import { getItem } from "../collections";
import { hashToInteger } from "../hash";
import { getNetwork } from "../network/getNetwork";
import { getBusRoute } from "../planner/buses";
import type { BusStop } from "../planner/types";

const STATION_BUS_STOP_METERS = 260;
const STREET_NAMES = ["Church", "Park", "Manor", "Mill", "Albert", "Grove", "Green", "Chapel"];
const STREET_TYPES = ["Road", "Street", "Lane", "Avenue"];

function createStreetName({ lat, lon }: Coordinates): string {
  const hash = hashToInteger(`${lat},${lon}`, STREET_NAMES.length * STREET_TYPES.length);
  const name = getItem(STREET_NAMES, Math.floor(hash / STREET_TYPES.length));
  return `${name} ${getItem(STREET_TYPES, hash % STREET_TYPES.length)}`;
}

/** TfL names a coordinate endpoint with a nearby street address. */
export function formatStreetAddress(point: Coordinates): string {
  const houseNumber = 1 + hashToInteger(`house/${point.lat},${point.lon}`, 120);
  return `${houseNumber} ${createStreetName(point)}, London`.toUpperCase();
}

export function formatBusStopName(busStop: BusStop): string {
  const [stop] = getNetwork().findNearbyStops(busStop, STATION_BUS_STOP_METERS);
  return stop ? `${stop.station.name} Station` : createStreetName(busStop);
}

/** Returns the route number and the destination that a bus at `busStop` displays. */
export function describeBusRoute(busStop: BusStop) {
  const { routeNumber, terminus } = getBusRoute(busStop);
  const [stop] = getNetwork().findNearbyStops(terminus, 3000);
  return { routeNumber, destinationName: stop?.station.name ?? "Bus Station" };
}
