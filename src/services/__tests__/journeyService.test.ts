import { PROXY_TIMEOUT_MS } from "@evenway/core";
import { createJourneyClient } from "../journeyService";

const client = createJourneyClient("http://127.0.0.1/proxy");

function stubFetch(response) {
  return jest.spyOn(globalThis, "fetch").mockResolvedValue(response);
}

const searchPlaces = (request = { query: "bank" }, signal = new AbortController().signal) =>
  client.searchPlaces(request, signal);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe("createJourneyClient", () => {
  const stalledResponse = {
    status: 200,
    headers: new Headers(),
    text: () => new Promise(() => {}),
  };

  it("times out when the body never arrives", async () => {
    stubFetch(stalledResponse);
    const outcome = searchPlaces().catch((error) => error);

    await jest.advanceTimersByTimeAsync(PROXY_TIMEOUT_MS);

    expect(await outcome).toMatchObject({ code: "timeout" });
  });

  it("rejects on abort when the body never arrives", async () => {
    stubFetch(stalledResponse);
    const controller = new AbortController();
    const call = searchPlaces(undefined, controller.signal);

    controller.abort();

    await expect(call).rejects.toThrow("aborted");
  });

  it("reads a text 429 from the platform as busy", async () => {
    stubFetch(new Response("Rate exceeded.", { status: 429, headers: { "Retry-After": "3" } }));

    await expect(searchPlaces()).rejects.toMatchObject({ code: "busy", retryAfterMs: 3000 });
  });

  it("reads a 200 with an HTML body as a failed call", async () => {
    stubFetch(new Response("<html>Sign in to Wi-Fi</html>"));

    await expect(searchPlaces()).rejects.toMatchObject({ code: "providerFailed" });
  });

  it("sends no field that the request schema omits", async () => {
    const fetchStub = stubFetch(Response.json({ stations: [], addresses: [], failedSource: null }));

    await searchPlaces({ query: "bank", label: "Host" });

    expect(fetchStub.mock.lastCall[1].body).toBe('{"query":"bank"}');
  });
});
