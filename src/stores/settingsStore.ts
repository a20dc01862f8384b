import { travelModeSchema, type TravelMode } from "@evenway/core";
import { z } from "zod";
import { createStore } from "zustand";
import { persist } from "zustand/middleware";
import type { KeyValueStorage } from "../dependencies";
import { createPersistOptions } from "./persistence";

const SETTINGS_FORMAT = {
  key: "evenway.settings",
  version: 1,
  schema: z.object({ defaultMode: travelModeSchema }),
};

interface SettingsState {
  defaultMode: TravelMode;
  setDefaultMode: (defaultMode: TravelMode) => void;
}

export function createSettingsStore(storage: KeyValueStorage) {
  return createStore<SettingsState>()(
    persist(
      (set) => ({ defaultMode: "transit", setDefaultMode: (defaultMode) => set({ defaultMode }) }),
      createPersistOptions(storage, SETTINGS_FORMAT),
    ),
  );
}
