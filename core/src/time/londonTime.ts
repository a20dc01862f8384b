import { HOUR_MS } from "./durations";

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Clocks change at 01:00 UTC on the last Sunday of the month. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0));
  return Date.UTC(year, monthIndex, lastDay.getUTCDate() - lastDay.getUTCDay(), 1);
}

/** The Europe/London UTC offset. It is computed because Hermes lacks reliable time zone data. */
export function getLondonOffsetMs(timeMs: number): number {
  const year = new Date(timeMs).getUTCFullYear();
  const isSummerTime =
    timeMs >= getClockChangeMs(year, MARCH_INDEX) && timeMs < getClockChangeMs(year, OCTOBER_INDEX);
  return isSummerTime ? HOUR_MS : 0;
}

/** Formats an instant as London wall-clock time with no offset: "2027-07-01T08:00:00". */
export function formatLondonDateTime(timeMs: number): string {
  return new Date(timeMs + getLondonOffsetMs(timeMs)).toISOString().slice(0, 19);
}

/**
 * Lists the instants of a London wall-clock time ("2027-07-01T08:00:00") in ascending order.
 * A time in the repeated autumn hour has two. A time in the missing spring hour is read as GMT,
 * which moves it forward by one hour.
 */
export function listLondonInstants(wallClockTime: string): [number] | [number, number] {
  const winterMs = Date.parse(`${wallClockTime}Z`);
  const summerMs = winterMs - HOUR_MS;
  if (getLondonOffsetMs(summerMs) === 0) return [winterMs];
  return getLondonOffsetMs(winterMs) === 0 ? [summerMs, winterMs] : [summerMs];
}

/** Converts a London wall-clock time, choosing the instant nearest to `referenceMs` if repeated. */
export function parseLondonDateTime(wallClockTime: string, referenceMs: number): number {
  return listLondonInstants(wallClockTime).reduce((nearestMs, instantMs) =>
    Math.abs(instantMs - referenceMs) < Math.abs(nearestMs - referenceMs) ? instantMs : nearestMs,
  );
}
