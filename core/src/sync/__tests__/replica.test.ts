import { editReplica, EMPTY_REPLICA, mergeReplica } from "../replica";

const BRIXTON = { name: "Brixton", lat: 51.4627, lon: -0.1145, stopId: "HUBBRX" };

const formatTime = (timeMs) => new Date(timeMs).toISOString();
const createTombstone = (timeMs) => ({ id: "home", updatedAt: formatTime(timeMs) });
const createPlace = (timeMs, name = "Brixton") => ({
  ...BRIXTON,
  ...createTombstone(timeMs),
  label: "Home",
  name,
});
const createReplica = (record, isPending = true) => ({ record, isPending, uid: "uid-1" });

describe("editReplica", () => {
  it("stores only the fields of a saved place", () => {
    const place = { ...BRIXTON, source: "current", accuracyMeters: 40 };
    expect(editReplica(EMPTY_REPLICA, { id: "home", place, nowMs: 1000 })).toEqual({
      record: createPlace(1000),
      isPending: true,
      uid: null,
    });
  });

  it("dates an edit after the previous record when the clock is behind it", () => {
    const replica = createReplica(createPlace(5000), false);
    expect(editReplica(replica, { id: "home", place: null, nowMs: 1000 })).toEqual(
      createReplica(createTombstone(5001)),
    );
  });
});

describe("mergeReplica in the same account", () => {
  it.each([
    ["a later remote place", createPlace(2001, "Angel")],
    ["a remote place with an equal updatedAt", createPlace(2000, "Angel")],
    ["a later tombstone", createTombstone(2001)],
  ])("adopts %s and drops the pending write", (_title, remote) => {
    expect(mergeReplica(createReplica(createPlace(2000)), remote, "uid-1")).toEqual(
      createReplica(remote, false),
    );
  });

  it("keeps a later local record pending", () => {
    const replica = createReplica(createTombstone(2000));
    expect(mergeReplica(replica, createPlace(1999), "uid-1")).toEqual(replica);
  });

  it("queues a place again when the server has no record of it", () => {
    expect(mergeReplica(createReplica(createPlace(2000), false), null, "uid-1")).toEqual(
      createReplica(createPlace(2000)),
    );
  });
});

describe("mergeReplica into another account", () => {
  it("adopts a later remote place", () => {
    const remote = createPlace(3000, "Angel");
    expect(mergeReplica(createReplica(createPlace(2000)), remote, "uid-2").record).toEqual(remote);
  });

  it("queues a later local place", () => {
    const replica = createReplica(createPlace(2000), false);
    expect(mergeReplica(replica, createPlace(1000, "Angel"), "uid-2")).toEqual({
      record: createPlace(2000),
      isPending: true,
      uid: "uid-2",
    });
  });

  it("dates a local place after the account's tombstone", () => {
    const merged = mergeReplica(createReplica(createPlace(2000)), createTombstone(3000), "uid-2");
    expect(merged.record).toEqual(createPlace(3001));
  });

  it("does not apply a local tombstone to the account's place", () => {
    const merged = mergeReplica(createReplica(createTombstone(3000)), createPlace(2000), "uid-2");
    expect(merged).toEqual({ record: createPlace(2000), isPending: false, uid: "uid-2" });
  });
});
