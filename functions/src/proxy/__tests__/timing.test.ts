import { formatIsoTime, HOUR_MS } from "@evenway/core";
import { expectConsistentRoute } from "../../__tests__/support/expectConsistentRoute";
import { getStation } from "../../__tests__/support/indexFixtures";
import { createRouteRequest, SIGNAL } from "../../__tests__/support/requestFixtures";
import { createProxyStarter } from "../../__tests__/support/startProxy";

const startProxy = createProxyStarter();
const ENDPOINTS = { origin: getStation("Epping"), destination: getStation("Ealing Broadway") };

/** Fetches a route whose time is `leadMs` ahead of the clock. */
async function fetchRoute(overrides, leadMs = 6 * HOUR_MS) {
  const { client, simulator } = await startProxy({
    now: () => Date.parse(overrides.time) - leadMs,
  });
  const route = await client.fetchRoute(createRouteRequest({ ...ENDPOINTS, ...overrides }), SIGNAL);
  return { route, query: simulator.getRequests()[0].query };
}

describe("transit", () => {
  test.each([
    ["arriveBy", "2027-07-01T07:00:00Z", "20270701", "0800", "Arriving"],
    ["departAt", "2027-01-15T08:00:00Z", "20270115", "0800", "Departing"],
    ["now", "2027-07-01T23:05:00Z", "20270702", "0005", "Departing"],
    ["departAt", "2027-03-28T01:00:00Z", "20270328", "0200", "Departing"],
    ["departAt", "2027-10-31T01:30:00Z", "20271031", "0130", "Departing"],
  ])("%s %s asks TfL for %s %s", async (timing, isoTime, date, time, timeIs) => {
    const { query } = await fetchRoute({ timing, time: isoTime });
    expect(query).toEqual({
      date,
      time,
      timeIs,
      journeyPreference: "LeastTime",
      calcOneDirection: "true",
      nationalSearch: "true",
    });
  });

  test.each(["2027-06-16T01:30:00.000Z", "2027-06-16T00:15:00.000Z"])(
    "after the last train, at %s, the wait for the first one counts",
    async (time) => {
      const { route } = await fetchRoute({ time });
      expect(route.departureTime).toBe(time);
      expect(route.minutes).toBeGreaterThan(180);
      expectConsistentRoute(route);
    },
  );

  const shortTrip = { origin: getStation("Angel"), destination: getStation("Camden Town") };
  const listHalfHours = (start) =>
    Array.from({ length: 7 }, (_, index) =>
      formatIsoTime(Date.parse(start) + (index * HOUR_MS) / 2),
    );

  describe.each([
    ...listHalfHours("2027-03-27T23:25:00Z"),
    ...listHalfHours("2027-10-30T23:25:00Z"),
  ])("near a clock change, at %s", (time) => {
    test("a departing route starts at or after the time", async () => {
      const { route } = await fetchRoute({ ...shortTrip, time });
      expect(route.legs[0].departureTime >= time).toBe(true);
      expectConsistentRoute(route);
    });

    test("an arriving route ends by the time", async () => {
      const { route } = await fetchRoute({ ...shortTrip, time, timing: "arriveBy" });
      expect(route.legs.at(-1).arrivalTime <= time).toBe(true);
      expectConsistentRoute(route);
    });
  });
});

describe("driving", () => {
  const time = "2027-07-01T07:00:00.000Z";

  test.each([
    ["departAt", "departAt", "departureTime"],
    ["arriveBy", "arriveAt", "arrivalTime"],
  ])("%s reaches TomTom as %s in UTC", async (timing, parameterName, fieldName) => {
    const { route, query } = await fetchRoute({ mode: "drive", timing, time });
    expect(query[parameterName]).toBe("2027-07-01T07:00:00Z");
    expect(route[fieldName]).toBe(time);
    expectConsistentRoute(route);
  });

  test.each([
    ["now", 30_000],
    ["departAt", -30_000],
    ["arriveBy", -30_000],
  ])(
    "%s at %i ms from the clock sends no time, which TomTom would refuse",
    async (timing, leadMs) => {
      const { route, query } = await fetchRoute({ mode: "drive", timing, time }, leadMs);
      expect(query.departAt ?? query.arriveAt).toBeUndefined();
      expect(route.status).toBe("ok");
    },
  );

  test("a route is one leg, whatever the access flags", async () => {
    const { route } = await fetchRoute({ mode: "drive", time, stepFree: true });
    expect(route).toMatchObject({ legs: [{ mode: "drive" }], changes: 0, isAccessConfirmed: true });
  });
});
