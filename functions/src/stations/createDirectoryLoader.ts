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
 * Concurrent callers share one load. The previous index stays in use until a reload succeeds, so
 * only the first load delays or fails a request.
 */
export function createDirectoryLoader(
  dependencies: IndexDependencies,
  getCurrentTimeMs: () => number,
): GetStationDirectory {
  const { indexStorage, limits, logger } = dependencies;
  let directory: StationDirectory | undefined;
  let currentLoad: Promise<StationDirectory> | undefined;
  let expiresAtMs = 0;

  async function loadDirectory(): Promise<StationDirectory> {
    try {
      const lines = (await indexStorage.readLines()) ?? (await updateStoredIndex(dependencies));
      directory = createStationDirectory(buildStationIndex(lines));
    } catch (error) {
      logger.error("The station index failed to load", describeError(error));
      if (!directory) throw error;
    }
    return directory;
  }

  return async () => {
    if (!currentLoad || getCurrentTimeMs() >= expiresAtMs) {
      expiresAtMs = Infinity;
      currentLoad = loadDirectory().finally(() => {
        expiresAtMs = directory ? getCurrentTimeMs() + limits.indexCacheTtlMs : 0;
      });
    }
    return directory ?? currentLoad;
  };
}
