import { ProxyError, type ProxyErrorCode } from "../../proxy";
import { MINUTE_MS, SECOND_MS } from "../../time";
import { SearchFailure } from "../SearchFailure";
import { waitForDelay } from "./abort";
import { createBusyBackoff } from "./busyBackoff";
import type { AbortableCall, PauseGate } from "./pauseGate";

const RETRYABLE_CODES: readonly ProxyErrorCode[] = ["providerFailed", "timeout"];
const FATAL_CODES: readonly ProxyErrorCode[] = ["unreachable", "providerRejected"];
const DEFAULT_RETRY_DELAY_MS = SECOND_MS / 2;
/** Provider quotas are per minute. A longer `Retry-After` would stall the run with no message. */
const MAX_RETRY_DELAY_MS = MINUTE_MS;
const MAX_CONSECUTIVE_FAILURE_COUNT = 6;

/** Resolves with null when the call failed, and rejects when the whole run must end. */
export type CallSender = <Result>(call: AbortableCall<Result>) => Promise<Result | null>;

interface RequestPolicyOptions {
  /** Aborts when the run ends. */
  signal: AbortSignal;
  pauseGate: PauseGate;
  onBusyChange: (isBusy: boolean) => void;
}

/** Creates the sender of one run's proxy calls. `busy` responses and pauses are not failures. */
export function createCallSender(options: RequestPolicyOptions): CallSender {
  const { signal, pauseGate, onBusyChange } = options;
  const runWithBackoff = createBusyBackoff(signal, onBusyChange);
  let consecutiveFailureCount = 0;

  async function sendWithRetry<Result>(call: AbortableCall<Result>): Promise<Result> {
    const sendOnce = () => runWithBackoff(() => pauseGate.runCall(call, signal));
    try {
      return await sendOnce();
    } catch (error) {
      if (!(error instanceof ProxyError && RETRYABLE_CODES.includes(error.code))) throw error;
      const delayMs = Math.min(error.retryAfterMs ?? DEFAULT_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
      await waitForDelay(delayMs, signal);
      return sendOnce();
    }
  }

  return async (call) => {
    try {
      const result = await sendWithRetry(call);
      consecutiveFailureCount = 0;
      return result;
    } catch (error) {
      if (!(error instanceof ProxyError)) throw error;
      consecutiveFailureCount += 1;
      const isFatal =
        FATAL_CODES.includes(error.code) ||
        consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT;
      if (isFatal) throw new SearchFailure({ code: "journeyDataUnreachable" });
      return null;
    }
  };
}
