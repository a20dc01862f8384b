import { listPlanPlaces, type Place, type Plan } from "../model";

function isCurrentLocation(place: Place | null | undefined): boolean {
  return place?.source === "current";
}

export function usesCurrentLocation(plan: Plan): boolean {
  return listPlanPlaces(plan).some(isCurrentLocation);
}

/** Returns `plan` with every "current" place replaced by `location`. */
export function applyCurrentLocation(plan: Plan, location: Place): Plan {
  const people = plan.people.map((person) =>
    isCurrentLocation(person.place) ? { ...person, place: location } : person,
  );
  return isCurrentLocation(plan.onwardDestination)
    ? { ...plan, people, onwardDestination: location }
    : { ...plan, people };
}
