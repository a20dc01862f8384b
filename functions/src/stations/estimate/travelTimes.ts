import { NATIONAL_RAIL_MODE } from "../../tfl/modes";

// Every distance here is a straight line, so the rates include the detours of streets and tracks.

/** The walk to a platform and the wait for a train. */
export const BOARDING_MINUTES = 5;

const WALK_MINUTES_PER_KM = 20;
const BUS_WAIT_MINUTES = 8;
const BUS_MINUTES_PER_KM = 4;

const METRO_MINUTES_AT_ONE_KM = 2;
const MAIN_LINE_MINUTES_AT_ONE_KM = 2.5;
const DRIVE_MINUTES_AT_ONE_KM = 5.5;
/** Below 1, because trains and cars average a higher speed over a longer run. */
const DISTANCE_EXPONENT = 0.7;

const MAIN_LINE_MODES = [NATIONAL_RAIL_MODE, "overground"];

/** The run time between two consecutive stops of a line with the TfL mode id `mode`. */
export function estimateRailMinutes(distanceKm: number, mode: string): number {
  const minutesAtOneKm = MAIN_LINE_MODES.includes(mode)
    ? MAIN_LINE_MINUTES_AT_ONE_KM
    : METRO_MINUTES_AT_ONE_KM;
  return minutesAtOneKm * distanceKm ** DISTANCE_EXPONENT;
}

/** The faster of walking and taking a bus. */
export function estimateStreetMinutes(distanceKm: number): number {
  return Math.min(
    WALK_MINUTES_PER_KM * distanceKm,
    BUS_WAIT_MINUTES + BUS_MINUTES_PER_KM * distanceKm,
  );
}

export function estimateDriveMinutes(distanceKm: number): number {
  return DRIVE_MINUTES_AT_ONE_KM * distanceKm ** DISTANCE_EXPONENT;
}
