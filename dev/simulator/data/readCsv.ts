import { readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "csv-parse/sync";
import { z } from "zod";

/** Reads and validates a CSV file. A relative `filePath` is resolved against this directory. */
export function readCsv<Shape extends z.ZodRawShape>(filePath: string, columns: Shape) {
  const rows: unknown = parse(readFileSync(path.resolve(__dirname, filePath)), { columns: true });
  return z.array(z.object(columns)).parse(rows);
}

/** Reads two text columns of a CSV file as a map. */
export function readCsvMap(filePath: string, keyColumn: string, valueColumn: string) {
  const rows = readCsv(filePath, { [keyColumn]: z.string(), [valueColumn]: z.string() });
  return new Map(rows.map((row) => [row[keyColumn], row[valueColumn]]));
}
