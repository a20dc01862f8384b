import { once } from "node:events";
import { startSimulator } from "../../../../dev/simulator/startSimulator";
import { createJourneyClient } from "../../../../src/services/journeyService";
import { createProxyHandler } from "../../proxy/createProxyHandler";
import { DEFAULT_PROXY_LIMITS, type ProxyLimits } from "../../proxy/limits";
import type { IndexStorage } from "../../stations/indexStorage";
import { createMemoryIndexStorage, getSimulatorLines } from "./indexFixtures";

export const TEST_KEYS = { tfl: "tfl-test-key", tomtom: "tomtom-test-key" };

/** Tuesday 15 June 2027, 12:00 in London. */
export const DEFAULT_NOW_MS = Date.parse("2027-06-15T12:00:00+01:00");

interface ProxyOptions {
  /** Values that replace the production limits. */
  limits?: Partial<ProxyLimits>;
  /** The clock of both the proxy and the simulator. By default it is fixed at `DEFAULT_NOW_MS`. */
  now?: () => number;
  /** By default it already holds the simulator's network. */
  indexStorage?: IndexStorage;
  keys?: typeof TEST_KEYS;
}

export function createMemoryLogger() {
  const entries = [];
  const createMethod = (level) => (message, fields) => entries.push({ level, message, ...fields });
  const [info, warn, error] = ["info", "warn", "error"].map(createMethod);
  return { entries, info, warn, error };
}

/** Starts the proxy handler and a provider simulator on loopback, with no Firebase. */
export async function startProxy({
  limits,
  now = () => DEFAULT_NOW_MS,
  indexStorage = createMemoryIndexStorage(getSimulatorLines()),
  keys = TEST_KEYS,
}: ProxyOptions = {}) {
  const simulator = await startSimulator({ now });
  const logger = createMemoryLogger();
  const server = createProxyHandler({
    tfl: { baseUrl: simulator.tflBaseUrl, key: keys.tfl },
    tomtom: { baseUrl: simulator.tomtomBaseUrl, key: keys.tomtom },
    limits: { ...DEFAULT_PROXY_LIMITS, ...limits },
    indexStorage,
    logger,
    getCurrentTimeMs: now,
  }).listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${server.address().port}`;

  return {
    url,
    client: createJourneyClient(url),
    simulator,
    logEntries: logger.entries,
    async close() {
      server.close();
      server.closeAllConnections();
      await simulator.close();
    },
  };
}

/** Returns a `startProxy` whose servers are closed after each test of the calling file. */
export function createProxyStarter() {
  const proxies = [];
  afterEach(() => Promise.all(proxies.splice(0).map((proxy) => proxy.close())));
  return async (options?: ProxyOptions) => {
    const proxy = await startProxy(options);
    proxies.push(proxy);
    return proxy;
  };
}
