import * as fc from "fast-check";
import { NO_ROUTE } from "../../model";
import {
  createPlan,
  createRoute,
  createStation,
  getPersonIndex,
  listResultIds,
} from "./support/fixtures";
import { completeSearch, createProxyError, installFakeClock } from "./support/searchHarness";

installFakeClock();

/** A `variation` of 0 makes most scores and bounds tie. Estimates are unrelated to true minutes. */
function createTripArbitrary(variation) {
  return fc.record({
    minutes: fc.integer({ min: 20, max: 21 + 4 * variation }),
    walkMinutes: fc.nat(2 * variation),
    changes: fc.nat(Math.min(variation, 3)),
    estimatedMinutes: fc.nat(60),
    latencyMs: fc.integer({ min: 1, max: 3000 }),
    isMissing: fc.nat(19).map((value) => value === 7),
    isFailing: fc.nat(19).map((value) => value === 7),
  });
}

/** `table[station][person]` is one trip. */
const tableArbitrary = fc
  .tuple(fc.integer({ min: 2, max: 5 }), fc.constantFrom(0, 1, 10))
  .chain(([personCount, variation]) => {
    const rowLength = { minLength: personCount, maxLength: personCount };
    const row = fc.array(createTripArbitrary(variation), rowLength);
    return fc.array(row, { minLength: 1, maxLength: 30, size: "max" });
  });

const formatStopId = (index) => `S${String(index).padStart(2, "0")}`;

/** The reference ranking: every route of every station, with scores as integers (× 2n). */
function rankExhaustively(table) {
  const rows = table.map((trips, index) => {
    const minutes = trips.map((trip) => trip.minutes);
    const maxMinutes = Math.max(...minutes);
    const score = trips.reduce(
      (sum, trip) => sum + 2 * trip.minutes + trip.walkMinutes + 6 * trip.changes,
      2 * trips.length * (maxMinutes - Math.min(...minutes)),
    );
    return { index, score, maxMinutes, isDropped: trips.some(({ isMissing }) => isMissing) };
  });
  return rows
    .filter(({ isDropped }) => !isDropped)
    .sort((a, b) => a.score - b.score || a.maxMinutes - b.maxMinutes || a.index - b.index)
    .slice(0, 5)
    .map(({ index }) => formatStopId(index));
}

function searchTable(table, hasFaults) {
  const getTrip = (request) =>
    table[Number(request.destination.stopId.slice(1))][getPersonIndex(request)];
  return completeSearch({
    plan: createPlan(table[0].length),
    stations: table.map((trips, index) =>
      createStation(
        formatStopId(index),
        trips.map((trip) => trip.estimatedMinutes),
      ),
    ),
    getLatencyMs: (request) => getTrip(request).latencyMs,
    interceptRoute(request) {
      const { minutes, walkMinutes, changes, isMissing, isFailing } = getTrip(request);
      if (hasFaults && isFailing) return createProxyError("providerFailed");
      return isMissing ? NO_ROUTE : createRoute(request, minutes, { walkMinutes, changes });
    },
  });
}

const assertForAllTables = (numRuns, checkTable) =>
  fc.assert(fc.asyncProperty(tableArbitrary, checkTable), { seed: 3, numRuns });

describe("pruning", () => {
  it("never changes the top five, with ties, dropped routes and any completion order", () =>
    assertForAllTables(300, async (table) => {
      const { run } = await searchTable(table, false);
      expect(listResultIds(run)).toEqual(rankExhaustively(table));
    }));

  it("reports a failure whenever failed calls change the top five", () =>
    assertForAllTables(200, async (table) => {
      const { run } = await searchTable(table, true);
      const isReported = run.state === "failed" || run.failedCount > 0;
      const isExact = String(listResultIds(run)) === String(rankExhaustively(table));
      expect(isReported || isExact).toBe(true);
    }));

  it("counts every candidate as checked, and the count never falls", () =>
    assertForAllTables(50, async (table) => {
      const { snapshots } = await searchTable(table, true);
      const counts = snapshots.map(({ checked }) => checked);
      expect(counts).toEqual([...counts].sort((a, b) => a - b));
      expect(counts.at(-1)).toBe(table.length);
    }));
});
