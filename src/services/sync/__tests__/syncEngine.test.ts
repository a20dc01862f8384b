import { createFakeSyncServer } from "../../../__tests__/support/fakeSyncServer";
import { CONNECT_TIMEOUT_MS, INITIAL_RETRY_DELAY_MS } from "../syncEngine";
import { startDevice } from "./testDevice";

let server;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getServerNames = (uid = "uid-1") => server.getRecords(uid).map(({ name }) => name);

async function startSyncedDevice() {
  const device = await startDevice(server.createBackend());
  await advanceTime();
  return device;
}

beforeEach(() => {
  jest.useFakeTimers();
  server = createFakeSyncServer();
});

afterEach(() => jest.useRealTimers());

describe("write queue", () => {
  it("reports syncing until the server holds an edit", async () => {
    const device = await startSyncedDevice();
    device.savePlace("home", "Brixton");
    expect(device.getStatus()).toBe("syncing");
    await advanceTime();
    expect(device.getStatus()).toBe("synced");
    expect(getServerNames()).toEqual(["Brixton"]);
  });

  it("reports waiting changes only when an offline device has an edit", async () => {
    const device = await startDevice(server.createBackend(), { isOnline: false });
    expect(device.getStatus()).toBe("notSyncing");
    device.savePlace("home", "Brixton");
    expect(device.getStatus()).toBe("changesWaiting");
  });

  it("replays an offline edit after a restart", async () => {
    const device = await startDevice(server.createBackend(), { isOnline: false });
    device.savePlace("home", "Brixton");
    await device.restart();
    device.setOnline(true);
    await advanceTime();
    expect(getServerNames()).toEqual(["Brixton"]);
  });

  it("sends only the last of several offline edits", async () => {
    const device = await startDevice(server.createBackend(), { isOnline: false });
    const writeRecord = jest.spyOn(device.backend, "writeRecord");
    device.savePlace("home", "Brixton");
    device.savePlace("home", "Angel");
    device.setOnline(true);
    await advanceTime();
    expect(writeRecord.mock.calls.map(([, record]) => record.name)).toEqual(["Angel"]);
  });

  it("keeps a refused write and retries it", async () => {
    const device = await startSyncedDevice();
    jest.spyOn(device.backend, "writeRecord").mockRejectedValueOnce(new Error("denied"));
    device.savePlace("home", "Brixton");
    await advanceTime();
    expect(device.getStatus()).toBe("notSyncing");
    await advanceTime(INITIAL_RETRY_DELAY_MS);
    expect(getServerNames()).toEqual(["Brixton"]);
  });
});

describe("connection", () => {
  it("retries a refused sign-in with exponential backoff", async () => {
    const backend = server.createBackend();
    const signIn = jest.spyOn(backend, "signIn");
    backend.setReachable(false);
    const device = await startDevice(backend);
    await advanceTime(3 * INITIAL_RETRY_DELAY_MS);
    expect(signIn).toHaveBeenCalledTimes(3);
    expect(device.getStatus()).toBe("notSyncing");

    backend.setReachable(true);
    await advanceTime(4 * INITIAL_RETRY_DELAY_MS);
    expect(device.getStatus()).toBe("synced");
  });

  it("reports a slow sign-in as not syncing, and syncs when it completes", async () => {
    const backend = server.createBackend();
    const session = await backend.signIn();
    backend.signIn = () =>
      new Promise((resolve) => setTimeout(resolve, 2 * CONNECT_TIMEOUT_MS, session));
    const device = await startDevice(backend);
    device.savePlace("home", "Brixton");
    await advanceTime(CONNECT_TIMEOUT_MS);
    expect([device.getStatus(), device.getPlaceName("home")]).toEqual(["notSyncing", "Brixton"]);

    await advanceTime(CONNECT_TIMEOUT_MS);
    expect(device.getStatus()).toBe("synced");
  });

  it("stops reporting synced while the server is unreachable", async () => {
    const device = await startSyncedDevice();
    device.backend.setReachable(false);
    await advanceTime(CONNECT_TIMEOUT_MS);
    expect(device.getStatus()).toBe("notSyncing");
  });

  it("moves the places to a new account when the session is lost", async () => {
    const device = await startSyncedDevice();
    device.savePlace("home", "Brixton");
    await advanceTime();
    await device.backend.signOut();
    await device.restart();
    await advanceTime();
    expect(getServerNames("uid-2")).toEqual(["Brixton"]);
  });

  it("leaves no timer running after it stops", async () => {
    const backend = server.createBackend();
    backend.setReachable(false);
    const device = await startDevice(backend);
    await advanceTime();
    device.stop();
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("two devices", () => {
  let first;
  let second;

  beforeEach(async () => {
    first = await startSyncedDevice();
    second = await startSyncedDevice();
  });

  async function linkDevices() {
    await second.linkTo(first);
    await advanceTime();
  }

  it("keep the newer Home and the newer Work when they link", async () => {
    first.savePlace("home", "Older home");
    second.savePlace("work", "Older work");
    await advanceTime(1000);
    second.savePlace("home", "Newer home");
    first.savePlace("work", "Newer work");
    await linkDevices();
    for (const device of [first, second]) {
      expect(["home", "work"].map(device.getPlaceName)).toEqual(["Newer home", "Newer work"]);
    }
  });

  it.each(["first", "second"])("keep a place that the %s cleared before linking", async (name) => {
    const [clearing, keeping] = name === "first" ? [first, second] : [second, first];
    keeping.savePlace("home", "Brixton");
    await advanceTime(1000);
    clearing.savePlace("home", "Angel");
    clearing.clearPlace("home");
    await advanceTime();
    await linkDevices();
    expect([first.getPlaceName("home"), second.getPlaceName("home")]).toEqual([
      "Brixton",
      "Brixton",
    ]);
  });

  it("do not restore a cleared place from an older queue", async () => {
    await linkDevices();
    second.setOnline(false);
    second.savePlace("home", "Angel");
    await advanceTime(1000);
    first.savePlace("home", "Brixton");
    first.clearPlace("home");
    await advanceTime();
    await second.restart();
    second.setOnline(true);
    await advanceTime();
    expect([first.getPlaceName("home"), second.getPlaceName("home")]).toEqual([null, null]);
  });

  it("both keep their places after an unlink, and stop sharing edits", async () => {
    first.savePlace("home", "Brixton");
    await linkDevices();
    await second.engine.unlinkDevice();
    await advanceTime();
    expect(second.getPlaceName("home")).toBe("Brixton");

    second.clearPlace("home");
    await advanceTime();
    expect(first.getPlaceName("home")).toBe("Brixton");
  });
});
