import { FUNCTIONS_REGION } from "@evenway/core";
import { initializeApp, type FirebaseOptions } from "firebase/app";
import { initializeAuth, type Persistence } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

export function createFirebaseClients(options: FirebaseOptions, persistence: Persistence) {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

/** The URL of the journey proxy that is deployed in the Firebase project `projectId`. */
export function getProxyUrl(projectId: string): string {
  return `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net/proxyJourneyRequest`;
}
