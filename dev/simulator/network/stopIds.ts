import type { StopRecord, StopType } from "./types";

const NAPTAN_PREFIXES: Record<StopType, string> = {
  tube: "940GZZLU",
  dlr: "940GZZDL",
  tram: "940GZZCR",
  rail: "910G",
};

/** Yields abbreviations of `name`, most readable first: "Oxford Circus" starts with "OXC". */
function* generateCodes({ name, stopType, crsCode }: StopRecord): Generator<string> {
  const words = name.toUpperCase().match(/[A-Z]+/g) ?? [];
  const letters = words.join("");
  if (stopType === "rail") {
    yield `${letters.replace(/(?<=.)[AEIOU]/g, "").slice(0, 4)}${crsCode ?? "LL"}`;
    return;
  }
  for (const lastLetter of `${words[1] ?? ""}${letters.slice(2)}XYZ`) {
    yield `${letters.slice(0, 2)}${lastLetter}`;
  }
}

/** Creates an id in NaPTAN's format and adds it to `usedIds`. Most differ from the real ids. */
export function allocateNaptanId(record: StopRecord, usedIds: Set<string>): string {
  for (const code of generateCodes(record)) {
    const naptanId = `${NAPTAN_PREFIXES[record.stopType]}${code}`;
    if (!usedIds.has(naptanId)) {
      usedIds.add(naptanId);
      return naptanId;
    }
  }
  throw new Error(`No unused NaPTAN id for stop "${record.name}"`);
}
