import * as fc from "fast-check";
import { calculateScore, calculateScoreBound } from "../score";

const createRoutes = (...minutes) =>
  minutes.map((value) => ({ minutes: value, walkMinutes: 0, changes: 0 }));

const routesArbitrary = fc.array(
  fc.record({ minutes: fc.nat(180), walkMinutes: fc.nat(30), changes: fc.nat(4) }),
  { minLength: 2, maxLength: 5 },
);

describe("calculateScore", () => {
  it("adds the mean, the spread, half the mean walk and three times the mean changes", () => {
    const routes = [
      { minutes: 20, walkMinutes: 4, changes: 0 },
      { minutes: 30, walkMinutes: 8, changes: 1 },
    ];
    expect(calculateScore(routes)).toBe(25 + 10 + 3 + 1.5);
  });

  it("prefers even journeys to a lower but uneven total", () => {
    expect(calculateScore(createRoutes(25, 25))).toBeLessThan(calculateScore(createRoutes(5, 30)));
  });

  it("returns identical values for equal scores with different terms", () => {
    // As mean + spread, the first is 31.333333333333336 and the second 31.333333333333332.
    expect(calculateScore(createRoutes(10, 10, 26))).toBe(calculateScore(createRoutes(10, 14, 25)));
  });
});

describe("calculateScoreBound", () => {
  it("never exceeds the final score", () => {
    fc.assert(
      fc.property(routesArbitrary, fc.nat(5), (routes, knownCount) => {
        const bound = calculateScoreBound(routes.slice(0, knownCount), routes.length);
        expect(bound).toBeLessThanOrEqual(calculateScore(routes));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it("is reached when each missing route takes the known minimum", () => {
    expect(calculateScoreBound(createRoutes(20, 40), 4)).toBe(
      calculateScore(createRoutes(20, 40, 20, 20)),
    );
  });
});
