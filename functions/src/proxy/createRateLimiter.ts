import { ProxyError, SECOND_MS, type ProxyErrorCode } from "@evenway/core";
import { RateLimiterMemory, RateLimiterRes } from "rate-limiter-flexible";
import type { RateLimit } from "./limits";

/** Counts one call for `key`, and rejects if the key is over its limit. */
export type RateLimiter = (key: string) => Promise<void>;

/** A fixed-window limiter whose rejections have `code` and the time left in the window. */
export function createRateLimiter(
  { count, windowMs }: RateLimit,
  code: ProxyErrorCode,
): RateLimiter {
  const limiter = new RateLimiterMemory({ points: count, duration: windowMs / SECOND_MS });
  return async (key) => {
    try {
      await limiter.consume(key);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const message = `The limit of ${count} calls per ${windowMs} ms is exceeded`;
      throw new ProxyError(code, message, error.msBeforeNext);
    }
  };
}
