import * as fc from "fast-check";
import { NO_ROUTE } from "../../model";
import { formatIsoTime, MINUTE_MS } from "../../time";
import {
  createPlace,
  createPlan,
  createRoute,
  createStation,
  getPersonIndex,
  listResultIds,
  NOW_MS,
} from "./support/fixtures";
import { completeSearch, createProxyError, installFakeClock } from "./support/searchHarness";

installFakeClock();

const DIRECT_MINUTES = 30;
const DESTINATION = createPlace(4, { stopId: "END" });

const isDirect = ({ origin, destination }) =>
  origin.stopId === "START0" && destination.stopId === "END";

/** Each station's `minutes` are the user's, the other person's and the onward trip's. */
function searchEnRoute(stations, { people = 2, interceptRoute, ...options } = {}) {
  function getMinutes(request) {
    if (isDirect(request)) return DIRECT_MINUTES;
    const isOnward = request.destination.stopId === "END";
    const { stopId } = isOnward ? request.origin : request.destination;
    const { minutes } = stations.find((station) => station.stopId === stopId);
    return minutes[isOnward ? 2 : getPersonIndex(request)];
  }
  return completeSearch({
    plan: createPlan(people, { onwardDestination: DESTINATION }),
    stations,
    interceptRoute: (request) =>
      interceptRoute?.(request) ?? createRoute(request, getMinutes(request)),
    ...options,
  });
}

const STATIONS = [createStation("A", [15, 25, 20]), createStation("B", [25, 10, 20])];

describe("an en-route search", () => {
  it("takes its area from the two starts and the destination", async () => {
    const { listCalls } = await searchEnRoute(STATIONS, { people: [{ mode: "drive" }, {}] });
    expect(listCalls[0].request.origins).toEqual([
      { lat: 51.5, lon: -0.1, mode: "drive" },
      { lat: 51.51, lon: -0.1, mode: "transit" },
      { lat: 51.54, lon: -0.1, mode: "drive" },
    ]);
  });

  it("ranks by the detour plus the other person's minutes", async () => {
    const { run } = await searchEnRoute(STATIONS);
    expect(run.results).toMatchObject([
      { candidate: { stopId: "B" }, score: 25, enRoute: { detourMinutes: 15 } },
      { candidate: { stopId: "A" }, score: 30, enRoute: { detourMinutes: 5 } },
    ]);
  });

  it("never reports a negative detour", async () => {
    const { run } = await searchEnRoute([createStation("A", [10, 12, 10])]);
    expect(run.results[0]).toMatchObject({ score: 12, enRoute: { detourMinutes: 0 } });
  });

  it("starts the onward trip once both people have arrived", async () => {
    const { run } = await searchEnRoute([createStation("A", [15, 28, 20])]);
    expect(run.results[0].enRoute.onwardRoute).toMatchObject({
      personId: "person-0",
      departureTime: formatIsoTime(NOW_MS + 28 * MINUTE_MS),
    });
  });

  it("applies the user's access needs to the onward trip", async () => {
    const { routeCalls } = await searchEnRoute(STATIONS, { people: [{ stepFree: true }, {}] });
    expect(routeCalls.at(-1).request).toMatchObject({
      destination: { stopId: "END" },
      stepFree: true,
    });
  });

  it("fetches the direct trip once", async () => {
    const { routeCalls } = await searchEnRoute(STATIONS);
    expect(routeCalls.filter(({ request }) => isDirect(request))).toHaveLength(1);
  });

  it("needs no onward trip from the destination itself", async () => {
    const { run } = await searchEnRoute([createStation("END", [30, 9, 0])], {
      interceptRoute: (request) => (getPersonIndex(request) === 1 ? createRoute(request, 9) : null),
    });
    expect(run.results[0]).toMatchObject({ score: 9, enRoute: { onwardRoute: { minutes: 0 } } });
  });

  it("drops a candidate with no onward route", async () => {
    const interceptRoute = ({ origin }) => (origin.stopId === "B" ? NO_ROUTE : null);
    expect(listResultIds((await searchEnRoute(STATIONS, { interceptRoute })).run)).toEqual(["A"]);
  });

  it("finds nothing when the destination has no route", async () => {
    const interceptRoute = (request) => (isDirect(request) ? NO_ROUTE : null);
    const { run } = await searchEnRoute(STATIONS, { interceptRoute });
    expect(run).toMatchObject({ state: "done", results: [] });
  });

  it("fails when the call for the direct trip fails", async () => {
    const interceptRoute = (request) => (isDirect(request) ? createProxyError("timeout") : null);
    expect((await searchEnRoute(STATIONS, { interceptRoute })).run.state).toBe("failed");
  });

  it("returns the top five of an exhaustive search, with ties and any completion order", () => {
    const triple = fc.array(fc.integer({ min: 10, max: 24 }), { minLength: 3, maxLength: 3 });
    const rowsArbitrary = fc.array(fc.record({ minutes: triple, estimatedMinutes: triple }), {
      maxLength: 30,
      size: "max",
    });
    const latencies = fc.infiniteStream(fc.integer({ min: 1, max: 3000 }));
    return fc.assert(
      fc.asyncProperty(rowsArbitrary, latencies, async (rows, latencyStream) => {
        const stations = rows.map(({ minutes, estimatedMinutes }, index) =>
          createStation(`S${100 + index}`, minutes, { estimatedMinutes }),
        );
        const expectedIds = stations
          .map(({ stopId, minutes: [user, other, onward] }) => ({
            stopId,
            score: Math.max(0, user + onward - DIRECT_MINUTES) + other,
            maxMinutes: Math.max(user, other),
          }))
          .sort((a, b) => a.score - b.score || a.maxMinutes - b.maxMinutes)
          .slice(0, 5)
          .map(({ stopId }) => stopId);
        const getLatencyMs = () => latencyStream.next().value;
        const { run } = await searchEnRoute(stations, { getLatencyMs });
        expect(listResultIds(run)).toEqual(expectedIds);
      }),
      { seed: 6, numRuns: 100 },
    );
  });
});
