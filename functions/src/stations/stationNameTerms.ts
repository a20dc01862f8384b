/** Each group lists interchangeable words. The first is the canonical one. */
const SYNONYM_GROUPS = [
  ["st", "street", "saint"],
  ["road", "rd"],
  ["cross", "x"],
  ["court", "ct", "crt"],
  ["square", "sq"],
  ["park", "pk"],
  ["lane", "ln"],
  ["avenue", "ave"],
  ["gardens", "gdns"],
  ["great", "gt"],
  ["junction", "jn", "jct", "junc"],
  ["international", "intl"],
  ["terminal", "terminals"],
  ["2", "two"],
  ["3", "three"],
  ["4", "four"],
  ["5", "five"],
  ["7", "seven"],
  ["9", "nine"],
];
const SYNONYMS = new Map(SYNONYM_GROUPS.flatMap((group) => group.map((word) => [word, group])));

const IGNORED_WORDS = new Set(["and", "n", "the"]);

/** Splits text into lower-case words with no accents, apostrophes or punctuation. */
export function splitWords(text: string): string[] {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}'‘’ʼ`]/gu, "")
    .replace(/\bt([2-5])\b/g, "terminal $1")
    .replace(/\bcx\b/g, "charing cross")
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word && !IGNORED_WORDS.has(word));
}

export function listSynonyms(word: string): string[] {
  return SYNONYMS.get(word) ?? [word];
}

/** Gives the spellings of a name the same text: "King’s X" and "kings cross" are equal. */
export function formatCanonicalName(name: string): string {
  return splitWords(name)
    .map((word) => listSynonyms(word)[0])
    .join(" ");
}
