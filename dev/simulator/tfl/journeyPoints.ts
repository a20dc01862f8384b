import type { Stop } from "../network/types";
import type { BusStop, Endpoint, Waypoint } from "../planner/types";
import { formatStopName } from "./stopPoints";
import { formatBusStopName, formatStreetAddress } from "./streetNames";

const COORDINATE_ICS_CODE = "99999997";

/**
 * TfL misreports the Elizabeth line's own stops at two termini: at Paddington it gives the main
 * line stop's id, and at Liverpool Street only a platform id.
 */
function getReportedIds(stop: Stop) {
  const isLowLevel = stop.stopType === "rail" && stop.crsCode === undefined;
  const paddingtonMainLine = stop.station.stops.find(({ crsCode }) => crsCode === "PAD");
  const { naptanId } = isLowLevel && paddingtonMainLine ? paddingtonMainLine : stop;
  return {
    naptanId: isLowLevel && !paddingtonMainLine ? undefined : naptanId,
    individualStopId: `${naptanId.replace("G", "0")}1`,
  };
}

export function formatStopPoint(stop: Stop) {
  const { station, lat, lon } = stop;
  const commonName = formatStopName(stop);
  return { ...getReportedIds(stop), icsCode: station.icsCode, commonName, lat, lon };
}

export function formatBusStopGroupId({ id }: BusStop): string {
  return `490G${id.slice(4, -1)}`;
}

/** `naptanId` is a group of stops, for which TfL has no arrivals. */
export function formatBusStopPoint(busStop: BusStop) {
  const { id, letter, lat, lon } = busStop;
  return {
    naptanId: formatBusStopGroupId(busStop),
    individualStopId: id,
    stopLetter: letter,
    commonName: formatBusStopName(busStop),
    lat,
    lon,
  };
}

function formatStreetPoint({ station, lat, lon }: Endpoint) {
  const commonName = station?.name ?? formatStreetAddress({ lat, lon });
  return { icsCode: station?.icsCode ?? COORDINATE_ICS_CODE, commonName, lat, lon };
}

export function formatWaypoint({ kind, position }: Waypoint) {
  if (kind === "stop") return formatStopPoint(position);
  return kind === "busStop" ? formatBusStopPoint(position) : formatStreetPoint(position);
}
