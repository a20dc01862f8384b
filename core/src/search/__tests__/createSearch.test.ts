import { LocationError } from "../LocationError";
import { createPlace, createPlan, createStations } from "./support/fixtures";
import {
  completeSearch,
  createHarness,
  installFakeClock,
  LATENCY_MS,
  startSearch,
} from "./support/searchHarness";

installFakeClock();

const listStates = (snapshots) => [...new Set(snapshots.map(({ state }) => state))];

describe("a search", () => {
  it("publishes nothing before it starts", () => {
    expect(createHarness().snapshots).toEqual([]);
  });

  it("publishes its first snapshot synchronously", () => {
    expect(startSearch().getRun()).toMatchObject({ planId: "plan", state: "listing", checked: 0 });
  });

  it("moves from listing through routing to done", async () => {
    expect(listStates((await completeSearch()).snapshots)).toEqual(["listing", "routing", "done"]);
  });

  it("marks as many candidates as it counts checked", async () => {
    const { snapshots } = await completeSearch();
    const markedCounts = snapshots.map(
      ({ candidates }) => candidates.filter(({ isChecked }) => isChecked).length,
    );
    expect(markedCounts).toEqual(snapshots.map(({ checked }) => checked));
  });

  it("names the leader while it is still routing", async () => {
    const { getRun } = startSearch({ stations: createStations(30) });
    await jest.advanceTimersByTimeAsync(LATENCY_MS);
    expect([getRun().state, getRun().results[0].candidate.stopId]).toEqual(["routing", "S0"]);
  });

  it("never mutates a published snapshot", async () => {
    const { snapshots, waitForEnd } = startSearch();
    await jest.advanceTimersByTimeAsync(LATENCY_MS);
    const earlySnapshots = [...snapshots];
    const expectedJson = JSON.stringify(earlySnapshots);
    await waitForEnd();
    expect(JSON.stringify(earlySnapshots)).toBe(expectedJson);
  });

  it("ignores a second start", async () => {
    const { search, listCalls, waitForEnd } = startSearch();
    search.start();
    await waitForEnd();
    expect(listCalls).toHaveLength(1);
  });

  it("fails at once with the problem of an invalid plan", () => {
    const { snapshots } = startSearch({ plan: createPlan([{}, { place: null }]) });
    expect(snapshots).toMatchObject([
      { state: "failed", error: { code: "missingPlace", personId: "person-1" } },
    ]);
  });
});

describe("the current location", () => {
  const plan = createPlan([{ place: createPlace(3, { source: "current" }) }, {}]);
  const location = createPlace(0, { source: "current", stopId: null, accuracyMeters: 40 });

  it("is read before listing", async () => {
    const { snapshots } = await completeSearch({ plan, locate: async () => location });
    expect(listStates(snapshots)).toEqual(["locating", "listing", "routing", "done"]);
  });

  it("replaces the stored position in the plan and in the requests", async () => {
    const { run, listCalls } = await completeSearch({ plan, locate: async () => location });
    expect(run.plan.people[0].place).toEqual(location);
    expect(listCalls[0].request.origins[0].lat).toBe(location.lat);
  });

  it("is read once for several people", async () => {
    const locate = jest.fn(async () => location);
    await completeSearch({ plan: createPlan([{ place: location }, { place: location }]), locate });
    expect(locate).toHaveBeenCalledTimes(1);
  });

  it.each(["locationDenied", "locationUnavailable"])("fails the run with %s", async (code) => {
    const locate = () => Promise.reject(new LocationError(code));
    const { run } = await completeSearch({ plan, locate });
    expect(run).toMatchObject({ state: "failed", error: { code } });
  });

  it("fails the run when it is outside the service area", async () => {
    const locate = async () => ({ ...location, lat: 37.32, lon: -122.03 });
    const { run } = await completeSearch({ plan, locate });
    expect(run.error).toEqual({ code: "outsideServiceArea", personId: "person-0" });
  });

  it("starts no call when it arrives after a cancel", async () => {
    const { search, listCalls } = startSearch({ plan, locate: async () => location });
    search.cancel();
    await jest.runAllTimersAsync();
    expect(listCalls).toEqual([]);
  });
});

describe("cancel", () => {
  async function cancelWhileRouting(options) {
    const harness = startSearch(options);
    await jest.advanceTimersByTimeAsync(LATENCY_MS / 2);
    harness.search.cancel();
    return harness;
  }

  it("aborts the calls in flight and sends no other", async () => {
    const { routeCalls } = await cancelWhileRouting();
    await jest.runAllTimersAsync();
    expect(routeCalls.map(({ signal }) => signal.aborted)).toEqual(Array(6).fill(true));
  });

  it("is final, even when responses arrive late", async () => {
    const { getRun } = await cancelWhileRouting({ isAbortIgnored: true });
    const cancelledRun = getRun();
    await jest.runAllTimersAsync();
    expect(cancelledRun.state).toBe("cancelled");
    expect(getRun()).toBe(cancelledRun);
  });

  it("does not affect a finished search", async () => {
    const { search, getRun } = await completeSearch();
    search.cancel();
    expect(getRun().state).toBe("done");
  });
});
