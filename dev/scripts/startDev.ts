import { createRequire } from "node:module";
import { parseArgs } from "node:util";
import qrcode from "qrcode";
import { DEV_BACKEND_PORTS, LOOPBACK_HOST } from "../shared/backendAddress";
import { startBackend, warmStationIndex } from "./backend";
import { startExpoServer } from "./expo";
import { readLiveKeys } from "./liveKeys";
import { checkEmulatorPrerequisites, checkPortsAreFree } from "./prerequisites";
import { printOutput } from "./processes";
import { runScript } from "./runScript";

// Expo finds the LAN address with this package too. It has no ES module entry.
const require = createRequire(import.meta.url);
const { lanNetwork } = require("lan-network") as typeof import("lan-network");

const EXPO_PORTS = { device: 8081, browser: 8082 };

/** Long enough for the search progress to be visible. */
const SIMULATOR_LATENCY_MS = 250;

async function printAddresses(isLoopbackOnly: boolean): Promise<void> {
  const host = isLoopbackOnly ? LOOPBACK_HOST : (await lanNetwork({ noDhcp: true })).address;
  const phoneUrl = `exp://${host}:${EXPO_PORTS.device}`;
  console.log(`\n${await qrcode.toString(phoneUrl, { type: "terminal", small: true })}`);
  console.log(`Phone:    ${phoneUrl} (scan the code; needs Expo Go for SDK 57)`);
  console.log(`Preview:  http://localhost:${EXPO_PORTS.browser}`);
  console.log("Evenway is ready. Press Ctrl-C to stop.\n");
}

await runScript(async () => {
  const { values: flags } = parseArgs({
    options: {
      live: { type: "boolean", default: false },
      localhost: { type: "boolean", default: false },
    },
  });
  const liveKeys = flags.live ? readLiveKeys() : undefined;
  const providers = flags.live ? "live" : "simulated";
  const host = flags.localhost ? LOOPBACK_HOST : "0.0.0.0";

  await checkEmulatorPrerequisites();
  await checkPortsAreFree(host, { ...DEV_BACKEND_PORTS, ...EXPO_PORTS });

  console.log(`Starting the emulators and Expo, with ${providers} journey data...`);
  const [{ emulators }, ...expoServers] = await Promise.all([
    startBackend({
      host,
      ports: DEV_BACKEND_PORTS,
      liveKeys,
      simulatorLatencyMs: SIMULATOR_LATENCY_MS,
      shouldWatch: true,
      onOutput: printOutput,
    }),
    startExpoServer({
      project: "device",
      port: EXPO_PORTS.device,
      host: flags.localhost ? "localhost" : "lan",
      providers,
    }),
    startExpoServer({ project: "browser", port: EXPO_PORTS.browser, host: "localhost", providers }),
  ]);

  console.log("Building the station index...");
  await warmStationIndex(DEV_BACKEND_PORTS);
  await printAddresses(flags.localhost);

  const { error } = await Promise.race([emulators, ...expoServers].map(({ exited }) => exited));
  throw error;
});
