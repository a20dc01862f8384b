import { hasAccessNeeds, MINUTE_MS, type SearchLink } from "@evenway/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { useServices } from "../../contexts/ServicesContext";
import type { RootNavigation } from "../../navigation/types";
import { getLinkStep, type LinkStep } from "../../services/links/getLinkStep";
import type { LinkField } from "../../services/links/linkFields";
import { createPlan, type Draft } from "../../stores/planStore";
import { isDefaultLabel } from "../../utils/people";
import { useIsOnline } from "../Global/useDeviceStatus";
import { useNow } from "../Global/useNow";

function hasUserInput({ people, timing }: Draft): boolean {
  return (
    timing !== "now" ||
    people.some(
      (person) => person.place !== null || !isDefaultLabel(person.label) || hasAccessNeeds(person),
    )
  );
}

/** Returns the present step of `link`. On a final step, it leaves for Searching or Plan. */
export function useLinkStep(link: SearchLink, fields: LinkField[]): LinkStep {
  const { planStore, searchStore, settingsStore, toastStore } = useServices();
  const navigation = useNavigation<RootNavigation>();
  const defaultMode = useStore(settingsStore, (state) => state.defaultMode);
  const isOnline = useIsOnline();
  const nowMs = useNow(MINUTE_MS);
  const step = getLinkStep(link, fields, { defaultMode, isOnline, nowMs });

  const fillPlan = (draft: Draft | null, notice: string | undefined) => {
    const { draft: previousDraft, loadDraft } = planStore.getState();
    loadDraft(draft ?? previousDraft, notice);
    if (!draft || !hasUserInput(previousDraft)) return;
    const onUndo = () => loadDraft(previousDraft);
    toastStore.getState().showToast({ message: "The link replaced your plan", onUndo });
  };

  const finishLink = useEffectEvent(() => {
    if (step.kind === "search") {
      searchStore.getState().startSearch(createPlan(step.draft));
      navigation.replace("Searching");
    } else if (step.kind === "openPlan") {
      fillPlan(step.draft, step.notice);
      navigation.goBack();
    }
  });
  useEffect(() => finishLink(), [step.kind]);

  return step;
}
