import { getItem } from "../collections";
import { getNetwork } from "../network/getNetwork";
import type { ObstacleType, Pattern, Stop, Transfer } from "../network/types";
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

/** `getSteps` lists the steps between the source and the label's stop, in travel order. */
interface Label {
  cost: number;
  getSteps: () => Step[];
}
type Labels = Map<Stop, Label>;

interface SearchState extends RailQuery {
  boardingCosts: number[];
  alightingCosts: number[];
  costLimit: number;
}

function appendSteps({ sign }: RailQuery, label: Label, steps: Step[]): Step[] {
  return sign === 1 ? [...label.getSteps(), ...steps] : [...steps, ...label.getSteps()];
}

function createRideStep(pattern: Pattern, position: number, otherPosition: number): Step {
  const fromPosition = Math.min(position, otherPosition);
  const toPosition = Math.max(position, otherPosition);
  const minutes = getItem(pattern.offsets, toPosition) - getItem(pattern.offsets, fromPosition);
  return { kind: "ride", minutes, pattern, fromPosition, toPosition };
}

function createTransferStep({ sign }: RailQuery, stop: Stop, { to, minutes }: Transfer): Step {
  if (stop.station === to.station) return { kind: "interchange", minutes };
  const [start, end] = sign === 1 ? [stop, to] : [to, stop];
  return {
    kind: "walk",
    minutes,
    from: { kind: "stop", position: start },
    to: { kind: "stop", position: end },
  };
}

/** Stores `cost` and returns true if it is the best so far at a stop that the person can use. */
function recordCost(state: SearchState, costs: number[], stop: Stop, cost: number): boolean {
  const isBetter = cost < state.costLimit && cost < (costs[stop.index] ?? Infinity);
  if (!isBetter || !isStopUsable(stop, state.forbiddenObstacles)) return false;
  costs[stop.index] = cost;
  return true;
}

function scanPattern(state: SearchState, pattern: Pattern, boardings: Labels, alightings: Labels) {
  const { sign, timetable } = state;
  const { stops, offsets } = pattern;
  let trip: { startCost: number; position: number; label: Label } | undefined;

  for (let count = 0; count < stops.length; count++) {
    const position = sign === 1 ? count : stops.length - 1 - count;
    const stop = getItem(stops, position);
    const offset = offsets[position] ?? 0;
    const cost = (trip?.startCost ?? Infinity) + sign * offset;
    if (trip && recordCost(state, state.alightingCosts, stop, cost)) {
      const { label, position: boardingPosition } = trip;
      const getSteps = () =>
        appendSteps(state, label, [createRideStep(pattern, boardingPosition, position)]);
      alightings.set(stop, { cost, getSteps });
    }

    const label = boardings.get(stop);
    if (label && label.cost <= cost) {
      const startCost = sign * findTripStart(timetable, pattern, sign * label.cost - offset, sign);
      trip = { startCost, position, label };
    }
  }
}

function rideTrains(state: SearchState, boardings: Labels): Labels {
  const patterns = new Set<Pattern>();
  for (const stop of boardings.keys()) {
    for (const { pattern } of stop.calls) patterns.add(pattern);
  }
  const alightings: Labels = new Map();
  for (const pattern of patterns) scanPattern(state, pattern, boardings, alightings);
  return alightings;
}

function changeTrains(state: SearchState, alightings: Labels): Labels {
  const boardings: Labels = new Map();
  for (const [stop, label] of alightings) {
    for (const transfer of stop.transfers) {
      const cost = label.cost + transfer.minutes;
      if (!recordCost(state, state.boardingCosts, transfer.to, cost)) continue;
      const getSteps = () => appendSteps(state, label, [createTransferStep(state, stop, transfer)]);
      boardings.set(transfer.to, { cost, getSteps });
    }
  }
  return boardings;
}

function followLink(query: RailQuery, label: Label, { steps }: StreetLink): Label {
  const { timetable, sign } = query;
  return {
    cost: sign * findOppositeEndMinute(timetable, steps, sign * label.cost, sign),
    getSteps: () => appendSteps(query, label, steps),
  };
}

function findTargetLabel(state: SearchState, alightings: Labels): Label | undefined {
  let bestLabel: Label | undefined;
  for (const link of state.targetLinks) {
    const label = alightings.get(link.stop);
    const targetLabel = label && followLink(state, label, link);
    if (targetLabel && targetLabel.cost < (bestLabel?.cost ?? state.costLimit)) {
      bestLabel = targetLabel;
    }
  }
  return bestLabel;
}

/** Returns the best steps for each ride count that beats every smaller ride count. */
export function searchRail(query: RailQuery, minute: number): Step[][] {
  const stopCount = getNetwork().stops.length;
  const state: SearchState = {
    ...query,
    boardingCosts: new Array<number>(stopCount).fill(Infinity),
    alightingCosts: new Array<number>(stopCount).fill(Infinity),
    costLimit: Infinity,
  };
  const sourceLabel: Label = { cost: query.sign * minute, getSteps: () => [] };
  let boardings: Labels = new Map();
  for (const link of query.sourceLinks) {
    const label = followLink(query, sourceLabel, link);
    if (recordCost(state, state.boardingCosts, link.stop, label.cost)) {
      boardings.set(link.stop, label);
    }
  }

  const results: Step[][] = [];
  for (let rideCount = 1; rideCount <= MAX_RIDE_COUNT && boardings.size > 0; rideCount++) {
    const alightings = rideTrains(state, boardings);
    const targetLabel = findTargetLabel(state, alightings);
    if (targetLabel) {
      results.push(targetLabel.getSteps());
      state.costLimit = targetLabel.cost - CHANGE_PENALTY_MINUTES;
    }
    boardings = changeTrains(state, alightings);
  }
  return results;
}
