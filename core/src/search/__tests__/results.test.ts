import { meetingResultSchema, NO_ROUTE } from "../../model";
import {
  createPlace,
  createPlan,
  createRoute,
  createStation,
  createStations,
  getPersonIndex,
  listResultIds,
} from "./support/fixtures";
import { completeSearch, installFakeClock, respondAt } from "./support/searchHarness";

installFakeClock();

describe("results", () => {
  it("are the five best by true score, whatever the estimates", async () => {
    const stations = createStations(12).map((station, index) => ({
      ...station,
      estimatedMinutes: [50 - index, 50 - index],
    }));
    const { run } = await completeSearch({ stations });
    expect(listResultIds(run)).toEqual(["S0", "S1", "S2", "S3", "S4"]);
  });

  it("hold the totals and the routes in the order of the people", async () => {
    const { run } = await completeSearch({
      stations: [createStation("A", [20, 25])],
      interceptRoute: (request) =>
        createRoute(request, [20, 25][getPersonIndex(request)], { walkMinutes: 3, changes: 1 }),
    });
    expect(meetingResultSchema.parse(run.results[0])).toMatchObject({
      routes: [
        { personId: "person-0", minutes: 20 },
        { personId: "person-1", minutes: 25 },
      ],
      totalMinutes: 45,
      maxMinutes: 25,
      minMinutes: 20,
      balance: 0.8,
      walkTotal: 6,
      changesTotal: 2,
      score: 32,
      rank: 1,
    });
  });

  it("do not expose the estimates", async () => {
    const { run } = await completeSearch();
    expect(JSON.stringify(run)).not.toContain("estimatedMinutes");
  });

  it("break a tie by the lower maximum", async () => {
    const stations = [createStation("A", [25, 25]), createStation("B", [22, 24])];
    expect(listResultIds((await completeSearch({ stations })).run)).toEqual(["B", "A"]);
  });

  it("break a remaining tie by name", async () => {
    const stations = [
      createStation("A", [20, 20], { name: "Waterloo", estimatedMinutes: [1, 1] }),
      createStation("B", [20, 20], { name: "Bank" }),
    ];
    expect(listResultIds((await completeSearch({ stations })).run)).toEqual(["B", "A"]);
  });

  it("rank the station where everyone starts first, at 0 minutes and full balance", async () => {
    const plan = createPlan(Array(3).fill({ place: createPlace(0) }));
    const stations = [...createStations(8, 3), createStation("START0", [0, 0, 0])];
    const { run } = await completeSearch({ plan, stations });
    expect(run.results[0]).toMatchObject({
      candidate: { stopId: "START0" },
      totalMinutes: 0,
      balance: 1,
    });
  });

  it("omit a candidate with no route, which is not a failure", async () => {
    const { run } = await completeSearch({ interceptRoute: respondAt(["S0"], NO_ROUTE) });
    expect([listResultIds(run), run.failedCount]).toEqual([["S1", "S2", "S3", "S4", "S5"], 0]);
  });

  it("are empty when no candidate has a route", async () => {
    const { run } = await completeSearch({ interceptRoute: () => NO_ROUTE });
    expect(run).toMatchObject({ state: "done", results: [], checked: 8, error: null });
  });
});

describe("access needs", () => {
  const searchWithRouteToBest = (person, routeOverrides) =>
    completeSearch({
      plan: createPlan([person, {}]),
      interceptRoute: (request) =>
        request.destination.stopId === "S0" && getPersonIndex(request) === 0
          ? createRoute(request, 10, routeOverrides)
          : undefined,
    });

  it("drop a candidate whose route does not meet them", async () => {
    const { run } = await searchWithRouteToBest({ noStairs: true }, { status: "accessUnmet" });
    expect(listResultIds(run)).not.toContain("S0");
  });

  it("do not drop that candidate for a person who has none", async () => {
    const { run } = await searchWithRouteToBest({}, { status: "accessUnmet" });
    expect(listResultIds(run)[0]).toBe("S0");
  });

  it("keep a candidate whose access is not confirmed", async () => {
    const { run } = await searchWithRouteToBest({ stepFree: true }, { isAccessConfirmed: false });
    expect(run.results[0].routes[0].isAccessConfirmed).toBe(false);
  });

  it("are sent for public transport and ignored for drivers", async () => {
    const plan = createPlan([{ stepFree: true }, { stepFree: true, mode: "drive" }]);
    const { routeCalls } = await completeSearch({ plan });
    const variants = new Set(
      routeCalls.map(({ request }) => `${request.mode} ${request.stepFree}`),
    );
    expect(variants).toEqual(new Set(["transit true", "drive false"]));
  });
});
