import * as fc from "fast-check";
import { buildTimeline } from "../timeline";
import { expectCompleteTimeline } from "./expectCompleteTimeline";
import { createDrive, createRide, createRoute, createWalk, getTimeMs } from "./routeFixtures";

const buildRows = (endMinute, legs) =>
  buildTimeline(createRoute(0, endMinute, legs), "Home", "Meeting point");
const listNames = (rows) => rows.map(({ name }) => name);

const minutesArbitrary = fc.oneof(fc.constant(0), fc.nat(200));
const legShapeArbitrary = fc.record({
  isWalk: fc.boolean(),
  waitMinutes: minutesArbitrary,
  minutes: minutesArbitrary,
  interchangeMinutes: minutesArbitrary,
});

const routeArbitrary = fc
  .tuple(fc.array(legShapeArbitrary, { maxLength: 8 }), minutesArbitrary)
  .map(([shapes, finalWaitMinutes]) => {
    let freeMinute = 0;
    const legs = shapes.map(({ isWalk, waitMinutes, minutes, interchangeMinutes }) => {
      const startMinute = freeMinute + waitMinutes;
      const endMinute = startMinute + minutes;
      freeMinute = endMinute + (isWalk ? 0 : interchangeMinutes);
      return isWalk
        ? createWalk(startMinute, endMinute)
        : createRide(startMinute, endMinute, { walkMinutes: interchangeMinutes });
    });
    return createRoute(0, freeMinute + finalWaitMinutes, legs);
  });

describe("buildTimeline", () => {
  it("gives rows that sum to the minutes of any route", () => {
    fc.assert(fc.property(routeArbitrary, expectCompleteTimeline), { seed: 4, numRuns: 500 });
  });

  it("joins the wait and the walk before the first service, in order", () => {
    const [firstRow] = buildRows(20, [createWalk(3, 7), createRide(8, 20)]);

    expect(firstRow).toEqual({
      timeMs: getTimeMs(0),
      name: "Home",
      segment: {
        kind: "transfer",
        isChange: false,
        steps: [
          { kind: "wait", minutes: 3 },
          { kind: "walk", minutes: 4 },
          { kind: "wait", minutes: 1 },
        ],
        disruptions: [],
      },
    });
  });

  it("splits a change into its interchange walk and its wait", () => {
    const [, changeRow] = buildRows(20, [
      createRide(0, 10, { walkMinutes: 2 }),
      createRide(15, 20),
    ]);

    expect(changeRow.segment).toMatchObject({
      isChange: true,
      steps: [
        { kind: "walk", minutes: 2 },
        { kind: "wait", minutes: 3 },
      ],
    });
  });

  it("merges an interchange walk with the walking leg that follows it", () => {
    const [, walkRow] = buildRows(16, [createRide(0, 10, { walkMinutes: 2 }), createWalk(12, 16)]);

    expect(walkRow.segment.steps).toEqual([{ kind: "walk", minutes: 6 }]);
  });

  it("names the ends of a walk after the origin and the destination", () => {
    const rows = buildRows(20, [createWalk(0, 4), createRide(4, 16), createWalk(16, 20)]);

    expect(listNames(rows)).toEqual(["Home", "Brixton", "Green Park", "Meeting point"]);
  });

  it("ends at the alighting stop if no walk follows it", () => {
    expect(listNames(buildRows(12, [createRide(0, 12)]))).toEqual(["Home", "Green Park"]);
  });

  it("names a drive after the origin and the destination", () => {
    expect(listNames(buildRows(25, [createDrive(0, 25)]))).toEqual(["Home", "Meeting point"]);
  });

  it("keeps on a walk only the disruptions that its adjoining ride lacks", () => {
    const [, walkRow] = buildRows(16, [
      createRide(0, 12, { disruptions: ["Minor delays"] }),
      createWalk(12, 16, { disruptions: ["Minor delays", "Exit closed"] }),
    ]);

    expect(walkRow.segment.disruptions).toEqual(["Exit closed"]);
  });
});
