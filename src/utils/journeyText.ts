import {
  DRIVING_LEG_MODE,
  MINUTE_MS,
  SECOND_MS,
  type Leg,
  type MeetingResult,
  type PersonRoute,
  type Timing,
  type TransferSegment,
} from "@evenway/core";
import { getLegMode } from "../constants/legModes";
import { formatCount } from "./planText";
import { formatChanges, formatMinutes } from "./resultText";
import { formatTimeWithDay } from "./timeText";
import { getLeaveTimeMs } from "./trips";

const NO_BREAK_SPACE = "\u00A0";
const RANK_PREFIXES = ["", "2nd ", "3rd ", "4th ", "5th "];

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Fairest of 30 spots", "2nd fairest of 30 spots" or, en route, "Best of 30 spots" */
export function describeRank({ rank, enRoute }: MeetingResult, checkedCount: number): string {
  const title = `${RANK_PREFIXES[rank - 1] ?? ""}${enRoute ? "best" : "fairest"}`;
  return `${capitalizeText(title)} of ${formatCount(checkedCount, "spot")}`;
}

/** "Leave at 09:41" or "Leave by 17:38 tomorrow" */
export function describeDeparture(route: PersonRoute, timing: Timing, nowMs: number): string {
  const time = formatTimeWithDay(getLeaveTimeMs(route), nowMs);
  return `Leave ${timing === "arriveBy" ? "by" : "at"} ${time}`;
}

/** "4 min walk · no changes" or "Driving" */
export function describeEffort({ legs, walkMinutes, changes }: PersonRoute): string {
  if (legs.some(({ mode }) => mode === DRIVING_LEG_MODE)) return "Driving";
  const walk = walkMinutes === 0 ? "No walking" : `${formatMinutes(walkMinutes)} walk`;
  return `${walk} · ${formatChanges(changes)}`;
}

/** "Walk 4 min, wait 3 min" or "Change: walk 2 min" */
export function describeTransfer({ steps, isChange }: TransferSegment): string {
  const text = steps
    .map(({ kind, minutes }) => `${kind} ${formatMinutes(minutes)}`.replaceAll(" ", NO_BREAK_SPACE))
    .join(", ");
  return isChange ? `Change: ${text}` : capitalizeText(text);
}

/** "14 min · 3 stops" */
export function describeLegLength({ minutes, stops }: Leg): string {
  const stopCount = stops.length > 0 && formatCount(stops.length, "stop");
  return [formatMinutes(minutes), stopCount].filter(Boolean).join(" · ");
}

/** "Tube, Central, to Epping", for screen readers */
export function describeService({ mode, lineName, towards }: Leg): string {
  const names = new Set([getLegMode(mode).label, lineName, towards && `to ${towards}`]);
  return [...names].filter(Boolean).join(", ");
}

/** "6 min 42 s", or "42 s" in the last minute */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = String(totalSeconds % 60);
  return minutes === 0 ? `${seconds} s` : `${formatMinutes(minutes)} ${seconds.padStart(2, "0")} s`;
}

/** "Last updated 2 min ago" */
export function describeAge(ageMs: number): string {
  return `Last updated ${formatMinutes(Math.round(ageMs / MINUTE_MS))} ago`;
}
