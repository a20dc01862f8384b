import { getPlaceLabel, type Person, type Plan } from "@evenway/core";
import { isDefaultLabel } from "./people";
import { describeTiming } from "./timeText";

/** "A", "A and B" or "A, B and C" */
export function joinNames(names: string[]): string {
  const leadingNames = names.slice(0, -1).join(", ");
  return [leadingNames, ...names.slice(-1)].filter(Boolean).join(" and ");
}

/** "1 change" or "2 changes" */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

/** The person's label, or their starting point if they have only a default label. */
function getDisplayName({ label, place }: Person): string {
  return place && isDefaultLabel(label) ? getPlaceLabel(place) : label;
}

/** "Ealing Broadway, Stratford and Brixton" */
export function describeGroup({ people }: Plan): string {
  return joinNames(people.map(getDisplayName));
}

/** "3 people · Arrive by 18:00 tomorrow" or "On your way to Work" */
export function describePlan(plan: Plan, nowMs: number): string {
  if (plan.onwardDestination) return `On your way to ${getPlaceLabel(plan.onwardDestination)}`;
  return `${plan.people.length} people · ${describeTiming(plan, nowMs)}`;
}
