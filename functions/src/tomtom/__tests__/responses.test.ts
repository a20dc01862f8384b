import { createRouteRequest } from "../../__tests__/support/requestFixtures";
import { parseAddressResponse } from "../parseAddressResponse";
import { parseDrivingResponse } from "../parseDrivingResponse";
import { isNoRouteResponse, readSuccessBody } from "../tomtomErrors";

// Every body in this file is synthetic.
const position = { lat: 51.5, lon: -0.1 };
const FAILED_CALL = expect.objectContaining({ code: "providerFailed" });

test.each([
  ["departAt", "2027-06-15T11:00:00.000Z", "2027-06-15T11:11:00.000Z"],
  ["arriveBy", "2027-06-15T10:49:00.000Z", "2027-06-15T11:00:00.000Z"],
])("a drive of 601 seconds under %s lasts 11 minutes", (timing, departureTime, arrivalTime) => {
  const body = { routes: [{ summary: { travelTimeInSeconds: 601 } }] };
  const route = parseDrivingResponse(body, createRouteRequest({ mode: "drive", timing }));
  expect(route).toMatchObject({ minutes: 11, departureTime, arrivalTime });
});

test.each(["text", {}, { routes: [] }])("the route body %j is a failed call", (body) => {
  expect(() => parseDrivingResponse(body, createRouteRequest())).toThrow(FAILED_CALL);
});

test("a search body with no results list is a failed call", () => {
  expect(() => parseAddressResponse("text")).toThrow(FAILED_CALL);
});

test("a street with several postcodes shows its district", () => {
  const address = {
    streetName: "Upper Street",
    municipalitySubdivision: "Islington",
    postalCode: "N1 0",
    extendedPostalCode: "N1 0NY,N1 0PN",
  };
  expect(parseAddressResponse({ results: [{ position, address }] })).toEqual([
    { ...position, name: "Upper Street", detail: "Islington, N1", kind: "address" },
  ]);
});

test("unusable and repeated results are omitted", () => {
  const result = { position, poi: { name: "Tate Modern" } };
  const results = [{ poi: { name: "No position" } }, { position }, result, result];
  expect(parseAddressResponse({ results }).map(({ name }) => name)).toEqual(["Tate Modern"]);
});

test.each([
  [400, "NO_ROUTE_FOUND", true],
  [400, "MAP_MATCHING_FAILURE", true],
  [400, "BAD_INPUT", false],
  [429, "", false],
])("status %i with %j is noRoute: %s", (status, text, expected) => {
  expect(isNoRouteResponse({ status, text })).toBe(expected);
});

test.each([
  [400, "BAD_INPUT", "invalidRequest"],
  [401, "", "providerRejected"],
  [403, "InsufficientFunds", "providerRejected"],
  [403, "<h1>Developer Over Qps</h1>", "providerFailed"],
  [429, "", "providerFailed"],
  [503, "", "providerFailed"],
])("status %i with %j is %s", (status, text, code) => {
  expect(() => readSuccessBody({ status, text, retryAfterMs: null })).toThrow(
    expect.objectContaining({ code }),
  );
});
