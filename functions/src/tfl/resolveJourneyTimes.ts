import { listLondonInstants, MINUTE_MS, parseLondonDateTime } from "@evenway/core";
import type { TflJourney, TflLeg } from "./journeySchema";

/** A leg can be listed as departing slightly before the previous one arrives. */
const MAX_OVERLAP_MS = 5 * MINUTE_MS;

export interface TimedLeg {
  leg: TflLeg;
  departureMs: number;
  arrivalMs: number;
}

/** Legs are in order, do not overlap, and lie between `startMs` and `arrivalMs`. */
export interface TimedJourney {
  startMs: number;
  arrivalMs: number;
  legs: TimedLeg[];
}

/** The first instant of `wallClockTime` that follows `previousMs`, and never an earlier one. */
function resolveNextTime(wallClockTime: string | undefined, previousMs: number): number {
  const instants = wallClockTime ? listLondonInstants(wallClockTime) : [];
  const nextMs = instants.find((instantMs) => instantMs >= previousMs - MAX_OVERLAP_MS);
  return Math.max(previousMs, nextMs ?? previousMs);
}

function resolveFromStart(journey: TflJourney, startMs: number): TimedJourney {
  let previousMs = startMs;
  const legs = journey.legs.map((leg) => {
    const departureMs = resolveNextTime(leg.departureTime, previousMs);
    const expectedMs = departureMs + Math.round(leg.duration ?? 0) * MINUTE_MS;
    const arrivalMs = leg.arrivalTime
      ? Math.max(departureMs, parseLondonDateTime(leg.arrivalTime, expectedMs))
      : expectedMs;
    previousMs = arrivalMs;
    return { leg, departureMs, arrivalMs };
  });
  return { startMs, arrivalMs: resolveNextTime(journey.arrivalDateTime, previousMs), legs };
}

/**
 * Converts a journey's wall-clock times to instants. A start in the repeated autumn hour has two
 * interpretations: those that best agree with the journey's stated duration are returned.
 */
export function resolveJourneyTimes(journey: TflJourney): TimedJourney[] {
  const statedMinutes =
    journey.duration ?? journey.legs.reduce((sum, { duration = 0 }) => sum + duration, 0);
  const calculateErrorMs = ({ startMs, arrivalMs }: TimedJourney) =>
    Math.abs(arrivalMs - startMs - statedMinutes * MINUTE_MS);
  const interpretations = listLondonInstants(journey.startDateTime).map((startMs) =>
    resolveFromStart(journey, startMs),
  );
  const minErrorMs = Math.min(...interpretations.map(calculateErrorMs));
  return interpretations.filter((timed) => calculateErrorMs(timed) === minErrorMs);
}
