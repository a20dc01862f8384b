import { startSimulator } from "../startSimulator";
import { NOW_MS, setUpSimulator } from "./support/fixtures";

const api = setUpSimulator();

const putOptions = (options) =>
  api.send("/_simulator/options", {
    method: "PUT",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(options),
  });

test("rejects if its port is in use", async () => {
  const port = Number(new URL(api.simulator.tflBaseUrl).port);
  await expect(startSimulator({ port })).rejects.toMatchObject({ code: "EADDRINUSE" });
});

test("rejects an empty TfL key", async () => {
  expect((await api.send("/Line/Mode/tube?app_key=")).status).toBe(429);
});

describe("the request log", () => {
  test("holds the provider, decoded path, query, key and time", async () => {
    await api.send("/Line/Mode/tube", { headers: { app_key: "tfl-key" } });
    await api.send("/search/2/search/sw1a%201aa.json?key=tomtom-key&limit=8");
    expect(api.simulator.getRequests()).toMatchObject([
      { provider: "tfl", path: "/Line/Mode/tube", apiKey: "tfl-key", timeMs: NOW_MS },
      {
        provider: "tomtom",
        path: "/search/2/search/sw1a 1aa.json",
        query: { limit: "8" },
        apiKey: "tomtom-key",
      },
    ]);
  });

  test("is served over HTTP, without control requests", async () => {
    await api.send("/Line/Mode/tube");
    await putOptions({});
    const { body } = await api.getJson("/_simulator/requests");
    expect(body).toMatchObject([{ path: "/Line/Mode/tube" }]);
  });

  test("can be cleared over HTTP", async () => {
    await api.send("/Line/Mode/tube");
    await api.send("/_simulator/requests", { method: "DELETE" });
    expect(api.simulator.getRequests()).toEqual([]);
  });
});

describe("PUT /_simulator/options", () => {
  test("applies faults", async () => {
    await putOptions({ faults: [{ kinds: ["status500"] }] });
    expect((await api.send("/Line/Mode/tube")).status).toBe(500);
  });

  test("names an invalid option", async () => {
    const response = await putOptions({ faults: [{ kinds: ["status500"], rate: 10 }] });
    expect(response.status).toBe(400);
    expect((await response.json()).message).toContain("faults[0].rate");
  });
});

test("serves the network map to any origin", async () => {
  const response = await api.send("/_simulator/map");
  const { lines, stations } = await response.json();
  const [waterloo, bank] = ["Waterloo", "Bank"].map((name) => {
    const { lat, lon } = stations.find((station) => station.name === name);
    return { lat, lon };
  });
  expect(response.headers.get("Access-Control-Allow-Origin")).toBe("*");
  expect(lines).toContainEqual({ id: "waterloo-city", mode: "tube", paths: [[waterloo, bank]] });
});
