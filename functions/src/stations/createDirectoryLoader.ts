import { describeError } from "../proxy/logger";
import { buildStationIndex } from "./buildStationIndex";
import {
  createStationDirectory,
  type GetStationDirectory,
  type StationDirectory,
} from "./createStationDirectory";
import { updateStoredIndex, type IndexDependencies } from "./updateStoredIndex";

/**
 * Keeps the stored index in memory for `limits.indexCacheTtlMs`, and builds it if it is absent.
 * Concurrent callers share one load. If a reload fails, the previous index stays in use.
 */
export function createDirectoryLoader(
  dependencies: IndexDependencies,
  getCurrentTimeMs: () => number,
): GetStationDirectory {
  const { indexStorage, limits, logger } = dependencies;
  let previousDirectory: StationDirectory | undefined;
  let currentLoad: Promise<StationDirectory> | undefined;
  let expiresAtMs = 0;

  async function loadDirectory(): Promise<StationDirectory> {
    try {
      const lines = (await indexStorage.readLines()) ?? (await updateStoredIndex(dependencies));
      previousDirectory = createStationDirectory(buildStationIndex(lines));
    } catch (error) {
      logger.error("The station index failed to load", describeError(error));
      if (!previousDirectory) throw error;
    }
    return previousDirectory;
  }

  return () => {
    if (!currentLoad || getCurrentTimeMs() >= expiresAtMs) {
      expiresAtMs = Infinity;
      currentLoad = loadDirectory().finally(() => {
        expiresAtMs = previousDirectory ? getCurrentTimeMs() + limits.indexCacheTtlMs : 0;
      });
    }
    return currentLoad;
  };
}
