import { NO_ROUTE } from "@evenway/core";
import * as fc from "fast-check";
import { expectConsistentRoute } from "../../__tests__/support/expectConsistentRoute";
import { createRouteRequest } from "../../__tests__/support/requestFixtures";
import { parseJourneyResponse } from "../parseJourneyResponse";
import { createBody, createJourney, createLeg } from "./journeyFixtures";

const parseBody = (body, overrides?) => parseJourneyResponse(body, createRouteRequest(overrides));
const createTubeLegs = (departure, arrival, overrides?) => [
  createLeg("tube", departure, arrival, overrides),
];

describe("journey choice", () => {
  test("departing takes the earliest arrival, not the first or the shortest journey", () => {
    const body = createBody(
      createTubeLegs("12:00", "12:40"),
      createTubeLegs("12:05", "12:30"),
      createTubeLegs("12:20", "12:35"),
    );
    expect(parseBody(body)).toMatchObject({ minutes: 30, arrivalTime: "2027-06-15T11:30:00.000Z" });
  });

  test("departing ignores a journey that starts before the time", () => {
    const body = createBody(createTubeLegs("11:59", "12:10"), createTubeLegs("12:04", "12:15"));
    expect(parseBody(body).minutes).toBe(15);
  });

  test("arriving takes the latest start that arrives in time", () => {
    const body = createBody(
      createTubeLegs("11:20", "11:40"),
      createTubeLegs("11:30", "11:55"),
      createTubeLegs("11:40", "12:01"),
    );
    expect(parseBody(body, { timing: "arriveBy" })).toMatchObject({
      minutes: 25,
      departureTime: "2027-06-15T10:30:00.000Z",
    });
  });

  test("a tie goes to fewer changes", () => {
    const twoLegs = [createLeg("tube", "12:00", "12:10"), createLeg("bus", "12:15", "12:30")];
    expect(parseBody(createBody(twoLegs, createTubeLegs("12:00", "12:30"))).changes).toBe(0);
  });

  test("a tie in start and changes goes to the earlier arrival", () => {
    const body = createBody(createTubeLegs("11:30", "11:58"), createTubeLegs("11:30", "11:50"));
    expect(parseBody(body, { timing: "arriveBy" }).minutes).toBe(20);
  });

  test("a request time with seconds is rounded up to the minute", () => {
    const body = createBody(createTubeLegs("12:00", "12:09"), createTubeLegs("12:02", "12:11"));
    expect(parseBody(body, { time: "2027-06-15T11:00:20Z" }).minutes).toBe(10);
  });

  test("no journey within the bound is noRoute", () => {
    expect(parseBody(createBody(createTubeLegs("11:50", "12:10")))).toEqual(NO_ROUTE);
  });
});

describe("access flags", () => {
  const createObstacleLegs = (type) => createTubeLegs("12:00", "12:10", { obstacles: [{ type }] });

  test.each([
    ["stepFree", "STAIRS", "accessUnmet"],
    ["stepFree", "ESCALATOR", "accessUnmet"],
    ["stepFree", "LIFT", "ok"],
    ["noStairs", "STAIRS", "accessUnmet"],
    ["noStairs", "ESCALATOR", "ok"],
    ["noEscalators", "ESCALATOR", "accessUnmet"],
    ["noEscalators", "STAIRS", "ok"],
  ])("%s with %s is %s", (flag, type, status) => {
    expect(parseBody(createBody(createObstacleLegs(type)), { [flag]: true })).toMatchObject({
      status,
      isAccessConfirmed: status === "ok",
    });
  });

  test("a slower journey that avoids the obstacle is chosen", () => {
    const body = createBody(createObstacleLegs("STAIRS"), createTubeLegs("12:00", "12:45"));
    expect(parseBody(body, { noStairs: true })).toMatchObject({ status: "ok", minutes: 45 });
  });

  test.each(["national-rail", "coach", "river-bus", "replacement-bus", "hovercraft"])(
    "access on %s is not confirmed",
    (mode) => {
      const route = parseBody(createBody([createLeg(mode, "12:00", "12:10")]), { stepFree: true });
      expect(route).toMatchObject({ status: "ok", isAccessConfirmed: false });
    },
  );

  test("access is not confirmed during a reported step-free outage", () => {
    const disruptions = [{ description: "Bank: No Step Free Access - the lift is faulty." }];
    const body = createBody(createTubeLegs("12:00", "12:10", { disruptions }));
    expect(parseBody(body, { stepFree: true }).isAccessConfirmed).toBe(false);
  });

  test("obstacles and modes do not matter without a flag", () => {
    const legs = [createLeg("coach", "12:00", "12:10", { obstacles: [{ type: "STAIRS" }] })];
    expect(parseBody(createBody(legs))).toMatchObject({ status: "ok", isAccessConfirmed: true });
  });
});

describe("invalid bodies", () => {
  test.each([
    { journeys: [] },
    { httpStatusCode: 404, message: "No journey found for your inputs." },
    { toLocationDisambiguation: { matchStatus: "list" } },
  ])("%j is noRoute", (body) => {
    expect(parseBody(body)).toEqual(NO_ROUTE);
  });

  test.each([
    ["a string", "Service unavailable"],
    ["null", null],
    ["an empty object", {}],
    ["a throttling body", { statusCode: 429, message: "Rate limit is exceeded." }],
    ["a server error body", { httpStatusCode: 500 }],
    ["only invalid journeys", { journeys: [{ legs: [] }] }],
  ])("%s is a failed call", (_, body) => {
    expect(() => parseBody(body)).toThrow(expect.objectContaining({ code: "providerFailed" }));
  });

  test("an invalid journey leaves the valid ones", () => {
    const journeys = [null, createJourney(createTubeLegs("12:00", "12:10"))];
    expect(parseBody({ journeys }).minutes).toBe(10);
  });

  test("no value of an optional leg field drops or unbalances the journey", () => {
    const fieldNames = [
      ...["duration", "interChangeDuration", "interChangePosition", "mode", "routeOptions"],
      ...["departurePoint", "arrivalPoint", "path", "obstacles", "disruptions", "plannedWorks"],
    ];
    const fields = fc.dictionary(fc.constantFrom(...fieldNames), fc.jsonValue());
    fc.assert(
      fc.property(fields, fields, (firstFields, secondFields) => {
        const route = parseBody(
          createBody([
            createLeg("tube", "12:02", "12:10", firstFields),
            createLeg("bus", "12:14", "12:30", secondFields),
          ]),
        );
        expect(route.minutes).toBe(30);
        expectConsistentRoute(route);
      }),
      { seed: 1 },
    );
  });
});
