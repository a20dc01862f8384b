import { parseRouteSequence } from "../../tfl/parseRouteSequence";
import { buildStationIndex } from "../buildStationIndex";
import { mapStationsByStopId } from "../stationIndex";

const createStop = (id, name, overrides?) => ({ id, name, lat: 51.5, lon: -0.1, ...overrides });

function createLine(lineId, mode, stopPoint, stations = []) {
  return parseRouteSequence({ lineId, mode, stations, stopPointSequences: [{ stopPoint }] });
}

const HUB = createStop("HUBAAA", "Alpha & Alpha International", { icsId: "1000001" });
const createHubStop = (id, name) => createStop(id, name, { topMostParentId: HUB.id, icsId: "2" });
const TUBE_LINE = createLine("red", "tube", [createHubStop("940GA", "Alpha Underground")], [HUB]);
const RAIL_LINE = createLine(
  "coastal",
  "national-rail",
  [createHubStop("910GA", "London Alpha Rail Station"), createStop("910GZ", "Far", { lat: 53 })],
  [HUB],
);

test("a hub is one interchange with the hub's ICS code and the shorter Tube name", () => {
  expect(buildStationIndex([RAIL_LINE, TUBE_LINE]).stations).toMatchObject([
    {
      stopId: "HUBAAA",
      name: "Alpha",
      kind: "interchange",
      icsCode: "1000001",
      lines: [{ id: "red" }, { id: "coastal" }],
    },
  ]);
});

test("a route keeps its stops beyond 60 km, which have no station", () => {
  const index = buildStationIndex([RAIL_LINE]);
  const stations = mapStationsByStopId(index);
  const { stopIds } = index.lines[0].routes[0];
  expect(stopIds.map((id) => stations.get(id)?.stopId)).toEqual(["HUBAAA", undefined]);
});

test("a line that never enters the area is omitted", () => {
  const line = createLine("highland", "national-rail", [createStop("910GZ", "Far", { lat: 57 })]);
  expect(buildStationIndex([line])).toEqual({ stations: [], lines: [] });
});

test("two stops of one line in a hub do not make an interchange", () => {
  const stops = [createHubStop("910GA", "Alpha"), createHubStop("910GB", "Alpha")];
  const { stations } = buildStationIndex([createLine("orange", "overground", stops, [HUB])]);
  expect(stations).toMatchObject([{ kind: "station", lines: [{ id: "orange" }] }]);
});

test("distinct stations with one name are told apart by mode", () => {
  const { stations } = buildStationIndex([
    createLine("orange", "overground", [createStop("910GB", "Beta Rail Station")]),
    createLine("red", "tube", [createStop("940GB", "Beta Underground Station")]),
  ]);
  expect(stations.map(({ name }) => name)).toEqual(["Beta", "Beta (Overground)"]);
});

test.each([
  ["Brent Cross West Station", "Brent Cross West"],
  ["Battersea Power Station Underground Station", "Battersea Power Station"],
])("the stop %j is the station %j", (stopName, name) => {
  const line = createLine("red", "tube", [createStop("940GB", stopName)]);
  expect(buildStationIndex([line]).stations).toMatchObject([{ name }]);
});

test("an invalid stop leaves the rest of the line", () => {
  const line = createLine("red", "tube", [{ id: "940GA" }, createStop("940GB", "Beta")]);
  expect(line.stops.map(({ id }) => id)).toEqual(["940GB"]);
});

test("an invalid sequence is a failed call", () => {
  expect(() => parseRouteSequence("<html>")).toThrow(
    expect.objectContaining({ code: "providerFailed" }),
  );
});
