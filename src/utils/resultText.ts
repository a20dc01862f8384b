import type { MeetingResult, PersonRoute } from "@evenway/core";
import { formatCount } from "./planText";
import { formatClockTime } from "./timeText";

export const ACCESS_UNCONFIRMED_LABEL = "Access not confirmed";

/** "21 min" */
export function formatMinutes(minutes: number): string {
  return `${minutes} min`;
}

/** "91%" */
export function formatBalance(balance: number): string {
  return `${Math.round(balance * 100)}%`;
}

/** "no changes" or "1 change" */
export function formatChanges(changeCount: number): string {
  return changeCount === 0 ? "no changes" : formatCount(changeCount, "change");
}

/** "No detour" or "4 min detour" */
export function formatDetour(detourMinutes: number): string {
  return detourMinutes === 0 ? "No detour" : `${formatMinutes(detourMinutes)} detour`;
}

/** "21–23 min each", or "21 min each" if the times are equal */
export function formatMinuteRange({ minMinutes, maxMinutes }: MeetingResult): string {
  const lowerBound = minMinutes === maxMinutes ? "" : `${minMinutes}–`;
  return `${lowerBound}${formatMinutes(maxMinutes)} each`;
}

/** "Leave by 17:38", or "Already there" for a person who starts at the candidate */
export function formatLeaveBy({ legs, departureTime }: PersonRoute): string {
  return legs.length === 0
    ? "Already there"
    : `Leave by ${formatClockTime(Date.parse(departureTime))}`;
}
