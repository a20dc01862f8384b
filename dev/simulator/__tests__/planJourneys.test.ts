import { formatLondonDateTime, MINUTE_MS } from "@evenway/core";
import * as fc from "fast-check";
import { getNetwork } from "../network/getNetwork";
import { planJourneys } from "../planner/planJourneys";
import { getStation, parseMinute } from "./support/fixtures";

const TUESDAY_NOON = "2027-06-15T12:00+01:00";

const createEndpoint = (station) => ({ lat: station.lat, lon: station.lon, station });
const listRides = ({ steps }) =>
  steps.map(({ step }) => step).filter(({ kind }) => kind === "ride");
const listLineIds = (journey) => listRides(journey).map(({ pattern }) => pattern.line.id);
const listStepKinds = ({ steps }) => steps.map(({ step }) => step.kind);
const formatMinute = (minute) => formatLondonDateTime(minute * MINUTE_MS);

function findEarliestArrival(request) {
  return planJourneys(request).sort((left, right) => left.arrivalMinute - right.arrivalMinute)[0];
}

function planBetween(fromName, toName, time = TUESDAY_NOON, overrides = {}) {
  return findEarliestArrival({
    from: createEndpoint(getStation(fromName)),
    to: createEndpoint(getStation(toName)),
    minute: parseMinute(time),
    sign: 1,
    forbiddenObstacles: [],
    ...overrides,
  });
}

describe("routes", () => {
  test("takes a direct line at a realistic speed", () => {
    const journey = planBetween("Brixton", "Oxford Circus");
    expect(listLineIds(journey)).toEqual(["victoria"]);
    expect(journey.arrivalMinute - journey.departureMinute).toBeGreaterThanOrEqual(10);
    expect(journey.arrivalMinute - journey.departureMinute).toBeLessThanOrEqual(14);
  });

  test("changes from National Rail to the Tube", () => {
    const journey = planBetween("Woking", "Canada Water");
    expect(listLineIds(journey)).toEqual(["south-western-railway", "jubilee"]);
    expect(listStepKinds(journey)).toEqual(["ride", "interchange", "ride"]);
  });

  test("takes a bus to a station from a point far from any", () => {
    const thamesmead = { lat: 51.503, lon: 0.115 };
    const journey = planBetween("Bank", "Paddington", TUESDAY_NOON, { from: thamesmead });
    expect(listStepKinds(journey)).toEqual(["walk", "bus", "walk", "ride"]);
  });

  test("only walks between equal endpoints", () => {
    expect(listStepKinds(planBetween("Bank", "Bank"))).toEqual(["walk"]);
  });

  test("finds nothing from outside the service area", () => {
    const delhi = { lat: 28.61, lon: 77.21 };
    expect(planBetween("Bank", "Bank", TUESDAY_NOON, { from: delhi })).toBeUndefined();
  });

  test("takes longer when a station has a forbidden obstacle", () => {
    const stepFree = { forbiddenObstacles: ["STAIRS", "ESCALATOR"] };
    const detour = planBetween("South Kensington", "Archway", TUESDAY_NOON, stepFree);
    const direct = planBetween("South Kensington", "Archway");
    expect(detour.arrivalMinute).toBeGreaterThan(direct.arrivalMinute + 10);
  });
});

describe("the timetable", () => {
  test.each([
    ["a weekday", "2027-06-15T02:30+01:00", /^2027-06-15T05/],
    ["the day the clocks go forward", "2027-03-28T02:30+01:00", /^2027-03-28T0[67]/],
    ["the day the clocks go back", "2027-10-31T02:30+00:00", /^2027-10-31T0[67]/],
  ])("waits for the first train on %s", (_, time, expectedDeparture) => {
    const { departureMinute } = planBetween("Woking", "Waterloo", time);
    expect(formatMinute(departureMinute)).toMatch(expectedDeparture);
  });

  test("runs buses after the last weekday train", () => {
    const journey = planBetween("Brixton", "Oxford Circus", "2027-06-15T02:30+01:00");
    expect(listStepKinds(journey)).toEqual(["walk", "bus"]);
  });

  test("runs the Night Tube early on Saturday", () => {
    const journey = planBetween("Brixton", "Oxford Circus", "2027-06-19T02:30+01:00");
    expect(listLineIds(journey)).toEqual(["victoria"]);
    expect(formatMinute(journey.departureMinute)).toMatch(/T02/);
  });

  test("runs the Waterloo & City line on weekdays only", () => {
    const sunday = "2027-06-20T12:00+01:00";
    expect(listLineIds(planBetween("Waterloo", "Bank"))).toEqual(["waterloo-city"]);
    expect(listLineIds(planBetween("Waterloo", "Bank", sunday))).not.toContain("waterloo-city");
  });
});

describe("any request", () => {
  const stationArbitrary = fc.constantFrom(...getNetwork().stations);
  const endpointArbitrary = fc.oneof(
    stationArbitrary.map(createEndpoint),
    stationArbitrary.map(({ lat, lon }) => ({ lat: lat + 0.009, lon })),
  );
  const requestArbitrary = fc.record({
    from: endpointArbitrary,
    to: endpointArbitrary,
    // The range includes a weekend and the autumn clock change.
    minute: fc.integer({
      min: parseMinute("2027-10-28T00:00Z"),
      max: parseMinute("2027-11-02T00:00Z"),
    }),
    sign: fc.constantFrom(1, -1),
    forbiddenObstacles: fc.subarray(["STAIRS", "ESCALATOR"]),
  });
  const checkRequests = (check) =>
    fc.assert(fc.property(requestArbitrary, check), { seed: 1, numRuns: 300 });
  const checkJourneys = (check) =>
    checkRequests((request) => planJourneys(request).forEach((journey) => check(journey, request)));

  test("keeps to its time bound", () => {
    checkJourneys(({ departureMinute, arrivalMinute }, { minute, sign }) => {
      const slackMinutes = sign === 1 ? departureMinute - minute : minute - arrivalMinute;
      expect(slackMinutes).toBeGreaterThanOrEqual(0);
    });
  });

  test("starts no step before the previous one ends", () => {
    checkJourneys(({ steps, departureMinute, arrivalMinute }) => {
      let endMinute = departureMinute;
      for (const scheduled of steps) {
        expect(scheduled.departureMinute).toBeGreaterThanOrEqual(endMinute);
        endMinute = scheduled.departureMinute + scheduled.step.minutes;
      }
      expect(endMinute).toBe(arrivalMinute);
    });
  });

  test("boards and alights only where there is no forbidden obstacle", () => {
    checkJourneys((journey, { forbiddenObstacles }) => {
      const obstacles = listRides(journey).flatMap(({ pattern, fromPosition, toPosition }) =>
        [fromPosition, toPosition].flatMap((position) => pattern.stops[position].obstacles),
      );
      expect(obstacles.filter((obstacle) => forbiddenObstacles.includes(obstacle))).toEqual([]);
    });
  });

  test("gets the same departure, within the change penalties, when searched backward", () => {
    checkRequests((request) => {
      const forward = findEarliestArrival({ ...request, sign: 1 });
      fc.pre(forward !== undefined);
      const backward = planJourneys({ ...request, sign: -1, minute: forward.arrivalMinute });
      const latestMinute = Math.max(...backward.map(({ departureMinute }) => departureMinute));
      expect(latestMinute).toBeGreaterThanOrEqual(forward.departureMinute - 1);
    });
  });
});
