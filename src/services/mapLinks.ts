import {
  formatLondonDateTime,
  getLondonOffsetMs,
  HOUR_MS,
  type Coordinates,
  type TravelMode,
} from "@evenway/core";

export type NamedPoint = Coordinates & { name: string };

export interface DirectionsRequest {
  origin: Coordinates;
  destination: NamedPoint;
  mode: TravelMode;
  /** Null to leave now. */
  arrivalMs: number | null;
}

const APPLE_MAPS_URL = "https://maps.apple.com/";
const GOOGLE_DIRECTIONS_URL = "https://www.google.com/maps/dir/";

/** Also encodes the punctuation at which chat apps end a link, as in "King's Cross". */
function encodeText(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function formatCoordinates({ lat, lon }: Coordinates): string {
  // Six decimals are exact to 11 cm, and avoid exponent notation near the Greenwich meridian.
  return [lat, lon].map((degrees) => Number(degrees.toFixed(6))).join(",");
}

/** "2027-06-01T18:00:00+01:00" */
function formatOffsetTime(timeMs: number): string {
  return `${formatLondonDateTime(timeMs)}+0${getLondonOffsetMs(timeMs) / HOUR_MS}:00`;
}

/** The share link: a pin with the coordinates and name of `point`, and nothing else. */
export function createPlaceLink(point: NamedPoint): string {
  return `${APPLE_MAPS_URL}?ll=${formatCoordinates(point)}&q=${encodeText(point.name)}`;
}

export function createGooglePlaceLink(point: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${formatCoordinates(point)}`;
}

/** Has no origin or mode, so it routes from wherever it is opened. */
export function createOpenDirectionsLink(destination: Coordinates): string {
  return `${GOOGLE_DIRECTIONS_URL}?api=1&destination=${formatCoordinates(destination)}`;
}

export function createAppleDirectionsLink(request: DirectionsRequest): string {
  const origin = formatCoordinates(request.origin);
  const destination = formatCoordinates(request.destination);
  const mode = request.mode === "drive" ? "d" : "r";
  return `${APPLE_MAPS_URL}?saddr=${origin}&daddr=${destination}&dirflg=${mode}`;
}

export function createGoogleDirectionsLink(request: DirectionsRequest): string {
  const origin = formatCoordinates(request.origin);
  const mode = request.mode === "drive" ? "driving" : "transit";
  return `${createOpenDirectionsLink(request.destination)}&origin=${origin}&travelmode=${mode}`;
}

export function createCitymapperLink({
  origin,
  destination,
  arrivalMs,
}: DirectionsRequest): string {
  const parameters = [
    `startcoord=${formatCoordinates(origin)}`,
    `endcoord=${formatCoordinates(destination)}`,
    `endname=${encodeText(destination.name)}`,
    ...(arrivalMs === null ? [] : [`arrival_time=${encodeText(formatOffsetTime(arrivalMs))}`]),
  ];
  return `https://citymapper.com/directions?${parameters.join("&")}`;
}

export function createHereLink({ origin, destination, mode }: DirectionsRequest): string {
  const end = `${formatCoordinates(destination)},${encodeText(destination.name)}`;
  const modeCode = mode === "drive" ? "d" : "pt";
  return `https://share.here.com/r/${formatCoordinates(origin)}/${end}?m=${modeCode}`;
}
