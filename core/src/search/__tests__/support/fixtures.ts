import { NO_ACCESS_FLAGS } from "../../../model";
import { formatIsoTime, MINUTE_MS } from "../../../time";

/** Thursday 1 July 2027, 12:00 in London. */
export const NOW_MS = Date.parse("2027-07-01T11:00:00Z");

/** Person `index` starts at stop "START<index>", about 1 km north of the previous person. */
export function createPlace(index, overrides = {}) {
  const lat = 51.5 + index / 100;
  const stopId = `START${index}`;
  return { name: `Start ${index}`, lat, lon: -0.1, stopId, source: "search", ...overrides };
}

/** `people` is a count, or one object of overrides per person. */
export function createPlan(people = 2, overrides = {}) {
  const overridesByPerson = Array.isArray(people) ? people : Array(people).fill({});
  return {
    id: "plan",
    people: overridesByPerson.map((personOverrides, index) => ({
      id: `person-${index}`,
      label: `Person ${index + 1}`,
      place: createPlace(index),
      mode: "transit",
      ...NO_ACCESS_FLAGS,
      ...personOverrides,
    })),
    timing: "now",
    time: null,
    createdAt: formatIsoTime(NOW_MS),
    ...overrides,
  };
}

/** `minutes` holds each person's true minutes, which are also the default estimates. */
export function createStation(stopId, minutes, overrides = {}) {
  const position = { lat: 51.51, lon: -0.12 };
  const defaults = { name: stopId, kind: "interchange", lines: [], estimatedMinutes: minutes };
  return { stopId, minutes, ...position, ...defaults, ...overrides };
}

/** Stations "S0", "S1", … at which everyone needs 10, 11, … minutes, so "S0" is the best. */
export function createStations(stationCount, personCount = 2) {
  return Array.from({ length: stationCount }, (_, index) =>
    createStation(`S${index}`, Array(personCount).fill(10 + index)),
  );
}

/** A route that departs or arrives at exactly the request time. */
export function createRoute({ timing, time }, minutes, overrides = {}) {
  const departureMs = Date.parse(time) - (timing === "arriveBy" ? minutes * MINUTE_MS : 0);
  return {
    status: "ok",
    minutes,
    walkMinutes: 0,
    changes: 0,
    legs: [],
    departureTime: formatIsoTime(departureMs),
    arrivalTime: formatIsoTime(departureMs + minutes * MINUTE_MS),
    isAccessConfirmed: true,
    ...overrides,
  };
}

/** The index of the person whose `createPlace` start is the origin of `request`. */
export function getPersonIndex({ origin }) {
  return Math.round((origin.lat - 51.5) * 100);
}

export function listResultIds({ results }) {
  return results.map(({ candidate }) => candidate.stopId);
}
