import { calculateDistanceMeters, CHARING_CROSS, type Coordinates } from "@evenway/core";
import { around } from "geokdbush";
import KDBush from "kdbush";
import { getItem } from "../collections";
import { hashToInteger } from "../hash";
import { createStations } from "./createStations";
import { loadRoutes } from "./loadRoutes";
import type { Direction, Line, Network, Pattern, Route, Stop } from "./types";
import { calculateWalkMinutes } from "./walking";

const MAX_TRANSFER_METERS = 650;
const SUBURBAN_RADIUS_METERS = 24_000;
/** Outside the suburbs, National Rail and Elizabeth line trains run at about 110 km/h. */
const MAIN_LINE_MINUTES_PER_KM = 0.55;
const MAIN_LINE_MODES = ["national-rail", "elizabeth-line"];

function calculateRunMinutes(line: Line, from: Stop, to: Stop): number {
  const isMainLine =
    MAIN_LINE_MODES.includes(line.mode) &&
    [from, to].some(
      (stop) => calculateDistanceMeters(stop, CHARING_CROSS) > SUBURBAN_RADIUS_METERS,
    );
  // The fastest operators keep their advantage over the general main line speed.
  const minutesPerKm = isMainLine
    ? Math.min(MAIN_LINE_MINUTES_PER_KM, line.minutesPerKm * 0.7)
    : line.minutesPerKm;
  return line.minutesPerStop + (minutesPerKm * calculateDistanceMeters(from, to)) / 1000;
}

function createPattern(route: Route, stops: Stop[], direction: Direction, index: number): Pattern {
  let elapsedMinutes = 0;
  const offsets = stops.map((stop, position) => {
    const previousStop = stops[position - 1];
    if (previousStop) elapsedMinutes += calculateRunMinutes(route.line, previousStop, stop);
    return Math.round(elapsedMinutes);
  });
  const phaseMinutes = hashToInteger(stops.map(({ name }) => name).join(), route.headwayMinutes);
  return { ...route, index, direction, stops, offsets, phaseMinutes };
}

function calculateTransferMinutes(from: Stop, to: Stop): number {
  if (from === to) return from.lines.length > 1 ? 3 : 2;
  return calculateWalkMinutes(from, to) + (from.station === to.station ? 4 : 5);
}

function createStopFinder(stops: Stop[]): Network["findNearbyStops"] {
  const spatialIndex = new KDBush(stops.length);
  for (const { lon, lat } of stops) spatialIndex.add(lon, lat);
  spatialIndex.finish();
  return ({ lon, lat }: Coordinates, maxMeters) =>
    around(spatialIndex, lon, lat, Infinity, maxMeters / 1000).map((index) =>
      getItem(stops, index),
    );
}

function createNetwork(): Network {
  const routes = loadRoutes();
  const { stations, stopsByRecord } = createStations(routes);
  const stops = [...stopsByRecord.values()];
  const findNearbyStops = createStopFinder(stops);

  const patterns = routes.flatMap((route, routeIndex) => {
    const routeStops = route.stops.flatMap((record) => stopsByRecord.get(record) ?? []);
    return [
      createPattern(route, routeStops, "outbound", 2 * routeIndex),
      createPattern(route, [...routeStops].reverse(), "inbound", 2 * routeIndex + 1),
    ];
  });
  for (const pattern of patterns) {
    pattern.stops.forEach((stop, position) => stop.calls.push({ pattern, position }));
  }
  for (const stop of stops) {
    stop.transfers = findNearbyStops(stop, MAX_TRANSFER_METERS).map((to) => ({
      to,
      minutes: calculateTransferMinutes(stop, to),
    }));
  }

  const stationsById = new Map(
    stops.flatMap(({ naptanId, station }) =>
      [naptanId, station.id, station.icsCode].map((id) => [id, station] as const),
    ),
  );
  const lines = [...new Set(routes.map(({ line }) => line))];
  return { lines, stations, stops, patterns, stationsById, findNearbyStops };
}

let network: Network | undefined;

/** Returns London's rail network, which is built on the first call. */
export function getNetwork(): Network {
  network ??= createNetwork();
  return network;
}
