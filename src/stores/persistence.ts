import type { z } from "zod";
import { createJSONStorage, type PersistOptions } from "zustand/middleware";
import type { KeyValueStorage } from "../dependencies";

interface RecordFormat<Stored> {
  key: string;
  version: number;
  /** Selects the stored fields on write and validates them on read. */
  schema: z.ZodType<Stored>;
}

/**
 * Options for zustand's `persist`. A record that fails `schema` leaves the initial state in place.
 * `createServices` hydrates every store before the first screen renders.
 */
export function createPersistOptions<State extends Stored, Stored extends object>(
  storage: KeyValueStorage,
  { key, version, schema }: RecordFormat<Stored>,
): PersistOptions<State, unknown> {
  return {
    name: key,
    version,
    storage: createJSONStorage(() => storage),
    skipHydration: true,
    partialize: (state) => schema.parse(state),
    merge: (storedState, state) => ({ ...state, ...schema.safeParse(storedState).data }),
  };
}
