import { isTransitLeg, NO_ROUTE } from "@evenway/core";
import { expectConsistentRoute } from "../../__tests__/support/expectConsistentRoute";
import { getStation } from "../../__tests__/support/indexFixtures";
import { createRouteRequest, SIGNAL } from "../../__tests__/support/requestFixtures";
import { createProxyStarter, TEST_KEYS } from "../../__tests__/support/startProxy";

const startProxy = createProxyStarter();
const [BRIXTON, STRATFORD] = ["Brixton", "Stratford"].map(getStation);

async function fetchRoute(overrides, faults = []) {
  const { client, simulator } = await startProxy();
  simulator.configure({ faults });
  const route = await client.fetchRoute(createRouteRequest(overrides), SIGNAL);
  return { route, requests: simulator.getRequests() };
}

test("a hub is routed by its ICS code", async () => {
  const { route, requests } = await fetchRoute({ origin: BRIXTON, destination: STRATFORD });
  expect(STRATFORD.stopId).toBe("HUBSRA");
  expect(requests.map(({ path }) => path)).toEqual([
    `/Journey/JourneyResults/${BRIXTON.icsCode}/to/${STRATFORD.icsCode}`,
  ]);
  expect(route.legs.at(-1).toName).toBe("Stratford");
  expectConsistentRoute(route);
});

test("a stop id that is not in the index is routed by its coordinates", async () => {
  const { requests } = await fetchRoute({ origin: { lat: 51.52, lon: -0.1, stopId: "HUBOLD2" } });
  expect(requests[0].path).toContain("/51.520000,-0.100000/to/");
});

test("the key is sent outside the URL", async () => {
  const [{ apiKey, url }] = (await fetchRoute({})).requests;
  expect(apiKey).toBe(TEST_KEYS.tfl);
  expect(url).not.toContain(TEST_KEYS.tfl);
});

test("an empty key is omitted", async () => {
  const { client } = await startProxy({ keys: { ...TEST_KEYS, tfl: "" } });
  expect((await client.fetchRoute(createRouteRequest(), SIGNAL)).status).toBe("ok");
});

test.each([
  [{}, undefined],
  [{ stepFree: true }, "StepFreeToVehicle"],
  [{ noStairs: true }, "NoSolidStairs"],
  [{ noEscalators: true }, "NoEscalators"],
  [{ noStairs: true, noEscalators: true }, "NoSolidStairs,NoEscalators"],
  [{ stepFree: true, noStairs: true, noEscalators: true }, "StepFreeToVehicle"],
])("the flags %j send the preference %s", async (flags, expectedPreference) => {
  const { route, requests } = await fetchRoute(flags);
  expect(requests[0].query.accessibilityPreference).toBe(expectedPreference);
  expect(route.status).toBe("ok");
});

test("a false 404 from a station centre is retried from 50 m away", async () => {
  const { route, requests } = await fetchRoute({
    origin: { ...getStation("Camden Town"), stopId: null },
  });
  expect(requests).toHaveLength(2);
  expect(route.status).toBe("ok");
});

test.each([
  ["coordinates", {}, 2],
  ["stations", { origin: BRIXTON, destination: STRATFORD }, 1],
])("no journey between %s is noRoute", async (_, endpoints, expectedCallCount) => {
  const { route, requests } = await fetchRoute(endpoints, [{ kinds: ["noJourney"] }]);
  expect(route).toEqual(NO_ROUTE);
  expect(requests).toHaveLength(expectedCallCount);
});

test("a stop point and its hub are zero minutes apart, with no call", async () => {
  const origin = { lat: STRATFORD.lat + 0.002, lon: 0, stopId: STRATFORD.stopPoints[0].id };
  const { route, requests } = await fetchRoute({ origin, destination: STRATFORD });
  expect(route).toMatchObject({ status: "ok", minutes: 0, legs: [] });
  expect(requests).toEqual([]);
});

test("a start 90 m from the station is a short walk, with no call", async () => {
  const origin = { lat: STRATFORD.lat + 0.0008, lon: STRATFORD.lon, stopId: null };
  const { route, requests } = await fetchRoute({ origin, destination: STRATFORD });
  expect(route).toMatchObject({ minutes: 2, walkMinutes: 2, legs: [{ mode: "walking" }] });
  expect(requests).toEqual([]);
});

test.each([
  ["Tube", "Oxford Circus", "Brixton", "victoria"],
  ["DLR", "Poplar", "Beckton", "dlr"],
  ["tram", "Sandilands", "New Addington", "tram"],
  ["Overground", "Camden Road", "Hampstead Heath", "mildmay"],
  ["Elizabeth line from Paddington", "Paddington", "Woolwich", "elizabeth"],
  ["Elizabeth line from Liverpool Street", "Liverpool Street", "Woolwich", "elizabeth"],
  ["Thameslink", "Farringdon", "Mill Hill Broadway", "thameslink"],
])("a %s leg has live arrivals that include its own train", async (_, from, to, lineId) => {
  const { client } = await startProxy();
  const endpoints = { origin: getStation(from), destination: getStation(to) };
  const { legs } = await client.fetchRoute(createRouteRequest(endpoints), SIGNAL);
  const leg = legs.find(isTransitLeg);
  expect(leg.lineId).toBe(lineId);
  const request = { ...leg, stopId: leg.departureStopId, alightingStopId: leg.arrivalStopId };
  const hints = await client.fetchArrivals(request, SIGNAL);
  const offsetsMs = hints.map(({ expectedArrival }) =>
    Math.abs(Date.parse(expectedArrival) - Date.parse(leg.departureTime)),
  );
  expect(Math.min(...offsetsMs)).toBeLessThan(5 * 60_000);
});
