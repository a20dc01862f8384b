import { calculateDistanceMeters, formatIsoTime, MINUTE_MS } from "@evenway/core";
import { BRIXTON, CENTRAL_STATIONS, EALING, STRATFORD } from "./fixtures";

const STATIONS = [EALING, STRATFORD, BRIXTON, ...CENTRAL_STATIONS];
const METERS_PER_MINUTE = 500;

const calculateMinutes = (from, to) =>
  Math.ceil(calculateDistanceMeters(from, to) / METERS_PER_MINUTE);

const findStationName = ({ stopId }) =>
  STATIONS.find((station) => station.stopId === stopId)?.name ?? "";

/** A one-leg route whose duration is proportional to its distance. */
export function createRoute({ origin, destination, mode, timing, time }) {
  const minutes = calculateMinutes(origin, destination);
  const departureMs = Date.parse(time) - (timing === "arriveBy" ? minutes * MINUTE_MS : 0);
  const times = {
    departureTime: formatIsoTime(departureMs),
    arrivalTime: formatIsoTime(departureMs + minutes * MINUTE_MS),
  };
  const isDrive = mode === "drive";
  const leg = {
    ...times,
    mode: isDrive ? "drive" : "tube",
    lineId: isDrive ? null : "central",
    lineName: isDrive ? null : "Central",
    fromName: isDrive ? "" : findStationName(origin),
    toName: isDrive ? "" : findStationName(destination),
    minutes,
    walkMinutes: 0,
    departureStopId: isDrive ? null : "940GZZLUEBY",
    arrivalStopId: isDrive ? null : "940GZZLUBND",
    direction: isDrive ? null : "outbound",
    towards: isDrive ? null : "Epping",
    stops: isDrive ? [] : [findStationName(destination)],
    disruptions: [],
  };
  const totals = { minutes, walkMinutes: 0, changes: 0 };
  return { status: "ok", ...totals, ...times, legs: [leg], isAccessConfirmed: true };
}

/** A `JourneyClient` of jest mocks over the fixture stations. */
export function createFakeJourneyClient() {
  return {
    listCandidates: jest.fn(async ({ origins }) =>
      CENTRAL_STATIONS.map((station) => ({
        ...station,
        estimatedMinutes: origins.map((origin) => calculateMinutes(origin, station)),
      })),
    ),
    fetchRoute: jest.fn(async (request) => createRoute(request)),
    searchPlaces: jest.fn(async ({ query }) => ({
      stations: STATIONS.filter(({ name }) => name.toLowerCase().includes(query.toLowerCase())),
      addresses: [],
      failedSource: null,
    })),
    fetchArrivals: jest.fn(async () => []),
  };
}
