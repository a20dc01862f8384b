import { getPlaceLabel, type LocationErrorCode, type Plan, type SearchError } from "@evenway/core";

export const OFFLINE_SEARCH_MESSAGE = "No connection – go online to find meeting points";

export const INACCURATE_LOCATION_MESSAGE =
  "Your location is only approximate, so journey times may be a little off.";

export const LOCATION_ERROR_MESSAGES: Record<LocationErrorCode, string> = {
  locationDenied: "Location off – enable in Settings",
  locationUnavailable: "Couldn't get your location",
};

const ERROR_MESSAGES = {
  ...LOCATION_ERROR_MESSAGES,
  destinationOutsideServiceArea: "Your destination is too far from London",
  timeInPast: "Choose a future time",
  timeTooFarAhead: "Choose a time in the next 7 days",
  journeyDataUnreachable: "Couldn't reach journey data. Retry?",
  journeyDataBusy: "Journey data is very busy right now. Retry?",
};

export function describeSearchError(error: SearchError, { people }: Pick<Plan, "people">): string {
  if (!("personId" in error)) return ERROR_MESSAGES[error.code];
  const person = people.find(({ id }) => id === error.personId);
  const label = person?.label ?? "Someone";
  if (!person?.place) return `${label} needs a starting point`;
  return `${label} starts too far from London (${getPlaceLabel(person.place)}). Choose a start within 100 km.`;
}
