import { isTransitLeg, type ArrivalHint, type FoundRoute, type Leg } from "../model";
import type { ArrivalsRequest } from "../proxy";
import { sumBy } from "../search/sumBy";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../time";

const HINT_LEAD_MS = HOUR_MS;
const HINT_MAX_AGE_MS = 90 * SECOND_MS;
/** Timetables have whole minutes, so the planned service can be predicted slightly before them. */
const EARLY_TOLERANCE_MS = MINUTE_MS;

/** The first transit leg of a route, which is the one that gets a live hint. */
export interface Boarding {
  leg: Leg;
  /** Null if the provider did not identify the leg's stop or line. */
  request: ArrivalsRequest | null;
  /** An earlier service is unreachable, or is not the one that the route was planned on. */
  earliestServiceMs: number;
  hintStartMs: number;
  hintEndMs: number;
}

function createArrivalsRequest(leg: Leg): ArrivalsRequest | null {
  const { departureStopId, arrivalStopId, mode, lineId, direction } = leg;
  if (departureStopId === null || lineId === null) return null;
  return { stopId: departureStopId, mode, lineId, direction, alightingStopId: arrivalStopId };
}

/** Assumes that the person follows the route, so a service stays reachable while they walk to it. */
export function findBoarding({ legs, departureTime, arrivalTime }: FoundRoute): Boarding | null {
  const legIndex = legs.findIndex(isTransitLeg);
  const leg = legs[legIndex];
  if (!leg) return null;
  const walkMs = sumBy(legs.slice(0, legIndex), ({ minutes }) => minutes) * MINUTE_MS;
  const scheduledMs = Date.parse(leg.departureTime);
  return {
    leg,
    request: createArrivalsRequest(leg),
    earliestServiceMs: Math.max(
      Date.parse(departureTime) + walkMs,
      scheduledMs - EARLY_TOLERANCE_MS,
    ),
    hintStartMs: scheduledMs - HINT_LEAD_MS,
    hintEndMs: Date.parse(arrivalTime),
  };
}

/** True from 60 minutes before boarding until the journey ends. */
export function isHintDue({ hintStartMs, hintEndMs }: Boarding, nowMs: number): boolean {
  return nowMs >= hintStartMs && nowMs < hintEndMs;
}

/** Returns the first of `hints`, which are in time order, that the person can still board. */
export function selectArrival(
  hints: readonly ArrivalHint[],
  { earliestServiceMs }: Boarding,
  nowMs: number,
): ArrivalHint | undefined {
  return hints.find(({ expectedArrival }) => {
    const expectedMs = Date.parse(expectedArrival);
    return expectedMs >= earliestServiceMs && expectedMs > nowMs;
  });
}

/** The instant from which `hint` is stale, unless a refresh replaces it. */
export function getStaleTimeMs(hint: ArrivalHint): number {
  return Date.parse(hint.fetchedAt) + HINT_MAX_AGE_MS;
}
