import { startDevice } from "../../services/sync/__tests__/testDevice";
import { createFakeSyncServer } from "../../__tests__/support/fakeSyncServer";

const STORAGE_KEY = "evenway.savedPlaces";

let device;

beforeEach(async () => {
  device = await startDevice(createFakeSyncServer().createBackend(), { isOnline: false });
  device.savePlace("home", "Brixton");
  device.savePlace("work", "Bank");
});

const getPlaceNames = () => ["home", "work"].map(device.getPlaceName);

it("restores both places from storage with no connection", async () => {
  await device.restart();
  expect(getPlaceNames()).toEqual(["Brixton", "Bank"]);
});

it("keeps Work when the stored Home is corrupt", async () => {
  const stored = JSON.parse(device.items.get(STORAGE_KEY));
  stored.state.replicas.home.record.lat = "north";
  device.items.set(STORAGE_KEY, JSON.stringify(stored));
  await device.restart();
  expect(getPlaceNames()).toEqual([null, "Bank"]);
});

it("does not queue a corrupt place as a deletion", async () => {
  const stored = JSON.parse(device.items.get(STORAGE_KEY));
  delete stored.state.replicas.home.record.name;
  device.items.set(STORAGE_KEY, JSON.stringify(stored));
  await device.restart();
  expect(device.store.getState().replicas.home.record).toBeNull();
});

it.each(['{"state":', "null", '{"state":{"replicas":7},"version":1}'])(
  "stays usable when the stored value is %s",
  async (value) => {
    device.items.set(STORAGE_KEY, value);
    await device.restart();
    device.savePlace("work", "Angel");
    expect(getPlaceNames()).toEqual([null, "Angel"]);
  },
);

it("keeps the identity of `places` when a snapshot changes no place", () => {
  const { places, mergeRemoteRecords } = device.store.getState();
  mergeRemoteRecords("uid-1", [{ ...places.home }, { ...places.work }]);
  expect(device.store.getState().places).toBe(places);
});
