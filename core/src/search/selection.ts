import type { SearchArea } from "../model";
import type { CandidatesRequest, EstimatedCandidate } from "../proxy";
import type { Objective, SelectedCandidate } from "./objectives/objective";
import { compareStations } from "./ranking";
import { calculateSearchArea } from "./searchArea";

const MIN_STATION_COUNT = 5;
const MAX_CANDIDATE_COUNT = 30;

export interface Selection {
  area: SearchArea;
  /** In ascending order of estimated score. */
  candidates: SelectedCandidate[];
}

/** Keeps up to 30 stations: interchanges first, and the best estimates within each tier. */
function limitCandidates(stations: EstimatedCandidate[], objective: Objective) {
  const ordered = stations
    .map(({ estimatedMinutes, ...station }) => {
      return { station, estimatedMinutes, score: objective.estimateScore(estimatedMinutes) };
    })
    .sort(
      (first, second) =>
        first.score - second.score || compareStations(first.station, second.station),
    );
  const tiered = [
    ...ordered.filter(({ station }) => station.kind === "interchange"),
    ...ordered.filter(({ station }) => station.kind === "station"),
  ];
  const selected = new Set(tiered.slice(0, MAX_CANDIDATE_COUNT));
  return ordered.filter((candidate) => selected.has(candidate));
}

/** Selects the candidates in the search area, whose radius doubles once below five stations. */
export async function selectCandidates(
  objective: Objective,
  listStations: (request: CandidatesRequest) => Promise<EstimatedCandidate[]>,
): Promise<Selection> {
  const { origins } = objective;
  let area = calculateSearchArea(origins);
  let stations = await listStations({ ...area, origins });
  if (stations.length < MIN_STATION_COUNT) {
    area = { ...area, radiusMeters: 2 * area.radiusMeters };
    stations = await listStations({ ...area, origins });
  }
  return { area, candidates: limitCandidates(stations, objective) };
}
