import getPort from "get-port";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import firebaseConfig from "../../firebase.json";
import { DEMO_PROJECT_ID, LOOPBACK_HOST, type BackendPorts } from "../shared/backendAddress";
import { killProcessTree, startProcess, waitUntilReady, type ManagedProcess } from "./processes";

export interface EmulatorSettings {
  /** The address on which Auth, Firestore and Functions listen. */
  host: string;
  ports: BackendPorts;
  onOutput: (text: string) => void;
}

const hubListingSchema = z.object({ firestore: z.object({ pid: z.number() }) });

async function findLoopbackAddress() {
  return { host: LOOPBACK_HOST, port: await getPort({ host: LOOPBACK_HOST }) };
}

async function createFirebaseConfig({ host, ports }: EmulatorSettings) {
  const { port: websocketPort } = await findLoopbackAddress();
  return {
    firestore: { rules: firebaseConfig.firestore.rules },
    functions: { source: "functions", runtime: firebaseConfig.functions.runtime },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort },
      functions: { host, port: ports.functions },
      hub: await findLoopbackAddress(),
      logging: await findLoopbackAddress(),
      eventarc: await findLoopbackAddress(),
      tasks: await findLoopbackAddress(),
      ui: { enabled: false },
      // Rules tests isolate their data under other project ids.
      singleProjectMode: false,
    },
  };
}

/**
 * Gives the CLI its own settings: no login, no usage reporting, and a "message of the day" that
 * counts as fetched, because no option disables that request.
 */
async function writeCliSettings(projectDirectory: string): Promise<void> {
  const directory = path.join(projectDirectory, "configstore");
  await mkdir(directory, { recursive: true });
  const settings = { motd: { fetched: Date.now() }, usage: false };
  await writeFile(path.join(directory, "firebase-tools.json"), JSON.stringify(settings));
}

/** Starts the Auth, Firestore and Functions emulators on the functions in `projectDirectory`. */
export async function startEmulators(
  projectDirectory: string,
  settings: EmulatorSettings,
): Promise<ManagedProcess> {
  const config = await createFirebaseConfig(settings);
  await writeFile(path.join(projectDirectory, "firebase.json"), JSON.stringify(config));
  await writeCliSettings(projectDirectory);

  let startupOutput = "";
  const isReady = () => startupOutput.includes("All emulators ready");
  const args = ["emulators:start", "--only=auth,firestore,functions", "--project", DEMO_PROJECT_ID];
  const cli = startProcess("firebase", args, {
    cwd: projectDirectory,
    env: {
      XDG_CONFIG_HOME: projectDirectory,
      TMPDIR: projectDirectory,
      // By default the CLI discovers functions through a server that listens on all interfaces.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
      FUNCTIONS_DISCOVERY_TIMEOUT: "60",
    },
    onOutput: (text) => {
      if (isReady()) settings.onOutput(text);
      else startupOutput += text;
    },
  });
  await waitUntilReady("The Firebase emulators", cli, isReady);
  if (!startupOutput.includes("Loaded functions definitions")) {
    throw new Error(`${startupOutput}\nThe Functions emulator could not load the functions.`);
  }

  // The CLI detaches Firestore's Java process, which would outlive a crash of the CLI.
  const response = await fetch(`http://${LOOPBACK_HOST}:${config.emulators.hub.port}/emulators`);
  const { firestore } = hubListingSchema.parse(await response.json());
  return { ...cli, exited: cli.exited.finally(() => killProcessTree(firestore.pid)) };
}
