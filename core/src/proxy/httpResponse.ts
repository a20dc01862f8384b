import { SECOND_MS } from "../time";

/** Returns undefined if `text` is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Converts a `Retry-After` header in seconds. Returns null unless it is a positive number. */
export function parseRetryAfterMs(header: string | null): number | null {
  const seconds = Number(header);
  return seconds > 0 ? seconds * SECOND_MS : null;
}
