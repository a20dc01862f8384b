import { z } from "zod";
import { formatIsoTime, listLondonInstants } from "../time";

/** An offset's sign can be a space, because query decoding turns an unescaped "+" into one. */
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::[0-5]\d(?:\.\d+)?)?(?:(Z)|([+ -])(\d\d)(?::?(\d\d))?)?$/i;

const offsetTimeSchema = z.iso.datetime({ offset: true });

/**
 * Converts an ISO 8601 time to UTC and drops its seconds. A time with no offset is London time.
 * Returns null if `value` is not a valid time.
 */
export function parseLinkTime(value: string): string | null {
  const match = TIME_PATTERN.exec(value);
  if (!match) return null;

  const [, date = "", clockTime = "", utcMarker, sign, hours = "00", minutes = "00"] = match;
  const wallClockTime = `${date}T${clockTime}:00`;
  const offsetTime = `${wallClockTime}${sign === "-" ? "-" : "+"}${hours}:${minutes}`;
  if (!offsetTimeSchema.safeParse(offsetTime).success) return null;

  const hasOffset = Boolean(utcMarker ?? sign);
  const timeMs = hasOffset ? Date.parse(offsetTime) : listLondonInstants(wallClockTime)[0];
  // An offset can move the year outside the four digits that a plan's `time` allows.
  return offsetTimeSchema.safeParse(formatIsoTime(timeMs)).data ?? null;
}
