import { PROXY_ENDPOINTS } from "@evenway/core";
import { expectConsistentRoute } from "../../__tests__/support/expectConsistentRoute";
import { listRecordings, readRecording } from "../../__tests__/support/recordings";
import { createRouteRequest } from "../../__tests__/support/requestFixtures";
import { parseAddressResponse } from "../parseAddressResponse";
import { parseDrivingResponse } from "../parseDrivingResponse";

// The directory also holds API specifications, which have neither key.
const listFilesWith = (key) => listRecordings("road").filter((file) => key in readRecording(file));

test.each(listFilesWith("routes"))("%s is one leg of the travel time, rounded up", (file) => {
  const body = readRecording(file);
  const route = parseDrivingResponse(body, createRouteRequest({ mode: "drive" }));
  const minutes = Math.ceil(body.routes[0].summary.travelTimeInSeconds / 60);
  expect(route).toMatchObject({ minutes, walkMinutes: 0, legs: [{ mode: "drive", minutes }] });
  expectConsistentRoute(route);
});

test.each(listFilesWith("results"))("%s gives a valid address for each result", (file) => {
  const body = readRecording(file);
  const addresses = PROXY_ENDPOINTS.places.response.shape.addresses.parse(
    parseAddressResponse(body),
  );
  expect(addresses).toMatchObject(body.results.map(({ position }) => position));
});

test.each([
  ["geocode-address-london", "10 Downing Street", "London, SW1A", "address"],
  ["geocode-postcode-london", "SW1A 1AA", "Westminster", "address"],
  [
    "fuzzy-search-poi-san-jose",
    "Pizza My Heart",
    "117 East San Carlos Street, San Jose, 95112-3680",
    "pointOfInterest",
  ],
])("%s is named %s", (file, name, detail, kind) => {
  const [address] = parseAddressResponse(readRecording(`road/${file}.json`));
  expect(address).toMatchObject({ name, detail, kind });
});
