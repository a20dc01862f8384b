import { isInServiceArea } from "../geo";
import type { PlanInput, PlanProblem } from "../model";
import { findTimeProblem } from "../time";

/** Returns the first reason why `plan` cannot be searched at `nowMs`, or null. */
export function findPlanProblem(plan: PlanInput, nowMs: number): PlanProblem | null {
  const { people, onwardDestination, timing, time } = plan;

  const personOutside = people.find(({ place }) => place && !isInServiceArea(place));
  if (personOutside) return { code: "outsideServiceArea", personId: personOutside.id };

  const personWithoutPlace = people.find(({ place }) => !place);
  if (personWithoutPlace) return { code: "missingPlace", personId: personWithoutPlace.id };

  if (onwardDestination && !isInServiceArea(onwardDestination)) {
    return { code: "destinationOutsideServiceArea" };
  }

  if (timing === "now") return null;
  const code = time === null ? "timeInPast" : findTimeProblem(Date.parse(time), nowMs);
  return code && { code };
}
