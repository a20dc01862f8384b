import * as fc from "fast-check";
import { findBoarding, isHintDue, selectArrival } from "../boarding";
import {
  createDrive,
  createHint,
  createRide,
  createRoute,
  createWalk,
  getTimeMs,
} from "./routeFixtures";

/** A route from minute 0, whose walk ends as its 12-minute ride starts. */
function createBoarding(boardingMinute, walkMinutes = 0) {
  const walk = createWalk(boardingMinute - walkMinutes, boardingMinute);
  const ride = createRide(boardingMinute, boardingMinute + 12);
  return findBoarding(createRoute(0, boardingMinute + 12, [walk, ride]));
}

const selectAmong = (minutes, boarding, nowMinute = 0) =>
  selectArrival(
    minutes.map((minute) => createHint(minute)),
    boarding,
    getTimeMs(nowMinute),
  );

describe("findBoarding", () => {
  it("requests arrivals for the first transit leg", () => {
    const legs = [createWalk(0, 4), createRide(4, 9), createRide(9, 20, { lineId: "jubilee" })];

    expect(findBoarding(createRoute(0, 20, legs)).request).toEqual({
      stopId: "940GZZLUBXN",
      mode: "tube",
      lineId: "victoria",
      direction: "outbound",
      alightingStopId: "940GZZLUGPK",
    });
  });

  it.each(["departureStopId", "lineId"])("has no request for a leg with no %s", (field) => {
    const route = createRoute(0, 12, [createRide(0, 12, { [field]: null })]);

    expect(findBoarding(route).request).toBeNull();
  });

  it.each([
    ["a drive", [createDrive(0, 12)]],
    ["a walk", [createWalk(0, 12)]],
    ["no legs", []],
  ])("returns null for %s", (_name, legs) => {
    expect(findBoarding(createRoute(0, 12, legs))).toBeNull();
  });
});

describe("isHintDue", () => {
  it.each([
    ["just over 60 minutes before boarding", getTimeMs(30) - 1, false],
    ["60 minutes before boarding", getTimeMs(30), true],
    ["just before the journey ends", getTimeMs(102) - 1, true],
    ["when the journey ends", getTimeMs(102), false],
  ])("%s", (_name, nowMs, isExpected) => {
    expect(isHintDue(createBoarding(90), nowMs)).toBe(isExpected);
  });
});

describe("selectArrival", () => {
  it("skips a service that leaves before the walk to the stop ends", () => {
    expect(selectAmong([2, 4.5, 6], createBoarding(5, 5))).toEqual(createHint(6));
  });

  it("skips the services before a departure in 40 minutes", () => {
    expect(selectAmong([2, 20, 41], createBoarding(40))).toEqual(createHint(41));
  });

  it("selects nothing while the predictions end before the planned departure", () => {
    expect(selectAmong([2, 20], createBoarding(40))).toBeUndefined();
  });

  it("selects the planned service when it runs seconds early", () => {
    expect(selectAmong([9.5, 13], createBoarding(10, 4))).toEqual(createHint(9.5));
  });

  it("keeps the service while the person walks to it", () => {
    expect(selectAmong([6, 9], createBoarding(5, 5), 4)).toEqual(createHint(6));
  });

  it("selects the next service once one has left", () => {
    expect(selectAmong([6, 9], createBoarding(5, 5), 6)).toEqual(createHint(9));
  });

  it("never selects a service that has left or cannot be reached", () => {
    const minuteArbitrary = fc.nat(60);
    const property = fc.property(
      fc.array(minuteArbitrary),
      minuteArbitrary,
      minuteArbitrary,
      minuteArbitrary,
      (minutes, waitMinutes, walkMinutes, nowMinute) => {
        const serviceMinutes = [...minutes, 200].sort((first, second) => first - second);
        const boarding = createBoarding(waitMinutes + walkMinutes, walkMinutes);
        const hint = selectAmong(serviceMinutes, boarding, nowMinute);
        expect(Date.parse(hint.expectedArrival)).toBeGreaterThan(getTimeMs(nowMinute));
        expect(Date.parse(hint.expectedArrival)).toBeGreaterThanOrEqual(getTimeMs(walkMinutes));
      },
    );
    fc.assert(property, { seed: 8 });
  });
});
