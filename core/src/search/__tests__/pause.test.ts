import { HOUR_MS } from "../../time";
import { listResultIds } from "./support/fixtures";
import {
  createHarness,
  createProxyError,
  installFakeClock,
  LATENCY_MS,
  startSearch,
} from "./support/searchHarness";

installFakeClock();

async function pauseWhileRouting(options) {
  const harness = startSearch(options);
  await jest.advanceTimersByTimeAsync(LATENCY_MS / 2);
  harness.search.pause();
  return harness;
}

describe("pause", () => {
  it("aborts the calls in flight and sends no other", async () => {
    const { routeCalls } = await pauseWhileRouting();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(routeCalls.map(({ signal }) => signal.aborted)).toEqual(Array(6).fill(true));
  });

  it("repeats the interrupted calls on resume", async () => {
    const { search, routeCalls } = await pauseWhileRouting();
    search.resume();
    await jest.advanceTimersByTimeAsync(0);
    const requests = routeCalls.map(({ request }) => request);
    expect(requests.slice(6)).toEqual(requests.slice(0, 6));
  });

  it("never counts as a failure, however often it happens", async () => {
    const { search, waitForEnd } = startSearch();
    for (let pauseCount = 0; pauseCount < 10; pauseCount += 1) {
      await jest.advanceTimersByTimeAsync(LATENCY_MS / 2);
      search.pause();
      await jest.advanceTimersByTimeAsync(HOUR_MS);
      search.resume();
    }
    const run = await waitForEnd();
    expect([listResultIds(run), run.failedCount]).toEqual([["S0", "S1", "S2", "S3", "S4"], 0]);
  });

  it("ignores the connection error of a call that it interrupted", async () => {
    const interceptRoute = jest.fn(() => createProxyError("unreachable"));
    const { getRun } = await pauseWhileRouting({ interceptRoute, isAbortIgnored: true });
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(interceptRoute).toHaveBeenCalledTimes(6);
    expect(getRun().state).toBe("routing");
  });

  it("holds back the first call when it precedes the start", async () => {
    const { search, listCalls } = createHarness();
    search.pause();
    search.start();
    await jest.advanceTimersByTimeAsync(HOUR_MS);
    expect(listCalls).toEqual([]);
  });

  it("does not revive a cancelled search on resume", async () => {
    const { search, routeCalls } = await pauseWhileRouting();
    search.cancel();
    search.resume();
    await jest.runAllTimersAsync();
    expect(routeCalls).toHaveLength(6);
  });
});
