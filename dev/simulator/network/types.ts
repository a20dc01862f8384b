import type { Coordinates } from "@evenway/core";

export type StopType = "tube" | "dlr" | "tram" | "rail";
export type ObstacleType = "STAIRS" | "ESCALATOR";
export type Direction = "inbound" | "outbound";

export interface Line {
  id: string;
  name: string;
  mode: "tube" | "dlr" | "tram" | "overground" | "elizabeth-line" | "national-rail";
  minutesPerStop: number;
  minutesPerKm: number;
}

/** A stop as the data files describe it. Only National Rail stops have a `crsCode`. */
export interface StopRecord extends Coordinates {
  stopType: StopType;
  name: string;
  crsCode?: string;
}

/** A service as the data files describe it. It runs in both directions. */
export interface Route {
  line: Line;
  headwayMinutes: number;
  /** "night" is daily service that also runs through Friday and Saturday nights. */
  calendar: "daily" | "night" | "weekdays";
  stops: StopRecord[];
}

/** The platforms of one stop type at a station: a NaPTAN stop area. */
export interface Stop extends StopRecord {
  index: number;
  naptanId: string;
  station: Station;
  /** What lies between the street and the platforms. Empty if the stop is step-free. */
  obstacles: ObstacleType[];
  lines: Line[];
  calls: { pattern: Pattern; position: number }[];
  /** Includes the transfer between two trains at this stop. */
  transfers: Transfer[];
}

/** A hub if it has more than one stop. Otherwise `id` is its stop's NaPTAN id. */
export interface Station extends Coordinates {
  id: string;
  icsCode: string;
  name: string;
  stops: Stop[];
}

export interface Transfer {
  to: Stop;
  minutes: number;
}

/** One direction of a route. */
export interface Pattern extends Omit<Route, "stops"> {
  index: number;
  direction: Direction;
  stops: Stop[];
  /** Minutes from the first stop to each stop. */
  offsets: number[];
  /** Shifts the trips within the headway, so that patterns do not all depart together. */
  phaseMinutes: number;
}

export interface Network {
  lines: Line[];
  stations: Station[];
  stops: Stop[];
  patterns: Pattern[];
  /** Keyed by hub id, NaPTAN id and ICS code. */
  stationsById: Map<string, Station>;
  /** Returns stops in ascending order of distance. */
  findNearbyStops: (point: Coordinates, maxMeters: number) => Stop[];
}
