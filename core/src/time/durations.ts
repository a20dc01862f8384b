export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Rounds `timeMs` up to a multiple of `stepMs`. */
export function roundTimeUp(timeMs: number, stepMs: number): number {
  return Math.ceil(timeMs / stepMs) * stepMs;
}

export function formatIsoTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}
