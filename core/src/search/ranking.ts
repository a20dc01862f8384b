import type { MeetingResult, PersonRoute, Station } from "../model";
import { summarizeRoutes } from "./score";

export const MAX_RESULT_COUNT = 5;

export type UnrankedResult = Omit<MeetingResult, "rank">;

export function createResult(
  candidate: Station,
  routes: PersonRoute[],
  score: number,
): UnrankedResult {
  const summary = summarizeRoutes(routes);
  const balance = summary.maxMinutes === 0 ? 1 : summary.minMinutes / summary.maxMinutes;
  return { candidate, routes, balance, score, ...summary };
}

/** Orders by name, and by id for distinct stations that share a name. */
export function compareStations(first: Station, second: Station): number {
  return (
    first.name.localeCompare(second.name, "en") || first.stopId.localeCompare(second.stopId, "en")
  );
}

/** Returns the top five by score. Ties go to the lower maximum, then to the name. */
export function rankResults(results: readonly UnrankedResult[]): MeetingResult[] {
  return [...results]
    .sort(
      (first, second) =>
        first.score - second.score ||
        first.maxMinutes - second.maxMinutes ||
        compareStations(first.candidate, second.candidate),
    )
    .slice(0, MAX_RESULT_COUNT)
    .map((result, index) => ({ ...result, rank: index + 1 }));
}
