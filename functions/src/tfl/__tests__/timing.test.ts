import { formatIsoTime, formatLondonDateTime, MINUTE_MS } from "@evenway/core";
import * as fc from "fast-check";
import { expectConsistentRoute } from "../../__tests__/support/expectConsistentRoute";
import { createRouteRequest } from "../../__tests__/support/requestFixtures";
import { parseJourneyResponse } from "../parseJourneyResponse";
import { createJourney, createLeg } from "./journeyFixtures";

function parseTrip({ departure, arrival, duration, ...request }) {
  const journey = createJourney([createLeg("bus", departure, arrival, { duration })], { duration });
  return parseJourneyResponse({ journeys: [journey] }, createRouteRequest(request));
}

test.each([
  ["summer", "2027-07-01", "2027-07-01T07:00:00.000Z"],
  ["winter", "2027-01-15", "2027-01-15T08:00:00.000Z"],
])("08:00 in %s is London time", (_, date, time) => {
  const trip = { departure: `${date}T07:30`, arrival: `${date}T08:00`, duration: 30 };
  expect(parseTrip({ ...trip, timing: "arriveBy", time }).arrivalTime).toBe(time);
});

test("the wait for the first train counts", () => {
  const trip = { departure: "05:30", arrival: "05:50", duration: 20 };
  const time = "2027-06-15T01:30:00.000Z";
  expect(parseTrip({ ...trip, time })).toMatchObject({ minutes: 200, departureTime: time });
});

test("a journey crosses midnight", () => {
  const trip = { departure: "23:50", arrival: "2027-06-16T00:20", duration: 30 };
  expect(parseTrip({ ...trip, time: "2027-06-15T22:45:00Z" }).minutes).toBe(35);
});

test("the missing spring hour is not counted", () => {
  const trip = { departure: "2027-03-28T00:50", arrival: "2027-03-28T02:20", duration: 30 };
  expect(parseTrip({ ...trip, time: "2027-03-28T00:50:00Z" }).minutes).toBe(30);
});

describe("the repeated autumn hour", () => {
  const shortTrip = { departure: "2027-10-31T01:35", arrival: "2027-10-31T01:55", duration: 20 };
  const crossingTrip = { departure: "2027-10-31T01:50", arrival: "2027-10-31T01:20", duration: 30 };

  test.each(["2027-10-31T00:30:00Z", "2027-10-31T01:30:00Z"])(
    "departing at %s takes the next occurrence",
    (time) => {
      expect(parseTrip({ ...shortTrip, time }).minutes).toBe(25);
    },
  );

  test("arriving takes the last occurrence that is in time", () => {
    const route = parseTrip({ ...shortTrip, timing: "arriveBy", time: "2027-10-31T01:30:00Z" });
    expect(route.arrivalTime).toBe("2027-10-31T00:55:00.000Z");
  });

  test("a journey can arrive at an earlier wall-clock time than it left", () => {
    expect(parseTrip({ ...crossingTrip, time: "2027-10-31T00:45:00Z" }).minutes).toBe(35);
  });

  test("a journey from the first occurrence is not offered in the second", () => {
    expect(parseTrip({ ...crossingTrip, time: "2027-10-31T01:45:00Z" }).status).toBe("noRoute");
  });
});

test.each(["2027-03-27T22:00:00Z", "2027-10-30T22:00:00Z"])(
  "journeys in the six hours after %s keep their true times",
  (windowStart) => {
    const minutes = (max) => fc.integer({ min: 0, max });
    const steps = fc.array(fc.tuple(minutes(40), minutes(90)), { minLength: 1, maxLength: 4 });
    const formatWallClock = (timeMs) => formatLondonDateTime(timeMs).slice(0, 16);
    fc.assert(
      fc.property(minutes(360), steps, (offsetMinutes, waitsAndRides) => {
        const requestMs = Date.parse(windowStart) + offsetMinutes * MINUTE_MS;
        let timeMs = requestMs;
        const legs = waitsAndRides.map(([waitMinutes, duration]) => {
          const departureMs = timeMs + waitMinutes * MINUTE_MS;
          timeMs = departureMs + duration * MINUTE_MS;
          const times = [departureMs, timeMs].map(formatWallClock);
          return createLeg("bus", ...times, { duration });
        });
        const duration = (timeMs - requestMs) / MINUTE_MS - waitsAndRides[0][0];
        const route = parseJourneyResponse(
          { journeys: [createJourney(legs, { duration })] },
          createRouteRequest({ time: formatIsoTime(requestMs) }),
        );
        expect(route.arrivalTime).toBe(formatIsoTime(timeMs));
        expectConsistentRoute(route);
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);
