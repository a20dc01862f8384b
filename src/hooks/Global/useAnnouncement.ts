import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Makes a screen reader speak `message` when it changes, unless another screen covers this one. */
export function useAnnouncement(message: string | null): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    const isCovered = navigation?.isFocused() === false;
    if (message && !isCovered) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
