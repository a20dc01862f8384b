import { NO_ACCESS_FLAGS } from "@evenway/core";

/** A signal that never aborts. */
export const SIGNAL = new AbortController().signal;

/** By default, a transit request between two streets at 12:00 London time on 15 June 2027. */
export function createRouteRequest(overrides = {}) {
  return {
    origin: { lat: 51.5461, lon: -0.1043, stopId: null },
    destination: { lat: 51.4965, lon: -0.1447, stopId: null },
    mode: "transit",
    timing: "departAt",
    time: "2027-06-15T11:00:00.000Z",
    ...NO_ACCESS_FLAGS,
    ...overrides,
  };
}

export function createArrivalsRequest(overrides) {
  return { mode: "tube", direction: null, alightingStopId: null, ...overrides };
}

/** A different request for each `index`, so that no two share a provider call. */
export function createDistinctRouteRequest(index, overrides = {}) {
  const origin = { lat: 51.5461 + index / 10_000, lon: -0.1043, stopId: null };
  return createRouteRequest({ origin, ...overrides });
}

export function createCandidatesRequest(centroid) {
  return { centroid, radiusMeters: 1500, origins: [{ ...centroid, mode: "transit" }] };
}
