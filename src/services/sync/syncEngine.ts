import { MINUTE_MS, SECOND_MS, type PlaceRecord } from "@evenway/core";
import type { NetworkMonitor } from "../../dependencies";
import { getPendingRecords, type SavedPlacesStore } from "../../stores/savedPlacesStore";
import type { SyncBackend } from "./syncBackend";

/** A connection with no server snapshot after this long is reported as failed. It stays open. */
export const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
export const INITIAL_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

interface SyncEngineOptions {
  backend: SyncBackend;
  /** Must be hydrated before `start` is called. */
  store: SavedPlacesStore;
  network: NetworkMonitor;
}

export interface SyncEngine {
  /** Keeps the store and the server in sync. Returns a function that stops the engine. */
  start: () => () => void;
  /** Signs in and subscribes again, without waiting for the retry delay. */
  reconnect: () => void;
  /** Joins the account that created `code`. Rejects as `SyncBackend.redeemLinkCode` does. */
  linkDevice: (code: string) => Promise<void>;
  /** Moves this device, with its places, to a new account. */
  unlinkDevice: () => Promise<void>;
}

export function createSyncEngine({ backend, store, network }: SyncEngineOptions): SyncEngine {
  const { mergeRemoteRecords, setConnectionState, setLinked } = store.getState();
  let isOnline = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let connection = new AbortController();

  /** Opens one connection. Every failure takes the same path: back off, then reconnect. */
  async function openConnection(signal: AbortSignal): Promise<void> {
    /** The `updatedAt` of the last write of each id on this connection. */
    const sentVersions = new Map<string, string>();
    let timer: ReturnType<typeof setTimeout> | undefined;
    signal.addEventListener("abort", () => clearTimeout(timer));

    function startConnectTimeout() {
      clearTimeout(timer);
      setConnectionState("connecting");
      timer = setTimeout(() => setConnectionState("failed"), CONNECT_TIMEOUT_MS);
    }

    function scheduleRetry() {
      if (signal.aborted) return;
      closeConnection();
      setConnectionState("failed");
      const retryTimer = setTimeout(reconnect, retryDelayMs);
      connection.signal.addEventListener("abort", () => clearTimeout(retryTimer));
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }

    function sendPendingRecords(uid: string) {
      if (store.getState().connectionState !== "connected") return;
      for (const record of getPendingRecords(store.getState())) {
        if (sentVersions.get(record.id) === record.updatedAt) continue;
        sentVersions.set(record.id, record.updatedAt);
        // Only a snapshot dequeues a record. A refused write that was superseded needs no retry.
        backend.writeRecord(uid, record).catch(() => {
          if (getPendingRecords(store.getState()).includes(record)) scheduleRetry();
        });
      }
    }

    function handleRecords(uid: string, records: PlaceRecord[]) {
      clearTimeout(timer);
      mergeRemoteRecords(uid, records);
      setConnectionState("connected");
      if (getPendingRecords(store.getState()).length === 0) retryDelayMs = INITIAL_RETRY_DELAY_MS;
    }

    startConnectTimeout();
    try {
      const { uid, isLinked } = await backend.signIn();
      if (signal.aborted) return;
      setLinked(isLinked);
      const unsubscribeFromStore = store.subscribe(() => sendPendingRecords(uid));
      signal.addEventListener("abort", unsubscribeFromStore);
      const unsubscribeFromRecords = backend.subscribeToRecords(uid, {
        onRecords: (records) => handleRecords(uid, records),
        onInterrupt: () => {
          if (store.getState().connectionState === "connected") startConnectTimeout();
        },
        onError: scheduleRetry,
      });
      signal.addEventListener("abort", unsubscribeFromRecords);
    } catch {
      scheduleRetry();
    }
  }

  function closeConnection() {
    connection.abort();
    connection = new AbortController();
  }

  function reconnect() {
    closeConnection();
    if (isOnline) void openConnection(connection.signal);
    else setConnectionState("offline");
  }

  return {
    start: () => {
      isOnline = true;
      reconnect();
      const unsubscribeFromNetwork = network.subscribe((isNowOnline) => {
        if (isNowOnline === isOnline) return;
        isOnline = isNowOnline;
        reconnect();
      });
      return () => {
        unsubscribeFromNetwork();
        isOnline = false;
        closeConnection();
      };
    },
    reconnect,
    linkDevice: async (code) => {
      await backend.redeemLinkCode(code);
      setLinked(true);
      reconnect();
    },
    unlinkDevice: async () => {
      await backend.signOut();
      setLinked(false);
      reconnect();
    },
  };
}
