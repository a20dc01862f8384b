import {
  calculateDistanceMeters,
  CHARING_CROSS,
  getLondonOffsetMs,
  MINUTE_MS,
  type Coordinates,
} from "@evenway/core";
import { hashToInteger } from "../hash";
import type { BusStep, BusStop, TimeSign } from "./types";

// Buses have no fixed routes. Each cell of a grid, about 340 m square, has one stop for each
// compass sector, and a bus runs from it straight to any other cell in that sector.
const GRID_ORIGIN: Coordinates = { lat: 50, lon: -2.5 };
const CELL_SIZE: Coordinates = { lat: 0.003, lon: 0.005 };
const STOP_LETTERS = "ABCDEFGH";
const SECTOR_RADIANS = (2 * Math.PI) / STOP_LETTERS.length;

const MINUTES_PER_KM = 5;
const HEADWAY_MINUTES = 10;
const NIGHT_HEADWAY_MINUTES = 30;
const NIGHT_START_HOUR = 1;
const NIGHT_END_HOUR = 5;
const NIGHT_SERVICE_RADIUS_METERS = 25_000;

function createBusStop(row: number, column: number, sector: number): BusStop {
  const letter = STOP_LETTERS.charAt(sector);
  const cellCode = [row, column].map((value) => String(value).padStart(3, "0")).join("");
  return {
    id: `4900${cellCode}${letter}`,
    letter,
    sector,
    lat: Number((GRID_ORIGIN.lat + row * CELL_SIZE.lat).toFixed(3)),
    lon: Number((GRID_ORIGIN.lon + column * CELL_SIZE.lon).toFixed(3)),
  };
}

function findNearestBusStop({ lat, lon }: Coordinates, sector: number): BusStop {
  const row = Math.round((lat - GRID_ORIGIN.lat) / CELL_SIZE.lat);
  const column = Math.round((lon - GRID_ORIGIN.lon) / CELL_SIZE.lon);
  return createBusStop(row, column, sector);
}

export function parseBusStopId(id: string): BusStop | undefined {
  const [, row, column, letter] = /^4900(\d{3})(\d{3})([A-H])$/.exec(id) ?? [];
  if (!letter) return undefined;
  return createBusStop(Number(row), Number(column), STOP_LETTERS.indexOf(letter));
}

export function createBusStep(start: Coordinates, end: Coordinates): BusStep {
  const bearing = Math.atan2(
    (end.lon - start.lon) / CELL_SIZE.lon,
    (end.lat - start.lat) / CELL_SIZE.lat,
  );
  const sector = (Math.round(bearing / SECTOR_RADIANS) + STOP_LETTERS.length) % STOP_LETTERS.length;
  const from = findNearestBusStop(start, sector);
  const to = findNearestBusStop(end, sector);
  const minutes = 1 + Math.round((MINUTES_PER_KM * calculateDistanceMeters(from, to)) / 1000);
  return { kind: "bus", minutes, from, to };
}

/** Lists a stop about every 500 m, from the stop after boarding to the alighting stop. */
export function listBusCalls({ from, to }: BusStep): BusStop[] {
  const callCount = Math.max(1, Math.round(calculateDistanceMeters(from, to) / 500));
  return Array.from({ length: callCount }, (_, index) => {
    const fraction = (index + 1) / callCount;
    const lat = from.lat + fraction * (to.lat - from.lat);
    const lon = from.lon + fraction * (to.lon - from.lon);
    return findNearestBusStop({ lat, lon }, from.sector);
  });
}

/** Returns the route number of the buses at `stop`, and a point about 7 km along their way. */
export function getBusRoute({ id, lat, lon, sector }: BusStop) {
  const terminus: Coordinates = {
    lat: lat + 20 * CELL_SIZE.lat * Math.cos(sector * SECTOR_RADIANS),
    lon: lon + 20 * CELL_SIZE.lon * Math.sin(sector * SECTOR_RADIANS),
  };
  return { routeNumber: 1 + hashToInteger(`route/${id}`, 480), terminus };
}

function isNightMinute(minute: number): boolean {
  const timeMs = minute * MINUTE_MS;
  const hour = new Date(timeMs + getLondonOffsetMs(timeMs)).getUTCHours();
  return hour >= NIGHT_START_HOUR && hour < NIGHT_END_HOUR;
}

/** Finds the first departure at or after `minute` (`sign` 1), or the last at or before it. */
export function findBusDeparture(stop: BusStop, minute: number, sign: TimeSign): number {
  const phaseMinutes = hashToInteger(stop.id, HEADWAY_MINUTES);
  const hasNightService =
    calculateDistanceMeters(stop, CHARING_CROSS) <= NIGHT_SERVICE_RADIUS_METERS;
  const isRunning = (departure: number) =>
    !isNightMinute(departure) ||
    (hasNightService && (departure - phaseMinutes) % NIGHT_HEADWAY_MINUTES === 0);

  const slotIndex = sign * Math.ceil((sign * (minute - phaseMinutes)) / HEADWAY_MINUTES);
  let departure = phaseMinutes + slotIndex * HEADWAY_MINUTES;
  while (!isRunning(departure)) departure += sign * HEADWAY_MINUTES;
  return departure;
}
