import getPort from "get-port";
import pRetry from "p-retry";
import { createJourneyClient } from "../../src/services/journeyService";
import { getEmulatedProxyUrl, LOOPBACK_HOST, type BackendPorts } from "../shared/backendAddress";
import { SIMULATOR_KEYS } from "../shared/simulatorKeys";
import { startSimulator } from "../simulator/startSimulator";
import { startEmulators, type EmulatorSettings } from "./emulators";
import { buildEmulatorProject } from "./emulatorProject";
import { checkEmulatorPrerequisites } from "./prerequisites";
import { createTemporaryDirectory, registerCleanup } from "./runScript";

export interface BackendSettings extends EmulatorSettings {
  /** With keys, the functions call the real providers and the simulator serves only the map. */
  liveKeys?: Record<string, string> | undefined;
  simulatorLatencyMs?: number;
  /** Added to the system time in the functions and the simulator. */
  clockOffsetMs?: number;
  /** Rebuilds the functions when their source changes. */
  shouldWatch?: boolean;
}

export async function findFreeBackendPorts(): Promise<BackendPorts> {
  const findPort = () => getPort({ host: LOOPBACK_HOST });
  return {
    auth: await findPort(),
    firestore: await findPort(),
    functions: await findPort(),
    simulator: await findPort(),
  };
}

/** The first candidate request makes the proxy build the station index and store it in Firestore. */
export async function warmStationIndex(ports: BackendPorts): Promise<void> {
  const client = createJourneyClient(getEmulatedProxyUrl(LOOPBACK_HOST, ports));
  const centroid = { lat: 51.508, lon: -0.125 };
  const origins = [{ ...centroid, mode: "transit" as const }];
  // The build is paced by TfL's quota, so it can outlast a request. It continues after a timeout.
  await pRetry(
    () =>
      client.listCandidates(
        { centroid, origins, radiusMeters: 1500 },
        new AbortController().signal,
      ),
    { retries: 3 },
  ).catch((error: unknown) => {
    throw new Error(`The station index could not be built. ${String(error)}`);
  });
}

/** Starts the provider simulator and the emulators. Both stop when the script exits. */
export async function startBackend(settings: BackendSettings) {
  const { liveKeys, simulatorLatencyMs = 0, clockOffsetMs = 0, shouldWatch = false } = settings;
  await checkEmulatorPrerequisites();

  const simulator = await startSimulator({
    port: settings.ports.simulator,
    latencyMs: simulatorLatencyMs,
    now: () => Date.now() + clockOffsetMs,
  });
  registerCleanup(simulator.close);

  const baseUrls = { TFL_BASE_URL: simulator.tflBaseUrl, TOMTOM_BASE_URL: simulator.tomtomBaseUrl };
  const projectDirectory = await createTemporaryDirectory();
  await buildEmulatorProject(projectDirectory, {
    parameters: liveKeys ? {} : baseUrls,
    secrets: liveKeys ?? SIMULATOR_KEYS,
    clockOffsetMs,
    shouldWatch,
  });

  return { projectDirectory, emulators: await startEmulators(projectDirectory, settings) };
}
