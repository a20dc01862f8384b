import {
  getLastArrivalMs,
  getPlaceLabel,
  type MeetingResult,
  type Person,
  type PersonRoute,
  type Place,
  type Plan,
} from "@evenway/core";
import type { NamedPoint } from "../services/mapLinks";

/** One person's route, with the two ends that it joins. */
export interface Trip {
  id: string;
  title: string;
  person: Person;
  personIndex: number;
  origin: NamedPoint;
  destination: NamedPoint;
  route: PersonRoute;
}

function convertPlace(place: Place): NamedPoint {
  return { lat: place.lat, lon: place.lon, name: getPlaceLabel(place) };
}

/** Lists each person's trip to the candidate, then the onward trip of an en-route plan. */
export function listTrips(plan: Plan, { candidate, routes, enRoute }: MeetingResult): Trip[] {
  const trips = plan.people.flatMap((person, personIndex): Trip[] => {
    const route = routes[personIndex];
    if (!route || !person.place) return [];
    const ends = { origin: convertPlace(person.place), destination: candidate };
    return [{ id: person.id, title: person.label, person, personIndex, route, ...ends }];
  });

  const [userTrip] = trips;
  if (!userTrip || !enRoute || !plan.onwardDestination) return trips;
  const destination = convertPlace(plan.onwardDestination);
  const onwardTrip = {
    ...userTrip,
    id: "onward",
    title: `On to ${destination.name}`,
    origin: candidate,
    destination,
    route: enRoute.onwardRoute,
  };
  return [...trips, onwardTrip];
}

/** When the person starts moving, after any wait for the first service. */
export function getLeaveTimeMs({ legs, departureTime }: PersonRoute): number {
  return Date.parse(legs[0]?.departureTime ?? departureTime);
}

/** The chosen time of an Arrive by plan, otherwise the time when the last person arrives. */
export function getMeetingTimeMs({ timing, time }: Plan, { routes }: MeetingResult): number {
  return timing === "arriveBy" && time !== null ? Date.parse(time) : getLastArrivalMs(routes);
}
