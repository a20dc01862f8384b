import pLimit from "p-limit";
import { ProxyError } from "../../proxy";
import { MINUTE_MS, SECOND_MS } from "../../time";
import { SearchFailure } from "../SearchFailure";
import { waitForDelay } from "./abort";

export const MAX_CONCURRENT_CALLS = 6;
const MAX_TOTAL_DELAY_MS = 5 * MINUTE_MS;
const INITIAL_BACKOFF_MS = SECOND_MS;
const MAX_BACKOFF_MS = 8 * SECOND_MS;
/** Spreads out clients that were given the same `Retry-After`. */
const MAX_JITTER_MS = SECOND_MS;

function isBusyError(error: unknown): error is ProxyError {
  return error instanceof ProxyError && error.code === "busy";
}

/**
 * Creates a function that repeats a call for as long as the proxy answers `busy`.
 *
 * One `busy` response holds back every call of the run, for `Retry-After` or an exponential
 * backoff, whichever is longer. Concurrency then restarts at one, and grows by one with each
 * success. The run fails with "journeyDataBusy" when its delays would total over five minutes.
 */
export function createBusyBackoff(signal: AbortSignal, onBusyChange: (isBusy: boolean) => void) {
  const limit = pLimit(MAX_CONCURRENT_CALLS);
  let delay: Promise<void> | null = null;
  let backoffMs = INITIAL_BACKOFF_MS;
  let totalDelayMs = 0;

  function recordBusy({ retryAfterMs }: ProxyError): void {
    if (delay) return;
    const delayMs = Math.max(retryAfterMs ?? 0, backoffMs) + Math.random() * MAX_JITTER_MS;
    backoffMs = Math.min(2 * backoffMs, MAX_BACKOFF_MS);
    totalDelayMs += delayMs;
    if (totalDelayMs > MAX_TOTAL_DELAY_MS) throw new SearchFailure({ code: "journeyDataBusy" });
    limit.concurrency = 1;
    delay = waitForDelay(delayMs, signal).then(() => {
      delay = null;
    });
    onBusyChange(true);
  }

  function recordSuccess(): void {
    if (delay || limit.concurrency === MAX_CONCURRENT_CALLS) return;
    backoffMs = INITIAL_BACKOFF_MS;
    limit.concurrency += 1;
    onBusyChange(false);
  }

  async function attemptCall<Result>(call: () => Promise<Result>): Promise<Result> {
    while (delay) await delay;
    try {
      const result = await call();
      recordSuccess();
      return result;
    } catch (error) {
      if (isBusyError(error)) recordBusy(error);
      throw error;
    }
  }

  return async function runWithBackoff<Result>(call: () => Promise<Result>): Promise<Result> {
    for (;;) {
      try {
        return await limit(() => attemptCall(call));
      } catch (error) {
        if (!isBusyError(error)) throw error;
      }
    }
  };
}
