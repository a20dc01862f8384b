import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from "@firebase/rules-unit-testing";
import {
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
  writeBatch,
} from "firebase/firestore";
import { readFileSync } from "node:fs";

const EARLIER = "2027-01-10T08:59:59.999Z";
const STORED = "2027-01-10T09:00:00.000Z";
const LATER = "2027-01-10T09:00:00.001Z";

const HOME_PATH = "users/owner/places/home";
const HOME_TOMBSTONE_PATH = "users/owner/deletions/home";
const WORK_PATH = "users/owner/places/work";
const WORK_TOMBSTONE_PATH = "users/owner/deletions/work";

let environment;
let owner;

function createPlace(overrides = {}) {
  const point = { name: "Brixton", lat: 51.4627, lon: -0.1145, stopId: "HUBBRX" };
  return { id: "home", label: "Home", ...point, updatedAt: LATER, ...overrides };
}

function clearHome(firestore, overrides = {}) {
  return writeBatch(firestore)
    .delete(doc(firestore, HOME_PATH))
    .set(doc(firestore, HOME_TOMBSTONE_PATH), { id: "home", updatedAt: LATER, ...overrides })
    .commit();
}

beforeAll(async () => {
  setLogLevel("silent");
  // A separate project, so that clearing it leaves the data of other test files intact.
  environment = await initializeTestEnvironment({
    projectId: "demo-evenway-rules",
    firestore: { rules: readFileSync("firestore.rules", "utf8") },
  });
  owner = environment.authenticatedContext("owner").firestore();
});

beforeEach(async () => {
  await environment.clearFirestore();
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await setDoc(doc(firestore, HOME_PATH), createPlace({ updatedAt: STORED }));
    await setDoc(doc(firestore, WORK_TOMBSTONE_PATH), { id: "work", updatedAt: STORED });
  });
});

afterAll(() => environment.cleanup());

const OPERATIONS = [
  ["read a place", (firestore) => getDoc(doc(firestore, HOME_PATH))],
  ["read a tombstone", (firestore) => getDoc(doc(firestore, WORK_TOMBSTONE_PATH))],
  ["create a place", (firestore) => setDoc(doc(firestore, WORK_PATH), createPlace({ id: "work" }))],
  ["replace a place", (firestore) => setDoc(doc(firestore, HOME_PATH), createPlace())],
  ["delete a place with a tombstone", clearHome],
];

describe.each(OPERATIONS)("%s", (_title, runOperation) => {
  it("is allowed for the owner", () => assertSucceeds(runOperation(owner)));

  it("is denied to another user", () =>
    assertFails(runOperation(environment.authenticatedContext("other").firestore())));

  it("is denied to a signed-out client", () =>
    assertFails(runOperation(environment.unauthenticatedContext().firestore())));
});

describe("place fields", () => {
  it.each([{ stopId: null }, { lat: 51, lon: 0 }, { name: "é".repeat(200) }])(
    "allows %j",
    (overrides) => assertSucceeds(setDoc(doc(owner, HOME_PATH), createPlace(overrides))),
  );

  it.each([
    { role: "admin" },
    { isPremium: true },
    { id: "work" },
    { label: "" },
    { label: "x".repeat(21) },
    { name: 7 },
    { name: "x".repeat(201) },
    { lat: "51.4627" },
    { lat: 90.1 },
    { lat: NaN },
    { lon: -180.1 },
    { stopId: 7 },
    { stopId: "../HUBBRX" },
    { updatedAt: new Date(LATER) },
    { updatedAt: "2027-01-11T09:00:00Z" },
    { updatedAt: "2027-13-11T09:00:00.000Z" },
    { updatedAt: `${LATER}0` },
  ])("denies %p", (overrides) =>
    assertFails(setDoc(doc(owner, HOME_PATH), createPlace(overrides))),
  );

  it.each(Object.keys(createPlace()))("denies a place without %s", (field) => {
    const place = createPlace();
    delete place[field];
    return assertFails(setDoc(doc(owner, HOME_PATH), place));
  });

  it("denies an update that adds a field", () =>
    assertFails(updateDoc(doc(owner, HOME_PATH), { role: "admin", updatedAt: LATER })));

  it("denies an id other than home and work", () =>
    assertFails(setDoc(doc(owner, "users/owner/places/gym"), createPlace({ id: "gym" }))));
});

describe.each([EARLIER, STORED])("a stale write at %s", (updatedAt) => {
  it("cannot replace a place", () =>
    assertFails(setDoc(doc(owner, HOME_PATH), createPlace({ updatedAt }))));

  it("cannot restore a cleared place", () =>
    assertFails(setDoc(doc(owner, WORK_PATH), createPlace({ id: "work", updatedAt }))));

  it("cannot clear a place", () => assertFails(clearHome(owner, { updatedAt })));

  it("cannot replace a tombstone", () =>
    assertFails(setDoc(doc(owner, WORK_TOMBSTONE_PATH), { id: "work", updatedAt })));
});

describe("tombstones", () => {
  it("denies a delete without a tombstone", () => assertFails(deleteDoc(doc(owner, HOME_PATH))));

  it("denies a delete that relies on an earlier tombstone", async () => {
    await setDoc(doc(owner, WORK_PATH), createPlace({ id: "work" }));
    await assertFails(deleteDoc(doc(owner, WORK_PATH)));
  });

  it("denies a tombstone that leaves the place stored", () =>
    assertFails(setDoc(doc(owner, HOME_TOMBSTONE_PATH), { id: "home", updatedAt: LATER })));

  it("denies a tombstone with an extra field", () =>
    assertFails(clearHome(owner, { isPremium: true })));

  it("denies a tombstone with another id", () =>
    assertFails(setDoc(doc(owner, "users/owner/deletions/gym"), { id: "gym", updatedAt: LATER })));

  it("denies deleting a tombstone", () => assertFails(deleteDoc(doc(owner, WORK_TOMBSTONE_PATH))));
});

describe.each([
  "users/owner",
  "users/owner/roles/admin",
  "users/owner/entitlements/premium",
  "linkCodes/hash",
  "server/stationIndex",
])("the server-only document %s", (path) => {
  it("cannot be read", () => assertFails(getDoc(doc(owner, path))));

  it("cannot be written", () => assertFails(setDoc(doc(owner, path), { uid: "owner" })));
});

it("denies a query across all users' places", () =>
  assertFails(getDocs(collectionGroup(owner, "places"))));
