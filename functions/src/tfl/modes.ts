export const BUS_MODE = "bus";
export const NATIONAL_RAIL_MODE = "national-rail";

/** Display names of the modes in the station index, by TfL mode id, in display order. */
export const RAIL_MODE_NAMES = new Map([
  ["tube", "Underground"],
  ["elizabeth-line", "Elizabeth line"],
  ["overground", "Overground"],
  ["dlr", "DLR"],
  ["tram", "Tram"],
  [NATIONAL_RAIL_MODE, "National Rail"],
]);

export const RAIL_MODES = [...RAIL_MODE_NAMES.keys()];

export function isHubId(stopId: string): boolean {
  return stopId.startsWith("HUB");
}

/** True for the stops of National Rail, the Overground and the Elizabeth line. */
export function isRailStopId(stopId: string): boolean {
  return stopId.startsWith("910G");
}
