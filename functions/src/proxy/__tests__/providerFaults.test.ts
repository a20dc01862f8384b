import { createRouteRequest, SIGNAL } from "../../__tests__/support/requestFixtures";
import { createProxyStarter, TEST_KEYS } from "../../__tests__/support/startProxy";

const startProxy = createProxyStarter();

describe.each(["transit", "drive"])("a %s route", (mode) => {
  const request = createRouteRequest({ mode });

  test.each([
    ["status429", "providerFailed"],
    ["status420", "providerFailed"],
    ["status500", "providerFailed"],
    ["htmlBody", "providerFailed"],
    ["stringBody", "providerFailed"],
    ["rejectedKey", "providerRejected"],
  ])("fails on %s with %s, and succeeds when repeated", async (kind, code) => {
    const { client, simulator } = await startProxy();
    simulator.configure({ faults: [{ kinds: [kind], count: 1 }] });
    await expect(client.fetchRoute(request, SIGNAL)).rejects.toMatchObject({ code });
    expect((await client.fetchRoute(request, SIGNAL)).status).toBe("ok");
  });

  test("passes on the provider's Retry-After", async () => {
    const { client, simulator } = await startProxy();
    simulator.configure({ faults: [{ kinds: ["status429"], retryAfterSeconds: 7 }] });
    await expect(client.fetchRoute(request, SIGNAL)).rejects.toMatchObject({ retryAfterMs: 7000 });
  });

  test("times out when the provider hangs", async () => {
    const { client, simulator } = await startProxy({ limits: { requestTimeoutMs: 100 } });
    simulator.configure({ faults: [{ kinds: ["hang"] }] });
    await expect(client.fetchRoute(request, SIGNAL)).rejects.toMatchObject({ code: "timeout" });
  });

  test("is noRoute when the provider finds none", async () => {
    const { client, simulator } = await startProxy();
    simulator.configure({ faults: [{ kinds: ["noJourney"] }] });
    expect((await client.fetchRoute(request, SIGNAL)).status).toBe("noRoute");
  });
});

test("logs and errors hold no coordinate, query or key", async () => {
  const { client, simulator, logEntries } = await startProxy();
  const origin = { lat: 51.54321, lon: -0.12345, stopId: null };
  const outcomes = [];
  for (const kinds of [[], ["status500"], ["rejectedKey"], ["stringBody"]]) {
    simulator.configure({ faults: kinds.map((kind) => ({ kinds: [kind] })) });
    const stepFree = kinds.length > 0;
    const calls = [
      client.fetchRoute(createRouteRequest({ origin, stepFree }), SIGNAL),
      client.fetchRoute(createRouteRequest({ origin, mode: "drive" }), SIGNAL),
      client.searchPlaces({ query: "Downing Street" }, SIGNAL),
    ];
    outcomes.push(...(await Promise.allSettled(calls)));
  }
  const messages = outcomes.map(({ reason }) => reason?.message);
  const privateValues = ["54321", "12345", "Downing", "127.0.0.1", ...Object.values(TEST_KEYS)];
  expect(logEntries.filter((entry) => "latencyMs" in entry && "status" in entry)).toHaveLength(12);
  expect(JSON.stringify([logEntries, messages])).not.toMatch(new RegExp(privateValues.join("|")));
});

test("an unexpected error is neither logged nor returned with its message", async () => {
  const readLines = () => Promise.reject(new TypeError("private text\nsecond private line"));
  const { client, logEntries } = await startProxy({ indexStorage: { readLines } });
  const origin = { lat: 51.5, lon: 0, stopId: "HUBSRA" };
  await expect(client.fetchRoute(createRouteRequest({ origin }), SIGNAL)).rejects.toMatchObject({
    code: "providerFailed",
    message: "Internal error",
  });
  expect(logEntries.at(-1)).toMatchObject({ level: "error", errorName: "TypeError" });
  expect(JSON.stringify(logEntries)).not.toMatch(/private (text|line)/);
});
