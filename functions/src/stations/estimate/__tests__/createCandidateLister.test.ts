import { calculateDistanceMeters, CHARING_CROSS, PROXY_ENDPOINTS } from "@evenway/core";
import * as fc from "fast-check";
import { getSimulatorIndex } from "../../../__tests__/support/indexFixtures";
import { createCandidateLister } from "../createCandidateLister";

const DEGREES_PER_KM = 1 / 111.195;

const createPoint = (northKm) => ({ lat: 51.3 + northKm * DEGREES_PER_KM, lon: -0.1 });

/** Stations lie on one meridian, and are named by their distance along it in km. */
function createIndex(lines) {
  const distancesKm = [...new Set(lines.flatMap(({ routes }) => routes.flat()))];
  return {
    stations: distancesKm
      .filter(Number.isFinite)
      .map((km) => ({ stopId: `K${km}`, ...createPoint(km), stopPoints: [] })),
    lines: lines.map(({ mode = "tube", routes }) => ({
      mode,
      routes: routes.map((route) => ({ stopIds: route.map((km) => `K${km}`) })),
    })),
  };
}

function estimateMinutes(lines, fromKm, toKm, mode = "transit") {
  const [candidate] = createCandidateLister(createIndex(lines))({
    centroid: createPoint(toKm),
    radiusMeters: 1,
    origins: [{ ...createPoint(fromKm), mode }],
  });
  return candidate.estimatedMinutes[0];
}

const THROUGH_LINE = [{ routes: [[0, 10, 20]] }];

describe("the transit estimate", () => {
  it("is zero at the origin's own station", () => {
    expect(estimateMinutes(THROUGH_LINE, 0, 0)).toBe(0);
  });

  it("is the boarding time plus the run time between stops", () => {
    expect(estimateMinutes(THROUGH_LINE, 0, 20)).toBeCloseTo(5 + 2 * (2 * 10 ** 0.7), 0);
  });

  it("adds the boarding time again for a change", () => {
    const changeMinutes = estimateMinutes([{ routes: [[0, 10]] }, { routes: [[10, 20]] }], 0, 20);
    expect(changeMinutes).toBeCloseTo(estimateMinutes(THROUGH_LINE, 0, 20) + 5);
  });

  it("walks between nearby stations", () => {
    const lines = [{ routes: [[0, 10]] }, { routes: [[10.2, 20.2]] }];
    expect(estimateMinutes(lines, 0, 20.2)).toBeCloseTo(estimateMinutes(THROUGH_LINE, 0, 20) + 9);
  });

  it("adds the walk from an address to its station", () => {
    expect(estimateMinutes(THROUGH_LINE, -0.3, 20)).toBeCloseTo(
      estimateMinutes(THROUGH_LINE, 0, 20) + 6,
    );
  });

  it("prefers a fast service to a stopping one", () => {
    const stoppingLine = { mode: "national-rail", routes: [[0, 5, 10, 15, 20]] };
    const fastLine = { mode: "national-rail", routes: [[0, 20]] };
    expect(estimateMinutes([stoppingLine, fastLine], 0, 20)).toBeLessThan(
      estimateMinutes([stoppingLine], 0, 20),
    );
  });

  it("takes a bus rather than ride a route against its direction", () => {
    expect(estimateMinutes(THROUGH_LINE, 20, 0)).toBe(8 + 4 * 20);
  });

  it("skips a stop that is not in the index", () => {
    expect(estimateMinutes([{ routes: [[0, 10, NaN, 20]] }], 0, 20)).toBe(
      estimateMinutes(THROUGH_LINE, 0, 20),
    );
  });

  it("is finite between disconnected parts of the network", () => {
    const lines = [0, 40].map((startKm) => ({
      routes: [Array.from({ length: 10 }, (_, index) => startKm + index)],
    }));
    expect(estimateMinutes(lines, 0, 40)).toBe(8 + 4 * 40);
  });
});

describe("the driving estimate", () => {
  it("depends on distance and not on the rail network", () => {
    expect(estimateMinutes(THROUGH_LINE, 20, 0, "drive")).toBeCloseTo(5.5 * 20 ** 0.7, 1);
  });
});

describe("the candidate list", () => {
  const index = getSimulatorIndex();
  const listCandidates = createCandidateLister(index);
  const pointFields = {
    lat: fc.double({ min: 50.9, max: 52.1, noNaN: true }),
    lon: fc.double({ min: -1, max: 0.8, noNaN: true }),
  };
  const requestArbitrary = fc.record({
    centroid: fc.record(pointFields),
    radiusMeters: fc.integer({ min: 1500, max: 30_000 }),
    origins: fc.array(fc.record({ ...pointFields, mode: fc.constantFrom("transit", "drive") }), {
      minLength: 1,
      maxLength: 5,
    }),
  });
  const assertForAllRequests = (checkRequest) =>
    fc.assert(fc.property(requestArbitrary, checkRequest), { seed: 2, numRuns: 50 });
  const listSortedIds = (stations) => stations.map(({ stopId }) => stopId).sort();

  it("holds exactly the stations in the radius", () => {
    assertForAllRequests((request) => {
      const expectedStations = index.stations.filter(
        (station) => calculateDistanceMeters(request.centroid, station) <= request.radiusMeters,
      );
      expect(listSortedIds(listCandidates(request))).toEqual(listSortedIds(expectedStations));
    });
  });

  it("matches the response schema, with no further field", () => {
    assertForAllRequests((request) => {
      const candidates = listCandidates(request);
      expect(PROXY_ENDPOINTS.candidates.response.parse(candidates)).toEqual(candidates);
    });
  });

  it("gives each origin the estimate that it has alone", () => {
    assertForAllRequests(({ origins }) => {
      const listEstimates = (requestOrigins) =>
        listCandidates({ centroid: CHARING_CROSS, radiusMeters: 500, origins: requestOrigins })[0]
          .estimatedMinutes;
      expect(listEstimates(origins)).toEqual(origins.flatMap((origin) => listEstimates([origin])));
    });
  });

  it("is empty for an empty index", () => {
    const origins = [{ ...CHARING_CROSS, mode: "transit" }];
    const request = { centroid: CHARING_CROSS, radiusMeters: 1500, origins };
    expect(createCandidateLister({ stations: [], lines: [] })(request)).toEqual([]);
  });
});
