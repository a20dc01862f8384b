import type { Coordinates } from "@evenway/core";
import type { ObstacleType, Pattern, Station, Stop } from "../network/types";

// The planner measures time in whole minutes since the Unix epoch.

/** 1 searches forward from a departure time, and -1 backward from an arrival time. */
export type TimeSign = 1 | -1;

export interface BusStop extends Coordinates {
  id: string;
  letter: string;
  /** The compass sector that its buses head for: 0 is north, 2 is east, up to 7. */
  sector: number;
}

export type Waypoint =
  | { kind: "street"; position: Endpoint }
  | { kind: "stop"; position: Stop }
  | { kind: "busStop"; position: BusStop };

export interface WalkStep {
  kind: "walk";
  minutes: number;
  from: Waypoint;
  to: Waypoint;
}

export interface BusStep {
  kind: "bus";
  minutes: number;
  from: BusStop;
  to: BusStop;
}

export interface RideStep {
  kind: "ride";
  minutes: number;
  pattern: Pattern;
  fromPosition: number;
  toPosition: number;
}

/** A part of a journey that has no clock time yet. An interchange is a walk inside a station. */
export type Step = WalkStep | BusStep | RideStep | { kind: "interchange"; minutes: number };

interface ScheduledStep {
  step: Step;
  departureMinute: number;
}

export interface Journey {
  steps: ScheduledStep[];
  departureMinute: number;
  arrivalMinute: number;
}

/** `station` is present if the request named the endpoint by id. */
export interface Endpoint extends Coordinates {
  station?: Station;
}

export interface JourneyRequest {
  from: Endpoint;
  to: Endpoint;
  minute: number;
  sign: TimeSign;
  forbiddenObstacles: ObstacleType[];
}

/** The steps between an endpoint and a stop's platforms, in travel order. */
export interface StreetLink {
  stop: Stop;
  steps: Step[];
}
