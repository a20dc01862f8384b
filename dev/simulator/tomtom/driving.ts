import {
  calculateDistanceMeters,
  CHARING_CROSS,
  getLondonOffsetMs,
  type Coordinates,
} from "@evenway/core";

const ROAD_TO_STRAIGHT_LINE_RATIO = 1.3;
const SEGMENT_COUNT = 20;
const CENTRAL_SPEED_KMH = 20;
const MAX_SPEED_KMH = 95;
/** The free-flow speed rises by this much for each kilometre from Charing Cross. */
const SPEED_GAIN_KMH = 2;

/** The ratio of travel time to free-flow time. It is continuous, with two weekday peaks. */
function calculateCongestion(timeMs: number): number {
  const wallClock = new Date(timeMs + getLondonOffsetMs(timeMs));
  const hour = wallClock.getUTCHours() + wallClock.getUTCMinutes() / 60;
  const calculatePeak = (peakHour: number, widthHours: number) =>
    Math.exp(-(((hour - peakHour) / widthHours) ** 2));
  const isWeekend = [0, 6].includes(wallClock.getUTCDay());
  const commuting = isWeekend ? 0 : calculatePeak(8.25, 1.3) + calculatePeak(17.5, 1.6);
  return 1 + 0.3 * calculatePeak(14, 6) + 0.4 * commuting;
}

function calculateFreeFlowSeconds(from: Coordinates, to: Coordinates, lengthMeters: number) {
  let seconds = 0;
  for (let index = 0; index < SEGMENT_COUNT; index++) {
    const fraction = (index + 0.5) / SEGMENT_COUNT;
    const point = {
      lat: from.lat + fraction * (to.lat - from.lat),
      lon: from.lon + fraction * (to.lon - from.lon),
    };
    const radiusKm = calculateDistanceMeters(point, CHARING_CROSS) / 1000;
    const speedKmh = Math.min(MAX_SPEED_KMH, CENTRAL_SPEED_KMH + SPEED_GAIN_KMH * radiusKm);
    seconds += lengthMeters / SEGMENT_COUNT / (speedKmh / 3.6);
  }
  return seconds;
}

/** Estimates a drive that is under way at `timeMs`. There is no road graph. */
export function estimateDrive(from: Coordinates, to: Coordinates, timeMs: number) {
  const lengthMeters = Math.round(ROAD_TO_STRAIGHT_LINE_RATIO * calculateDistanceMeters(from, to));
  const freeFlowSeconds = calculateFreeFlowSeconds(from, to, lengthMeters);
  return { lengthMeters, travelSeconds: Math.round(freeFlowSeconds * calculateCongestion(timeMs)) };
}
