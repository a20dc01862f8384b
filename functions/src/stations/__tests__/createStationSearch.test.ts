import { getSimulatorIndex, getStation } from "../../__tests__/support/indexFixtures";
import { NON_STATION_QUERIES, TYPED_STATION_NAMES } from "../../__tests__/support/stationQueries";
import { createStationSearch } from "../createStationSearch";

const { stations } = getSimulatorIndex();
const searchStations = createStationSearch(stations);

test.each(TYPED_STATION_NAMES)("%j finds %s first", (query, expectedName) => {
  expect(searchStations(query)[0]?.name).toContain(expectedName);
});

test.each(NON_STATION_QUERIES)("%j finds no station", (query) => {
  expect(searchStations(query)).toEqual([]);
});

test.each(["Edgware Road", "Bethnal Green"])(
  "%s lists two stations with distinct lines",
  (name) => {
    const [first, second] = searchStations(name);
    expect([first.name, second.name]).toEqual([name, name].map(expect.stringContaining));
    expect(second.lines).not.toContainEqual(first.lines[0]);
  },
);

test("every station is the first result for its own name", () => {
  const misses = stations.filter(({ name, stopId }) => searchStations(name)[0]?.stopId !== stopId);
  expect(misses.map(({ name }) => name)).toEqual([]);
});

test("a station's own name outranks the alias of a station with more lines", () => {
  const [tube, overground] = searchStations("Bethnal Green").map(({ name }) => getStation(name));
  const interchange = { ...overground, lines: getStation("Stratford").lines };
  const [first] = createStationSearch([interchange, tube])("bethnal green tube");
  expect(first.name).toBe("Bethnal Green");
});

test("a short prefix gives at most 8 stations", () => {
  expect(searchStations("we")).toHaveLength(8);
});
