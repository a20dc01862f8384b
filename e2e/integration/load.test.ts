import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { MINUTE_MS, SECOND_MS } from "@evenway/core";
import { DEFAULT_PROXY_LIMITS } from "../../functions/src/proxy/limits";
import { createStationPlan, drawStationNames } from "./support/plans";
import {
  completeSearches,
  createStackStarter,
  listRanking,
  UNLIMITED,
} from "./support/searchStack";

const TEST_TIMEOUT_MS = 5 * MINUTE_MS;
const TFL_CALLS_PER_MINUTE = 500;
const MAX_RETAINED_BYTES = 64 * 2 ** 20;

function createPlans(planCount) {
  return Array.from({ length: planCount }, (_, index) =>
    createStationPlan(drawStationNames(5, index + 1)),
  );
}

function measureRetainedBytes() {
  setFlagsFromString("--expose-gc");
  runInNewContext("gc")();
  return process.memoryUsage().heapUsed;
}

describe("10 simultaneous five-person searches", () => {
  const startStack = createStackStarter();

  it(
    "all finish with the fault-free top five at the default limits",
    async () => {
      const plans = createPlans(10);
      const expectedRuns = await completeSearches(plans, (await startStack()).client);
      const runs = await completeSearches(plans, (await startStack({ limits: {} })).client);
      expect(runs).toMatchObject(plans.map(() => ({ state: "done", failedCount: 0 })));
      expect(runs.map(listRanking)).toEqual(expectedRuns.map(listRanking));
    },
    TEST_TIMEOUT_MS,
  );
});

describe("100 simultaneous five-person searches", () => {
  const startStack = createStackStarter(beforeAll, afterAll);
  let stack;
  let runs;
  let retainedBytes;

  beforeAll(async () => {
    // Every loopback client has the same address, so the limit per client is lifted.
    stack = await startStack({ limits: { clientRoutes: UNLIMITED.clientRoutes } });
    const initialBytes = measureRetainedBytes();
    runs = await completeSearches(createPlans(100), stack.client);
    retainedBytes = measureRetainedBytes() - initialBytes;
  }, TEST_TIMEOUT_MS);

  it("end with complete results for some, and the busy message for the rest", () => {
    const outcomes = runs.map(({ error, failedCount }) => error?.code ?? `${failedCount} failed`);
    expect(new Set(outcomes)).toEqual(new Set(["0 failed", "journeyDataBusy"]));
  });

  it("stay within TfL's quota in every minute, and use most of it", () => {
    const timesMs = stack.simulator.getRequests().map(({ timeMs }) => timeMs);
    const callCounts = timesMs.map(
      (startMs) => timesMs.filter((ms) => ms >= startMs && ms < startMs + MINUTE_MS).length,
    );
    expect(Math.max(...callCounts)).toBeLessThanOrEqual(TFL_CALLS_PER_MINUTE);
    expect(Math.max(...callCounts)).toBeGreaterThan(0.9 * DEFAULT_PROXY_LIMITS.tflCalls.count);
  });

  it("never hold a request in the proxy for much longer than its queue limit", () => {
    const latenciesMs = stack.logEntries.map(({ latencyMs }) => latencyMs ?? 0);
    expect(Math.max(...latenciesMs)).toBeLessThan(
      DEFAULT_PROXY_LIMITS.maxQueueWaitMs + 5 * SECOND_MS,
    );
  });

  it("retain a bounded amount of memory", () => {
    expect(retainedBytes).toBeLessThan(MAX_RETAINED_BYTES);
  });
});
