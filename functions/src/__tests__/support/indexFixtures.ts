import { createRouteSequences } from "../../../../dev/simulator/tfl/routeSequences";
import { buildStationIndex } from "../../stations/buildStationIndex";
import { parseRouteSequence } from "../../tfl/parseRouteSequence";

let simulatorLines;
let simulatorIndex;

export function getSimulatorLines() {
  simulatorLines ??= createRouteSequences().map(parseRouteSequence);
  return simulatorLines;
}

export function getSimulatorIndex() {
  simulatorIndex ??= buildStationIndex(getSimulatorLines());
  return simulatorIndex;
}

export function getStation(name) {
  const station = getSimulatorIndex().stations.find((candidate) => candidate.name === name);
  if (!station) throw new Error(`The simulator has no station named ${name}`);
  return station;
}

export function createMemoryIndexStorage(initialLines = null) {
  let storedLines = initialLines;
  return {
    readLines: async () => storedLines,
    writeLines: async (lines) => {
      storedLines = lines;
    },
  };
}
