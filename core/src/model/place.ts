import { z } from "zod";

export const MAX_PLACE_NAME_LENGTH = 200;

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** A TfL hub id or NaPTAN id. */
export const stopIdSchema = z.string().regex(/^[A-Za-z0-9]{1,32}$/);

const namedPointSchema = coordinatesSchema.extend({
  name: z.string().min(1).max(MAX_PLACE_NAME_LENGTH),
  stopId: stopIdSchema.nullable(),
});

export const savedPlaceIdSchema = z.enum(["home", "work"]);
export type SavedPlaceId = z.infer<typeof savedPlaceIdSchema>;

export const savedPlaceSchema = namedPointSchema.extend({
  id: savedPlaceIdSchema,
  label: z.string().min(1).max(20),
  /** Fixed width, so that security rules can compare two values as strings. */
  updatedAt: z.iso.datetime({ precision: 3 }),
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
export type SavedPlaces = Record<SavedPlaceId, SavedPlace | null>;

export const placeSchema = namedPointSchema.extend({
  source: z.enum(["search", "current", "saved"]),
  /** Present when `source` is "saved". */
  savedPlaceId: savedPlaceIdSchema.optional(),
  /** Present when `source` is "current" and the device reported an accuracy. */
  accuracyMeters: z.number().nonnegative().optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const SAVED_PLACE_LABELS: Record<SavedPlaceId, string> = { home: "Home", work: "Work" };

export function convertSavedPlace({ id, name, lat, lon, stopId }: SavedPlace): Place {
  return { name, lat, lon, stopId, source: "saved", savedPlaceId: id };
}

/** Returns "Home" or "Work" for a saved place, and the name of any other place. */
export function getPlaceLabel(place: Place): string {
  return place.savedPlaceId ? SAVED_PLACE_LABELS[place.savedPlaceId] : place.name;
}

/** Returns the present value of a saved `place`. If it was cleared, it becomes a plain place. */
export function refreshSavedPlace(place: Place, savedPlaces: SavedPlaces): Place {
  const { savedPlaceId, ...plainPlace } = place;
  if (!savedPlaceId) return place;
  const savedPlace = savedPlaces[savedPlaceId];
  return savedPlace ? convertSavedPlace(savedPlace) : { ...plainPlace, source: "search" };
}
