import { getItem } from "../collections";
import type { Pattern, Stop, Transfer } from "../network/types";
import type { Step, StreetLink, TimeSign } from "./types";

/** One edge of the search, in search order, which is the reverse of travel if `sign` is -1. */
type Move =
  | { kind: "link"; link: StreetLink }
  | { kind: "ride"; pattern: Pattern; start: number; end: number }
  | { kind: "transfer"; stop: Stop; transfer: Transfer };

/** A node of the search tree. */
export interface Label {
  cost: number;
  previous: Label | null;
  move: Move;
}

function createRideStep(pattern: Pattern, fromPosition: number, toPosition: number): Step {
  const minutes = getItem(pattern.offsets, toPosition) - getItem(pattern.offsets, fromPosition);
  return { kind: "ride", minutes, pattern, fromPosition, toPosition };
}

function createTransferStep(from: Stop, to: Stop, minutes: number): Step {
  if (from.station === to.station) return { kind: "interchange", minutes };
  return {
    kind: "walk",
    minutes,
    from: { kind: "stop", position: from },
    to: { kind: "stop", position: to },
  };
}

function convertMove(move: Move, sign: TimeSign): Step[] {
  if (move.kind === "link") return move.link.steps;
  if (move.kind === "ride") {
    const { pattern, start, end } = move;
    return [createRideStep(pattern, Math.min(start, end), Math.max(start, end))];
  }
  const { stop, transfer } = move;
  const [from, to] = sign === 1 ? [stop, transfer.to] : [transfer.to, stop];
  return [createTransferStep(from, to, transfer.minutes)];
}

/** Lists the steps between the root of the search tree and `label`, in travel order. */
export function listLabelSteps({ previous, move }: Label, sign: TimeSign): Step[] {
  const previousSteps = previous ? listLabelSteps(previous, sign) : [];
  const steps = convertMove(move, sign);
  return sign === 1 ? [...previousSteps, ...steps] : [...steps, ...previousSteps];
}
