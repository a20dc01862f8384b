import {
  MAX_PERSON_COUNT,
  MAX_QUERY_LENGTH,
  SAVED_PLACE_LABELS,
  type LinkFault,
  type PlaceReference,
} from "@evenway/core";
import type { LinkField } from "../services/links/linkFields";
import { joinNames } from "./planText";

export const LINK_FAULT_MESSAGES: Record<LinkFault, string> = {
  linkTooLong: "That link is too long to open",
  unknownAction: "That link isn’t one Evenway knows. See Voice and shortcuts in Settings.",
  tooManyPeople: `A plan holds up to ${MAX_PERSON_COUNT} people, so the rest were left out`,
  tooManyPeopleEnRoute: "Meeting on the way works for you and one other person",
  invalidMode: "A travel mode in that link wasn’t understood. Check how everyone travels.",
  invalidAccess: "An access need in that link wasn’t understood. Check each person’s needs.",
  invalidTiming: "The timing in that link wasn’t understood. Check when you’re meeting.",
  invalidTime: "The time in that link wasn’t understood. Check when you’re meeting.",
};

export const EN_ROUTE_OFFLINE_MESSAGE =
  "You were offline. Run the shortcut again to meet on your way.";

/** The text that Place Search starts with. */
export function getSearchText(reference: PlaceReference): string {
  return reference.kind === "text" ? reference.text.slice(0, MAX_QUERY_LENGTH) : "";
}

/** What a link asked for, shown until the place is known. */
export function describeReference(reference: PlaceReference): string {
  if (reference.kind === "saved") return SAVED_PLACE_LABELS[reference.id];
  if (reference.kind === "text") return `“${getSearchText(reference)}”`;
  return reference.kind === "current" ? "Current location" : "To be chosen";
}

function describeFailure({ reference, resolution }: LinkField): string | null {
  if (resolution?.failure === "locationDenied") return "Location is off.";
  if (resolution?.failure === "locationUnavailable") return "Couldn’t get your location.";
  if (reference.kind === "saved") return `${describeReference(reference)} isn’t set yet.`;
  return reference.kind === "text" ? `Couldn’t find ${describeReference(reference)}.` : null;
}

/** "Home isn’t set yet. Where does Person 1 start?" */
export function formatPrompt(field: LinkField): string {
  return [describeFailure(field), field.question].filter(Boolean).join(" ");
}

export function describeFailedLookups(fields: LinkField[]): string {
  const names = joinNames(fields.map(({ reference }) => describeReference(reference)));
  return `Couldn’t reach journey data to look up ${names}`;
}
