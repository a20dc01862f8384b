import type { Plan } from "@evenway/core";
import { useNavigation } from "@react-navigation/native";
import { useServices } from "../../contexts/ServicesContext";
import type { RootNavigation } from "../../navigation/types";

/** Returns a function that opens Plan with `plan` filled in. Plan cannot hold an en-route plan. */
export function useChangePlan(): (plan?: Plan) => void {
  const { planStore } = useServices();
  const navigation = useNavigation<RootNavigation>();
  return (plan) => {
    if (plan && !plan.onwardDestination) planStore.getState().loadDraft(plan);
    navigation.popTo("Tabs", { screen: "Plan" });
  };
}
