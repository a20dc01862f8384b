import {
  editReplica,
  EMPTY_REPLICA,
  findLatestRecord,
  isSavedPlace,
  mergeReplica,
  replicaSchema,
  type Place,
  type PlaceRecord,
  type Replica,
  type SavedPlace,
  type SavedPlaceId,
  type SavedPlaces,
} from "@evenway/core";
import { z } from "zod";
import { createStore } from "zustand";
import { persist } from "zustand/middleware";
import { shallow } from "zustand/vanilla/shallow";
import type { KeyValueStorage } from "../dependencies";
import { createPersistOptions } from "./persistence";

const tolerantReplicaSchema = replicaSchema.catch(EMPTY_REPLICA);

const SAVED_PLACES_FORMAT = {
  key: "evenway.savedPlaces",
  version: 1,
  schema: z.object({
    replicas: z.object({ home: tolerantReplicaSchema, work: tolerantReplicaSchema }),
    isLinked: z.boolean().catch(false),
  }),
};

type Replicas = Record<SavedPlaceId, Replica>;
type ConnectionState = "connecting" | "connected" | "offline" | "failed";
export type SyncStatus = "synced" | "syncing" | "changesWaiting" | "notSyncing";

interface SavedPlacesState {
  /** Derived from `replicas`. Its identity changes only when a place changes. */
  places: SavedPlaces;
  savePlace: (id: SavedPlaceId, place: Place) => void;
  clearPlace: (id: SavedPlaceId) => void;

  replicas: Replicas;
  isLinked: boolean;
  connectionState: ConnectionState;
  /** Merges a complete server snapshot of account `uid`. */
  mergeRemoteRecords: (uid: string, records: PlaceRecord[]) => void;
  setLinked: (isLinked: boolean) => void;
  setConnectionState: (connectionState: ConnectionState) => void;
}

/** The write queue: the records that the server does not hold yet. */
export function getPendingRecords({ replicas }: SavedPlacesState): PlaceRecord[] {
  return Object.values(replicas).flatMap(({ record, isPending }) =>
    record && isPending ? [record] : [],
  );
}

export function getSyncStatus(state: SavedPlacesState): SyncStatus {
  const hasPendingRecords = getPendingRecords(state).length > 0;
  switch (state.connectionState) {
    case "connecting":
      return "syncing";
    case "connected":
      return hasPendingRecords ? "syncing" : "synced";
    case "offline":
      return hasPendingRecords ? "changesWaiting" : "notSyncing";
    case "failed":
      return "notSyncing";
  }
}

function derivePlaces(replicas: Replicas, previousPlaces: SavedPlaces): SavedPlaces {
  const derivePlace = (id: SavedPlaceId): SavedPlace | null => {
    const { record } = replicas[id];
    const place = record && isSavedPlace(record) ? record : null;
    return shallow(place, previousPlaces[id]) ? previousPlaces[id] : place;
  };
  const places = { home: derivePlace("home"), work: derivePlace("work") };
  return shallow(places, previousPlaces) ? previousPlaces : places;
}

export function createSavedPlacesStore(storage: KeyValueStorage) {
  const store = createStore<SavedPlacesState>()(
    persist(
      (set, get) => {
        const editPlace = (id: SavedPlaceId, place: Place | null) => {
          const { replicas } = get();
          const replica = editReplica(replicas[id], { id, place, nowMs: Date.now() });
          setReplicas({ ...replicas, [id]: replica });
        };

        return {
          places: { home: null, work: null },
          savePlace: editPlace,
          clearPlace: (id) => {
            if (get().places[id]) editPlace(id, null);
          },
          replicas: { home: EMPTY_REPLICA, work: EMPTY_REPLICA },
          isLinked: false,
          connectionState: "connecting",
          mergeRemoteRecords: (uid, records) => {
            const mergeRecord = (id: SavedPlaceId) =>
              mergeReplica(get().replicas[id], findLatestRecord(records, id), uid);
            setReplicas({ home: mergeRecord("home"), work: mergeRecord("work") });
          },
          setLinked: (isLinked) => set({ isLinked }),
          setConnectionState: (connectionState) => set({ connectionState }),
        };
      },
      createPersistOptions(storage, SAVED_PLACES_FORMAT),
    ),
  );

  function setReplicas(replicas: Replicas): void {
    store.setState(({ places }) => ({ replicas, places: derivePlaces(replicas, places) }));
  }

  store.persist.onFinishHydration(({ replicas }) => setReplicas(replicas));
  return store;
}
export type SavedPlacesStore = ReturnType<typeof createSavedPlacesStore>;
