import { calculateDistanceMeters, CHARING_CROSS } from "@evenway/core";
import { z } from "zod";
import { getItem, getOrInsert } from "../collections";
import { readCsv, readCsvMap } from "../data/readCsv";
import { hashToInteger } from "../hash";
import { allocateNaptanId } from "./stopIds";
import type { Line, ObstacleType, Route, Station, Stop, StopRecord } from "./types";

/** Stops of the same name that lie further apart, as at Bethnal Green, are separate stations. */
const MAX_HUB_SPAN_METERS = 420;
const FIRST_ICS_CODE = 1_000_001;
const DEEP_LEVEL_RADIUS_METERS = 9000;
const SUBSURFACE_LINE_IDS = ["circle", "district", "hammersmith-city", "metropolitan"];

interface StopGroup {
  name: string;
  records: StopRecord[];
}

function groupStopRecords(records: Iterable<StopRecord>): StopGroup[] {
  const stationNames = readCsvMap("station-names.csv", "stopName", "stationName");
  const groups: StopGroup[] = [];
  for (const record of records) {
    const name = stationNames.get(record.name) ?? record.name.replace(/ \(.*\)$/, "");
    const group = groups.find(
      (other) =>
        other.name === name &&
        calculateDistanceMeters(getItem(other.records, 0), record) <= MAX_HUB_SPAN_METERS,
    );
    if (group) group.records.push(record);
    else groups.push({ name, records: [record] });
  }
  return groups;
}

/** Central deep-level Tube stops have escalators, and half of them stairs too. Others: stairs. */
function listObstacles(record: StopRecord, lines: Line[]): ObstacleType[] {
  if (lines.some(({ mode }) => ["dlr", "tram", "elizabeth-line"].includes(mode))) return [];
  const isDeepLevel =
    record.stopType === "tube" &&
    lines.some(({ id }) => !SUBSURFACE_LINE_IDS.includes(id)) &&
    calculateDistanceMeters(record, CHARING_CROSS) < DEEP_LEVEL_RADIUS_METERS;
  if (!isDeepLevel) return ["STAIRS"];
  return hashToInteger(record.name, 2) === 0 ? ["ESCALATOR"] : ["ESCALATOR", "STAIRS"];
}

/** Creates the stations that `routes` serve. Their stops have no calls or transfers yet. */
export function createStations(routes: Route[]) {
  const linesByRecord = new Map<StopRecord, Set<Line>>();
  for (const { line, stops } of routes) {
    for (const record of stops) getOrInsert(linesByRecord, record, () => new Set()).add(line);
  }
  const hubCodes = readCsvMap("hub-codes.csv", "stationName", "code");
  const stepFreeNames = new Set(
    readCsv("step-free-stations.csv", { stationName: z.string() }).map((row) => row.stationName),
  );
  const usedIds = new Set<string>();
  const stopsByRecord = new Map<StopRecord, Stop>();

  const stations = groupStopRecords(linesByRecord.keys()).map(({ name, records }, groupIndex) => {
    const { lat, lon } = getItem(records, 0);
    const icsCode = String(FIRST_ICS_CODE + groupIndex);
    const station: Station = { id: "", icsCode, name, lat, lon, stops: [] };
    for (const record of records) {
      const lines = [...(linesByRecord.get(record) ?? [])];
      const stop: Stop = {
        ...record,
        index: stopsByRecord.size,
        naptanId: allocateNaptanId(record, usedIds),
        station,
        obstacles: stepFreeNames.has(name) ? [] : listObstacles(record, lines),
        lines,
        calls: [],
        transfers: [],
      };
      stopsByRecord.set(record, stop);
      station.stops.push(stop);
    }
    // Most of TfL's hub ids end with the National Rail station code.
    const hubCode = hubCodes.get(name) ?? records.find(({ crsCode }) => crsCode)?.crsCode;
    if (records.length === 1) station.id = getItem(station.stops, 0).naptanId;
    else if (hubCode) station.id = `HUB${hubCode}`;
    else throw new Error(`hub-codes.csv: no code for station "${name}"`);
    return station;
  });
  return { stations, stopsByRecord };
}
