import { ProxyError } from "../../../proxy";
import { createSearch } from "../../createSearch";
import { createPlan, createRoute, createStations, getPersonIndex, NOW_MS } from "./fixtures";

export const LATENCY_MS = 1000;

export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: NOW_MS, doNotFake: ["queueMicrotask"] }));
  afterEach(() => jest.useRealTimers());
}

export function createProxyError(code, retryAfterMs = null) {
  return new ProxyError(code, `Test error ${code}`, retryAfterMs);
}

/**
 * Creates a search over a client that answers after a delay on the fake clock.
 *
 * `interceptRoute(request, attempt)` can return a route or an error to replace the response, and
 * `interceptList(request, attempt)` a station list or an error. `attempt` starts at 1.
 */
export function createHarness({
  plan = createPlan(),
  stations = createStations(8, plan.people.length),
  interceptRoute = () => undefined,
  interceptList = () => undefined,
  getLatencyMs = () => LATENCY_MS,
  locate = jest.fn(),
  isAbortIgnored = false,
} = {}) {
  const routeCalls = [];
  const listCalls = [];
  const snapshots = [];
  const attemptCounts = new Map();
  let inFlightCount = 0;

  async function respond(calls, request, signal, latencyMs, getResponse) {
    const key = JSON.stringify(request);
    const attempt = (attemptCounts.get(key) ?? 0) + 1;
    attemptCounts.set(key, attempt);
    inFlightCount += 1;
    calls.push({ request, signal, attempt, inFlightCount, timeMs: Date.now() });
    await new Promise((resolve, reject) => {
      setTimeout(resolve, latencyMs);
      if (!isAbortIgnored) signal.addEventListener("abort", () => reject(new Error("Aborted")));
    }).finally(() => (inFlightCount -= 1));
    const response = getResponse(attempt);
    if (response instanceof Error) throw response;
    return response;
  }

  function createDefaultRoute(request) {
    const station = stations.find(({ stopId }) => stopId === request.destination.stopId);
    return createRoute(request, station.minutes[getPersonIndex(request)]);
  }

  const client = {
    listCandidates: (request, signal) =>
      respond(
        listCalls,
        request,
        signal,
        0,
        (attempt) => interceptList(request, attempt) ?? stations,
      ),
    fetchRoute: (request, signal) =>
      respond(routeCalls, request, signal, getLatencyMs(request), (attempt) => {
        return interceptRoute(request, attempt) ?? createDefaultRoute(request);
      }),
  };
  const dependencies = { client, now: () => Date.now(), locate };
  const search = createSearch(plan, dependencies, (run) => snapshots.push(run));
  const getRun = () => snapshots.at(-1);

  /** Advances the clock until the run ends, and returns its last snapshot. */
  async function waitForEnd() {
    await jest.advanceTimersByTimeAsync(0);
    while (!["done", "failed", "cancelled"].includes(getRun().state)) {
      if (jest.getTimerCount() === 0) throw new Error(`The run stalled in ${getRun().state}`);
      await jest.advanceTimersToNextTimerAsync();
    }
    return getRun();
  }

  return { search, snapshots, routeCalls, listCalls, getRun, waitForEnd };
}

export function startSearch(options) {
  const harness = createHarness(options);
  harness.search.start();
  return harness;
}

/** Runs a search to its end. `run` is the last snapshot. */
export async function completeSearch(options) {
  const harness = startSearch(options);
  return { ...harness, run: await harness.waitForEnd() };
}

/** Returns an `interceptRoute` that gives `response` to every call to the given stations. */
export function respondAt(stopIds, response) {
  return ({ destination }) => (stopIds.includes(destination.stopId) ? response : undefined);
}

export function listCallsTo(routeCalls, stopId) {
  return routeCalls.filter(({ request }) => request.destination.stopId === stopId);
}
