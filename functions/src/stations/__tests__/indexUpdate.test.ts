import { setImmediate as waitForImmediate } from "node:timers/promises";
import { createRouteSequences } from "../../../../dev/simulator/tfl/routeSequences";
import {
  createMemoryIndexStorage,
  getSimulatorIndex,
  getSimulatorLines,
  getStation,
} from "../../__tests__/support/indexFixtures";
import { createCandidatesRequest, SIGNAL } from "../../__tests__/support/requestFixtures";
import { createMemoryLogger, createProxyStarter } from "../../__tests__/support/startProxy";
import { DEFAULT_PROXY_LIMITS } from "../../proxy/limits";
import { createTflClient } from "../../tfl/createTflClient";
import { buildStationIndex } from "../buildStationIndex";
import { createDirectoryLoader } from "../createDirectoryLoader";
import { decodeLines, encodeLines } from "../indexStorage";
import { updateStoredIndex } from "../updateStoredIndex";

const startProxy = createProxyStarter();
const limits = {
  ...DEFAULT_PROXY_LIMITS,
  tflCalls: { count: 15_000, windowMs: 1000 },
  indexRetryDelayMs: 1,
};
const CANDIDATES_REQUEST = createCandidatesRequest(getStation("Bank"));
const OUTDATED_LINES = getSimulatorLines().map((line) => ({ ...line, name: "Outdated" }));

/** Runs an update against the simulator, and returns its error, if any, and the stored lines. */
async function runUpdate(previousLines, fault) {
  const { simulator } = await startProxy();
  simulator.configure({ faults: [{ kinds: ["status500"], ...fault }] });
  const indexStorage = createMemoryIndexStorage(previousLines);
  const fetchTfl = createTflClient({ baseUrl: simulator.tflBaseUrl, key: "key" }, limits);
  const dependencies = { fetchTfl, indexStorage, limits, logger: createMemoryLogger() };
  const [{ reason }] = await Promise.allSettled([updateStoredIndex(dependencies)]);
  return { error: reason, lines: await indexStorage.readLines() };
}

describe("updateStoredIndex", () => {
  test("a transient failure is retried", async () => {
    const { lines } = await runUpdate(null, { pathPrefix: "/Line/central", count: 2 });
    expect(buildStationIndex(lines)).toEqual(getSimulatorIndex());
  });

  test("a line that fails keeps its previous data, and the others are replaced", async () => {
    const { lines } = await runUpdate(OUTDATED_LINES, { pathPrefix: "/Line/central" });
    expect(lines).toHaveLength(OUTDATED_LINES.length);
    expect(lines.filter(({ name }) => name === "Outdated")).toMatchObject([{ id: "central" }]);
  });

  test("a failed line list leaves the stored index", async () => {
    const { error, lines } = await runUpdate(OUTDATED_LINES, { pathPrefix: "/Line/Mode" });
    expect(error.code).toBe("providerFailed");
    expect(lines).toBe(OUTDATED_LINES);
  });

  test("a first build that lacks a TfL line is not stored", async () => {
    const { error, lines } = await runUpdate(null, { pathPrefix: "/Line/central" });
    expect([error.code, lines]).toEqual(["providerFailed", null]);
  });

  test("a first build that lacks a National Rail operator is stored", async () => {
    const { lines } = await runUpdate(null, { pathPrefix: "/Line/c2c" });
    expect(lines).toHaveLength(getSimulatorLines().length - 1);
  });

  test("an empty sequence and an unlisted mode keep their previous data", async () => {
    const sequence = createRouteSequences().find(({ lineId }) => lineId === "dlr");
    const fetchTfl = async (path) => ({
      isRefused: false,
      body: path.startsWith("/Line/Mode")
        ? [{ id: "dlr", modeName: "dlr" }]
        : { ...sequence, stopPointSequences: [] },
    });
    const indexStorage = createMemoryIndexStorage(OUTDATED_LINES);
    const logger = createMemoryLogger();
    const lines = await updateStoredIndex({ fetchTfl, indexStorage, limits, logger });
    expect(buildStationIndex(lines)).toEqual(buildStationIndex(OUTDATED_LINES));
  });
});

