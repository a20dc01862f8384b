import { deleteApp, getApps } from "firebase/app";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { createEmulatorClient } from "../../../../dev/__tests__/support/emulatorClient";
import { startDevice } from "./testDevice";

let first;
let second;
let secondClient;

/** Resolves when `isSatisfied` returns true. The test's timeout bounds the wait. */
function waitUntil(device, isSatisfied) {
  return new Promise((resolve) => {
    const checkState = () => isSatisfied() && resolve();
    device.store.subscribe(checkState);
    checkState();
  });
}

function waitForSyncedHome(device, expectedName) {
  return waitUntil(
    device,
    () => device.getStatus() === "synced" && device.getPlaceName("home") === expectedName,
  );
}

/** Discards the second device's Firebase client, with its cache, and starts from storage. */
async function restartSecondDevice() {
  second.stop();
  await secondClient.close();
  secondClient = createEmulatorClient(secondClient.installation);
  await second.restart(secondClient.backend);
}

beforeEach(async () => {
  secondClient = createEmulatorClient();
  first = await startDevice(createEmulatorClient().backend);
  second = await startDevice(secondClient.backend);
  first.savePlace("home", "Brixton");
  await waitForSyncedHome(first, "Brixton");
  await second.linkTo(first);
  await waitForSyncedHome(second, "Brixton");
});

afterEach(async () => {
  first.stop();
  second.stop();
  await Promise.all(getApps().map(deleteApp));
});

it("acceptance 9: Home saved on one device is usable offline on the other, after a restart too", async () => {
  second.setOnline(false);
  await disableNetwork(secondClient.firestore);
  expect(second.getPlaceName("home")).toBe("Brixton");

  await restartSecondDevice();
  expect(second.getStatus()).toBe("notSyncing");
  expect(second.store.getState().places.home).toEqual(first.store.getState().places.home);
});

it("replays an offline edit to the same account after a restart", async () => {
  second.setOnline(false);
  second.savePlace("home", "Angel");
  await restartSecondDevice();
  expect(second.getStatus()).toBe("changesWaiting");

  second.setOnline(true);
  await waitForSyncedHome(first, "Angel");
});

it("clears a place on both devices, and can set it again", async () => {
  first.clearPlace("home");
  await waitForSyncedHome(second, null);
  second.savePlace("home", "Angel");
  await waitForSyncedHome(first, "Angel");
  expect(first.store.getState().places.home).toEqual(second.store.getState().places.home);
});

it("drops a write that the server refuses as stale, and adopts the tombstone", async () => {
  // The edit is handed to the SDK, which holds it until the connection returns.
  const disconnection = disableNetwork(secondClient.firestore);
  const writeRecord = jest.spyOn(second.backend, "writeRecord");
  second.savePlace("home", "Angel");
  await disconnection;
  first.savePlace("home", "Bank");
  first.clearPlace("home");
  await waitForSyncedHome(first, null);

  await enableNetwork(secondClient.firestore);
  await expect(writeRecord.mock.results[0].value).rejects.toMatchObject({
    code: "permission-denied",
  });
  await waitForSyncedHome(second, null);
});

it("leaves the other device's places intact after an unlink", async () => {
  await second.engine.unlinkDevice();
  await waitForSyncedHome(second, "Brixton");
  second.clearPlace("home");
  await waitForSyncedHome(second, null);

  const third = await startDevice(createEmulatorClient().backend);
  await third.linkTo(first);
  await waitForSyncedHome(third, "Brixton");
  third.stop();
  expect(first.getPlaceName("home")).toBe("Brixton");
});
