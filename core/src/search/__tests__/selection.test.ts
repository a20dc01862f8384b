import { calculateSearchArea } from "../searchArea";
import { createPlan, createStation, createStations } from "./support/fixtures";
import { completeSearch, installFakeClock } from "./support/searchHarness";

installFakeClock();

const listCandidateIds = ({ candidates }) => candidates.map(({ candidate }) => candidate.stopId);

describe("candidate selection", () => {
  it("requests the search area with each person's coordinates and mode only", async () => {
    const plan = createPlan([{ stepFree: true }, { mode: "drive" }]);
    const { listCalls } = await completeSearch({ plan });
    const origins = [
      { lat: 51.5, lon: -0.1, mode: "transit" },
      { lat: 51.51, lon: -0.1, mode: "drive" },
    ];
    expect(listCalls.map(({ request }) => request)).toEqual([
      { ...calculateSearchArea(origins), origins },
    ]);
  });

  it("keeps the 30 best estimates, best first", async () => {
    const stations = createStations(40);
    const { run } = await completeSearch({ stations: [...stations].reverse() });
    expect(listCandidateIds(run)).toEqual(stations.slice(0, 30).map(({ stopId }) => stopId));
  });

  it("prefers 30 interchanges to a station with a better estimate", async () => {
    const stations = [createStation("PLAIN", [1, 1], { kind: "station" }), ...createStations(30)];
    const { run } = await completeSearch({ stations });
    expect(listCandidateIds(run)).not.toContain("PLAIN");
  });

  it("fills the list with the fairest other stations", async () => {
    const stations = [
      ...createStations(29),
      createStation("UNEVEN", [1, 9], { kind: "station" }),
      createStation("EVEN", [8, 8], { kind: "station" }),
    ];
    const { run } = await completeSearch({ stations });
    expect(listCandidateIds(run).filter((id) => id.endsWith("EVEN"))).toEqual(["EVEN"]);
  });

  it("keeps the radius when it holds five stations", async () => {
    const { run } = await completeSearch({ stations: createStations(5) });
    expect(run.area.radiusMeters).toBe(1500);
  });

  it("doubles the radius when it holds fewer than five stations", async () => {
    const { run } = await completeSearch({
      interceptList: ({ radiusMeters }) => createStations(radiusMeters === 1500 ? 4 : 8),
    });
    expect(run).toMatchObject({ total: 8, area: { radiusMeters: 3000 } });
  });

  it("doubles the radius only once", async () => {
    const { listCalls } = await completeSearch({ stations: createStations(1) });
    expect(listCalls.map(({ request }) => request.radiusMeters)).toEqual([1500, 3000]);
  });

  it("finishes with no results in an area with no station", async () => {
    const { run } = await completeSearch({ stations: [] });
    expect(run).toMatchObject({ state: "done", total: 0, results: [], error: null });
  });
});
