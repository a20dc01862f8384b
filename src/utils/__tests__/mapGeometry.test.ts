import { calculateDistanceMeters, CHARING_CROSS } from "@evenway/core";
import * as fc from "fast-check";
import { listAreaCorners, PIN_SPACING, projectCoordinates, separateMarkers } from "../mapGeometry";

const FAR_POINT = { lat: 51.6, lon: 0 };

const createPin = (coordinates) => ({ coordinates, accessibilityLabel: "Pin" });
const listDisplacedStates = (markers, metersPerPoint) =>
  separateMarkers(markers, metersPerPoint).map(({ isDisplaced }) => isDisplaced);

describe("projectCoordinates", () => {
  it("preserves distance to within 1%", () => {
    const { x, y } = projectCoordinates(FAR_POINT, 1);
    expect(Math.hypot(x, y) / calculateDistanceMeters(CHARING_CROSS, FAR_POINT)).toBeCloseTo(1, 2);
  });
});

describe("listAreaCorners", () => {
  it("returns the south-west and north-east corners", () => {
    const corners = listAreaCorners({ centroid: CHARING_CROSS, radiusMeters: 500 });
    expect(corners.map((corner) => projectCoordinates(corner, 1))).toEqual([
      { x: expect.closeTo(-500), y: expect.closeTo(500) },
      { x: expect.closeTo(500), y: expect.closeTo(-500) },
    ]);
  });
});

describe("separateMarkers", () => {
  it("moves only the later of two overlapping pins", () => {
    const pins = [CHARING_CROSS, CHARING_CROSS, FAR_POINT].map(createPin);
    expect(listDisplacedStates(pins, 50)).toEqual([false, true, false]);
  });

  it("never moves a marker without a label", () => {
    const markers = [createPin(CHARING_CROSS), { coordinates: CHARING_CROSS }];
    expect(listDisplacedStates(markers, 50)).toEqual([false, false]);
  });

  it.each([0, -1, Infinity, NaN])("moves nothing when metersPerPoint is %d", (metersPerPoint) => {
    const pins = [CHARING_CROSS, CHARING_CROSS].map(createPin);
    expect(listDisplacedStates(pins, metersPerPoint)).toEqual([false, false]);
  });

  it("keeps any pins PIN_SPACING apart at any scale", () => {
    const coordinatesArbitrary = fc.record({
      lat: fc.double({ min: 51.49, max: 51.53, noNaN: true }),
      lon: fc.double({ min: -0.16, max: -0.1, noNaN: true }),
    });
    const property = fc.property(
      fc.array(coordinatesArbitrary.map(createPin), { minLength: 2, maxLength: 11 }),
      fc.integer({ min: 1, max: 2000 }),
      (pins, metersPerPoint) => {
        const points = separateMarkers(pins, metersPerPoint).map(({ position }) =>
          projectCoordinates(position, metersPerPoint),
        );
        const distances = points.flatMap((point, index) =>
          points.slice(0, index).map(({ x, y }) => Math.hypot(point.x - x, point.y - y)),
        );
        expect(Math.min(...distances)).toBeGreaterThanOrEqual(PIN_SPACING);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
