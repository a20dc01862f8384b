import { refreshSavedPlaces, type CompletedSearch, type Plan } from "@evenway/core";
import { useStore } from "zustand";
import { useServices } from "../../contexts/ServicesContext";
import { OFFLINE_SEARCH_MESSAGE } from "../../utils/errorText";
import { useIsOnline } from "../Global/useDeviceStatus";
import { useStartSearch } from "../Global/useStartSearch";

interface RecentPlans {
  searches: CompletedSearch[];
  reusePlan: (plan: Plan) => void;
  clearPlans: () => void;
}

export function useRecentPlans(): RecentPlans {
  const { planStore, recentPlansStore, savedPlacesStore, toastStore } = useServices();
  const { searches, replaceSearches } = useStore(recentPlansStore);
  const isOnline = useIsOnline();
  const startSearch = useStartSearch();
  const { showToast } = toastStore.getState();

  const reusePlan = (storedPlan: Plan) => {
    const plan = refreshSavedPlaces(storedPlan, savedPlacesStore.getState().places);
    if (!plan.onwardDestination) {
      const { draft, loadDraft } = planStore.getState();
      loadDraft(plan);
      showToast({ message: "Plan filled in", onUndo: () => loadDraft(draft) });
    } else if (isOnline) {
      // Plan has no field for a destination, so an en-route plan is searched again directly.
      startSearch(plan);
    } else {
      showToast({ message: OFFLINE_SEARCH_MESSAGE });
    }
  };

  const clearPlans = () => {
    replaceSearches([]);
    showToast({ message: "Recent plans cleared", onUndo: () => replaceSearches(searches) });
  };

  return { searches, reusePlan, clearPlans };
}
