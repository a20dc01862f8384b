import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import type { AppDependencies } from "../../src/dependencies";
import { createFirebaseClients } from "../../src/native/firebaseClients";
import { createJourneyClient } from "../../src/services/journeyService";
import { createFirebaseSyncBackend } from "../../src/services/sync/firebaseSyncBackend";
import { DEMO_PROJECT_ID, getEmulatedProxyUrl, type BackendPorts } from "./backendAddress";

/** Creates the production clients and points them at the emulators on `host`. */
export function connectBackend(
  host: string,
  ports: BackendPorts,
  authPersistence: Persistence,
): Pick<AppDependencies, "journeyClient" | "syncBackend" | "feedbackAddress"> {
  const options = { projectId: DEMO_PROJECT_ID, apiKey: "demo-api-key" };
  const clients = createFirebaseClients(options, authPersistence);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return {
    journeyClient: createJourneyClient(getEmulatedProxyUrl(host, ports)),
    syncBackend: createFirebaseSyncBackend(clients),
    feedbackAddress: "feedback@example.com",
  };
}
