import { NATIONAL_RAIL_MODE } from "../../tfl/modes";

interface RailProfile {
  /** The wait for a train, and the walk to its platform. */
  boardingMinutes: number;
  /** Dwell, braking and acceleration at each stop. */
  minutesPerStop: number;
  minutesPerKm: number;
}

const METRO_PROFILE: RailProfile = { boardingMinutes: 5, minutesPerStop: 1, minutesPerKm: 1 };
const MAIN_LINE_PROFILE: RailProfile = {
  boardingMinutes: 8,
  minutesPerStop: 1.5,
  minutesPerKm: 0.7,
};
const MAIN_LINE_MODES = [NATIONAL_RAIL_MODE, "elizabeth-line", "overground"];

const WALK_MINUTES_PER_KM = 15;
const BUS_WAIT_MINUTES = 8;
const BUS_MINUTES_PER_KM = 5;

const DRIVE_MINUTES_AT_ONE_KM = 5.5;
/** Below 1, because longer drives use faster roads. */
const DRIVE_DISTANCE_EXPONENT = 0.7;

export function getRailProfile(mode: string): RailProfile {
  return MAIN_LINE_MODES.includes(mode) ? MAIN_LINE_PROFILE : METRO_PROFILE;
}

/** The faster of walking and taking a bus over a straight-line distance. */
export function estimateStreetMinutes(distanceKm: number): number {
  return Math.min(
    WALK_MINUTES_PER_KM * distanceKm,
    BUS_WAIT_MINUTES + BUS_MINUTES_PER_KM * distanceKm,
  );
}

export function estimateDriveMinutes(distanceKm: number): number {
  return DRIVE_MINUTES_AT_ONE_KM * distanceKm ** DRIVE_DISTANCE_EXPONENT;
}
