import {
  buildRecordedIndex,
  listRecordings,
  readRecording,
} from "../../__tests__/support/recordings";
import { NON_STATION_QUERIES, TYPED_STATION_NAMES } from "../../__tests__/support/stationQueries";
import { createStationDirectory } from "../createStationDirectory";

const index = buildRecordedIndex();
const { stationsByStopId, linesById, searchStations } = createStationDirectory(index);

describe.each(listRecordings("tfl/route-sequence"))("%s", (file) => {
  const { lineId, lineName, mode, stations, orderedLineRoutes } = readRecording(file);

  test("keeps its ordered routes", () => {
    const routes = orderedLineRoutes.map(({ naptanIds }) => ({ stopIds: naptanIds }));
    expect(linesById.get(lineId)).toEqual({ id: lineId, name: lineName, mode, routes });
  });

  test("gives each of its stations the line and an ICS code", () => {
    const lineStations = index.stations.filter(({ lines }) =>
      lines.some(({ id }) => id === lineId),
    );
    expect(
      Object.fromEntries(lineStations.map(({ stopId, icsCode }) => [stopId, icsCode])),
    ).toEqual(Object.fromEntries(stations.map(({ id, icsId }) => [id, icsId])));
  });
});

test("King's Cross is one interchange with its rail lines", () => {
  const lineIds = "circle hammersmith-city metropolitan northern piccadilly victoria".split(" ");
  expect(index.stations.filter(({ name }) => /King's Cross|Pancras/.test(name))).toMatchObject([
    {
      stopId: "HUBKGX",
      name: "King's Cross St. Pancras",
      kind: "interchange",
      lines: lineIds.map((id) => ({ id })),
    },
  ]);
});

test("a hub with one line and many bus routes is not an interchange", () => {
  expect(stationsByStopId.get("HUBNGW")).toMatchObject({
    name: "North Greenwich",
    kind: "station",
  });
});

test("every station has a distinct name", () => {
  expect(new Set(index.stations.map(({ name }) => name)).size).toBe(index.stations.length);
});

test.each(TYPED_STATION_NAMES)("%j finds %s first", (query, expectedName) => {
  expect(searchStations(query)[0]?.name).toContain(expectedName);
});

test("addresses, postcodes and landmarks find no station", () => {
  expect(NON_STATION_QUERIES.flatMap(searchStations)).toEqual([]);
});
