import { gunzipSync, gzipSync } from "node:zlib";
import type { Firestore } from "firebase-admin/firestore";
import { z } from "zod";
import { parsedLineSchema, type ParsedLine } from "../tfl/parseRouteSequence";

/** Stores the index line by line, so that a refresh can keep the previous data of one line. */
export interface IndexStorage {
  /** Resolves with null if no readable index is stored. */
  readLines(): Promise<ParsedLine[] | null>;
  writeLines(lines: ParsedLine[]): Promise<void>;
}

/** Security rules deny clients this path. */
const DOCUMENT_PATH = "server/stationIndex";

/** Compressed bytes avoid Firestore's limits on size, nested arrays and index entries. */
export function encodeLines(lines: ParsedLine[]): Buffer {
  return gzipSync(JSON.stringify(lines));
}

export function decodeLines(value: unknown): ParsedLine[] | null {
  if (!Buffer.isBuffer(value)) return null;
  try {
    return z.array(parsedLineSchema).parse(JSON.parse(gunzipSync(value).toString()));
  } catch {
    return null;
  }
}

export function createFirestoreIndexStorage(firestore: Firestore): IndexStorage {
  const document = firestore.doc(DOCUMENT_PATH);
  return {
    async readLines() {
      return decodeLines((await document.get()).get("gzippedLines"));
    },
    async writeLines(lines) {
      await document.set({ gzippedLines: encodeLines(lines) });
    },
  };
}
