import { SIGNAL, createArrivalsRequest } from "../../__tests__/support/requestFixtures";
import { createArrivalsFinder } from "../createArrivalsFinder";

/** Creates the arrivals finder over fixed feed bodies. Other stops have no rows. */
export function createFeedFinder(directory, bodiesByStopId, now) {
  const requestedPaths = [];
  const findArrivals = createArrivalsFinder({
    fetchTfl: async (path) => {
      requestedPaths.push(path);
      return { isRefused: false, body: bodiesByStopId[path.split("/")[2]] ?? [] };
    },
    getDirectory: async () => directory,
    getCurrentTimeMs: () => Date.parse(now),
    cacheTtlMs: 0,
  });
  return {
    requestedPaths,
    findHints: (overrides) => findArrivals(createArrivalsRequest(overrides), SIGNAL),
  };
}
