import { hashToInteger } from "../hash";
import { getNetwork } from "../network/getNetwork";
import type { Endpoint } from "../planner/types";
import { findAddressByPostcode } from "../tomtom/addresses";

const STATION_CENTRE_METERS = 20;
const FAILING_CENTRE_PERCENT = 8;
const FAILING_ACCESSIBLE_CENTRE_PERCENT = 27;
const KNOWN_FAILING_STATION_NAME = "Camden Town";

/** Accepts "lat,lon", a postcode, a NaPTAN id or an ICS code. TfL reads a hub id as free text. */
export function parseEndpoint(text: string): Endpoint | undefined {
  const [, lat, lon] = /^(-?\d+(?:\.\d+)?),(-?\d+(?:\.\d+)?)$/.exec(text) ?? [];
  if (lat && lon) return { lat: Number(lat), lon: Number(lon) };
  const station = text.startsWith("HUB") ? undefined : getNetwork().stationsById.get(text);
  return station ? { lat: station.lat, lon: station.lon, station } : findAddressByPostcode(text);
}

export function isStopIdFormat(text: string): boolean {
  return /^(9[14]0G[A-Z0-9]+|\d{7})$/.test(text);
}

/** Formats one side of a 300 response. */
export function formatDisambiguation(text: string) {
  if (parseEndpoint(text)) return { matchStatus: "identified" };
  const disambiguationOptions = getNetwork()
    .stations.filter(
      ({ id, name }) => id === text || name.toLowerCase().includes(text.toLowerCase()),
    )
    .map(({ id, icsCode, name, lat, lon }) => ({
      parameterValue: icsCode,
      place: { naptanId: id, icsCode, commonName: name, placeType: "StopPoint", lat, lon },
      matchQuality: 1000,
    }));
  const matchStatus = disambiguationOptions.length > 0 ? "list" : "notidentified";
  return { disambiguationOptions, matchStatus };
}

/** TfL finds no journey from the exact centre of some stations, though a point nearby works. */
export function isFailingOrigin(origin: Endpoint, hasAccessPreference: boolean): boolean {
  if (origin.station) return false;
  const percent = hasAccessPreference ? FAILING_ACCESSIBLE_CENTRE_PERCENT : FAILING_CENTRE_PERCENT;
  return getNetwork()
    .findNearbyStops(origin, STATION_CENTRE_METERS)
    .some(
      ({ station }) =>
        station.name === KNOWN_FAILING_STATION_NAME || hashToInteger(station.id, 100) < percent,
    );
}
