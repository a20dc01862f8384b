import type { NavigationContainerRefWithCurrent } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "../../contexts/ServicesContext";
import type { RootStackParamList } from "../../navigation/types";

/**
 * Opens each incoming link above Plan. The reset unmounts the screen of an older link, which
 * abandons that link at any stage.
 */
export function useIncomingLinks(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>,
  isNavigatorReady: boolean,
): void {
  const { linkStore, searchStore } = useServices();
  const { pendingLink, clearPendingLink } = useStore(linkStore);

  useEffect(() => {
    if (!pendingLink || !isNavigatorReady) return;
    clearPendingLink();
    searchStore.getState().cancelSearch();
    navigationRef.reset({
      index: 1,
      routes: [{ name: "Tabs" }, { name: "OpenLink", params: { link: pendingLink } }],
    });
  }, [pendingLink, isNavigatorReady, clearPendingLink, navigationRef, searchStore]);
}
