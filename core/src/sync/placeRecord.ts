import { z } from "zod";
import { savedPlaceSchema, type SavedPlace, type SavedPlaceId } from "../model";

/** Records that a saved place was cleared, so that an older write cannot restore it. */
export const tombstoneSchema = savedPlaceSchema.pick({ id: true, updatedAt: true }).strict();

export const placeRecordSchema = z.union([savedPlaceSchema, tombstoneSchema]);
/** One version of a saved place: its value, or a tombstone. */
export type PlaceRecord = z.infer<typeof placeRecordSchema>;

export function isSavedPlace(record: PlaceRecord): record is SavedPlace {
  return "name" in record;
}

/** Returns the record of `id` that has the greatest `updatedAt`. */
export function findLatestRecord(records: PlaceRecord[], id: SavedPlaceId): PlaceRecord | null {
  return records
    .filter((record) => record.id === id)
    .reduce<PlaceRecord | null>(
      (latest, record) => (latest && latest.updatedAt >= record.updatedAt ? latest : record),
      null,
    );
}
