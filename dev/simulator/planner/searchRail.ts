import { getItem } from "../collections";
import { getNetwork } from "../network/getNetwork";
import type { ObstacleType, Pattern, Stop } from "../network/types";
import { listLabelSteps, type Label } from "./labels";
import { findOppositeEndMinute } from "./scheduleSteps";
import { isStopUsable } from "./streetLinks";
import { findTripStart, type Timetable } from "./timetable";
import type { Step, StreetLink, TimeSign } from "./types";

// RAPTOR (Delling, Pajor and Werneck, 2012): round k finds the best time at each stop with k rides.
// A cost is `sign` × time, so one minimising search serves both directions.

const MAX_RIDE_COUNT = 5;
/** An extra ride must save more than this. */
const CHANGE_PENALTY_MINUTES = 1;

export interface RailQuery {
  timetable: Timetable;
  sign: TimeSign;
  /** The links at the end where the search starts: the destination if `sign` is -1. */
  sourceLinks: StreetLink[];
  targetLinks: StreetLink[];
  forbiddenObstacles: ObstacleType[];
}

/** The best labels so far, by stop index, and the stops that the current round improved. */
interface LabelTable {
  labels: (Label | undefined)[];
  improvedStops: Set<Stop>;
}

interface SearchState {
  query: RailQuery;
  /** Labels of a person on the platform and ready to board. */
  boardings: LabelTable;
  /** Labels of a person who has just left a train. */
  alightings: LabelTable;
  costLimit: number;
}

function createLabelTable(): LabelTable {
  return { labels: new Array<undefined>(getNetwork().stops.length), improvedStops: new Set() };
}

function isImprovement(state: SearchState, table: LabelTable, stop: Stop, cost: number): boolean {
  return (
    cost < state.costLimit &&
    cost < (table.labels[stop.index]?.cost ?? Infinity) &&
    isStopUsable(stop, state.query.forbiddenObstacles)
  );
}

function storeLabel(table: LabelTable, stop: Stop, label: Label): void {
  table.labels[stop.index] = label;
  table.improvedStops.add(stop);
}

function scanPattern(state: SearchState, pattern: Pattern, firstPosition: number): void {
  const { sign, timetable } = state.query;
  let trip: { startCost: number; position: number; label: Label } | undefined;

  for (let position = firstPosition; ; position += sign) {
    const stop = pattern.stops[position];
    const offset = pattern.offsets[position];
    if (!stop || offset === undefined) return;

    const cost = trip ? trip.startCost + sign * offset : Infinity;
    if (trip && isImprovement(state, state.alightings, stop, cost)) {
      const move = { kind: "ride", pattern, start: trip.position, end: position } as const;
      storeLabel(state.alightings, stop, { cost, previous: trip.label, move });
    }
    const label = state.boardings.labels[stop.index];
    if (label && label.cost < cost && label.cost < state.costLimit) {
      const startCost = sign * findTripStart(timetable, pattern, sign * label.cost - offset, sign);
      if (!trip || startCost < trip.startCost) trip = { startCost, position, label };
    }
  }
}

function rideTrains(state: SearchState): void {
  const { sign } = state.query;
  const firstPositions = new Map<Pattern, number>();
  for (const stop of state.boardings.improvedStops) {
    for (const { pattern, position } of stop.calls) {
      const firstPosition = firstPositions.get(pattern) ?? sign * Infinity;
      if (sign * position < sign * firstPosition) firstPositions.set(pattern, position);
    }
  }
  state.alightings.improvedStops.clear();
  for (const [pattern, position] of firstPositions) scanPattern(state, pattern, position);
}

function changeTrains(state: SearchState): void {
  state.boardings.improvedStops.clear();
  for (const stop of state.alightings.improvedStops) {
    const previous = getItem(state.alightings.labels, stop.index);
    for (const transfer of stop.transfers) {
      const cost = previous.cost + transfer.minutes;
      if (!isImprovement(state, state.boardings, transfer.to, cost)) continue;
      const move = { kind: "transfer", stop, transfer } as const;
      storeLabel(state.boardings, transfer.to, { cost, previous, move });
    }
  }
}

function calculateLinkCost({ timetable, sign }: RailQuery, link: StreetLink, startCost: number) {
  return sign * findOppositeEndMinute(timetable, link.steps, sign * startCost, sign);
}

function findTargetLabel({ query, alightings, costLimit }: SearchState): Label | undefined {
  let bestLabel: Label | undefined;
  for (const link of query.targetLinks) {
    if (!alightings.improvedStops.has(link.stop)) continue;
    const previous = getItem(alightings.labels, link.stop.index);
    const cost = calculateLinkCost(query, link, previous.cost);
    if (cost < (bestLabel?.cost ?? costLimit)) {
      bestLabel = { cost, previous, move: { kind: "link", link } };
    }
  }
  return bestLabel;
}

/** Returns the best steps for each ride count that beats every smaller ride count. */
export function searchRail(query: RailQuery, minute: number): Step[][] {
  const { sign } = query;
  const state: SearchState = {
    query,
    boardings: createLabelTable(),
    alightings: createLabelTable(),
    costLimit: Infinity,
  };
  for (const link of query.sourceLinks) {
    const cost = calculateLinkCost(query, link, sign * minute);
    if (!isImprovement(state, state.boardings, link.stop, cost)) continue;
    storeLabel(state.boardings, link.stop, { cost, previous: null, move: { kind: "link", link } });
  }

  const results: Step[][] = [];
  for (let rideCount = 1; rideCount <= MAX_RIDE_COUNT; rideCount++) {
    rideTrains(state);
    const targetLabel = findTargetLabel(state);
    if (targetLabel) {
      results.push(listLabelSteps(targetLabel, sign));
      state.costLimit = targetLabel.cost - CHANGE_PENALTY_MINUTES;
    }
    changeTrains(state);
  }
  return results;
}
