import type { Plan } from "@evenway/core";
import { useNavigation } from "@react-navigation/native";
import { useServices } from "../../contexts/ServicesContext";
import type { RootNavigation } from "../../navigation/types";
import { getPlanKey } from "../../stores/recentPlansStore";
import { useRecentPlans } from "../Plan/useRecentPlans";

/**
 * Returns a function that opens Plan. A plan that is not the draft, such as one from a link, is
 * filled in first, unless it is en-route: Plan has no field for a destination.
 */
export function useChangePlan(): (plan?: Plan) => void {
  const { planStore } = useServices();
  const { reusePlan } = useRecentPlans();
  const navigation = useNavigation<RootNavigation>();
  return (plan) => {
    const { draft } = planStore.getState();
    if (plan && !plan.onwardDestination && getPlanKey(plan) !== getPlanKey(draft)) {
      reusePlan(plan);
    }
    navigation.popTo("Tabs", { screen: "Plan" });
  };
}
