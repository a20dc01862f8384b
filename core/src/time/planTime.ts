import { DAY_MS, MINUTE_MS, roundTimeUp } from "./durations";

export const TIME_STEP_MINUTES = 5;
export const TIME_STEP_MS = TIME_STEP_MINUTES * MINUTE_MS;
const MAX_LEAD_MS = 7 * DAY_MS;
const HALF_HOUR_MS = 30 * MINUTE_MS;

/** The first half-hour that is at least 30 minutes ahead. */
export function getDefaultPlanTime(nowMs: number): number {
  return roundTimeUp(nowMs + HALF_HOUR_MS, HALF_HOUR_MS);
}

/** The first and last 5-minute step that `findTimeProblem` accepts. */
export function getPlanTimeRange(nowMs: number): { minMs: number; maxMs: number } {
  return {
    minMs: roundTimeUp(nowMs + 1, TIME_STEP_MS),
    maxMs: Math.floor((nowMs + MAX_LEAD_MS) / TIME_STEP_MS) * TIME_STEP_MS,
  };
}

export function findTimeProblem(
  timeMs: number,
  nowMs: number,
): "timeInPast" | "timeTooFarAhead" | null {
  if (timeMs <= nowMs) return "timeInPast";
  return timeMs > nowMs + MAX_LEAD_MS ? "timeTooFarAhead" : null;
}
