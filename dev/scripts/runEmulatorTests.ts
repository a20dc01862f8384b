import { DEMO_PROJECT_ID, LOOPBACK_HOST } from "../shared/backendAddress";
import { findFreeBackendPorts, startBackend } from "./backend";
import { runJest } from "./runJest";
import { runScript } from "./runScript";

await runScript(async () => {
  const ports = await findFreeBackendPorts();
  let emulatorOutput = "";
  await startBackend({ host: LOOPBACK_HOST, ports, onOutput: (text) => (emulatorOutput += text) });

  const exitCode = await runJest("emulator", {
    GCLOUD_PROJECT: DEMO_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
  });
  if (exitCode !== 0) console.log(`Emulator output:\n${emulatorOutput}`);
  return exitCode;
});
