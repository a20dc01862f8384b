import type { MeetingResult } from "./meetingResult";
import type { Coordinates } from "./place";
import type { Plan } from "./plan";
import type { Candidate } from "./station";

export interface SearchArea {
  centroid: Coordinates;
  radiusMeters: number;
}

/** A reason why a plan cannot be searched. */
export type PlanProblem =
  | { code: "missingPlace" | "outsideServiceArea"; personId: string }
  | { code: "destinationOutsideServiceArea" | "timeInPast" | "timeTooFarAhead" };

export type LocationErrorCode = "locationDenied" | "locationUnavailable";

export type SearchError =
  PlanProblem | { code: LocationErrorCode | "journeyDataUnreachable" | "journeyDataBusy" };

export interface CandidateProgress {
  candidate: Candidate;
  isChecked: boolean;
}

/** An immutable snapshot of one search. */
export interface SearchRun {
  planId: string;
  /** The searched plan. After the "locating" state it holds the fresh current location. */
  plan: Plan;
  state: "idle" | "locating" | "listing" | "routing" | "done" | "cancelled" | "failed";
  checked: number;
  total: number;
  /** The ranked top five. While routing, `results[0]` is the current leader. */
  results: MeetingResult[];
  error: SearchError | null;
  area: SearchArea | null;
  candidates: CandidateProgress[];
  /** Candidates left out because their route calls failed. */
  failedCount: number;
  /** True while a call waits after a `busy` response. */
  isBusy: boolean;
}
