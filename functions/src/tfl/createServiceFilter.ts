import type { ArrivalsRequest } from "@evenway/core";
import type { StationDirectory } from "../stations/createStationDirectory";
import { formatCanonicalName } from "../stations/stationNameTerms";
import { isHubId, isRailStopId } from "./modes";
import type { LiveService } from "./parseLiveServices";

type Directory = Pick<StationDirectory, "stationsByStopId" | "linesById">;

/**
 * The stops after boarding, up to and including the destination, for each way to get there. The
 * Circle line calls at Edgware Road twice. The later call applies to both ends, because a feed
 * lists trains that arrive at a stop, not those that start there.
 */
function listSegments(routes: string[][], boardingKey: string, destinationKey: string) {
  return routes.flatMap((route) => {
    const calls = route.slice(0, route.lastIndexOf(destinationKey) + 1);
    const boardingIndex = calls.slice(0, -1).lastIndexOf(boardingKey);
    return boardingIndex === -1 ? [] : [calls.slice(boardingIndex + 1)];
  });
}

/** Creates the predicate for trains that go from `request.stopId` to its alighting stop. */
export function createServiceFilter(
  request: ArrivalsRequest,
  { stationsByStopId, linesById }: Directory,
): (service: LiveService) => boolean {
  const lineRoutes = linesById.get(request.lineId)?.routes.map(({ stopIds }) => stopIds) ?? [];

  /** The feeds use the rail stops of a hub interchangeably, so those are compared by station. */
  function getStopKey(stopId: string): string {
    const station = stationsByStopId.get(stopId);
    const lineStop = station?.stopPoints.find(({ lineIds }) => lineIds.includes(request.lineId));
    return lineStop && (isRailStopId(stopId) || isHubId(stopId)) ? lineStop.id : stopId;
  }

  /** "Morden via Bank" and "Morden via CX" have the same destination and direction. */
  function selectRoutes({ towards = "" }: LiveService): string[][] {
    const viaName = formatCanonicalName(/ via (.+)/i.exec(towards)?.[1] ?? "");
    const isViaStop = (stopId: string) =>
      formatCanonicalName(stationsByStopId.get(stopId)?.name ?? "") === viaName;
    const viaRoutes = viaName ? lineRoutes.filter((route) => route.some(isViaStop)) : [];
    return (viaRoutes.length > 0 ? viaRoutes : lineRoutes).map((route) => route.map(getStopKey));
  }

  const boardingKey = getStopKey(request.stopId);
  return (service) => {
    const { naptanId = request.stopId, destinationNaptanId, direction } = service;
    const destinationKey = destinationNaptanId && getStopKey(destinationNaptanId);
    if (getStopKey(naptanId) !== boardingKey) return false;
    // A terminating train has no direction. One that has a direction returns here after a loop.
    if (destinationKey === boardingKey && !direction) return false;
    if (direction && request.direction && direction !== request.direction) return false;
    const isDirectionConfirmed = direction === request.direction;
    if (request.alightingStopId === null)
      return isDirectionConfirmed && destinationKey !== boardingKey;
    if (!destinationKey) return false;

    const alightingKey = getStopKey(request.alightingStopId);
    const segments = listSegments(selectRoutes(service), boardingKey, destinationKey);
    const matchCount = segments.filter((segment) => segment.includes(alightingKey)).length;
    // On a Tube loop, a train reaches its destination in either direction. Rail feeds state no
    // direction, and their routes differ by stopping pattern instead.
    const isUnambiguous =
      isDirectionConfirmed || isRailStopId(boardingKey) || matchCount === segments.length;
    return matchCount > 0 && isUnambiguous;
  };
}
