import { MINUTE_MS, SECOND_MS } from "../../time";
import { createStation, createStations, getPersonIndex, listResultIds } from "./support/fixtures";
import {
  completeSearch,
  createProxyError,
  installFakeClock,
  LATENCY_MS,
  listCallsTo,
  respondAt,
} from "./support/searchHarness";

installFakeClock();

const TOP_FIVE = ["S0", "S1", "S2", "S3", "S4"];
const PROVIDER_FAILURE = createProxyError("providerFailed");
const FAILED_RUN = { state: "failed", error: { code: "journeyDataUnreachable" } };

const failFirstAttempt = (error) => (_, attempt) => (attempt === 1 ? error : undefined);

describe("a failed call", () => {
  it.each(["providerFailed", "timeout"])("succeeds on its retry after %s", async (code) => {
    const interceptRoute = failFirstAttempt(createProxyError(code));
    const { run } = await completeSearch({ interceptRoute });
    expect([listResultIds(run), run.failedCount]).toEqual([TOP_FIVE, 0]);
  });

  it.each([
    [7 * SECOND_MS, 7 * SECOND_MS],
    [60 * MINUTE_MS, MINUTE_MS],
  ])("with a Retry-After of %d ms is retried after %d ms", async (retryAfterMs, expectedMs) => {
    const interceptRoute = failFirstAttempt(createProxyError("providerFailed", retryAfterMs));
    const { routeCalls } = await completeSearch({ interceptRoute });
    const retryCall = routeCalls.find(({ attempt }) => attempt === 2);
    expect(retryCall.timeMs - routeCalls[0].timeMs).toBe(LATENCY_MS + expectedMs);
  });

  it("is retried only once", async () => {
    const interceptRoute = respondAt(["S0"], PROVIDER_FAILURE);
    const { routeCalls } = await completeSearch({ interceptRoute });
    expect(listCallsTo(routeCalls, "S0").map(({ attempt }) => attempt)).toEqual([1, 1, 2, 2]);
  });

  it("is not retried when the request is invalid, but is reported", async () => {
    const interceptRoute = respondAt(["S0"], createProxyError("invalidRequest"));
    const { run, routeCalls } = await completeSearch({ interceptRoute });
    expect([listCallsTo(routeCalls, "S0").length, run.failedCount]).toEqual([2, 1]);
  });

  it("leaves its candidate out and counts it", async () => {
    const interceptRoute = respondAt(["S0", "S3"], PROVIDER_FAILURE);
    const { run } = await completeSearch({ interceptRoute });
    expect(run).toMatchObject({ state: "done", failedCount: 2, checked: 8 });
    expect(listResultIds(run)).toEqual(["S1", "S2", "S4", "S5", "S6"]);
  });

  it("is not counted when another route prunes its candidate", async () => {
    const { run } = await completeSearch({
      stations: [
        createStation("FAR", [90, 90], { estimatedMinutes: [2, 1] }),
        ...createStations(5),
      ],
      interceptRoute: (request) =>
        getPersonIndex(request) === 0 ? respondAt(["FAR"], PROVIDER_FAILURE)(request) : undefined,
    });
    expect([listResultIds(run), run.failedCount]).toEqual([TOP_FIVE, 0]);
  });
});

describe("the run fails", () => {
  it.each(["unreachable", "providerRejected"])("at the first %s error", async (code) => {
    const { run } = await completeSearch({
      interceptRoute: respondAt(["S4"], createProxyError(code)),
    });
    expect(run).toMatchObject(FAILED_RUN);
  });

  it("after six failed calls in a row, without trying every candidate", async () => {
    const { run, routeCalls } = await completeSearch({
      stations: createStations(30),
      interceptRoute: (request) =>
        request.destination.stopId === "S0" ? undefined : PROVIDER_FAILURE,
    });
    expect(run).toMatchObject(FAILED_RUN);
    expect(listCallsTo(routeCalls, "S29")).toEqual([]);
  });

  it("only if no success separates those failures", async () => {
    const failingIds = ["S0", "S2", "S4", "S6", "S8", "S10"];
    const { run } = await completeSearch({
      stations: createStations(30),
      interceptRoute: respondAt(failingIds, PROVIDER_FAILURE),
    });
    expect(run).toMatchObject({ state: "done", failedCount: failingIds.length });
  });

  it("when failures leave no result", async () => {
    const stations = createStations(2);
    const { run } = await completeSearch({ stations, interceptRoute: () => PROVIDER_FAILURE });
    expect(run).toMatchObject(FAILED_RUN);
  });

  it("when the candidate list fails twice", async () => {
    const { run, listCalls } = await completeSearch({ interceptList: () => PROVIDER_FAILURE });
    expect(run).toMatchObject(FAILED_RUN);
    expect(listCalls).toHaveLength(2);
  });

  it("when the client throws an unexpected error", async () => {
    const { run } = await completeSearch({ interceptRoute: () => new TypeError("Test error") });
    expect(run).toMatchObject(FAILED_RUN);
  });

  it("and aborts its calls in flight", async () => {
    const { routeCalls } = await completeSearch({
      getLatencyMs: ({ destination }) => (destination.stopId === "S0" ? 1 : LATENCY_MS),
      interceptRoute: respondAt(["S0"], createProxyError("unreachable")),
    });
    expect(listCallsTo(routeCalls, "S1").map(({ signal }) => signal.aborted)).toEqual([true, true]);
  });
});
