import {
  formatLondonDateTime,
  getLondonOffsetMs,
  listLondonInstants,
  MINUTE_MS,
  type Plan,
} from "@evenway/core";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

export const TIMING_LABELS = { now: "Now", departAt: "Depart at", arriveBy: "Arrive by" };

export const PICKER_TITLES = { date: "Choose a day", time: "Choose a time" };

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: "Yesterday",
  0: "Today",
  1: "Tomorrow",
};

/** The London calendar day of `timeMs`, as local midnight for date-fns. */
function getLondonDay(timeMs: number): Date {
  return parseISO(formatLondonDateTime(timeMs).slice(0, 10));
}

/** "18:00", in London time like every function in this module. */
export function formatClockTime(timeMs: number): string {
  return formatLondonDateTime(timeMs).slice(11, 16);
}

/** "Fri 15 Jan" */
export function formatDate(timeMs: number): string {
  return format(getLondonDay(timeMs), "EEE d MMM");
}

function findRelativeDayLabel(timeMs: number, nowMs: number): string | undefined {
  return RELATIVE_DAY_LABELS[differenceInCalendarDays(getLondonDay(timeMs), getLondonDay(nowMs))];
}

/** "Today", "Tomorrow" or "Fri 15 Jan" */
export function formatDay(timeMs: number, nowMs: number): string {
  return findRelativeDayLabel(timeMs, nowMs) ?? formatDate(timeMs);
}

/** "18:00" today, otherwise "18:00 tomorrow" or "18:00 on Fri 15 Jan" */
export function formatTimeWithDay(timeMs: number, nowMs: number): string {
  const clockTime = formatClockTime(timeMs);
  const dayLabel = findRelativeDayLabel(timeMs, nowMs);
  if (dayLabel === "Today") return clockTime;
  return `${clockTime} ${dayLabel?.toLowerCase() ?? `on ${formatDate(timeMs)}`}`;
}

/** True if the device's clock differs from London's at `timeMs`. */
function isOutsideLondonZone(timeMs: number): boolean {
  return new Date(timeMs).getTimezoneOffset() * MINUTE_MS + getLondonOffsetMs(timeMs) !== 0;
}

export function getZoneSuffix(timeMs: number): string {
  return isOutsideLondonZone(timeMs) ? " (London time)" : "";
}

/** Explains a clock time that could be misread: in the repeated autumn hour, or in another zone. */
export function describeClockZone(timeMs: number): string | undefined {
  if (listLondonInstants(formatLondonDateTime(timeMs)).length > 1) {
    const order = getLondonOffsetMs(timeMs) > 0 ? "before" : "after";
    return `${formatClockTime(timeMs)} London time, ${order} the clocks go back.`;
  }
  return isOutsideLondonZone(timeMs) ? "Times are London time." : undefined;
}

/** "Leaving now" or "Arrive by 18:00 tomorrow", followed by "(London time)" in another zone. */
export function describeTiming(plan: Pick<Plan, "timing" | "time">, nowMs: number): string {
  if (plan.time === null) return "Leaving now";
  const timeMs = Date.parse(plan.time);
  return `${TIMING_LABELS[plan.timing]} ${formatTimeWithDay(timeMs, nowMs)}${getZoneSuffix(timeMs)}`;
}
