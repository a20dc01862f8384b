import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { buildStationIndex } from "../../stations/buildStationIndex";
import { parseRouteSequence } from "../../tfl/parseRouteSequence";

function resolveRecordingPath(relativePath) {
  const directory = process.env.RECORDINGS_DIRECTORY;
  if (!directory) throw new Error("Usage: npm run test:recordings -- DATA_DIRECTORY");
  return path.join(directory, relativePath);
}

export function readRecording(relativePath) {
  return JSON.parse(readFileSync(resolveRecordingPath(relativePath), "utf8"));
}

/** Returns the paths of a directory's JSON files, relative to the data directory. */
export function listRecordings(relativeDirectory) {
  return readdirSync(resolveRecordingPath(relativeDirectory))
    .filter((name) => name.endsWith(".json"))
    .map((name) => `${relativeDirectory}/${name}`);
}

export function buildRecordedIndex() {
  const bodies = listRecordings("tfl/route-sequence").map(readRecording);
  return buildStationIndex(bodies.map(parseRouteSequence));
}
