import type { CompletedSearch } from "@evenway/core";
import { useStore } from "zustand";
import { useServices } from "../../contexts/ServicesContext";

/** Returns undefined if the search was cleared, or replaced by a newer one of the same plan. */
export function useCompletedSearch(planId: string): CompletedSearch | undefined {
  return useStore(useServices().recentPlansStore, ({ searches }) =>
    searches.find(({ plan }) => plan.id === planId),
  );
}