describe("the proxy's index", () => {
  test("concurrent requests build an absent index once", async () => {
    const indexStorage = createMemoryIndexStorage();
    const { client, simulator } = await startProxy({ limits, indexStorage });
    await Promise.all([1, 2, 3].map(() => client.listCandidates(CANDIDATES_REQUEST, SIGNAL)));
    expect(simulator.getRequests()).toHaveLength(getSimulatorLines().length + 1);
    expect(await indexStorage.readLines()).toHaveLength(getSimulatorLines().length);
  });

  test("a failed first build is repeated by the next request", async () => {
    const indexStorage = createMemoryIndexStorage();
    const { client, simulator } = await startProxy({ limits, indexStorage });
    simulator.configure({ faults: [{ kinds: ["rejectedKey"], count: 1 }] });
    await expect(client.listCandidates(CANDIDATES_REQUEST, SIGNAL)).rejects.toMatchObject({
      code: "providerRejected",
    });
    expect(await client.listCandidates(CANDIDATES_REQUEST, SIGNAL)).not.toEqual([]);
  });

  function createLoader(readLines) {
    const clock = { timeMs: 0 };
    const dependencies = { indexStorage: { readLines }, limits, logger: createMemoryLogger() };
    return { clock, getDirectory: createDirectoryLoader(dependencies, () => clock.timeMs) };
  }

  test("storage is read again only after an hour", async () => {
    const readLines = jest.fn().mockResolvedValue(getSimulatorLines());
    const { clock, getDirectory } = createLoader(readLines);
    const readCounts = [];
    for (const timeMs of [0, 3_599_999, 3_600_000]) {
      clock.timeMs = timeMs;
      await getDirectory();
      readCounts.push(readLines.mock.calls.length);
    }
    expect(readCounts).toEqual([1, 1, 2]);
  });

  test("a failed reload keeps the index in memory", async () => {
    const readLines = jest.fn().mockRejectedValue(new Error("Unavailable"));
    const { clock, getDirectory } = createLoader(readLines.mockResolvedValueOnce(OUTDATED_LINES));
    const directory = await getDirectory();
    clock.timeMs = limits.indexCacheTtlMs;
    expect(await getDirectory()).toBe(directory);
  });

  test("a pending reload does not delay requests", async () => {
    const readLines = jest.fn().mockReturnValue(new Promise(jest.fn()));
    const { clock, getDirectory } = createLoader(readLines.mockResolvedValueOnce(OUTDATED_LINES));
    const directory = await getDirectory();
    clock.timeMs = limits.indexCacheTtlMs;
    const result = await Promise.race([getDirectory(), waitForImmediate("pending")]);
    expect(result === directory).toBe(true);
  });

  test("a completed reload replaces the index in memory", async () => {
    const readLines = jest.fn().mockResolvedValue(getSimulatorLines());
    const { clock, getDirectory } = createLoader(readLines.mockResolvedValueOnce(OUTDATED_LINES));
    await getDirectory();
    clock.timeMs = limits.indexCacheTtlMs;
    await getDirectory();
    await waitForImmediate();
    expect((await getDirectory()).linesById.get("victoria").name).toBe("Victoria");
  });
});

describe("the stored encoding", () => {
  test("round-trips", () => {
    expect(decodeLines(encodeLines(getSimulatorLines()))).toEqual(getSimulatorLines());
  });

  test("takes under a tenth of a Firestore document", () => {
    expect(encodeLines(getSimulatorLines()).length).toBeLessThan(1024 * 102);
  });

  test.each([
    ["a missing field", undefined],
    ["bytes that are not gzip", Buffer.from("text")],
    ["another schema", encodeLines([{ id: 1 }])],
  ])("%s counts as no index", (_, value) => {
    expect(decodeLines(value)).toBeNull();
  });
});
