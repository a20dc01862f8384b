import { DAY_MS, HOUR_MS, MINUTE_MS, PROXY_TIMEOUT_MS } from "@evenway/core";
import {
  createMemoryIndexStorage,
  getSimulatorLines,
} from "../../functions/src/__tests__/support/indexFixtures";
import { createStationPlan } from "./support/plans";
import {
  completeSearch,
  createStackStarter,
  listRanking,
  startSearch,
  UNLIMITED,
} from "./support/searchStack";
import { advanceUntilSettled } from "./support/virtualTime";

const startStack = createStackStarter();

const PLAN = createStationPlan(["Ealing Broadway", "Stratford"]);
const MIXED_PLAN = createStationPlan(["Ealing Broadway", { from: "Stratford", mode: "drive" }]);
const FAILED_RUN = { state: "failed", error: { code: "journeyDataUnreachable" } };

let expectedRanking;
beforeEach(async () => {
  expectedRanking ??= listRanking(await completeSearch(PLAN, (await startStack()).client));
});

function expectFaultFreeRun(run) {
  expect(run).toMatchObject({ state: "done", failedCount: 0 });
  expect(listRanking(run)).toEqual(expectedRanking);
}

async function searchWithFault(fault, plan = PLAN) {
  const { client, simulator } = await startStack();
  simulator.configure({ faults: [fault] });
  const handle = startSearch(plan, client);
  return { ...handle, simulator, run: await advanceUntilSettled(handle.waitForEnd()) };
}

/** Starts a search, and returns it once ten candidates are checked. */
async function startPartialSearch(client) {
  const handle = startSearch(PLAN, client);
  await advanceUntilSettled(handle.waitForRun(({ checked }) => checked >= 10));
  return handle;
}

function retryUntilEnd({ search, waitForEnd }) {
  search.retry();
  return advanceUntilSettled(waitForEnd());
}

describe("a provider fault", () => {
  it.each(["status429", "status420", "status500", "htmlBody", "stringBody", "hang"])(
    "of kind %s is retried, and never counts as no route",
    async (kind) => {
      expectFaultFreeRun((await searchWithFault({ kinds: [kind], count: 6 })).run);
    },
  );

  it("that finds no journey gives no result and no failure", async () => {
    const { run } = await searchWithFault({ kinds: ["noJourney"] });
    expect(run).toMatchObject({ state: "done", results: [], failedCount: 0 });
  });

  it("that persists fails the run", async () => {
    expect((await searchWithFault({ kinds: ["status500"] })).run).toMatchObject(FAILED_RUN);
  });

  it.each(["tfl", "tomtom"])("that rejects the %s key fails the run", async (provider) => {
    const { run } = await searchWithFault({ kinds: ["rejectedKey"], provider }, MIXED_PLAN);
    expect(run).toMatchObject(FAILED_RUN);
  });

  it("that leaves spots unchecked is repaired by a retry", async () => {
    const handle = await searchWithFault({ kinds: ["status500"], count: 8 });
    expect(handle.run.state).toBe("done");
    expect(handle.run.failedCount).toBeGreaterThan(0);
    expectFaultFreeRun(await retryUntilEnd(handle));
  });
});

describe("a proxy limit", () => {
  it.each([
    ["per client", { clientRoutes: { count: 20, windowMs: MINUTE_MS } }],
    ["on TfL calls", { tflCalls: { count: 30, windowMs: MINUTE_MS } }],
  ])("%s shows as busy, and only delays the search", async (_, limits) => {
    const { client } = await startStack({ limits: { ...UNLIMITED, ...limits } });
    const { snapshots, waitForEnd } = startSearch(PLAN, client);
    expectFaultFreeRun(await advanceUntilSettled(waitForEnd()));
    expect(snapshots.some(({ isBusy }) => isBusy)).toBe(true);
  });

  it("on TomTom calls per second lets five drivers finish", async () => {
    const { client } = await startStack({ limits: {} });
    const names = ["Ealing Broadway", "Stratford", "Brixton", "Archway", "Richmond"];
    const plan = createStationPlan(names.map((from) => ({ from, mode: "drive" })));
    expect(await completeSearch(plan, client)).toMatchObject({ state: "done", failedCount: 0 });
  });

  it("on TomTom calls per day fails the run", async () => {
    const tomtomDailyRoutes = { count: 3, windowMs: DAY_MS };
    const { client } = await startStack({ limits: { ...UNLIMITED, tomtomDailyRoutes } });
    expect(await completeSearch(MIXED_PLAN, client)).toMatchObject(FAILED_RUN);
  });
});

describe("the station index", () => {
  it("still serves searches when its reload fails", async () => {
    const indexStorage = createMemoryIndexStorage(getSimulatorLines());
    const { client } = await startStack({ indexStorage });
    await completeSearch(PLAN, client);
    const readLines = jest.spyOn(indexStorage, "readLines").mockRejectedValue(new Error("Outage"));
    jest.advanceTimersByTime(2 * HOUR_MS);
    expectFaultFreeRun(await completeSearch(PLAN, client));
    expect(readLines).toHaveBeenCalled();
  });

  it("serves the first search even if its build outlasts one request", async () => {
    const indexStorage = createMemoryIndexStorage();
    const writeLines = indexStorage.writeLines;
    indexStorage.writeLines = async (lines) => {
      await new Promise((resolve) => setTimeout(resolve, PROXY_TIMEOUT_MS));
      await writeLines(lines);
    };
    const { client } = await startStack({ indexStorage, limits: {} });
    expectFaultFreeRun(await completeSearch(PLAN, client));
  });

  it("fails the run when its first build fails, and is built on retry", async () => {
    const { client, simulator } = await startStack({ indexStorage: createMemoryIndexStorage() });
    simulator.configure({ faults: [{ kinds: ["rejectedKey"], pathPrefix: "/Line" }] });
    const handle = startSearch(PLAN, client);
    expect(await advanceUntilSettled(handle.waitForEnd())).toMatchObject(FAILED_RUN);
    simulator.configure({ faults: [] });
    expectFaultFreeRun(await retryUntilEnd(handle));
  });
});

describe("an interruption in mid-search", () => {
  it("by a proxy restart fails the run, and a retry continues where it stopped", async () => {
    const [stoppedStack, restartedStack] = [await startStack(), await startStack()];
    const client = { ...stoppedStack.client };
    const handle = await startPartialSearch(client);
    await stoppedStack.close();
    expect(await advanceUntilSettled(handle.waitForEnd())).toMatchObject(FAILED_RUN);

    Object.assign(client, restartedStack.client);
    const retryIndex = handle.snapshots.length;
    expectFaultFreeRun(await retryUntilEnd(handle));
    expect(handle.snapshots[retryIndex].checked).toBeGreaterThanOrEqual(10);
  });

  it("by a pause changes no result", async () => {
    const { search, waitForEnd } = await startPartialSearch((await startStack()).client);
    search.pause();
    setTimeout(search.resume, MINUTE_MS);
    expectFaultFreeRun(await advanceUntilSettled(waitForEnd()));
  });

  it("by a cancel removes its queued calls from the proxy", async () => {
    const tflCalls = { count: 1, windowMs: MINUTE_MS / 100 };
    const { client, simulator } = await startStack({ limits: { ...UNLIMITED, tflCalls } });
    const { search } = await startPartialSearch(client);
    search.cancel();
    const callCount = simulator.getRequests().length;
    await advanceUntilSettled(new Promise((resolve) => setTimeout(resolve, MINUTE_MS)));
    expect(simulator.getRequests().length).toBeLessThanOrEqual(callCount + 1);
  });
});
