import type { SearchRun } from "@evenway/core";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useServices } from "../../contexts/ServicesContext";
import type { RootNavigation } from "../../navigation/types";

/** Ties the current run to the screen: Results opens when it is done, and leaving cancels it. */
export function useSearchRun(): SearchRun | null {
  const { searchStore } = useServices();
  const navigation = useNavigation<RootNavigation>();
  const isFocused = useIsFocused();
  const run = useStore(searchStore, (state) => state.run);
  const planId = run?.planId;
  const isDone = run?.state === "done";

  useEffect(() => {
    // `replace` acts on the top of the stack, so it waits while another screen covers this one.
    if (planId && isDone && isFocused) navigation.replace("Results", { planId });
  }, [navigation, planId, isDone, isFocused]);

  useEffect(
    () => () => {
      // A link can start a newer run, or open another Searching screen, before this one unmounts.
      const { run: currentRun, cancelSearch } = searchStore.getState();
      const isStillShown = navigation.getState().routes.some(({ name }) => name === "Searching");
      if (currentRun?.planId === planId && !isStillShown) cancelSearch();
    },
    [navigation, searchStore, planId],
  );

  return run;
}
