import { isSavedPlace, placeRecordSchema, type PlaceRecord } from "@evenway/core";
import {
  collection,
  doc,
  onSnapshot,
  onSnapshotsInSync,
  setDoc,
  writeBatch,
  type Firestore,
  type QuerySnapshot,
} from "firebase/firestore";
import type { RecordObserver } from "./syncBackend";

function getCollections(firestore: Firestore, uid: string) {
  return {
    places: collection(firestore, "users", uid, "places"),
    deletions: collection(firestore, "users", uid, "deletions"),
  };
}

function parseRecords(snapshot: QuerySnapshot): PlaceRecord[] {
  return snapshot.docs.flatMap(
    (document) => placeRecordSchema.safeParse(document.data()).data ?? [],
  );
}

export function subscribeToFirestoreRecords(
  firestore: Firestore,
  uid: string,
  observer: RecordObserver,
): () => void {
  const collections = Object.values(getCollections(firestore, uid));
  const snapshotsById = new Map<string, QuerySnapshot>();

  const unsubscribers = collections.map((reference) =>
    onSnapshot(
      reference,
      { includeMetadataChanges: true },
      (snapshot) => snapshotsById.set(reference.id, snapshot),
      observer.onError,
    ),
  );
  // A clear changes both collections, so they are read only when both listeners are up to date.
  unsubscribers.push(
    onSnapshotsInSync(firestore, () => {
      const snapshots = [...snapshotsById.values()];
      if (snapshots.length < collections.length) return;
      if (snapshots.some(({ metadata }) => metadata.fromCache)) {
        observer.onInterrupt();
      } else if (!snapshots.some(({ metadata }) => metadata.hasPendingWrites)) {
        observer.onRecords(snapshots.flatMap(parseRecords));
      }
    }),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export function writeFirestoreRecord(
  firestore: Firestore,
  uid: string,
  record: PlaceRecord,
): Promise<void> {
  const { places, deletions } = getCollections(firestore, uid);
  if (isSavedPlace(record)) return setDoc(doc(places, record.id), record);
  return writeBatch(firestore)
    .delete(doc(places, record.id))
    .set(doc(deletions, record.id), record)
    .commit();
}
