import { MINUTE_MS } from "@evenway/core";
import { getNetwork } from "../../network/getNetwork";
import { startSimulator } from "../../startSimulator";

/** Tuesday 15 June 2027, 12:00 in London, which is on summer time. */
export const NOW_MS = Date.parse("2027-06-15T12:00:00+01:00");

export function parseMinute(isoTime) {
  return Date.parse(isoTime) / MINUTE_MS;
}

export function getStation(name) {
  const station = getNetwork().stations.find((candidate) => candidate.name === name);
  if (!station) throw new Error(`No station is named "${name}"`);
  return station;
}

export function getStopId(stationName, lineId) {
  const { stops } = getStation(stationName);
  return stops.find(({ lines }) => lines.some(({ id }) => id === lineId)).naptanId;
}

/** Starts a simulator at `NOW_MS` before each test of the calling file, and closes it after. */
export function setUpSimulator() {
  const context = {
    simulator: undefined,
    send: (path, init) => fetch(`${context.simulator.tflBaseUrl}${path}`, init),
    async getJson(path) {
      const response = await context.send(path);
      return { status: response.status, body: await response.json() };
    },
    getJourneyResults(from, to, query = {}) {
      const parameters = new URLSearchParams({ calcOneDirection: "true", ...query });
      return context.getJson(`/Journey/JourneyResults/${from}/to/${to}?${parameters}`);
    },
    async getJourneys(fromName, toName, query) {
      const [from, to] = [fromName, toName].map((name) => getStation(name).icsCode);
      return (await context.getJourneyResults(from, to, query)).body.journeys;
    },
  };
  beforeEach(async () => {
    context.simulator = await startSimulator({ now: () => NOW_MS });
  });
  afterEach(() => context.simulator.close());
  return context;
}
