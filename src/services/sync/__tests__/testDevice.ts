import { createSavedPlacesStore, getSyncStatus } from "../../../stores/savedPlacesStore";
import { createSyncEngine } from "../syncEngine";

export function createPlace(name) {
  return { name, lat: 51.4627, lon: -0.1145, stopId: null, source: "search" };
}

/** One phone: a store and an engine over storage and a network state that survive `restart`. */
export async function startDevice(initialBackend, { isOnline = true, items = new Map() } = {}) {
  const networkListeners = new Set();
  const network = {
    subscribe: (listener) => {
      networkListeners.add(listener);
      listener(isOnline);
      return () => networkListeners.delete(listener);
    },
  };
  const storage = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };

  const device = {
    items,
    backend: initialBackend,
    stop: () => {},
    restart: async (backend = device.backend) => {
      device.stop();
      device.backend = backend;
      device.store = createSavedPlacesStore(storage);
      await device.store.persist.rehydrate();
      device.engine = createSyncEngine({ backend, store: device.store, network });
      device.stop = device.engine.start();
    },
    setOnline: (value) => {
      isOnline = value;
      networkListeners.forEach((listener) => listener(value));
    },
    savePlace: (id, name) => device.store.getState().savePlace(id, createPlace(name)),
    clearPlace: (id) => device.store.getState().clearPlace(id),
    getPlaceName: (id) => device.store.getState().places[id]?.name ?? null,
    getStatus: () => getSyncStatus(device.store.getState()),
    linkTo: async (other) => device.engine.linkDevice(await other.backend.createLinkCode()),
  };
  await device.restart();
  return device;
}
