import { calculateDistanceMeters, CHARING_CROSS, type Line } from "@evenway/core";
import { RAIL_MODE_NAMES, RAIL_MODES } from "../tfl/modes";
import type { ParsedLine } from "../tfl/parseRouteSequence";
import type { IndexedStation, StationIndex } from "./stationIndex";

const INDEX_RADIUS_METERS = 60_000;

type ParsedStop = ParsedLine["stops"][number];

/** Removes the stops outside the indexed area, and the routes that never enter it. */
export function clipLine(line: ParsedLine): ParsedLine {
  const stops = line.stops.filter(
    ({ station }) => calculateDistanceMeters(CHARING_CROSS, station) <= INDEX_RADIUS_METERS,
  );
  const stopIds = new Set(stops.map(({ id }) => id));
  const routes = line.routes.filter((route) => route.stopIds.some((id) => stopIds.has(id)));
  return { ...line, stops, routes };
}

function compareLines(first: Line, second: Line): number {
  const modeOrder = RAIL_MODES.indexOf(first.mode) - RAIL_MODES.indexOf(second.mode);
  return modeOrder || first.id.localeCompare(second.id);
}

function createStation({ id, name, lat, lon, icsCode }: ParsedStop["station"]): IndexedStation {
  const emptyLists = { lines: [], aliases: [], stopPoints: [] };
  return { stopId: id, name, lat, lon, icsCode, kind: "station", ...emptyLists };
}

function addStop(station: IndexedStation, stop: ParsedStop, line: Line): void {
  const stopPoint = station.stopPoints.find(({ id }) => id === stop.id);
  if (stopPoint) stopPoint.lineIds.push(line.id);
  else station.stopPoints.push({ id: stop.id, lineIds: [line.id] });

  if (!station.lines.includes(line)) station.lines.push(line);
  if (station.lines.length > 1) station.kind = "interchange";
  station.aliases = [...new Set([...station.aliases, stop.station.name, stop.name])];
  // A hub's name can be a list: "King's Cross & St Pancras International".
  if (line.mode === "tube" && stop.name.length < station.name.length) station.name = stop.name;
}

/** Appends the mode to a name that several stations share, except for the Tube station. */
function qualifySharedName(station: IndexedStation, stations: IndexedStation[]): IndexedStation {
  const mode = station.lines[0]?.mode ?? "";
  const modeName = RAIL_MODE_NAMES.get(mode);
  const isShared = stations.some((other) => other !== station && other.name === station.name);
  return isShared && modeName && mode !== "tube"
    ? { ...station, name: `${station.name} (${modeName})` }
    : station;
}

/** Merges the stop points of each hub into one station. The order of `parsedLines` is ignored. */
export function buildStationIndex(parsedLines: ParsedLine[]): StationIndex {
  const clippedLines = parsedLines
    .map(clipLine)
    .filter(({ stops }) => stops.length > 0)
    .sort(compareLines);
  const stationsById = new Map<string, IndexedStation>();
  for (const { id, name, mode, stops } of clippedLines) {
    const line = { id, name, mode };
    for (const stop of stops) {
      const station = stationsById.get(stop.station.id) ?? createStation(stop.station);
      stationsById.set(station.stopId, station);
      addStop(station, stop, line);
    }
  }
  const stations = [...stationsById.values()];
  return {
    stations: stations.map((station) => qualifySharedName(station, stations)),
    lines: clippedLines.map(({ id, name, mode, routes }) => ({ id, name, mode, routes })),
  };
}
