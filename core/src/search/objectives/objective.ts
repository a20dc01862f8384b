import type { Person, Place, Route, Station } from "../../model";
import type { CandidatesRequest } from "../../proxy";
import type { UnrankedResult } from "../ranking";
import type { RouteCall } from "../routeCall";

export type Traveller = Person & { place: Place };

export interface SelectedCandidate {
  station: Station;
  /** One value per entry of `Objective.origins`. */
  estimatedMinutes: number[];
}

export interface MissingCall {
  call: RouteCall;
  /** The score bound that is predicted once the calls before this one have returned. */
  predictedBound: number;
}

/** Predictions only order the calls. Pruning uses `scoreBound` alone. */
export interface IncompleteEvaluation {
  status: "incomplete";
  /** The final score cannot be lower. */
  scoreBound: number;
  predictedScore: number;
  /** The calls that can be sent now, those most likely to raise `scoreBound` first. */
  missingCalls: MissingCall[];
}

/** What the routes that are known so far show about one candidate. */
export type Evaluation =
  { status: "dropped" } | { status: "complete"; result: UnrankedResult } | IncompleteEvaluation;

/** Returns undefined for a route that has yet to be fetched. */
export type RouteLookup = (call: RouteCall) => Route | undefined;

/** Returns one evaluation per candidate, in their order. */
export type Evaluator = (getRoute: RouteLookup) => Evaluation[];

/** What a search minimises. Selection, scheduling and failure handling take it as a parameter. */
export interface Objective {
  /** The points that define the search area. */
  origins: CandidatesRequest["origins"];
  estimateScore(estimatedMinutes: readonly number[]): number;
  createEvaluator(candidates: readonly SelectedCandidate[]): Evaluator;
}

export function createOrigin({ place, mode }: Traveller): Objective["origins"][number] {
  return { lat: place.lat, lon: place.lon, mode };
}
