import { getNetwork } from "../network/getNetwork";
import { createRouteSequences } from "../tfl/routeSequences";
import { getStation, getStopId, setUpSimulator } from "./support/fixtures";

const { stations, stops, patterns } = getNetwork();

describe("the network", () => {
  test.each([
    ["station id", stations.map(({ id }) => id)],
    ["ICS code", stations.map(({ icsCode }) => icsCode)],
    ["NaPTAN id", stops.map(({ naptanId }) => naptanId)],
  ])("has no duplicate %s", (_, ids) => {
    expect(new Set(ids).size).toBe(ids.length);
  });

  test("connects every stop to every other", () => {
    const reachedStops = new Set([stops[0]]);
    for (const { calls, transfers } of reachedStops) {
      calls.forEach(({ pattern }) => pattern.stops.forEach((stop) => reachedStops.add(stop)));
      transfers.forEach(({ to }) => reachedStops.add(to));
    }
    expect(reachedStops.size).toBe(stops.length);
  });

  test("takes at least a minute between consecutive stops", () => {
    const runMinutes = patterns.flatMap(({ offsets }) =>
      offsets.slice(1).map((offset, index) => offset - offsets[index]),
    );
    expect(Math.min(...runMinutes)).toBeGreaterThanOrEqual(1);
  });

  test("groups King's Cross and St Pancras into one hub", () => {
    const hub = getNetwork().stationsById.get("HUBKGX");
    expect(hub.stops.map(({ name }) => name).sort()).toEqual([
      "King's Cross St. Pancras",
      "London Kings Cross",
      "London St Pancras International",
    ]);
  });

  test.each(["Edgware Road", "Bethnal Green"])("has two stations named %s", (name) => {
    expect(stations.filter((station) => station.name.startsWith(name))).toHaveLength(2);
  });

  test("fills in the stops between two waypoints of a route", () => {
    const { stops: victoriaStops } = patterns.find(({ line }) => line.id === "victoria");
    expect(victoriaStops.slice(0, 4).map(({ name }) => name)).toEqual([
      "Brixton",
      "Stockwell",
      "Vauxhall",
      "Pimlico",
    ]);
  });
});

describe("line endpoints", () => {
  const api = setUpSimulator();
  const getSequence = (lineId) => createRouteSequences().find((body) => body.lineId === lineId);

  test("list the lines of the requested modes", async () => {
    const { body } = await api.getJson("/Line/Mode/dlr,tram");
    expect(body).toMatchObject([
      { id: "dlr", modeName: "dlr" },
      { id: "tram", modeName: "tram" },
    ]);
  });

  test("serve the body that createRouteSequences returns", async () => {
    const { body } = await api.getJson("/Line/jubilee/Route/Sequence/all");
    expect(body).toEqual(getSequence("jubilee"));
  });

  test("filter a sequence by direction", async () => {
    const { body } = await api.getJson("/Line/victoria/Route/Sequence/inbound");
    expect(body.stopPointSequences.map(({ direction }) => direction)).toEqual(["inbound"]);
  });

  test("list a hub under stations and its child stop in the sequence", () => {
    const sequence = getSequence("jubilee");
    expect(sequence.stations.at(-1)).toMatchObject({ id: "HUBSRA", name: "Stratford" });
    expect(sequence.stopPointSequences[0].stopPoint.at(-1)).toMatchObject({
      id: getStopId("Stratford", "jubilee"),
      name: "Stratford Underground Station",
      topMostParentId: "HUBSRA",
      icsId: getStation("Stratford").icsCode,
    });
  });

  test("answer 404 for an unknown line", async () => {
    expect((await api.getJson("/Line/fleet/Route/Sequence/all")).status).toBe(404);
  });
});
