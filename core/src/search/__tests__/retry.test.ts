import { formatIsoTime, MINUTE_MS } from "../../time";
import { LocationError } from "../LocationError";
import { createPlace, createPlan, listResultIds, NOW_MS } from "./support/fixtures";
import {
  completeSearch,
  createProxyError,
  installFakeClock,
  listCallsTo,
  respondAt,
} from "./support/searchHarness";

installFakeClock();

const TOP_FIVE = ["S0", "S1", "S2", "S3", "S4"];

/** Completes a run in which the calls to "S3" fail with `code`, then ends the fault. */
async function completeFaultyRun(code, plan = createPlan()) {
  const interceptRoute = jest.fn(respondAt(["S3"], createProxyError(code)));
  const harness = await completeSearch({ plan, interceptRoute });
  interceptRoute.mockReset();
  return harness;
}

describe("retry", () => {
  it.each([
    ["a failed run", "unreachable"],
    ["a partly checked run", "providerFailed"],
  ])("completes %s", async (_, code) => {
    const { search, waitForEnd } = await completeFaultyRun(code);
    search.retry();
    const run = await waitForEnd();
    expect(run).toMatchObject({ state: "done", failedCount: 0, error: null, checked: 8 });
    expect(listResultIds(run)).toEqual(TOP_FIVE);
  });

  it("resumes synchronously from the candidates already checked", async () => {
    const { search, getRun } = await completeFaultyRun("providerFailed");
    search.retry();
    expect(getRun()).toMatchObject({ state: "routing", checked: 7, total: 8, failedCount: 0 });
  });

  it("keeps the fetched routes until the time has passed by two minutes", async () => {
    const { search, routeCalls, waitForEnd } = await completeFaultyRun("providerFailed");
    jest.setSystemTime(NOW_MS + 2 * MINUTE_MS);
    search.retry();
    await waitForEnd();
    expect(listCallsTo(routeCalls, "S0")).toHaveLength(2);
  });

  it("fetches every route again for the new time after that", async () => {
    const { search, waitForEnd } = await completeFaultyRun("providerFailed");
    jest.setSystemTime(NOW_MS + 2 * MINUTE_MS + 1);
    search.retry();
    const routes = (await waitForEnd()).results.flatMap((result) => result.routes);
    expect(routes.map(({ departureTime }) => departureTime)).toEqual(
      Array(10).fill(formatIsoTime(NOW_MS + 3 * MINUTE_MS)),
    );
  });

  it("rejects a chosen time that has passed by over two minutes", async () => {
    const plan = createPlan(2, { timing: "departAt", time: formatIsoTime(NOW_MS + 5 * MINUTE_MS) });
    const { search, getRun } = await completeFaultyRun("unreachable", plan);
    jest.setSystemTime(NOW_MS + 8 * MINUTE_MS);
    search.retry();
    expect(getRun()).toMatchObject({ state: "failed", error: { code: "timeInPast" }, results: [] });
  });

  it("locates again after a location failure", async () => {
    const place = createPlace(0, { source: "current" });
    const locate = jest.fn(async () => place);
    locate.mockRejectedValueOnce(new LocationError("locationUnavailable"));
    const plan = createPlan([{ place }, {}]);
    const { search, waitForEnd } = await completeSearch({ plan, locate });
    search.retry();
    expect((await waitForEnd()).state).toBe("done");
  });

  it("does nothing after a complete run", async () => {
    const { search, run, getRun } = await completeSearch();
    search.retry();
    expect(getRun()).toBe(run);
  });
});
