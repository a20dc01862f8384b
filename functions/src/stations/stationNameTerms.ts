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
  ["broadway", "bway", "bdwy", "bdy"],
  ["gardens", "garden", "gdns", "gdn"],
  ["green", "grn"],
  ["north", "nth"],
  ["south", "sth"],
  ["great", "gt"],
  ["junction", "jn", "jnc", "jct", "junc"],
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

/** Single words that stand for several, or for a different one. */
const EXPANSIONS = new Map([
  ["cx", "charing cross"],
  ["kx", "kings cross"],
  ["kgx", "kings cross"],
  ["tcr", "tottenham court road"],
  ["lhr", "heathrow"],
  ["lgw", "gatwick"],
  ["mainline", "main line"],
]);

export const IGNORED_WORDS = ["and", "the"];

/** Splits text into lower-case words with no accents, apostrophes or punctuation. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize("NFKD")
      .toLowerCase()
      .replace(/[\p{M}'‘’ʼ`]/gu, "")
      .replace(/\bt([2-5])\b/g, "terminal $1")
      // Between two words "n" means "and". At either end it abbreviates "north".
      .replace(/(?<=\w\s+)n(?=\s+\w)/g, "and")
      .split(/[^\p{L}\p{N}]+/u)
      .flatMap((word) => EXPANSIONS.get(word)?.split(" ") ?? word)
      .filter((word) => word && !IGNORED_WORDS.includes(word))
  );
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
