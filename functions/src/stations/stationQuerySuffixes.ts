import { formatCanonicalName, IGNORED_WORDS, splitWords } from "./stationNameTerms";

/** Words that people add after a station's name. */
const QUALIFIERS =
  "station stn stop tube underground overground dlr tram national rail railway train".split(" ");
/** One or more qualifiers or line names, as in " northern line station london". */
const QUALIFIER_SUFFIX = new RegExp(
  `(?: (?:${QUALIFIERS.join("|")}|\\w+ line))+(?: london)?(?: uk)?$`,
);

/**
 * Removes the trailing qualifiers of `query`, except those that complete one of `canonicalNames`:
 * "Bethnal Green Overground station" becomes "bethnal green overground".
 */
export function removeQualifiers(query: string, canonicalNames: ReadonlySet<string>): string {
  const words = splitWords(query);
  const bareText = words.join(" ").replace(QUALIFIER_SUFFIX, "");
  for (let text = words.join(" "); text !== bareText; text = text.replace(/ \S+$/, "")) {
    if (canonicalNames.has(formatCanonicalName(text))) return text;
  }
  return bareText;
}

/** Removes a partly typed last word that no name needs: "kings cross tu", "elephant an". */
export function removePartialWord(text: string): string {
  return text.replace(/ (\S+)$/, (suffix, word: string) => {
    const isPartial = [...QUALIFIERS, ...IGNORED_WORDS].some((whole) => whole.startsWith(word));
    // "Oxford St" is a street, not the start of "Oxford station".
    return isPartial && word !== "st" ? "" : suffix;
  });
}
