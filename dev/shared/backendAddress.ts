import { FUNCTIONS_REGION } from "@evenway/core";
import { emulators } from "../../firebase.json";

/** The `demo-` prefix makes the Firebase CLI refuse every call to a real project. */
export const DEMO_PROJECT_ID = "demo-evenway";
export const LOOPBACK_HOST = "127.0.0.1";

export interface BackendPorts {
  auth: number;
  firestore: number;
  functions: number;
  simulator: number;
}

/** The ports of `npm run dev`. Tests take free ports, so that both can run at once. */
export const DEV_BACKEND_PORTS: BackendPorts = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  simulator: 5050,
};

export function getEmulatedProxyUrl(host: string, ports: BackendPorts): string {
  return `http://${host}:${ports.functions}/${DEMO_PROJECT_ID}/${FUNCTIONS_REGION}/proxyJourneyRequest`;
}
