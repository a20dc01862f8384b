import { formatIsoTime, MINUTE_MS } from "../../time";

/** The instant `minutes` after 17:00 on Friday 15 January 2027, in London. */
export const getTimeMs = (minutes) => Date.parse("2027-01-15T17:00:00Z") + minutes * MINUTE_MS;

function createTimes(startMinute, endMinute) {
  return {
    minutes: endMinute - startMinute,
    departureTime: formatIsoTime(getTimeMs(startMinute)),
    arrivalTime: formatIsoTime(getTimeMs(endMinute)),
  };
}

export function createWalk(startMinute, endMinute, overrides = {}) {
  return {
    ...createTimes(startMinute, endMinute),
    mode: "walking",
    lineId: null,
    lineName: null,
    fromName: "",
    toName: "",
    walkMinutes: endMinute - startMinute,
    departureStopId: null,
    arrivalStopId: null,
    direction: null,
    towards: null,
    stops: [],
    disruptions: [],
    ...overrides,
  };
}

export function createDrive(startMinute, endMinute) {
  return createWalk(startMinute, endMinute, { mode: "drive", walkMinutes: 0 });
}

export function createRide(startMinute, endMinute, overrides = {}) {
  return createWalk(startMinute, endMinute, {
    mode: "tube",
    lineId: "victoria",
    lineName: "Victoria",
    fromName: "Brixton",
    toName: "Green Park",
    walkMinutes: 0,
    departureStopId: "940GZZLUBXN",
    arrivalStopId: "940GZZLUGPK",
    direction: "outbound",
    towards: "Walthamstow Central",
    stops: ["Stockwell", "Vauxhall", "Pimlico", "Victoria", "Green Park"],
    ...overrides,
  });
}

export function createRoute(startMinute, endMinute, legs, overrides = {}) {
  return {
    ...createTimes(startMinute, endMinute),
    status: "ok",
    walkMinutes: legs.reduce((sum, { walkMinutes }) => sum + walkMinutes, 0),
    changes: Math.max(0, legs.filter(({ lineId }) => lineId).length - 1),
    legs,
    isAccessConfirmed: true,
    ...overrides,
  };
}

export function createHint(minute, overrides = {}) {
  return {
    stopId: "940GZZLUBXN",
    lineName: "Victoria",
    destination: "Walthamstow Central",
    expectedArrival: formatIsoTime(getTimeMs(minute)),
    secondsLeft: Math.round(minute * 60),
    fetchedAt: formatIsoTime(getTimeMs(0)),
    ...overrides,
  };
}
