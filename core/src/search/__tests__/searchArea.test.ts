import { calculateDistanceMeters } from "../../geo";
import { calculateSearchArea } from "../searchArea";

const createPoints = (...latitudes) => latitudes.map((lat) => ({ lat, lon: -0.1 }));

describe("calculateSearchArea", () => {
  it("centres on the mean of the points", () => {
    const { centroid } = calculateSearchArea([
      { lat: 51.4, lon: -0.3 },
      { lat: 51.5, lon: 0 },
      { lat: 51.9, lon: 0 },
    ]);
    expect(centroid).toEqual({ lat: expect.closeTo(51.6, 9), lon: expect.closeTo(-0.1, 9) });
  });

  it("uses 0.6 times the largest distance from the centroid", () => {
    const points = createPoints(51.4, 51.45, 51.65);
    const { centroid, radiusMeters } = calculateSearchArea(points);
    expect(radiusMeters).toBeCloseTo(0.6 * calculateDistanceMeters(centroid, points[2]));
  });

  it("has a radius of at least 1.5 km", () => {
    expect(calculateSearchArea(createPoints(51.5, 51.5)).radiusMeters).toBe(1500);
  });

  it("has a radius of at most 15 km", () => {
    expect(calculateSearchArea(createPoints(51, 52)).radiusMeters).toBe(15_000);
  });

  it("rejects an empty list", () => {
    expect(() => calculateSearchArea([])).toThrow(RangeError);
  });
});
