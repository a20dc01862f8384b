import type { PlanInput } from "@evenway/core";
import { useNavigation } from "@react-navigation/native";
import { useServices } from "../../contexts/ServicesContext";
import type { RootNavigation } from "../../navigation/types";
import { createPlan } from "../../stores/planStore";

/** Returns a function that starts a search and opens Searching. */
export function useStartSearch(): (draft: PlanInput) => void {
  const { searchStore, playHaptic } = useServices();
  const navigation = useNavigation<RootNavigation>();
  return (draft) => {
    playHaptic("impact");
    searchStore.getState().startSearch(createPlan(draft));
    navigation.navigate("Searching");
  };
}
