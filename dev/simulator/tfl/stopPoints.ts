import type { Line, Pattern, Station, Stop, StopType } from "../network/types";

const NAME_SUFFIXES: Record<StopType, string> = {
  tube: "Underground Station",
  dlr: "DLR Station",
  tram: "Tram Stop",
  rail: "Rail Station",
};

/** The stops that distinguish two branches of a line that have the same destination. */
const VIA_STOP_NAMES: Partial<Record<string, string[]>> = {
  central: ["Newbury Park"],
  northern: ["Bank", "Charing Cross"],
};

/** Returns a suffix such as " via Bank" if that stop comes after `position`, and otherwise "". */
export function formatVia({ line, stops }: Pattern, position: number): string {
  const viaNames = VIA_STOP_NAMES[line.id] ?? [];
  const viaStop = stops.slice(position + 1).find(({ name }) => viaNames.includes(name));
  return viaStop ? ` via ${viaStop.name}` : "";
}

export function formatStopName({ name, stopType }: Stop): string {
  return `${name.replace(/ Rail$/, "")} ${NAME_SUFFIXES[stopType]}`;
}

export function isHub(station: Station): boolean {
  return station.stops.length > 1;
}

export function formatLineIdentifier({ id, name }: Pick<Line, "id" | "name">) {
  return { id, name, uri: `/Line/${id}`, type: "Line" };
}

function describeServices(stops: Stop[]) {
  const lines = [...new Set(stops.flatMap((stop) => stop.lines))];
  return {
    modes: [...new Set(lines.map(({ mode }) => mode))],
    lines: lines.map(formatLineIdentifier),
  };
}

/** Formats a stop as TfL's MatchedStop. */
export function formatMatchedStop(stop: Stop) {
  const { station, naptanId, lat, lon } = stop;
  return {
    parentId: isHub(station) ? station.id : undefined,
    stationId: naptanId,
    icsId: station.icsCode,
    topMostParentId: station.id,
    stopType: stop.stopType === "rail" ? "NaptanRailStation" : "NaptanMetroStation",
    ...describeServices([stop]),
    status: true,
    id: naptanId,
    name: formatStopName(stop),
    lat,
    lon,
  };
}

/** Formats a hub as TfL's MatchedStop. As at TfL, its modes and lines include buses. */
export function formatMatchedHub({ id, icsCode, name, lat, lon, stops }: Station) {
  const { modes, lines } = describeServices(stops);
  return {
    icsId: icsCode,
    stopType: "TransportInterchange",
    modes: ["bus", ...modes],
    lines: [formatLineIdentifier({ id: "25", name: "25" }), ...lines],
    status: true,
    id,
    name,
    lat,
    lon,
  };
}
