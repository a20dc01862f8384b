import type { CandidatesRequest, EstimatedCandidate, Station } from "@evenway/core";
import { createStationSearch } from "./createStationSearch";
import { createCandidateLister } from "./estimate/createCandidateLister";
import {
  mapStationsByStopId,
  type IndexedLine,
  type IndexedStation,
  type StationIndex,
} from "./stationIndex";

/** The lookup structures of one station index. */
export interface StationDirectory {
  stationsByStopId: Map<string, IndexedStation>;
  linesById: Map<string, IndexedLine>;
  searchStations: (query: string) => Station[];
  listCandidates: (request: CandidatesRequest) => EstimatedCandidate[];
}

export type GetStationDirectory = () => Promise<StationDirectory>;

export function createStationDirectory(index: StationIndex): StationDirectory {
  return {
    stationsByStopId: mapStationsByStopId(index),
    linesById: new Map(index.lines.map((line) => [line.id, line])),
    searchStations: createStationSearch(index.stations),
    listCandidates: createCandidateLister(index),
  };
}
