import { DAY_MS, HOUR_MS, MINUTE_MS, PROXY_TIMEOUT_MS, SECOND_MS } from "@evenway/core";

export interface RateLimit {
  count: number;
  windowMs: number;
}

export interface ProxyLimits {
  maxBodyBytes: number;
  /** Per client address. */
  clientRoutes: RateLimit;
  clientPlaceSearches: RateLimit;
  clientArrivals: RateLimit;
  /** For all clients together. */
  tflCalls: RateLimit;
  /** TomTom counts its routing and search APIs separately. */
  tomtomCallsPerApi: RateLimit;
  tomtomDailyRoutes: RateLimit;
  tomtomDailySearches: RateLimit;
  /** A provider call that could wait longer in its queue is refused as `busy`. */
  maxQueueWaitMs: number;
  requestTimeoutMs: number;
  /** Both are below `requestTimeoutMs`, so that a slow source of `/places` leaves the other. */
  addressSearchTimeoutMs: number;
  stationSearchTimeoutMs: number;
  routeCacheTtlMs: number;
  arrivalsCacheTtlMs: number;
  indexCacheTtlMs: number;
  indexRetryDelayMs: number;
}

export const DEFAULT_PROXY_LIMITS: ProxyLimits = {
  maxBodyBytes: 8 * 1024,
  clientRoutes: { count: 300, windowMs: MINUTE_MS },
  clientPlaceSearches: { count: 60, windowMs: MINUTE_MS },
  clientArrivals: { count: 120, windowMs: MINUTE_MS },
  tflCalls: { count: 450, windowMs: MINUTE_MS },
  tomtomCallsPerApi: { count: 4, windowMs: SECOND_MS },
  tomtomDailyRoutes: { count: 5000, windowMs: DAY_MS },
  tomtomDailySearches: { count: 2500, windowMs: DAY_MS },
  maxQueueWaitMs: 5 * SECOND_MS,
  // Below the client's timeout, so that the client receives the typed error.
  requestTimeoutMs: PROXY_TIMEOUT_MS - SECOND_MS / 2,
  addressSearchTimeoutMs: 5 * SECOND_MS,
  stationSearchTimeoutMs: 12 * SECOND_MS,
  routeCacheTtlMs: MINUTE_MS,
  arrivalsCacheTtlMs: 15 * SECOND_MS,
  indexCacheTtlMs: HOUR_MS,
  indexRetryDelayMs: SECOND_MS,
};
