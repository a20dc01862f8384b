import { MINUTE_MS, type Plan } from "@evenway/core";
import { useNow } from "../../hooks/Global/useNow";
import { useChangePlan } from "../../hooks/Searching/useChangePlan";
import { describePlan } from "../../utils/planText";
import BrokenLinesIllustration from "../Global/BrokenLinesIllustration";
import Button from "../Global/Button";
import EmptyState from "../Global/EmptyState";
import Header from "../Global/Header";
import Screen from "../Global/Screen";

const NO_RESULTS_TEXT = {
  title: "No shared meeting point found",
  message: "Try fewer access limits or a different time.",
  buttonLabel: "Change the plan",
};

const MISSING_SEARCH_TEXT = {
  title: "These results are no longer saved",
  message: "Search again to get up-to-date journeys.",
  buttonLabel: "Back to Plan",
};

interface EmptyResultsProps {
  /** The plan that had no result; undefined if its search is no longer stored. */
  plan: Plan | undefined;
}

const EmptyResults = ({ plan }: EmptyResultsProps) => {
  const changePlan = useChangePlan();
  const nowMs = useNow(MINUTE_MS);
  const { title, message, buttonLabel } = plan ? NO_RESULTS_TEXT : MISSING_SEARCH_TEXT;
  return (
    <Screen
      header={
        <Header
          title="Fairest places"
          subtitle={plan ? describePlan(plan, nowMs) : "Recent plan"}
        />
      }
      footer={<Button label={buttonLabel} onPress={() => changePlan(plan)} />}
    >
      <EmptyState illustration={<BrokenLinesIllustration />} title={title} message={message} />
    </Screen>
  );
};

export default EmptyResults;
