import { NO_ACCESS_FLAGS } from "@evenway/core";

const line = (id, name, mode = "tube") => ({ id, name, mode });
const CENTRAL = line("central", "Central");
const JUBILEE = line("jubilee", "Jubilee");
const VICTORIA = line("victoria", "Victoria");
const BAKERLOO = line("bakerloo", "Bakerloo");
const ELIZABETH = line("elizabeth", "Elizabeth line", "elizabeth-line");

const createStation = (stopId, name, lat, lon, lines) => ({
  stopId,
  name,
  lat,
  lon,
  lines,
  kind: lines.length > 1 ? "interchange" : "station",
});

export const EALING = createStation("HUBEAL", "Ealing Broadway", 51.515, -0.301, [CENTRAL]);
export const STRATFORD = createStation("HUBSRA", "Stratford", 51.541, -0.004, [CENTRAL, JUBILEE]);
export const BRIXTON = createStation("HUBBRX", "Brixton", 51.463, -0.114, [VICTORIA]);

export const CENTRAL_STATIONS = [
  createStation("HUBBDS", "Bond Street", 51.514, -0.149, [CENTRAL, JUBILEE, ELIZABETH]),
  createStation("940GZZLUOXC", "Oxford Circus", 51.515, -0.142, [CENTRAL, VICTORIA, BAKERLOO]),
  createStation("940GZZLUGPK", "Green Park", 51.507, -0.143, [JUBILEE, VICTORIA]),
  createStation("HUBTCR", "Tottenham Court Road", 51.516, -0.131, [CENTRAL, ELIZABETH]),
  createStation("940GZZLUBST", "Baker Street", 51.523, -0.157, [JUBILEE, BAKERLOO]),
  createStation("HUBWAT", "Waterloo", 51.503, -0.114, [JUBILEE, BAKERLOO]),
];

export function createPlace({ name, lat, lon, stopId = null }, overrides = {}) {
  return { name, lat, lon, stopId, source: "search", ...overrides };
}

export function createTestPerson(label, station, overrides = {}) {
  const place = station && createPlace(station);
  return { id: label, label, place, mode: "transit", ...NO_ACCESS_FLAGS, ...overrides };
}

export function createDraft(overrides = {}) {
  return {
    people: [createTestPerson("Person 1", EALING), createTestPerson("Person 2", STRATFORD)],
    timing: "now",
    time: null,
    ...overrides,
  };
}

/** A storage entry in the persisted format, for `renderApp({ storedRecords })`. */
export function createStoredRecord(key, state) {
  return { [key]: JSON.stringify({ state, version: 1 }) };
}

export function createStoredDraft(overrides = {}) {
  return createStoredRecord("evenway.draft", { draft: createDraft(overrides) });
}
