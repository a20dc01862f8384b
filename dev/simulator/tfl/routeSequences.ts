import { getItem, getLastItem } from "../collections";
import { getNetwork } from "../network/getNetwork";
import type { Direction, Line } from "../network/types";
import { formatMatchedHub, formatMatchedStop, isHub } from "./stopPoints";

/** Returns the body of /Line/{id}/Route/Sequence/{direction}. */
export function createRouteSequence(line: Line, direction: Direction | "all") {
  const patterns = getNetwork().patterns.filter(
    (pattern) => pattern.line === line && (direction === "all" || pattern.direction === direction),
  );
  const stations = new Set(patterns.flatMap(({ stops }) => stops.map(({ station }) => station)));
  return {
    lineId: line.id,
    lineName: line.name,
    direction,
    isOutboundOnly: false,
    mode: line.mode,
    lineStrings: patterns.map(({ stops }) =>
      JSON.stringify([stops.map(({ lon, lat }) => [lon, lat])]),
    ),
    stations: [...stations].map((station) =>
      isHub(station) ? formatMatchedHub(station) : formatMatchedStop(getItem(station.stops, 0)),
    ),
    stopPointSequences: patterns.map((pattern, branchId) => ({
      lineId: line.id,
      lineName: line.name,
      direction: pattern.direction,
      branchId,
      nextBranchIds: [],
      prevBranchIds: [],
      stopPoint: pattern.stops.map(formatMatchedStop),
      serviceType: "Regular",
    })),
    orderedLineRoutes: patterns.map(({ stops }) => ({
      name: `${getItem(stops, 0).name}  &harr;  ${getLastItem(stops).name} `,
      naptanIds: stops.map(({ naptanId }) => naptanId),
      serviceType: "Regular",
    })),
  };
}

/** Returns the body of /Line/{id}/Route/Sequence/all for every line. */
export function createRouteSequences() {
  return getNetwork().lines.map((line) => createRouteSequence(line, "all"));
}
