import { QueryClient } from "@tanstack/react-query";
import type { AppDependencies, KeyValueStorage } from "./dependencies";
import { locateDevice } from "./services/locationService";
import { createSyncEngine } from "./services/sync/syncEngine";
import { createDeviceStore, loadMotionSetting, observeDevice } from "./stores/deviceStore";
import { createLinkStore, observeLinks } from "./stores/linkStore";
import { createPlanStore } from "./stores/planStore";
import { createRecentPlansStore } from "./stores/recentPlansStore";
import { createSavedPlacesStore } from "./stores/savedPlacesStore";
import { createSearchStore } from "./stores/searchStore";
import { createSettingsStore } from "./stores/settingsStore";
import { createToastStore } from "./stores/toastStore";

const SAVE_FAILED_MESSAGE = "Couldn’t save on this phone. Check that it has free space.";

export function createServices(dependencies: AppDependencies) {
  const toastStore = createToastStore();
  const storage: KeyValueStorage = {
    ...dependencies.storage,
    setItem: (key, value) =>
      dependencies.storage
        .setItem(key, value)
        .catch(() => toastStore.getState().showToast({ message: SAVE_FAILED_MESSAGE })),
  };
  const recentPlansStore = createRecentPlansStore(storage);
  const savedPlacesStore = createSavedPlacesStore(storage);

  return {
    ...dependencies,
    // The hooks read connectivity from deviceStore, so nothing pauses by itself. A paused mutation
    // would run later, such as linking a device after the user has left the screen.
    queryClient: new QueryClient({
      defaultOptions: { queries: { networkMode: "always" }, mutations: { networkMode: "always" } },
    }),
    deviceStore: createDeviceStore(),
    linkStore: createLinkStore(),
    planStore: createPlanStore(storage),
    recentPlansStore,
    savedPlacesStore,
    searchStore: createSearchStore({
      client: dependencies.journeyClient,
      locate: () => locateDevice(dependencies.location),
      onComplete: recentPlansStore.getState().addSearch,
    }),
    settingsStore: createSettingsStore(storage),
    syncEngine: createSyncEngine({
      backend: dependencies.syncBackend,
      store: savedPlacesStore,
      network: dependencies.network,
    }),
    toastStore,
  };
}
export type Services = ReturnType<typeof createServices>;

/** Reads the stored records. A record that cannot be read affects only its own store. */
export async function hydrateStores(services: Services): Promise<void> {
  const { planStore, recentPlansStore, savedPlacesStore, settingsStore } = services;
  const stores = [planStore, recentPlansStore, savedPlacesStore, settingsStore];
  await Promise.all([
    ...stores.map(async (store) => store.persist.rehydrate()),
    loadMotionSetting(services.deviceStore),
  ]);
}

/** Connects the stores to the device and to each other. Returns a function that stops them. */
export function startServices(services: Services): () => void {
  const { deviceStore, planStore, savedPlacesStore, searchStore, settingsStore } = services;
  const { withdrawUndo } = services.toastStore.getState();
  const stopFunctions = [
    // Undo restores a snapshot, which would discard any later change.
    planStore.subscribe(withdrawUndo),
    services.recentPlansStore.subscribe(withdrawUndo),
    deviceStore.subscribe(({ isInForeground }, previous) => {
      if (isInForeground === previous.isInForeground) return;
      if (isInForeground) searchStore.getState().resumeSearch();
      else searchStore.getState().pauseSearch();
    }),
    savedPlacesStore.subscribe(({ places }, previous) => {
      if (places !== previous.places) planStore.getState().applySavedPlaces(places);
    }),
    settingsStore.subscribe(({ defaultMode }) =>
      planStore.getState().applyDefaultMode(defaultMode),
    ),
    observeDevice(deviceStore, services.network),
    observeLinks(services.linkStore, services.links),
    services.syncEngine.start(),
    searchStore.getState().cancelSearch,
    () => services.queryClient.clear(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
