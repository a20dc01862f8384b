import type { Person, Place, Route, Station } from "../../model";
import type { CandidatesRequest } from "../../proxy";
import type { UnrankedResult } from "../ranking";
import type { RouteCall } from "../routeCall";

export type Traveller = Person & { place: Place };

/** What the routes that are known so far prove about one candidate. */
export type Evaluation =
  | { status: "dropped" }
  | { status: "complete"; result: UnrankedResult }
  | {
      status: "incomplete";
      /** The final score cannot be lower. */
      scoreBound: number;
      /** The calls that can be sent now, those most likely to raise `scoreBound` first. */
      missingCalls: RouteCall[];
    };

/** `getRoute` returns undefined for a route that has yet to be fetched. */
export type Evaluator = (getRoute: (call: RouteCall) => Route | undefined) => Evaluation;

/** What a search minimises. Selection, scheduling and failure handling take it as a parameter. */
export interface Objective {
  /** The points that define the search area. Each `estimatedMinutes` array follows their order. */
  origins: CandidatesRequest["origins"];
  estimateScore(estimatedMinutes: readonly number[]): number;
  createEvaluator(station: Station, estimatedMinutes: readonly number[]): Evaluator;
}

export function createOrigin({ place, mode }: Traveller): Objective["origins"][number] {
  return { lat: place.lat, lon: place.lon, mode };
}
