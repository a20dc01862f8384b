import { MINUTE_MS } from "@evenway/core";
import {
  createArrivalsRequest,
  createCandidatesRequest,
  createRouteRequest,
  SIGNAL,
} from "../../__tests__/support/requestFixtures";
import { createProxyStarter } from "../../__tests__/support/startProxy";

const startProxy = createProxyStarter();
const DELHI = { lat: 28.61, lon: 77.21, stopId: null };

function postBody(url, body, headers = {}) {
  return fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: typeof body === "string" ? body : JSON.stringify(body),
  });
}

test.each([
  ["a body over 8 KB", "/places", { query: "ab", extra: "x".repeat(8192) }, 413, "payloadTooLarge"],
  ["a query of 101 characters", "/places", { query: "x".repeat(101) }, 400, "invalidRequest"],
  ["malformed JSON", "/places", "{", 400, "invalidRequest"],
  ["a missing field", "/route", {}, 400, "invalidRequest"],
  ["an unknown path", "/plans", {}, 400, "invalidRequest"],
  [
    "a stop id with a slash",
    "/arrivals",
    createArrivalsRequest({ stopId: "a/b", lineId: "73", mode: "bus" }),
    400,
    "invalidRequest",
  ],
  ["a distant origin", "/route", createRouteRequest({ origin: DELHI }), 422, "outsideServiceArea"],
  ["a distant centroid", "/candidates", createCandidatesRequest(DELHI), 422, "outsideServiceArea"],
])("%s is refused with no provider call", async (_, path, body, status, code) => {
  const { url, simulator } = await startProxy();
  const response = await postBody(url + path, body);
  expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
  expect(simulator.getRequests()).toEqual([]);
});

test("a GET request is refused", async () => {
  const { url } = await startProxy();
  expect((await fetch(`${url}/places?query=bank`)).status).toBe(400);
});

test.each([
  ["clientRoutes", "fetchRoute", createRouteRequest()],
  ["clientPlaceSearches", "searchPlaces", { query: "bank" }],
  [
    "clientArrivals",
    "fetchArrivals",
    createArrivalsRequest({ stopId: "HUBSRA", lineId: "central" }),
  ],
])("a call over %s is busy, with a delay", async (limitName, methodName, request) => {
  const limits = { [limitName]: { count: 1, windowMs: MINUTE_MS } };
  const { client } = await startProxy({ limits });
  await client[methodName](request, SIGNAL);
  await expect(client[methodName](request, SIGNAL)).rejects.toMatchObject({
    code: "busy",
    retryAfterMs: expect.any(Number),
  });
});

test("only the last X-Forwarded-For entry identifies the client", async () => {
  const { url } = await startProxy({ limits: { clientRoutes: { count: 1, windowMs: MINUTE_MS } } });
  const statuses = [];
  for (const header of ["192.0.2.1", "192.0.2.9, 192.0.2.1", "192.0.2.1, 192.0.2.2"]) {
    const headers = { "X-Forwarded-For": header };
    statuses.push((await postBody(`${url}/route`, createRouteRequest(), headers)).status);
  }
  expect(statuses).toEqual([200, 429, 200]);
});

test("a browser may send JSON from another origin", async () => {
  const { url } = await startProxy();
  const { headers } = await fetch(`${url}/route`, {
    method: "OPTIONS",
    headers: { Origin: "http://localhost:8081", "Access-Control-Request-Headers": "content-type" },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    "access-control-allow-origin": "*",
    "access-control-allow-methods": "POST",
    "access-control-allow-headers": "content-type",
  });
});

test("a browser may read Retry-After from an error", async () => {
  const { url } = await startProxy();
  const { headers } = await postBody(`${url}/route`, {});
  expect(headers.get("Access-Control-Expose-Headers")).toBe("Retry-After");
});
