import type { Plan, SearchError, SearchRun } from "../model";
import { MINUTE_MS } from "../time";
import { LocationError } from "./LocationError";
import {
  prepareSearch,
  routeCandidates,
  type PreparedSearch,
  type RunContext,
  type SearchDependencies,
} from "./phases";
import { findPlanProblem } from "./planProblem";
import { createPauseGate } from "./requests/pauseGate";
import { createCallSender } from "./requests/requestPolicy";
import { SearchFailure } from "./SearchFailure";

export type { SearchDependencies };

/** A retry keeps the fetched routes until their time has passed by this much. */
const MAX_ROUTE_AGE_MS = 2 * MINUTE_MS;

/** A method does nothing in a state that it does not apply to. */
export interface Search {
  /** Applies to "idle". */
  start: () => void;
  /** Applies to every state before "done", "failed" and "cancelled". */
  cancel: () => void;
  /** Applies to "failed", and to "done" when `failedCount` is positive. */
  retry: () => void;
  /** Aborts the calls in flight and sends none until `resume`, which repeats them. */
  pause: () => void;
  resume: () => void;
}

function createIdleRun(plan: Plan): SearchRun {
  return {
    planId: plan.id,
    plan,
    state: "idle",
    checked: 0,
    total: 0,
    results: [],
    error: null,
    area: null,
    candidates: [],
    failedCount: 0,
    isBusy: false,
  };
}

function getSearchError(error: unknown): SearchError {
  if (error instanceof SearchFailure) return error.reason;
  return { code: error instanceof LocationError ? error.code : "journeyDataUnreachable" };
}

/**
 * Creates the state machine of one search: idle → locating → listing → routing → done, with exits
 * to failed and cancelled. `onChange` receives each snapshot; `start`, `retry` and `cancel` publish
 * their first one synchronously.
 */
export function createSearch(
  plan: Plan,
  dependencies: SearchDependencies,
  onChange: (run: SearchRun) => void,
): Search {
  const pauseGate = createPauseGate();
  let run = createIdleRun(plan);
  let controller = new AbortController();
  let prepared: PreparedSearch | null = null;

  function updateRun(changes: Partial<SearchRun>): void {
    run = { ...run, ...changes };
    onChange(run);
  }

  /** Aborts the calls of the current run, after which their responses change nothing. */
  function endRun(changes: Partial<SearchRun>): void {
    if (controller.signal.aborted) return;
    controller.abort();
    updateRun({ ...changes, isBusy: false });
  }

  function createRunContext(signal: AbortSignal): RunContext {
    const publish = (changes: Partial<SearchRun>) => {
      if (!signal.aborted) updateRun(changes);
    };
    const onBusyChange = (isBusy: boolean) => {
      if (isBusy !== run.isBusy) publish({ isBusy });
    };
    const sendCall = createCallSender({ signal, pauseGate, onBusyChange });
    return { ...dependencies, publish, sendCall };
  }

  async function executeRun(context: RunContext): Promise<void> {
    try {
      prepared ??= await prepareSearch(plan, context);
      const { results, failedCount } = await routeCandidates(prepared, context);
      const error: SearchError | null =
        results.length === 0 && failedCount > 0 ? { code: "journeyDataUnreachable" } : null;
      endRun({ state: error ? "failed" : "done", results, failedCount, error });
    } catch (error) {
      endRun({ state: "failed", error: getSearchError(error) });
    }
  }

  function beginRun(): void {
    const nowMs = dependencies.now();
    controller = new AbortController();
    if (prepared && nowMs - prepared.timeMs > MAX_ROUTE_AGE_MS) prepared = null;
    run = prepared ? { ...run, error: null, failedCount: 0 } : createIdleRun(plan);
    const problem = prepared ? null : findPlanProblem(plan, nowMs);
    if (problem) endRun({ state: "failed", error: problem });
    else void executeRun(createRunContext(controller.signal));
  }

  return {
    start() {
      if (run.state === "idle") beginRun();
    },
    cancel: () => endRun({ state: "cancelled" }),
    retry() {
      if (run.state === "failed" || (run.state === "done" && run.failedCount > 0)) beginRun();
    },
    pause: pauseGate.pause,
    resume: pauseGate.resume,
  };
}
