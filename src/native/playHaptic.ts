import * as Haptics from "expo-haptics";
import type { AppDependencies } from "../dependencies";

export const playHaptic: AppDependencies["playHaptic"] = (kind) => {
  void (kind === "selection"
    ? Haptics.selectionAsync()
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
};
