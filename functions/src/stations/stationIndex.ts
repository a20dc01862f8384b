import type { Line, Station } from "@evenway/core";

/** A NaPTAN stop that trains call at. A hub has several; any other station has one. */
interface StopPoint {
  id: string;
  lineIds: string[];
}

export interface IndexedStation extends Station {
  /** The journey planner's identifier. The planner does not accept hub ids. */
  icsCode: string | null;
  /** The names of the station and of its stop points, for search. */
  aliases: string[];
  stopPoints: StopPoint[];
}

/** One direction of one branch of a line. */
interface LineRoute {
  /** Stop point ids in calling order. Stops outside the indexed area have no station. */
  stopIds: string[];
}

export interface IndexedLine extends Line {
  routes: LineRoute[];
}

export interface StationIndex {
  stations: IndexedStation[];
  lines: IndexedLine[];
}

/** Maps each station's `stopId`, and the id of each of its stop points, to the station. */
export function mapStationsByStopId(index: StationIndex): Map<string, IndexedStation> {
  return new Map(
    index.stations.flatMap((station) =>
      [station.stopId, ...station.stopPoints.map(({ id }) => id)].map((id) => [id, station]),
    ),
  );
}
