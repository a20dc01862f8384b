const STOP_TYPE_SUFFIX =
  /[\s-]+(?:(?:Underground|Overground|DLR|(?:ELL )?Rail(?:way)?) (?:Station|Stn)|Underground|Tram Stop)$/i;
const LONDON_QUALIFIER = /\s*\(London\)/;

/**
 * Removes the stop type and "(London)" from a TfL stop name. Other qualifiers stay, because they
 * distinguish stations: "Edgware Road (Bakerloo)".
 */
export function cleanStopName(name: string): string {
  const collapsedName = name.replace(/\s+/g, " ").trim();
  return collapsedName.replace(STOP_TYPE_SUFFIX, "").replace(LONDON_QUALIFIER, "");
}

/** Also removes a plain "Station", which in the name of a bus stop carries meaning. */
export function cleanStationName(name: string): string {
  return cleanStopName(name).replace(/(?<!Power) Station$/, "");
}
