import { refreshSavedPlaces, type CompletedSearch } from "@evenway/core";
import { useNavigation } from "@react-navigation/native";
import { useServices } from "../../contexts/ServicesContext";
import type { RootNavigation } from "../../navigation/types";
import { createPlan } from "../../stores/planStore";
import { OFFLINE_SEARCH_MESSAGE } from "../../utils/errorText";
import { useIsOnline } from "../Global/useDeviceStatus";

/**
 * Returns a function that replaces Results with Searching. A partly checked run that is still in
 * memory is resumed, which keeps its routes; any other search starts from the beginning.
 */
export function useSearchAgain({ plan }: CompletedSearch): () => void {
  const { savedPlacesStore, searchStore, toastStore } = useServices();
  const navigation = useNavigation<RootNavigation>();
  const isOnline = useIsOnline();

  return () => {
    if (!isOnline) {
      toastStore.getState().showToast({ message: OFFLINE_SEARCH_MESSAGE });
      return;
    }
    const { run, retrySearch, startSearch } = searchStore.getState();
    if (run?.planId === plan.id && run.state === "done" && run.failedCount > 0) retrySearch();
    else startSearch(createPlan(refreshSavedPlaces(plan, savedPlacesStore.getState().places)));
    navigation.replace("Searching");
  };
}
