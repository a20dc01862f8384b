import {
  completedSearchSchema,
  keepValidElements,
  type CompletedSearch,
  type Place,
  type PlanInput,
} from "@evenway/core";
import { z } from "zod";
import { createStore } from "zustand";
import { persist } from "zustand/middleware";
import type { KeyValueStorage } from "../dependencies";
import { createPersistOptions } from "./persistence";

const MAX_RECENT_PLAN_COUNT = 10;

const RECENT_PLANS_FORMAT = {
  key: "evenway.recentPlans",
  version: 1,
  schema: z.object({ searches: keepValidElements(completedSearchSchema) }),
};

interface RecentPlansState {
  /** Newest first. Results and Result Detail read their data from this list, by plan id. */
  searches: CompletedSearch[];
  addSearch: (search: CompletedSearch) => void;
  replaceSearches: (searches: CompletedSearch[]) => void;
}

function getPlaceKey(place: Place | null | undefined): string {
  return place?.source === "current" ? "current" : JSON.stringify([place?.lat, place?.lon]);
}

/** Equal for two plans with the same input. */
export function getPlanKey({ people, timing, time, onwardDestination }: PlanInput): string {
  const peopleKeys = people.map(({ label, place, mode, stepFree, noStairs, noEscalators }) => [
    label,
    getPlaceKey(place),
    mode,
    stepFree,
    noStairs,
    noEscalators,
  ]);
  return JSON.stringify([peopleKeys, timing, time, getPlaceKey(onwardDestination)]);
}

export function createRecentPlansStore(storage: KeyValueStorage) {
  return createStore<RecentPlansState>()(
    persist(
      (set, get) => ({
        searches: [],
        addSearch: (search) => {
          const planKey = getPlanKey(search.plan);
          const otherSearches = get().searches.filter(({ plan }) => getPlanKey(plan) !== planKey);
          set({ searches: [search, ...otherSearches].slice(0, MAX_RECENT_PLAN_COUNT) });
        },
        replaceSearches: (searches) => set({ searches }),
      }),
      createPersistOptions(storage, RECENT_PLANS_FORMAT),
    ),
  );
}
