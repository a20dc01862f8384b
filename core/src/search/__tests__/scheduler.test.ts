import { NO_ROUTE } from "../../model";
import {
  createPlace,
  createPlan,
  createStation,
  createStations,
  getPersonIndex,
} from "./support/fixtures";
import { completeSearch, installFakeClock, listCallsTo, respondAt } from "./support/searchHarness";

installFakeClock();

/** Enough distant stations to keep every call slot occupied. */
function createDistantStations(personCount) {
  return Array.from({ length: 20 }, (_, index) =>
    createStation(`FAR${index}`, Array(personCount).fill(500)),
  );
}

const listPersonIndexes = (calls) => calls.map(({ request }) => getPersonIndex(request));

describe("call scheduling", () => {
  it("keeps at most six calls in flight", async () => {
    const { routeCalls } = await completeSearch({
      plan: createPlan(5),
      stations: createStations(30, 5),
      getLatencyMs: (request) => 300 * (getPersonIndex(request) + 1),
    });
    expect(Math.max(...routeCalls.map(({ inFlightCount }) => inFlightCount))).toBe(6);
  });

  it("starts with the best estimates", async () => {
    const { routeCalls } = await completeSearch({ stations: createStations(30).reverse() });
    const stopIds = routeCalls.slice(0, 6).map(({ request }) => request.destination.stopId);
    expect(stopIds).toEqual(["S0", "S0", "S1", "S1", "S2", "S2"]);
  });

  it("asks for the slowest and the fastest person first", async () => {
    const stations = [createStation("A", [20, 10, 40, 30])];
    const { routeCalls } = await completeSearch({ plan: createPlan(4), stations });
    expect(listPersonIndexes(routeCalls)).toEqual([2, 1, 3, 0]);
  });

  it("learns which person is slower than estimated", async () => {
    const stations = createStations(30).map((station) => {
      const [minutes] = station.minutes;
      return {
        ...station,
        minutes: [minutes, minutes + 20],
        estimatedMinutes: [minutes + 1, minutes],
      };
    });
    const { routeCalls } = await completeSearch({ stations });
    expect(listPersonIndexes(listCallsTo(routeCalls, "S29"))).toEqual([1]);
  });

  it("skips the remaining calls of a candidate that cannot reach the top five", async () => {
    const stations = [...createStations(5, 5), ...createDistantStations(5)];
    const { routeCalls } = await completeSearch({ plan: createPlan(5), stations });
    expect(listCallsTo(routeCalls, "FAR19")).toHaveLength(1);
  });

  it("skips the remaining calls of a dropped candidate", async () => {
    const { routeCalls } = await completeSearch({
      plan: createPlan(5),
      stations: [...createStations(6, 5), ...createDistantStations(5)],
      interceptRoute: respondAt(["S5"], NO_ROUTE),
    });
    expect(listCallsTo(routeCalls, "S5")).toHaveLength(1);
  });

  it("shares one call between people with identical requests", async () => {
    const plan = createPlan([{}, { place: createPlace(0, { name: "Home" }) }]);
    const { routeCalls } = await completeSearch({ plan, stations: createStations(5) });
    expect(routeCalls).toHaveLength(5);
  });

  it("does not share a call between people with different access needs", async () => {
    const plan = createPlan([{}, { place: createPlace(0), noEscalators: true }]);
    const { routeCalls } = await completeSearch({ plan, stations: createStations(5) });
    expect(routeCalls).toHaveLength(10);
  });

  it("makes no call for a person who starts at the candidate", async () => {
    const { routeCalls } = await completeSearch({ stations: [createStation("START0", [0, 12])] });
    expect(listPersonIndexes(routeCalls)).toEqual([1]);
  });
});
