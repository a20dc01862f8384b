import { getItem } from "../collections";
import { findBusDeparture } from "./buses";
import { findTripStart, type Timetable } from "./timetable";
import type { Journey, Step, TimeSign } from "./types";

function findDeparture(timetable: Timetable, step: Step, minute: number, sign: TimeSign): number {
  if (step.kind === "bus" && Number.isFinite(minute)) {
    return findBusDeparture(step.from, minute, sign);
  }
  if (step.kind !== "ride") return minute;
  const offset = getItem(step.pattern.offsets, step.fromPosition);
  return findTripStart(timetable, step.pattern, minute - offset, sign) + offset;
}

/**
 * Returns the earliest arrival when `steps` start at `minute` (`sign` 1), or the latest departure
 * when they end by `minute` (`sign` -1).
 */
export function findOppositeEndMinute(
  timetable: Timetable,
  steps: Step[],
  minute: number,
  sign: TimeSign,
): number {
  return sign === 1
    ? steps.reduce((time, step) => findDeparture(timetable, step, time, 1) + step.minutes, minute)
    : steps.reduceRight(
        (time, step) => findDeparture(timetable, step, time - step.minutes, -1),
        minute,
      );
}

/**
 * Gives `steps` clock times, or returns undefined if `timetable` has no trips for them. The journey
 * starts as late as it can, so it has no initial wait.
 */
export function scheduleSteps(
  timetable: Timetable,
  steps: Step[],
  minute: number,
  sign: TimeSign,
): Journey | undefined {
  const deadline = sign === 1 ? findOppositeEndMinute(timetable, steps, minute, 1) : minute;
  const departureMinute = findOppositeEndMinute(timetable, steps, deadline, -1);
  if (!Number.isFinite(deadline + departureMinute)) return undefined;
  let arrivalMinute = departureMinute;
  const scheduledSteps = steps.map((step) => {
    const stepDepartureMinute = findDeparture(timetable, step, arrivalMinute, 1);
    arrivalMinute = stepDepartureMinute + step.minutes;
    return { step, departureMinute: stepDepartureMinute };
  });
  return { steps: scheduledSteps, departureMinute, arrivalMinute };
}
