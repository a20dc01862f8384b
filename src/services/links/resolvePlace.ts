import {
  convertSavedPlace,
  LocationError,
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
  type Coordinates,
  type JourneyClient,
  type LocationErrorCode,
  type Place,
  type PlaceReference,
  type SavedPlaces,
} from "@evenway/core";
import type { LocationProvider } from "../../dependencies";
import { locateDevice } from "../locationService";
import { convertAddress, convertStation } from "../placeConversion";

const COORDINATE_DECIMALS = 4;

/** A place, or the reason why there is none. "notFound" covers a missing or unset place too. */
export type Resolution =
  | { place: Place; failure?: undefined }
  | { place: null; failure: "notFound" | "lookupFailed" | LocationErrorCode };

export interface ResolutionContext {
  journeyClient: Pick<JourneyClient, "searchPlaces">;
  location: LocationProvider;
  savedPlaces: SavedPlaces;
  signal: AbortSignal;
}

function convertCoordinates({ lat, lon }: Coordinates): Place {
  const name = `${lat.toFixed(COORDINATE_DECIMALS)}, ${lon.toFixed(COORDINATE_DECIMALS)}`;
  return { name, lat, lon, stopId: null, source: "search" };
}

/** Returns the first station, else the first address: the top row of Place Search for `query`. */
async function searchPlace(query: string, { journeyClient, signal }: ResolutionContext) {
  if (query.length < MIN_QUERY_LENGTH || query.length > MAX_QUERY_LENGTH) return null;
  const { stations, addresses, failedSource } = await journeyClient.searchPlaces({ query }, signal);
  if (stations[0]) return convertStation(stations[0]);
  // Without the station results, "Stratford" would silently become Stratford Road.
  return addresses[0] && failedSource !== "stations" ? convertAddress(addresses[0]) : null;
}

async function findPlace(reference: PlaceReference, context: ResolutionContext) {
  switch (reference.kind) {
    case "missing":
      return null;
    case "saved": {
      const savedPlace = context.savedPlaces[reference.id];
      return savedPlace && convertSavedPlace(savedPlace);
    }
    case "current":
      return locateDevice(context.location);
    case "coordinates":
      return convertCoordinates(reference.coordinates);
    case "text":
      return searchPlace(reference.text, context);
  }
}

async function resolvePlace(
  reference: PlaceReference,
  context: ResolutionContext,
): Promise<Resolution> {
  try {
    const place = await findPlace(reference, context);
    return place ? { place } : { place: null, failure: "notFound" };
  } catch (error) {
    return { place: null, failure: error instanceof LocationError ? error.code : "lookupFailed" };
  }
}

/**
 * Resolves `references` in parallel. No promise rejects. Equal references share one lookup, so the
 * location permission is requested once.
 */
export function resolvePlaces(
  references: PlaceReference[],
  context: ResolutionContext,
): Promise<Resolution>[] {
  const lookups = new Map<string, Promise<Resolution>>();
  return references.map((reference) => {
    const key = JSON.stringify(reference);
    const lookup = lookups.get(key) ?? resolvePlace(reference, context);
    lookups.set(key, lookup);
    return lookup;
  });
}
