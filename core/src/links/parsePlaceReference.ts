import { coordinatesSchema, type Coordinates, type SavedPlaceId } from "../model";

/** A place as a link names it, before any lookup. */
export type PlaceReference =
  | { kind: "missing" }
  | { kind: "saved"; id: SavedPlaceId }
  | { kind: "current" }
  | { kind: "coordinates"; coordinates: Coordinates }
  | { kind: "text"; text: string };

/** Dictation adds quotation marks and sentence punctuation. */
const OUTER_PUNCTUATION = /^[\s"“”]+|[\s"“”.,!?…]+$/g;
const COORDINATES_PATTERN = /^([+-]?\d+(?:\.\d+)?) ?, ?([+-]?\d+(?:\.\d+)?)$/;
const KEYWORD_PREFIX = /^(?:(?:at|from|to) )?(?:(?:my|the) )?/;

const KEYWORDS: [RegExp, PlaceReference][] = [
  [/^(?:home|house)(?: address)?$/, { kind: "saved", id: "home" }],
  [/^(?:work|workplace|office)(?: address)?$/, { kind: "saved", id: "work" }],
  [/^(?:current|(?:current )?(?:location|position)|here|me|where i am)$/, { kind: "current" }],
];

function parseCoordinates(text: string): Coordinates | undefined {
  const [, lat, lon] = COORDINATES_PATTERN.exec(text) ?? [];
  return coordinatesSchema.safeParse({ lat: Number(lat), lon: Number(lon) }).data;
}

/** Interprets typed or dictated text. A keyword must be the whole value: "Homerton" is text. */
export function parsePlaceReference(value = ""): PlaceReference {
  const text = value.replace(/\s+/g, " ").replace(OUTER_PUNCTUATION, "");
  if (!text) return { kind: "missing" };

  const coordinates = parseCoordinates(text);
  if (coordinates) return { kind: "coordinates", coordinates };

  const keyword = text.toLowerCase().replace(KEYWORD_PREFIX, "");
  return KEYWORDS.find(([pattern]) => pattern.test(keyword))?.[1] ?? { kind: "text", text };
}
