import { setUpSimulator } from "./support/fixtures";

const api = setUpSimulator();
const TFL_PATH = "/Line/Mode/tube";
const TOMTOM_PATH = "/routing/1/calculateRoute/51.5,-0.2:51.5,0/json?key=test";

async function listStatuses(paths) {
  const statuses = [];
  for (const path of paths) {
    const response = await api.send(path);
    await response.text();
    statuses.push(response.status);
  }
  return statuses;
}

test.each([
  ["status429", TFL_PATH, 429, /Rate limit is exceeded/],
  ["status420", TFL_PATH, 420, /Rate limit is exceeded/],
  ["status500", TFL_PATH, 500, /internal server error/],
  ["htmlBody", TFL_PATH, 200, /^<!DOCTYPE html>/],
  ["stringBody", TFL_PATH, 200, /^"Service unavailable"$/],
  ["rejectedKey", TFL_PATH, 429, /^Invalid app_key is provided\.$/],
  ["noJourney", TFL_PATH, 404, /No journey found/],
  ["status420", TOMTOM_PATH, 429, /Rate limit is exceeded/],
  ["status500", TOMTOM_PATH, 500, /detailedError/],
  ["rejectedKey", TOMTOM_PATH, 403, /Developer Inactive/],
  ["noJourney", TOMTOM_PATH, 400, /NO_ROUTE_FOUND/],
])("%s on %s gives status %i", async (kind, path, expectedStatus, expectedBody) => {
  api.simulator.configure({ faults: [{ kinds: [kind] }] });
  const response = await api.send(path);
  expect(response.status).toBe(expectedStatus);
  expect(await response.text()).toMatch(expectedBody);
});

test("throttling carries Retry-After if it is set", async () => {
  api.simulator.configure({ faults: [{ kinds: ["status429"], retryAfterSeconds: 3 }] });
  expect((await api.send(TFL_PATH)).headers.get("Retry-After")).toBe("3");
});

test.each([
  ["a hanging request", { faults: [{ kinds: ["hang"] }] }],
  ["a request within its latency", { latencyMs: 600_000 }],
])("%s is still unanswered when a later one is answered", async (_, settings) => {
  api.simulator.configure(settings);
  const controller = new AbortController();
  const pendingResponse = api.send(TFL_PATH, { signal: controller.signal });
  while (api.simulator.getRequests().length === 0) await api.getJson("/_simulator/requests");

  api.simulator.configure({ faults: [], latencyMs: 0 });
  expect(await listStatuses([TFL_PATH])).toEqual([200]);
  controller.abort();
  await expect(pendingResponse).rejects.toMatchObject({ name: "AbortError" });
});

test.each([
  [{ provider: "tomtom" }, [200, 500, 200]],
  [{ pathPrefix: "/Line" }, [500, 200, 500]],
  [{ count: 2 }, [500, 500, 200]],
])("%j limits a fault", async (limit, expectedStatuses) => {
  api.simulator.configure({ faults: [{ kinds: ["status500"], ...limit }] });
  expect(await listStatuses([TFL_PATH, TOMTOM_PATH, TFL_PATH])).toEqual(expectedStatuses);
});

test("changing the latency does not restart a counted fault", async () => {
  api.simulator.configure({ faults: [{ kinds: ["status500"], count: 1 }] });
  await listStatuses([TFL_PATH]);
  api.simulator.configure({ latencyMs: 1 });
  expect(await listStatuses([TFL_PATH])).toEqual([200]);
});

describe("random faults", () => {
  function listSeededStatuses(seed) {
    api.simulator.configure({ seed, faults: [{ kinds: ["status429", "status500"], rate: 0.3 }] });
    return listStatuses(Array(100).fill(TFL_PATH));
  }

  test("fail about the given share of calls, with every given kind", async () => {
    const failures = (await listSeededStatuses(1)).filter((status) => status !== 200);
    expect(new Set(failures)).toEqual(new Set([429, 500]));
    expect(Math.abs(failures.length - 30)).toBeLessThan(12);
  });

  test("repeat for the same seed only", async () => {
    const statuses = await listSeededStatuses(1);
    expect(await listSeededStatuses(1)).toEqual(statuses);
    expect(await listSeededStatuses(2)).not.toEqual(statuses);
  });
});
