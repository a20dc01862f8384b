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
