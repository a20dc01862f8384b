import { formatIsoTime, formatLondonDateTime, NO_ROUTE, parseLondonDateTime } from "@evenway/core";
import { expectConsistentRoute } from "../../__tests__/support/expectConsistentRoute";
import { listRecordings, readRecording } from "../../__tests__/support/recordings";
import { createRouteRequest } from "../../__tests__/support/requestFixtures";
import { classifyTflResponse } from "../createTflClient";
import { parseJourneyResponse } from "../parseJourneyResponse";

const convertToIsoTime = (wallClockTime) => formatIsoTime(parseLondonDateTime(wallClockTime, 0));
const convertToWallClock = (isoTime) => formatLondonDateTime(Date.parse(isoTime));

/** Parses a body for the request that it echoes. */
function parseRecordedBody({ searchCriteria, ...body }, overrides = {}) {
  const uri = body.journeyVector?.uri ?? "";
  const request = createRouteRequest({
    timing: searchCriteria.dateTimeType === "Arriving" ? "arriveBy" : "departAt",
    time: convertToIsoTime(searchCriteria.dateTime),
    stepFree: /stepfreeto/i.test(uri),
    noStairs: /nosolidstairs/i.test(uri),
    noEscalators: /noescalators/i.test(uri),
    ...overrides,
  });
  return parseJourneyResponse(body, request);
}

const parseRecording = (name, overrides?) =>
  parseRecordedBody(readRecording(`tfl/journey/${name}.json`), overrides);

describe.each(listRecordings("tfl/journey"))("%s", (file) => {
  const body = readRecording(file);
  const route = parseRecordedBody(body);

  test("gives the best journey within the bound", () => {
    const { dateTime, dateTimeType } = body.searchCriteria;
    // Wall-clock strings sort by time, so the expected value needs no conversion.
    const starts = body.journeys
      .filter(({ arrivalDateTime }) => arrivalDateTime <= dateTime)
      .map(({ startDateTime }) => startDateTime);
    const arrivals = body.journeys
      .filter(({ startDateTime }) => startDateTime >= dateTime)
      .map(({ arrivalDateTime }) => arrivalDateTime);
    const expectedTimes =
      dateTimeType === "Arriving"
        ? { departure: starts.sort().at(-1) }
        : { departure: dateTime, arrival: arrivals.sort()[0] };
    expect(route.status).toBe("ok");
    expect({
      departure: convertToWallClock(route.departureTime),
      arrival: convertToWallClock(route.arrivalTime),
    }).toMatchObject(expectedTimes);
  });

  test("has legs that sum to its minutes", () => expectConsistentRoute(route));

  test("holds no key, markup or stop type", () => {
    const legs = route.legs.map((leg) => ({ ...leg, disruptions: [] }));
    expect(JSON.stringify(route)).not.toMatch(/app_key|<\/?[a-z]/i);
    expect(JSON.stringify(legs)).not.toMatch(/(Underground|Rail|DLR) Station/);
  });
});

test.each(listRecordings("tfl/journey-element"))("%s keeps its duration", (file) => {
  const journey = readRecording(file);
  const searchCriteria = { dateTime: journey.startDateTime };
  const route = parseRecordedBody({ journeys: [journey], searchCriteria });
  expect(route.minutes).toBe(journey.duration);
  expectConsistentRoute(route);
});

describe.each(listRecordings("tfl/errors"))("%s", (file) => {
  const body = readRecording(file);

  test("is a refusal", () => {
    const status = Number(/\/(\d{3})-/.exec(file)[1]);
    const result = classifyTflResponse({ status, body, text: JSON.stringify(body) });
    expect(result).toEqual({ isRefused: true, status });
  });

  test("is noRoute", () => {
    expect(parseJourneyResponse(body, createRouteRequest())).toEqual(NO_ROUTE);
  });
});

test("a date out of range is a failed call", () => {
  const { responses } = readRecording("tfl/reduced/journey-date-out-of-range-500.json");
  const response = Object.values(responses).find(({ status }) => status === 500);
  expect(() => classifyTflResponse({ ...response, text: JSON.stringify(response.body) })).toThrow(
    expect.objectContaining({ code: "providerFailed" }),
  );
});

test("the wait before the first leg counts", () => {
  const route = parseRecording("bourne-end-to-city-sunday-departing-national-search");
  expect(route).toMatchObject({ minutes: 121, walkMinutes: 42, changes: 2 });
});

test("an interchange walk counts as walking", () => {
  const route = parseRecording("camden-town-to-westminster-standard-by-naptan");
  expect(route).toMatchObject({ minutes: 26, walkMinutes: 13, changes: 1 });
});

test("a step-free journey has boarding stops, and is not confirmed on National Rail", () => {
  const route = parseRecording(
    "tooting-broadway-to-oxford-circus-step-free-to-platform-by-coordinates",
  );
  expect(route.isAccessConfirmed).toBe(false);
  expect(route.legs.map(({ departureStopId }) => departureStopId)).toEqual([
    null,
    "490000234E",
    "910GTOOTING",
    "910GFRNDXR",
    null,
  ]);
});

test("a journey without stairs can still have escalators", () => {
  const { journeys, ...body } = readRecording(
    "tfl/journey/westminster-to-green-park-no-solid-stairs-by-coordinates.json",
  );
  const tubeBody = { ...body, journeys: journeys.slice(0, 1) };
  expect(parseRecordedBody(tubeBody, { noEscalators: true }).status).toBe("accessUnmet");
});

test("a coordinate endpoint has no street address", () => {
  const { legs } = parseRecording("kings-cross-to-green-park-standard-by-coordinates");
  expect([legs[0].fromName, legs.at(-1).toName]).toEqual(["", ""]);
});
