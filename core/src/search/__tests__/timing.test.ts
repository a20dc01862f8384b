import { DAY_MS, formatIsoTime, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../time";
import {
  createPlace,
  createPlan,
  createRoute,
  createStation,
  createStations,
  listResultIds,
  NOW_MS,
} from "./support/fixtures";
import { completeSearch, installFakeClock, LATENCY_MS, startSearch } from "./support/searchHarness";

installFakeClock();

const createTimedPlan = (timing, leadMs, people = 2) =>
  createPlan(people, { timing, time: formatIsoTime(NOW_MS + leadMs) });

function listSchedules(routeCalls) {
  return [...new Set(routeCalls.map(({ request }) => `${request.timing} ${request.time}`))];
}

describe("Now", () => {
  it("uses the submit time, rounded up to the minute, for every call", async () => {
    jest.setSystemTime(NOW_MS + 20 * SECOND_MS);
    const { routeCalls } = await completeSearch({ getLatencyMs: () => MINUTE_MS });
    expect(listSchedules(routeCalls)).toEqual(["now 2027-07-01T11:01:00.000Z"]);
  });

  it("takes that time before locating", async () => {
    const place = createPlace(0, { source: "current" });
    const locate = () => new Promise((resolve) => setTimeout(resolve, 9 * SECOND_MS, place));
    const { routeCalls } = await completeSearch({ plan: createPlan([{ place }, {}]), locate });
    expect(listSchedules(routeCalls)).toEqual(["now 2027-07-01T11:00:00.000Z"]);
  });

  it("ignores a time left over from another timing", async () => {
    const { routeCalls } = await completeSearch({ plan: createTimedPlan("now", -DAY_MS) });
    expect(listSchedules(routeCalls)).toEqual(["now 2027-07-01T11:00:00.000Z"]);
  });
});

describe.each(["departAt", "arriveBy"])("a chosen time for %s", (timing) => {
  it("is sent unchanged for every person", async () => {
    const { routeCalls } = await completeSearch({ plan: createTimedPlan(timing, 13 * HOUR_MS) });
    expect(listSchedules(routeCalls)).toEqual([`${timing} 2027-07-02T00:00:00.000Z`]);
  });

  it.each([
    ["timeInPast", -MINUTE_MS],
    ["timeInPast", 0],
    ["timeTooFarAhead", 7 * DAY_MS + MINUTE_MS],
  ])("fails with %s when it is %d ms ahead at submit", (code, leadMs) => {
    const { getRun } = startSearch({ plan: createTimedPlan(timing, leadMs) });
    expect(getRun()).toMatchObject({ state: "failed", error: { code } });
  });

  it("is required", () => {
    const { getRun } = startSearch({ plan: createPlan(2, { timing }) });
    expect(getRun().error).toEqual({ code: "timeInPast" });
  });
});

describe.each(["transit", "drive"])("Arrive by, for %s,", (mode) => {
  const people = [{ mode }, { mode }];

  it("drops a candidate whose journey would have had to start already", async () => {
    const { run } = await completeSearch({
      plan: createTimedPlan("arriveBy", 30 * MINUTE_MS, people),
      stations: [createStation("NEAR", [29, 10]), createStation("FAR", [31, 31])],
    });
    expect([listResultIds(run), run.failedCount]).toEqual([["NEAR"], 0]);
  });

  it.each([
    [60, ["A"]],
    [61, []],
    [-1, []],
  ])("given an arrival %d minutes early, returns %j", async (earlyMinutes, expectedIds) => {
    const { run } = await completeSearch({
      plan: createTimedPlan("arriveBy", DAY_MS, people),
      stations: [createStation("A", [20, 20])],
      interceptRoute: ({ timing }) =>
        createRoute(
          { timing, time: formatIsoTime(NOW_MS + DAY_MS - earlyMinutes * MINUTE_MS) },
          20,
        ),
    });
    expect(listResultIds(run)).toEqual(expectedIds);
  });
});

describe("Arrive by", () => {
  it("replaces a result whose start passes during the search", async () => {
    const stations = [createStation("EARLY", [35, 35], { estimatedMinutes: [1, 1] })].concat(
      createStations(29).map((station, index) => ({ ...station, minutes: [1, 25 + index / 10] })),
    );
    const plan = createTimedPlan("arriveBy", 36 * MINUTE_MS);
    const { search, getRun, waitForEnd } = startSearch({ plan, stations });
    await jest.advanceTimersByTimeAsync(3 * LATENCY_MS);
    expect(listResultIds(getRun())[0]).toBe("EARLY");

    search.pause();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
    search.resume();
    expect(listResultIds(await waitForEnd())).toEqual(["S0", "S1", "S2", "S3", "S4"]);
  });
});
