import { z } from "zod";
import { SAVED_PLACE_LABELS, type Place, type SavedPlaceId } from "../model";
import { formatIsoTime } from "../time";
import { isSavedPlace, placeRecordSchema, type PlaceRecord } from "./placeRecord";

export const replicaSchema = z.object({
  record: placeRecordSchema.nullable(),
  /** True until the server holds `record`. The pending replicas are the write queue. */
  isPending: z.boolean(),
  /** The account that this replica was last merged with; null before the first merge. */
  uid: z.string().nullable(),
});
/** A device's copy of one saved place. */
export type Replica = z.infer<typeof replicaSchema>;

export const EMPTY_REPLICA: Replica = { record: null, isPending: false, uid: null };

/** Returns `nowMs`, or 1 ms after `previous` if that is later, so a slow clock loses no edit. */
function calculateUpdatedAt(previous: PlaceRecord | null, nowMs: number): string {
  return formatIsoTime(previous ? Math.max(nowMs, Date.parse(previous.updatedAt) + 1) : nowMs);
}

/** Applies a local edit. A null `place` clears the saved place. */
export function editReplica(
  replica: Replica,
  edit: { id: SavedPlaceId; place: Place | null; nowMs: number },
): Replica {
  const { id, place, nowMs } = edit;
  const version = { id, updatedAt: calculateUpdatedAt(replica.record, nowMs) };
  const record = place
    ? {
        ...version,
        label: SAVED_PLACE_LABELS[id],
        name: place.name,
        lat: place.lat,
        lon: place.lon,
        stopId: place.stopId,
      }
    : version;
  return { record, isPending: true, uid: replica.uid };
}

/**
 * Prepares a record for an account that it was not written for. A deletion applies only in its
 * own account: a local tombstone is dropped, and a local place supersedes a remote tombstone.
 */
function transferRecord(local: PlaceRecord | null, remote: PlaceRecord | null): PlaceRecord | null {
  if (!local || !isSavedPlace(local)) return null;
  if (!remote || isSavedPlace(remote)) return local;
  return { ...local, updatedAt: calculateUpdatedAt(remote, Date.parse(local.updatedAt)) };
}

/**
 * Merges `remote`, the server's latest record in account `uid`, into `replica`. The greater
 * `updatedAt` wins, and the server wins a tie. A missing remote record never clears a place.
 */
export function mergeReplica(replica: Replica, remote: PlaceRecord | null, uid: string): Replica {
  const local = replica.uid === uid ? replica.record : transferRecord(replica.record, remote);
  if (local && (!remote || local.updatedAt > remote.updatedAt)) {
    return { record: local, isPending: true, uid };
  }
  return { record: remote, isPending: false, uid };
}
