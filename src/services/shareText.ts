import { formatClockTime, formatDate, getZoneSuffix } from "../utils/timeText";
import {
  createGooglePlaceLink,
  createOpenDirectionsLink,
  createPlaceLink,
  type NamedPoint,
} from "./mapLinks";

/** Everything that can be shared. It has no field for a person or a starting point. */
export interface Meeting {
  point: NamedPoint;
  timeMs: number;
}

/** "Fri 15 Jan, 19:00". It has no relative day, because the message can be read later. */
export function formatMeetingTime(timeMs: number): string {
  return `${formatDate(timeMs)}, ${formatClockTime(timeMs)}${getZoneSuffix(timeMs)}`;
}

function createMessage({ point, timeMs }: Meeting, linkLines: string[]): string {
  return [`Let’s meet at ${point.name}`, formatMeetingTime(timeMs), "", ...linkLines].join("\n");
}

export function createPlaceMessage(meeting: Meeting): string {
  return createMessage(meeting, [
    `Apple Maps: ${createPlaceLink(meeting.point)}`,
    `Google Maps: ${createGooglePlaceLink(meeting.point)}`,
  ]);
}

export function createDirectionsMessage(meeting: Meeting): string {
  return createMessage(meeting, [
    `Directions from where you are: ${createOpenDirectionsLink(meeting.point)}`,
  ]);
}
