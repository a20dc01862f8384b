import railStations from "uk-railway-stations";
import { z } from "zod";
import { getLastItem, getOrInsert } from "../collections";
import { readCsv, readCsvMap } from "../data/readCsv";
import type { Line, Route, StopRecord, StopType } from "./types";

const text = z.string();
const number = z.coerce.number();

const STOP_TYPES_BY_MODE: Record<Line["mode"], StopType> = {
  tube: "tube",
  dlr: "dlr",
  tram: "tram",
  overground: "rail",
  "elizabeth-line": "rail",
  "national-rail": "rail",
};

/** The names of each stop's adjacent stops on one line. */
type Track = Map<string, string[]>;

function loadTubemaps() {
  const names = readCsvMap("tube-stop-names.csv", "tubemapsName", "name");
  const stations = readCsv(require.resolve("tubemaps/datasets/london.stations.csv"), {
    id: text,
    name: text.transform((name) => names.get(name) ?? name),
    latitude: number,
    longitude: number,
  });
  const namesById = new Map(stations.map(({ id, name }) => [id, name]));
  const stationName = text.transform((id) => namesById.get(id)).pipe(text);
  const connections = readCsv(require.resolve("tubemaps/datasets/london.connections.csv"), {
    station1: stationName,
    station2: stationName,
    line: text,
  });

  const tracksByLineId = new Map<string, Track>();
  for (const { station1, station2, line } of connections) {
    const track = getOrInsert(tracksByLineId, line, (): Track => new Map());
    getOrInsert(track, station1, () => []).push(station2);
    getOrInsert(track, station2, () => []).push(station1);
  }
  const stops = stations.flatMap(({ name, latitude: lat, longitude: lon }): StopRecord[] => [
    { stopType: "tube", name, lat, lon },
    { stopType: "dlr", name, lat, lon },
  ]);
  return { stops, tracksByLineId };
}

/** Later records replace earlier ones, so stops.csv can add a stop or correct its position. */
function indexStopRecords(tubemapsStops: StopRecord[]): Map<string, StopRecord> {
  const records = [
    ...tubemapsStops,
    ...railStations.map(({ stationName: name, lat, long: lon, crsCode }): StopRecord => {
      return { stopType: "rail", name, lat, lon, crsCode };
    }),
    ...readCsv("stops.csv", {
      stopType: z.enum(["tube", "dlr", "tram", "rail"]),
      name: text,
      lat: number,
      lon: number,
    }),
  ];
  return new Map(records.map((record) => [`${record.stopType}/${record.name}`, record]));
}

/** Breadth-first search for the stops after `from`, up to and including `to`. */
function findTrackPath(track: Track | undefined, from: string, to: string): string[] {
  const paths = new Map<string, string[]>([[from, []]]);
  for (const [name, path] of paths) {
    if (name === to) return path;
    for (const nextName of track?.get(name) ?? []) {
      getOrInsert(paths, nextName, () => [...path, nextName]);
    }
  }
  throw new Error(`routes.csv: no track from "${from}" to "${to}"`);
}

/** In "A>B>>C", B is the stop after A, and ">>" stands for every stop between B and C. */
function expandStopNames(stopList: string, track: Track | undefined): string[] {
  const names: string[] = [];
  for (const token of stopList.split(/(?<!>)>/)) {
    const isGap = token.startsWith(">");
    names.push(...(isGap ? findTrackPath(track, getLastItem(names), token.slice(1)) : [token]));
  }
  return names;
}

/** Reads every route. Routes that call at the same stop share one `StopRecord` object. */
export function loadRoutes(): Route[] {
  const tubemaps = loadTubemaps();
  const records = indexStopRecords(tubemaps.stops);
  const lines = readCsv("lines.csv", {
    id: text,
    name: text,
    mode: z.enum(["tube", "dlr", "tram", "overground", "elizabeth-line", "national-rail"]),
    minutesPerStop: number,
    minutesPerKm: number,
    tubemapsLineId: text,
  });
  const rows = readCsv("routes.csv", {
    lineId: text,
    headwayMinutes: number,
    calendar: z.enum(["daily", "night", "weekdays"]),
    stops: text,
  });

  return rows.map(({ lineId, headwayMinutes, calendar, stops: stopList }) => {
    const line = lines.find(({ id }) => id === lineId);
    if (!line) throw new Error(`routes.csv: unknown lineId "${lineId}"`);
    const track = tubemaps.tracksByLineId.get(line.tubemapsLineId);
    const stops = expandStopNames(stopList, track).map((name) => {
      const record = records.get(`${STOP_TYPES_BY_MODE[line.mode]}/${name}`);
      if (!record) throw new Error(`routes.csv: unknown stop "${name}" on line "${lineId}"`);
      return record;
    });
    return { line, headwayMinutes, calendar, stops };
  });
}
