import type { Person, Plan } from "../../model";
import { formatIsoTime } from "../../time";
import { createEnRouteObjective } from "./enRouteObjective";
import { createGroupObjective } from "./groupObjective";
import type { Objective, Traveller } from "./objective";

function isTraveller(person: Person): person is Traveller {
  return person.place !== null;
}

/** `plan` must have passed `findPlanProblem`. `timeMs` is the time to depart at or arrive by. */
export function createObjective(plan: Plan, timeMs: number): Objective {
  const schedule = { timing: plan.timing, time: formatIsoTime(timeMs) };
  const travellers = plan.people.filter(isTraveller);
  const [user, other] = travellers;
  return plan.onwardDestination && user && other
    ? createEnRouteObjective(user, other, plan.onwardDestination, schedule)
    : createGroupObjective(travellers, schedule);
}
