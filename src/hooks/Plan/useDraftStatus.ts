import { findPlanProblem, MINUTE_MS } from "@evenway/core";
import { useStore } from "zustand";
import { useServices } from "../../contexts/ServicesContext";
import { describeSearchError, OFFLINE_SEARCH_MESSAGE } from "../../utils/errorText";
import { useIsOnline } from "../Global/useDeviceStatus";
import { useNow } from "../Global/useNow";

interface DraftStatus {
  canSearch: boolean;
  /** Shown above the Find button. A missing place has none, because its row says so. */
  message: string | null;
}

export function useDraftStatus(): DraftStatus {
  const { draft, notice } = useStore(useServices().planStore);
  const isOnline = useIsOnline();
  const nowMs = useNow(MINUTE_MS);

  const problem = findPlanProblem(draft, nowMs);
  const problemMessage =
    problem && problem.code !== "missingPlace" ? describeSearchError(problem, draft) : null;
  const message = isOnline ? (notice ?? problemMessage) : OFFLINE_SEARCH_MESSAGE;

  return { canSearch: isOnline && problem === null, message };
}
