import { MINUTE_MS, SECOND_MS } from "../../time";
import { createPlan, createStations, listResultIds, NOW_MS } from "./support/fixtures";
import {
  completeSearch,
  createProxyError,
  installFakeClock,
  startSearch,
} from "./support/searchHarness";

installFakeClock();
afterEach(() => jest.restoreAllMocks());

const RETRY_AFTER_MS = 10 * SECOND_MS;

/** The proxy answers `busy` after 10 ms, until `durationMs` have passed. */
function createBusyOptions(durationMs, retryAfterMs = RETRY_AFTER_MS) {
  return {
    plan: createPlan(5),
    stations: createStations(30, 5),
    getLatencyMs: () => 10,
    interceptRoute: () =>
      Date.now() < NOW_MS + durationMs ? createProxyError("busy", retryAfterMs) : undefined,
  };
}

function listIntervalSeconds(calls) {
  return calls
    .slice(1)
    .map(({ timeMs }, index) => Math.round((timeMs - calls[index].timeMs) / SECOND_MS));
}

describe("a busy proxy", () => {
  it("delays the search without failing any candidate", async () => {
    const { run } = await completeSearch(createBusyOptions(4 * MINUTE_MS));
    expect(run).toMatchObject({ state: "done", failedCount: 0 });
    expect(listResultIds(run)).toEqual(["S0", "S1", "S2", "S3", "S4"]);
  });

  it("is shown once, from the first refusal to the next success", async () => {
    const { snapshots } = await completeSearch(createBusyOptions(MINUTE_MS));
    const flags = snapshots.filter(({ state }) => state === "routing").map(({ isBusy }) => isBusy);
    expect(flags).toEqual([false, true, ...Array(flags.length - 2).fill(false)]);
  });

  it.each([
    [RETRY_AFTER_MS, [10, 10, 10, 10, 10]],
    [null, [1, 2, 4, 8, 8]],
  ])(
    "with Retry-After %s gets single calls at %j seconds apart",
    async (retryAfterMs, expected) => {
      jest.spyOn(Math, "random").mockReturnValue(0);
      const { routeCalls } = startSearch(createBusyOptions(Infinity, retryAfterMs));
      await jest.advanceTimersByTimeAsync(MINUTE_MS);
      expect(listIntervalSeconds(routeCalls.slice(5, 11))).toEqual(expected);
    },
  );

  it("is not asked again by two searches at the same instant", async () => {
    jest.spyOn(Math, "random").mockReturnValueOnce(0.1).mockReturnValueOnce(0.9);
    const searches = [1, 2].map(() => startSearch(createBusyOptions(Infinity)));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    const [firstMs, secondMs] = searches.map(({ routeCalls }) => routeCalls[6].timeMs);
    expect(secondMs - firstMs).toBe(800);
  });

  it("gets concurrency back gradually once it recovers", async () => {
    const { routeCalls } = await completeSearch(createBusyOptions(SECOND_MS));
    const counts = routeCalls.slice(6).map(({ inFlightCount }) => inFlightCount);
    expect([counts.slice(0, 3), Math.max(...counts)]).toEqual([[1, 1, 2], 6]);
  });

  it("fails the run after five minutes of waiting", async () => {
    const { run } = await completeSearch(createBusyOptions(Infinity));
    expect(run).toMatchObject({
      state: "failed",
      error: { code: "journeyDataBusy" },
      isBusy: false,
    });
    expect((Date.now() - NOW_MS) / MINUTE_MS).toBeCloseTo(5, 0);
  });

  it("fails the run at once when Retry-After exceeds five minutes", async () => {
    const { run, routeCalls } = await completeSearch(createBusyOptions(Infinity, 6 * MINUTE_MS));
    expect(run.error).toEqual({ code: "journeyDataBusy" });
    expect(routeCalls).toHaveLength(6);
  });

  it("does not use up the retry of a call", async () => {
    const errors = ["busy", "providerFailed", "busy"].map((code) => createProxyError(code));
    const { run } = await completeSearch({ interceptRoute: (_, attempt) => errors[attempt - 1] });
    expect(run).toMatchObject({ state: "done", failedCount: 0 });
  });

  it("delays the candidate list too", async () => {
    const interceptList = (_, attempt) => (attempt < 4 ? createProxyError("busy") : undefined);
    expect((await completeSearch({ interceptList })).run.state).toBe("done");
  });

  it("leaves no timer after a cancel", async () => {
    const { search } = startSearch(createBusyOptions(Infinity));
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    search.cancel();
    expect(jest.getTimerCount()).toBe(0);
  });
});
