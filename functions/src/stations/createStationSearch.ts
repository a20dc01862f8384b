import type { Station } from "@evenway/core";
import MiniSearch, { type SearchOptions } from "minisearch";
import type { IndexedStation } from "./stationIndex";
import { formatCanonicalName, listSynonyms, splitWords } from "./stationNameTerms";

const MAX_RESULT_COUNT = 8;
/** Words that people add after a name, including a partly typed "station". */
const STATION_SUFFIX =
  /(?: (?:station|statio|stati|stat|sta|stn|stop|tube|underground|overground|dlr|tram|rail|railway|train))+(?: london)?$/;
const CITY_AFFIX = /^london | london$/;

/** A short first word gets no edit, because one edit turns "Pond Street" into "Bond Street". */
function getMaxEditDistance(word: string, wordIndex: number): number | false {
  if (word.length < (wordIndex === 0 ? 5 : 4) || /\d/.test(word)) return false;
  return word.length < 9 ? 1 : 2;
}

const PREFIX_OPTIONS: SearchOptions = { prefix: (_, index, words) => index === words.length - 1 };
const FUZZY_OPTIONS: SearchOptions = { ...PREFIX_OPTIONS, fuzzy: getMaxEditDistance };

interface NameEntry {
  id: number;
  name: string;
  canonicalName: string;
  station: IndexedStation;
}

const EXACT_TIER = 0;
const PREFIX_TIER = 1;
const OTHER_TIER = 2;

function getMatchTier({ canonicalName }: NameEntry, canonicalText: string): number {
  if (canonicalName === canonicalText) return EXACT_TIER;
  return canonicalName.startsWith(canonicalText) ? PREFIX_TIER : OTHER_TIER;
}

function rankStations(matches: { station: IndexedStation; tier: number }[]): Station[] {
  const rankedMatches = matches.sort(
    (first, second) =>
      first.tier - second.tier ||
      second.station.lines.length - first.station.lines.length ||
      first.station.name.length - second.station.name.length,
  );
  return [...new Set(rankedMatches.map(({ station }) => station))]
    .slice(0, MAX_RESULT_COUNT)
    .map(({ stopId, name, lat, lon, kind, lines }) => ({ stopId, name, lat, lon, kind, lines }));
}

/**
 * Creates the search over station names. Every word of a query must match a word of one name, so
 * an address or a postcode finds no station.
 */
export function createStationSearch(stations: IndexedStation[]): (query: string) => Station[] {
  const entries: NameEntry[] = stations
    .flatMap((station) =>
      [...new Set([station.name, ...station.aliases])].map((name) => ({ name, station })),
    )
    .map((entry, id) => ({ ...entry, id, canonicalName: formatCanonicalName(entry.name) }));
  const index = new MiniSearch<NameEntry>({
    fields: ["name"],
    // The joined words match a name that is typed without its spaces.
    tokenize: (name) => [...splitWords(name), splitWords(name).join("")],
    processTerm: listSynonyms,
    searchOptions: { combineWith: "AND", tokenize: splitWords, processTerm: (word) => word },
  });
  index.addAll(entries);
  const canonicalNames = new Set(entries.map(({ canonicalName }) => canonicalName));

  function findStations(text: string, options: SearchOptions, maxTier = OTHER_TIER): Station[] {
    const canonicalText = formatCanonicalName(text);
    const matches = index
      .search(text, options)
      .flatMap(({ id }) => entries[Number(id)] ?? [])
      .map((entry) => ({ station: entry.station, tier: getMatchTier(entry, canonicalText) }));
    return rankStations(matches.filter(({ tier }) => tier <= maxTier));
  }

  return (query) => {
    // A suffix can be part of the name: "Bethnal Green (Overground)".
    const isWholeName = canonicalNames.has(formatCanonicalName(query));
    const fullText = splitWords(query).join(" ");
    const text = isWholeName ? fullText : fullText.replace(STATION_SUFFIX, "");
    // From the strictest interpretation to the most tolerant. The first with a match decides.
    const interpretations = [
      findStations(text, PREFIX_OPTIONS),
      findStations(text.replaceAll(" ", ""), {}),
      findStations(text.replace(CITY_AFFIX, ""), {}, PREFIX_TIER),
      findStations(text, FUZZY_OPTIONS),
    ];
    return interpretations.find((matches) => matches.length > 0) ?? [];
  };
}
