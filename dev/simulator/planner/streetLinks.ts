import { calculateDistanceMeters } from "@evenway/core";
import { getNetwork } from "../network/getNetwork";
import type { ObstacleType, Stop } from "../network/types";
import { calculateWalkMinutes } from "../network/walking";
import { createBusStep } from "./buses";
import type { Endpoint, Step, StreetLink, Waypoint, WalkStep } from "./types";

const MAX_WALK_METERS = 1300;
/** Buses to other stops are considered only if no usable stop is this close. */
const SHORT_WALK_METERS = 800;
const MAX_FEEDER_BUS_METERS = 15_000;
const FEEDER_BUS_STOP_COUNT = 5;
const STREET_TO_PLATFORM_MINUTES = 2;

export function isStopUsable(stop: Stop, forbiddenObstacles: ObstacleType[]): boolean {
  return forbiddenObstacles.every((obstacle) => !stop.obstacles.includes(obstacle));
}

export function createWalkStep(from: Waypoint, to: Waypoint): WalkStep {
  const platformMinutes = [from, to].some(({ kind }) => kind === "stop")
    ? STREET_TO_PLATFORM_MINUTES
    : 0;
  const minutes = calculateWalkMinutes(from.position, to.position) + platformMinutes;
  return { kind: "walk", minutes: Math.max(1, minutes), from, to };
}

/** Creates a walk to a bus stop, a bus ride, and a walk to `to`. */
export function createBusSteps(from: Waypoint, to: Waypoint): Step[] {
  const bus = createBusStep(from.position, to.position);
  const steps = [createWalkStep(from, { kind: "busStop", position: bus.from }), bus];
  // As at TfL, a journey to a station id can end at that station's bus stop.
  if (to.kind === "street" && to.position.station) return steps;
  return [...steps, createWalkStep({ kind: "busStop", position: bus.to }, to)];
}

/** Lists the ways from an origin to nearby platforms, or from nearby platforms to a destination. */
export function listStreetLinks(
  endpoint: Endpoint,
  role: "origin" | "destination",
  forbiddenObstacles: ObstacleType[],
): StreetLink[] {
  const street: Waypoint = { kind: "street", position: endpoint };
  const getWaypoints = (stop: Stop): [Waypoint, Waypoint] => {
    const platform: Waypoint = { kind: "stop", position: stop };
    return role === "origin" ? [street, platform] : [platform, street];
  };
  const findUsableStops = (maxMeters: number) =>
    getNetwork()
      .findNearbyStops(endpoint, maxMeters)
      .filter((stop) => isStopUsable(stop, forbiddenObstacles));

  // A station id means its platforms, except that an access preference times the street too.
  const platformStation = forbiddenObstacles.length === 0 ? endpoint.station : undefined;
  const walkLinks = findUsableStops(MAX_WALK_METERS).map((stop) => ({
    stop,
    steps: stop.station === platformStation ? [] : [createWalkStep(...getWaypoints(stop))],
  }));
  const isBeyondShortWalk = (stop: Stop) =>
    calculateDistanceMeters(endpoint, stop) > SHORT_WALK_METERS;
  if (!walkLinks.every(({ stop }) => isBeyondShortWalk(stop))) return walkLinks;

  const busLinks = findUsableStops(MAX_FEEDER_BUS_METERS)
    .slice(0, FEEDER_BUS_STOP_COUNT)
    .map((stop) => ({ stop, steps: createBusSteps(...getWaypoints(stop)) }));
  return [...walkLinks, ...busLinks];
}
