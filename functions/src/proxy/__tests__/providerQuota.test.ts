import { DAY_MS, MINUTE_MS } from "@evenway/core";
import {
  createDistinctRouteRequest,
  createRouteRequest,
  SIGNAL,
} from "../../__tests__/support/requestFixtures";
import { createProxyStarter } from "../../__tests__/support/startProxy";

const startProxy = createProxyStarter();

test.each([
  ["tflCalls", "transit"],
  ["tomtomCallsPerApi", "drive"],
])("a call that would wait too long for %s is busy", async (limitName, mode) => {
  const limits = { [limitName]: { count: 1, windowMs: MINUTE_MS } };
  const { client, simulator } = await startProxy({ limits });
  await client.fetchRoute(createDistinctRouteRequest(0, { mode }), SIGNAL);
  await expect(
    client.fetchRoute(createDistinctRouteRequest(1, { mode }), SIGNAL),
  ).rejects.toMatchObject({ code: "busy", retryAfterMs: 55_000 });
  expect(simulator.getRequests()).toHaveLength(1);
});

test("TomTom's daily cap ends routing but not address search", async () => {
  const limits = { tomtomDailyRoutes: { count: 1, windowMs: DAY_MS } };
  const { client } = await startProxy({ limits });
  const request = createRouteRequest({ mode: "drive" });
  await client.fetchRoute(request, SIGNAL);
  await expect(client.fetchRoute(request, SIGNAL)).rejects.toMatchObject({
    code: "providerRejected",
  });
  expect((await client.searchPlaces({ query: "tate" }, SIGNAL)).failedSource).toBeNull();
});

test.each([
  ["transit", 1],
  ["drive", 3],
])("three identical %s requests make %i provider calls", async (mode, expectedCallCount) => {
  const { client, simulator } = await startProxy();
  const fetchRoute = () => client.fetchRoute(createRouteRequest({ mode }), SIGNAL);
  await Promise.all([fetchRoute(), fetchRoute()]);
  await fetchRoute();
  expect(simulator.getRequests()).toHaveLength(expectedCallCount);
});

test("a client that disconnects leaves the provider queue", async () => {
  // The queue admits one waiting call, so another is busy until that one leaves.
  const limits = { tflCalls: { count: 1, windowMs: DAY_MS }, maxQueueWaitMs: DAY_MS };
  const { client, logEntries } = await startProxy({ limits });
  await client.fetchRoute(createDistinctRouteRequest(0), SIGNAL);

  /** Sends two calls and returns, once one is refused, the function that aborts the other. */
  async function fillQueue(index) {
    const controller = new AbortController();
    const calls = [index, index + 1].map((callIndex) =>
      client.fetchRoute(createDistinctRouteRequest(callIndex), controller.signal),
    );
    await expect(Promise.race(calls)).rejects.toMatchObject({ code: "busy" });
    return async () => {
      controller.abort();
      await Promise.allSettled(calls);
      // A round trip, after which the server has seen the closed connection.
      await client.searchPlaces({ query: "bank" }, SIGNAL);
    };
  }

  for (const index of [1, 3]) {
    const abortWaitingCall = await fillQueue(index);
    await abortWaitingCall();
  }
  expect(logEntries.filter(({ code }) => code === "busy")).toHaveLength(2);
});
