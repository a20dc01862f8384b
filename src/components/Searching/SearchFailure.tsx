import { MINUTE_MS, type Plan, type SearchError } from "@evenway/core";
import { useServices } from "../../contexts/ServicesContext";
import { useIsOnline } from "../../hooks/Global/useDeviceStatus";
import { useNow } from "../../hooks/Global/useNow";
import { useChangePlan } from "../../hooks/Searching/useChangePlan";
import { describeSearchError, OFFLINE_SEARCH_MESSAGE } from "../../utils/errorText";
import { describePlan } from "../../utils/planText";
import Banner from "../Global/Banner";
import BrokenLinesIllustration from "../Global/BrokenLinesIllustration";
import Button from "../Global/Button";
import EmptyState from "../Global/EmptyState";
import Header from "../Global/Header";
import IconCircle from "../Global/IconCircle";
import Screen from "../Global/Screen";

/** Advice for the errors that a retry can fix. Any other error needs a different plan. */
const RETRY_ADVICE: Partial<Record<SearchError["code"], string>> = {
  locationDenied: "Allow Evenway to use your location, or choose another starting point.",
  locationUnavailable: "Try again outdoors or near a window, or choose another starting point.",
  journeyDataUnreachable: "Check your connection. Your plan is still here.",
  journeyDataBusy: "A lot of people are searching. It usually clears in a minute or two.",
};

interface SearchFailureProps {
  plan: Plan;
  error: SearchError;
}

const SearchFailure = ({ plan, error }: SearchFailureProps) => {
  const { links, searchStore } = useServices();
  const changePlan = useChangePlan();
  const isOnline = useIsOnline();
  const nowMs = useNow(MINUTE_MS);
  const retryAdvice = RETRY_ADVICE[error.code];
  const isDenied = error.code === "locationDenied";
  const isLocationError = isDenied || error.code === "locationUnavailable";

  return (
    <Screen
      header={<Header title="Search stopped" subtitle={describePlan(plan, nowMs)} />}
      footer={
        <>
          {retryAdvice && !isOnline && (
            <Banner icon="cloud-offline" message={OFFLINE_SEARCH_MESSAGE} />
          )}
          {isDenied && (
            <Button
              label="Open Settings"
              icon="settings-outline"
              onPress={() => void links.openAppSettings()}
            />
          )}
          {retryAdvice && (
            <Button
              label="Retry"
              icon="refresh"
              variant={isDenied ? "tinted" : "filled"}
              isDisabled={!isOnline}
              onPress={searchStore.getState().retrySearch}
            />
          )}
          <Button
            label="Change the plan"
            variant={retryAdvice ? "tinted" : "filled"}
            onPress={() => changePlan(plan)}
          />
        </>
      }
    >
      <EmptyState
        illustration={
          isLocationError ? <IconCircle icon="locate" size={96} /> : <BrokenLinesIllustration />
        }
        title={describeSearchError(error, plan)}
        message={retryAdvice ?? "Change the plan, then search again."}
      />
    </Screen>
  );
};

export default SearchFailure;
