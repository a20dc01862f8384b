import { WALKING_LEG_MODE, type MeetingResult, type Plan } from "@evenway/core";
import { getLegMode, type LegMode } from "../constants/legModes";
import { formatCount, joinNames } from "./planText";
import {
  ACCESS_UNCONFIRMED_LABEL,
  formatBalance,
  formatChanges,
  formatLeaveBy,
  formatMinuteRange,
  formatMinutes,
} from "./resultText";

export interface PersonTime {
  personId: string;
  label: string;
  minutes: number;
  /** Present only under Arrive by. */
  leaveBy: string | null;
}

/** In the order of `plan.people`. */
export function listPersonTimes({ routes }: MeetingResult, plan: Plan): PersonTime[] {
  return routes.map((route, personIndex) => ({
    personId: route.personId,
    label: plan.people[personIndex]?.label ?? "",
    minutes: route.minutes,
    leaveBy: plan.timing === "arriveBy" ? formatLeaveBy(route) : null,
  }));
}

/** The distinct modes of the trips to the candidate, apart from walking. */
export function listVehicleModes({ routes }: MeetingResult): LegMode[] {
  const modeIds = routes.flatMap(({ legs }) => legs.map(({ mode }) => mode));
  return [...new Set(modeIds.filter((mode) => mode !== WALKING_LEG_MODE).map(getLegMode))];
}

export function isAccessConfirmed({ routes, enRoute }: MeetingResult): boolean {
  const allRoutes = enRoute ? [...routes, enRoute.onwardRoute] : routes;
  return allRoutes.every((route) => route.isAccessConfirmed);
}

/** "21–23 min each · 66 total", or "Then 12 min onward" for an en-route result */
export function summarizeTimes(result: MeetingResult): string {
  if (!result.enRoute) return `${formatMinuteRange(result)} · ${result.totalMinutes} total`;
  const { minutes } = result.enRoute.onwardRoute;
  return minutes === 0 ? "At your destination" : `Then ${formatMinutes(minutes)} onward`;
}

function formatSpokenMinutes(minutes: number): string {
  return formatCount(minutes, "minute");
}

/** Everything on a result card, as one sentence for a screen reader. */
export function describeResult(result: MeetingResult, plan: Plan): string {
  const { enRoute } = result;
  const verdict = enRoute
    ? `a detour of ${formatSpokenMinutes(enRoute.detourMinutes)}, then ${formatSpokenMinutes(enRoute.onwardRoute.minutes)} onward`
    : `${formatBalance(result.balance)} balanced, ${formatSpokenMinutes(result.totalMinutes)} in total`;
  const personClauses = listPersonTimes(result, plan).map(({ label, minutes, leaveBy }) =>
    [`${label} ${formatSpokenMinutes(minutes)}`, leaveBy?.toLowerCase()].filter(Boolean).join(", "),
  );
  const modeNames = joinNames(listVehicleModes(result).map(({ label }) => label));
  const clauses = [
    `Number ${result.rank}, ${result.candidate.name}: ${verdict}`,
    ...personClauses,
    modeNames,
    `${formatSpokenMinutes(result.walkTotal)} of walking and ${formatChanges(result.changesTotal)}`,
    !isAccessConfirmed(result) && ACCESS_UNCONFIRMED_LABEL.toLowerCase(),
  ];
  return `${clauses.filter(Boolean).join("; ")}.`;
}
