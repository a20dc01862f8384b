import { createSearch, MINUTE_MS } from "@evenway/core";
import { startProxy } from "../../../functions/src/__tests__/support/startProxy";
import { advanceUntilSettled, startVirtualClock } from "./virtualTime";

const NO_LIMIT = { count: 1_000_000, windowMs: MINUTE_MS };

/** With no quota and no cache, every route call reaches the simulator at once. */
export const UNLIMITED = {
  clientRoutes: NO_LIMIT,
  tflCalls: NO_LIMIT,
  tomtomCallsPerApi: NO_LIMIT,
  routeCacheTtlMs: 0,
};

/**
 * Returns a function that starts the proxy and the simulator on the virtual clock. `before` and
 * `after` are the jest hooks between which the clock and the servers live.
 */
export function createStackStarter(before = beforeEach, after = afterEach) {
  const proxies = [];
  before(() => startVirtualClock());
  after(async () => {
    jest.useRealTimers();
    await Promise.all(proxies.splice(0).map((proxy) => proxy.close()));
  });
  return async (options = {}) => {
    const proxy = await startProxy({ now: () => Date.now(), limits: UNLIMITED, ...options });
    proxies.push(proxy);
    return proxy;
  };
}

/** Starts the production search. `waitForRun` resolves with the next snapshot that matches. */
export function startSearch(plan, client) {
  const snapshots = [];
  let listener = null;
  const search = createSearch(plan, { client, now: () => Date.now(), locate: jest.fn() }, (run) => {
    snapshots.push(run);
    listener?.(run);
  });
  const waitForRun = (isExpected) =>
    new Promise((resolve) => {
      listener = (run) => isExpected(run) && resolve(run);
      listener(snapshots.at(-1));
    });
  const waitForEnd = () => waitForRun(({ state }) => state === "done" || state === "failed");
  search.start();
  return { search, snapshots, waitForRun, waitForEnd };
}

/** Runs the searches simultaneously, and returns the last snapshot of each. */
export function completeSearches(plans, client) {
  return advanceUntilSettled(
    Promise.all(plans.map((plan) => startSearch(plan, client).waitForEnd())),
  );
}

export async function completeSearch(plan, client) {
  const [run] = await completeSearches([plan], client);
  return run;
}

export function listRanking({ results }) {
  return results.map(({ candidate, score }) => `${candidate.name} ${score}`);
}

export function listRoutes({ results }) {
  return results.flatMap(({ routes }) => routes);
}
