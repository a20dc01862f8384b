import { FUNCTIONS_REGION } from "@evenway/core";
import { deleteApp, initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore, setLogLevel } from "firebase/firestore";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";
import { randomUUID } from "node:crypto";
import { createFirebaseSyncBackend } from "../../../src/services/sync/firebaseSyncBackend";

setLogLevel("silent");

function parseAddress(address) {
  const { hostname, port } = new URL(`http://${address}`);
  return [hostname, Number(port)];
}

/** Keeps the session in `sessionItems`, as AsyncStorage does on a phone. */
function createPersistence(sessionItems) {
  return class extends inMemoryPersistence {
    storage = sessionItems;
  };
}

/**
 * Creates a real Firebase client of the emulators. A client with the `installation` of a closed
 * one resumes its session.
 */
export function createEmulatorClient(installation = { name: randomUUID(), sessionItems: {} }) {
  const { env } = process;
  const options = { projectId: env.GCLOUD_PROJECT, apiKey: "demo-api-key" };
  const app = initializeApp(options, installation.name);
  const auth = initializeAuth(app, { persistence: createPersistence(installation.sessionItems) });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectAuthEmulator(auth, `http://${env.FIREBASE_AUTH_EMULATOR_HOST}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, ...parseAddress(env.FIRESTORE_EMULATOR_HOST));
  connectFunctionsEmulator(functions, ...parseAddress(env.FUNCTIONS_EMULATOR_HOST));
  const backend = createFirebaseSyncBackend({ auth, firestore, functions });
  return { auth, firestore, functions, backend, installation, close: () => deleteApp(app) };
}
