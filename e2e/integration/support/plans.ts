import { DAY_MS, formatIsoTime } from "@evenway/core";
import * as fc from "fast-check";
import { createPlan } from "../../../core/src/search/__tests__/support/fixtures";
import {
  getSimulatorIndex,
  getStation,
} from "../../../functions/src/__tests__/support/indexFixtures";
import { DEFAULT_NOW_MS } from "../../../functions/src/__tests__/support/startProxy";

export function createStationPlace(stationName) {
  const { name, lat, lon, stopId } = getStation(stationName);
  return { name, lat, lon, stopId, source: "search" };
}

/**
 * Each start is a station name, or a person's overrides with the name in `from`. By default
 * everyone departs at noon tomorrow, so that repeated searches have the same results.
 */
export function createStationPlan(starts, overrides = {}) {
  const people = starts
    .map((start) => (typeof start === "string" ? { from: start } : start))
    .map(({ from, ...person }) => ({ place: createStationPlace(from), ...person }));
  const time = formatIsoTime(DEFAULT_NOW_MS + DAY_MS);
  return createPlan(people, { timing: "departAt", time, ...overrides });
}

/** Draws `personCount` distinct Tube stations. The same `seed` gives the same stations. */
export function drawStationNames(personCount, seed) {
  const names = getSimulatorIndex()
    .stations.filter(({ lines }) => lines.some(({ mode }) => mode === "tube"))
    .map(({ name }) => name);
  const groups = fc.shuffledSubarray(names, { minLength: personCount, maxLength: personCount });
  return fc.sample(groups, { seed, numRuns: 1, unbiased: true })[0];
}
