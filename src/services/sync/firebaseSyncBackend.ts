import {
  checkLinkCodeResponseSchema,
  linkCodePayloadSchema,
  linkRefusalSchema,
  redeemLinkCodeResponseSchema,
  SECOND_MS,
  type LinkCodePayload,
} from "@evenway/core";
import { signInAnonymously, signInWithCustomToken, signOut, type Auth } from "firebase/auth";
import type { Firestore } from "firebase/firestore";
import { FunctionsError, httpsCallable, type Functions } from "firebase/functions";
import pLimit from "p-limit";
import { subscribeToFirestoreRecords, writeFirestoreRecord } from "./firestoreRecords";
import { LinkRefusalError, type SyncBackend, type SyncSession } from "./syncBackend";

const CALLABLE_TIMEOUT_MS = 20 * SECOND_MS;

interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseSyncBackend(clients: FirebaseClients): SyncBackend {
  const { auth, firestore, functions } = clients;
  // Unordered, a slow anonymous sign-in could replace a linked session, and a slow request for a
  // code could invalidate the code on screen.
  const runExclusively = pLimit(1);

  async function callFunction(name: string, payload?: LinkCodePayload): Promise<unknown> {
    try {
      const callable = httpsCallable(functions, name, { timeout: CALLABLE_TIMEOUT_MS });
      return (await callable(payload)).data;
    } catch (error) {
      const details = error instanceof FunctionsError ? error.details : null;
      const refusal = linkRefusalSchema.safeParse(details).data;
      throw refusal ? new LinkRefusalError(refusal.reason) : error;
    }
  }

  async function resumeSession(): Promise<SyncSession> {
    await auth.authStateReady();
    const user = auth.currentUser ?? (await signInAnonymously(auth)).user;
    // The forced refresh loads new claims, and signs out an account that no longer exists.
    const { claims } = await user.getIdTokenResult(true);
    return { uid: user.uid, isLinked: claims.isLinked === true };
  }

  return {
    signIn: () => runExclusively(resumeSession),
    signOut: () => runExclusively(() => signOut(auth)),
    subscribeToRecords: (uid, observer) => subscribeToFirestoreRecords(firestore, uid, observer),
    writeRecord: (uid, record) => writeFirestoreRecord(firestore, uid, record),
    createLinkCode: () =>
      runExclusively(async () => {
        await resumeSession();
        return linkCodePayloadSchema.parse(await callFunction("createLinkCode")).code;
      }),
    isLinkCodeRedeemed: async (code) =>
      checkLinkCodeResponseSchema.parse(await callFunction("checkLinkCode", { code })).isRedeemed,
    revokeLinkCode: async (code) => {
      await callFunction("revokeLinkCode", { code });
    },
    redeemLinkCode: async (code) => {
      const response = await callFunction("redeemLinkCode", { code });
      const { token } = redeemLinkCodeResponseSchema.parse(response);
      await runExclusively(() => signInWithCustomToken(auth, token));
    },
  };
}
