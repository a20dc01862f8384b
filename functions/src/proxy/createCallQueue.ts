import { ProxyError } from "@evenway/core";
import PQueue from "p-queue";
import type { RateLimit } from "./limits";

/** A burst holds at most this fraction of the quota: 30 of 450 calls, or 1 of 4. */
const MIN_BURSTS_PER_WINDOW = 15;

/** Resolves when the caller may make one provider call. Aborting `signal` leaves the queue. */
export type CallQueue = (signal?: AbortSignal) => Promise<void>;

/**
 * Spaces calls so that no interval of `limit.windowMs` holds more than `limit.count`. A small
 * burst is allowed, so that the parallel calls of a single search do not wait for each other.
 * A call that could wait over `maxWaitMs` is refused at once as `busy`.
 */
export function createCallQueue(limit: RateLimit, maxWaitMs: number): CallQueue {
  const burstSize = Math.max(1, Math.floor(limit.count / MIN_BURSTS_PER_WINDOW));
  const intervalMs = Math.ceil(limit.windowMs / Math.floor(limit.count / burstSize));
  const queue = new PQueue({ intervalCap: burstSize, interval: intervalMs, strict: true });

  return (signal) => {
    const overflow = new AbortController();
    const started = queue.add(() => undefined, {
      signal: AbortSignal.any([overflow.signal, ...(signal ? [signal] : [])]),
    });
    // `size` counts only waiting calls, so it is 0 if this call started immediately.
    const waitMs = Math.ceil(queue.size / burstSize) * intervalMs;
    if (waitMs > maxWaitMs) {
      const message = `The provider queue wait of ${waitMs} ms exceeds ${maxWaitMs} ms`;
      overflow.abort(new ProxyError("busy", message, waitMs - maxWaitMs));
    }
    return started;
  };
}
