import { findLatestRecord, LINK_CODE_TTL_MS, type PlaceRecord } from "@evenway/core";
import {
  LinkRefusalError,
  type RecordObserver,
  type SyncBackend,
} from "../../services/sync/syncBackend";

export interface FakeSyncBackend extends SyncBackend {
  /** While unreachable, requests reject and subscriptions are interrupted. */
  setReachable: (isReachable: boolean) => void;
}

/** An in-memory server that applies the same checks as firestore.rules and the link callables. */
export function createFakeSyncServer() {
  const accounts = new Map<string, { records: PlaceRecord[]; isLinked: boolean }>();
  const linkCodes = new Map<string, { uid: string; expiresAtMs: number; isRedeemed: boolean }>();
  const subscriptions = new Set<() => void>();
  let linkCodeCount = 0;

  function getAccount(uid: string) {
    const account = accounts.get(uid) ?? { records: [], isLinked: false };
    accounts.set(uid, account);
    return account;
  }

  function notifySubscriptions() {
    subscriptions.forEach((deliverSnapshot) => void Promise.resolve().then(deliverSnapshot));
  }

  /** Creates the backend of one device. Reuse it to simulate a session that survives a restart. */
  function createBackend(): FakeSyncBackend {
    let sessionUid: string | null = null;
    let isReachable = true;

    async function sendRequest() {
      await Promise.resolve();
      if (!isReachable) throw new Error("The sync server is unreachable");
    }

    async function signIn() {
      await sendRequest();
      sessionUid ??= `uid-${accounts.size + 1}`;
      return { uid: sessionUid, isLinked: getAccount(sessionUid).isLinked };
    }

    function subscribeToRecords(uid: string, observer: RecordObserver) {
      const deliverSnapshot = () => {
        if (!subscriptions.has(deliverSnapshot)) return;
        if (!isReachable) observer.onInterrupt();
        else if (uid !== sessionUid) observer.onError();
        else observer.onRecords(getAccount(uid).records);
      };
      subscriptions.add(deliverSnapshot);
      void Promise.resolve().then(deliverSnapshot);
      return () => void subscriptions.delete(deliverSnapshot);
    }

    async function writeRecord(uid: string, record: PlaceRecord) {
      await sendRequest();
      const account = getAccount(uid);
      const latest = findLatestRecord(account.records, record.id);
      if (uid !== sessionUid || (latest && latest.updatedAt >= record.updatedAt)) {
        throw new Error(`Write of ${record.id} at ${record.updatedAt} denied for ${uid}`);
      }
      account.records = [...account.records.filter(({ id }) => id !== record.id), record];
      notifySubscriptions();
    }

    async function createLinkCode() {
      const { uid } = await signIn();
      linkCodes.forEach((entry, code) => entry.uid === uid && linkCodes.delete(code));
      linkCodeCount += 1;
      const code = `7K2M9XQ${String(linkCodeCount).padStart(3, "0")}`;
      linkCodes.set(code, { uid, expiresAtMs: Date.now() + LINK_CODE_TTL_MS, isRedeemed: false });
      return code;
    }

    async function redeemLinkCode(code: string) {
      await sendRequest();
      const entry = linkCodes.get(code);
      if (!entry) throw new LinkRefusalError("unknownCode");
      if (entry.isRedeemed) throw new LinkRefusalError("usedCode");
      if (entry.expiresAtMs <= Date.now()) throw new LinkRefusalError("expiredCode");
      if (entry.uid === sessionUid) throw new LinkRefusalError("sameAccount");
      entry.isRedeemed = true;
      getAccount(entry.uid).isLinked = true;
      sessionUid = entry.uid;
    }

    return {
      signIn,
      subscribeToRecords,
      writeRecord,
      createLinkCode,
      redeemLinkCode,
      signOut: async () => {
        sessionUid = null;
      },
      isLinkCodeRedeemed: async (code) => {
        await sendRequest();
        return linkCodes.get(code)?.isRedeemed ?? false;
      },
      revokeLinkCode: async (code) => {
        await sendRequest();
        if (!linkCodes.get(code)?.isRedeemed) linkCodes.delete(code);
      },
      setReachable: (value) => {
        isReachable = value;
        notifySubscriptions();
      },
    };
  }

  return { createBackend, getRecords: (uid: string) => getAccount(uid).records };
}
