import type { MeetingResult } from "../model";
import type { Evaluation, IncompleteEvaluation } from "./objectives/objective";
import { MAX_RESULT_COUNT, rankResults } from "./ranking";

export interface Assessment {
  /** The top five among the complete candidates. */
  results: MeetingResult[];
  /** The fifth-best score, or Infinity while there are fewer than five results. */
  cutoffScore: number;
  /** The candidates that need further calls, by index. Every other candidate is checked. */
  openCandidates: Map<number, IncompleteEvaluation>;
  /** Candidates that could be in the top five, but lack a route because its call failed. */
  failedCount: number;
}

/**
 * Decides which candidates can still change the top five. One is pruned only when its bound is
 * strictly above the cutoff, because an equal score can win the tie-break.
 */
export function assessCandidates(
  evaluations: readonly Evaluation[],
  failedKeys: ReadonlySet<string>,
): Assessment {
  const results = rankResults(
    evaluations.filter((item) => item.status === "complete").map(({ result }) => result),
  );
  const cutoffScore = results[MAX_RESULT_COUNT - 1]?.score ?? Infinity;

  const openCandidates = new Map<number, IncompleteEvaluation>();
  let failedCount = 0;
  evaluations.forEach((evaluation, index) => {
    if (evaluation.status !== "incomplete" || evaluation.scoreBound > cutoffScore) return;
    // A candidate with a failed call stays open for its other calls, which may prune or drop it.
    const missingCalls = evaluation.missingCalls.filter(({ call }) => !failedKeys.has(call.key));
    if (missingCalls.length > 0) openCandidates.set(index, { ...evaluation, missingCalls });
    else failedCount += 1;
  });
  return { results, cutoffScore, openCandidates, failedCount };
}
