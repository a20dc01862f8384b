import type { Station } from "@evenway/core";
import MiniSearch, { type SearchOptions } from "minisearch";
import type { IndexedStation } from "./stationIndex";
import { formatCanonicalName, listSynonyms, splitWords } from "./stationNameTerms";
import { removePartialWord, removeQualifiers } from "./stationQuerySuffixes";

const MAX_RESULT_COUNT = 8;
const CITY_AFFIX = /^london | london(?: uk)?$/;

/**
 * A short first word gets no edit, because one edit turns "Pond Street" into "Bond Street". A
 * single word gets fewer, because two edits turn "Brighton" into "Brixton".
 */
function getMaxEditDistance(word: string, wordIndex: number, words: string[]): number | false {
  if (word.length < (wordIndex === 0 ? 5 : 4) || /\d/.test(word)) return false;
  return word.length < (words.length === 1 ? 9 : 8) ? 1 : 2;
}

const PREFIX_OPTIONS: SearchOptions = { prefix: (_, index, words) => index === words.length - 1 };

interface NameEntry {
  id: number;
  name: string;
  canonicalName: string;
  station: IndexedStation;
}

const EXACT_NAME_TIER = 0;
const EXACT_ALIAS_TIER = 1;
const PREFIX_TIER = 2;
const OTHER_TIER = 3;

function getMatchTier({ name, canonicalName, station }: NameEntry, canonicalText: string): number {
  if (canonicalName === canonicalText) {
    return name === station.name ? EXACT_NAME_TIER : EXACT_ALIAS_TIER;
  }
  return canonicalName.startsWith(canonicalText) ? PREFIX_TIER : OTHER_TIER;
}

/** True if each word begins the word at its position in the name: "tott ct rd", "s kensington". */
function isAbbreviation(words: string[], { canonicalName }: NameEntry): boolean {
  const nameWords = canonicalName.split(" ");
  return words.every((word, index) =>
    listSynonyms(nameWords[index] ?? "").some((spelling) => spelling.startsWith(word)),
  );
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
  const knownWords = new Set(entries.flatMap(({ name }) => splitWords(name)));
  const fuzzyOptions: SearchOptions = {
    ...PREFIX_OPTIONS,
    // A word of any name is not a typing error: "Greenwich Park" is not "Greenwich Sark".
    fuzzy: (word, ...rest) => !knownWords.has(word) && getMaxEditDistance(word, ...rest),
  };

  function findStations(text: string, options: SearchOptions, maxTier = OTHER_TIER): Station[] {
    const canonicalText = formatCanonicalName(text);
    const matches = index
      .search(text, options)
      .flatMap(({ id }) => entries[Number(id)] ?? [])
      .map((entry) => ({ station: entry.station, tier: getMatchTier(entry, canonicalText) }));
    return rankStations(matches.filter(({ tier }) => tier <= maxTier));
  }

  function findAbbreviatedStations(text: string): Station[] {
    const matches = text ? entries.filter((entry) => isAbbreviation(text.split(" "), entry)) : [];
    return rankStations(matches.map(({ station }) => ({ station, tier: PREFIX_TIER })));
  }

  return (query) => {
    const text = removeQualifiers(query, canonicalNames);
    // From the strictest interpretation to the most tolerant. The first with a match decides.
    const interpretations = [
      () => findStations(text, PREFIX_OPTIONS),
      () => findStations(text.replaceAll(" ", ""), {}),
      () => findStations(text.replace(CITY_AFFIX, ""), {}, PREFIX_TIER),
      () => findAbbreviatedStations(text),
      () =>
        findStations(removeQualifiers(removePartialWord(text), canonicalNames), {}, PREFIX_TIER),
      () => findStations(text, fuzzyOptions),
    ];
    for (const findMatches of interpretations) {
      const matches = findMatches();
      if (matches.length > 0) return matches;
    }
    return [];
  };
}
