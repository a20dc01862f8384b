import { MINUTE_MS, type CompletedSearch } from "@evenway/core";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useIsOnline } from "../../hooks/Global/useDeviceStatus";
import { useNow } from "../../hooks/Global/useNow";
import { useSearchAgain } from "../../hooks/Results/useSearchAgain";
import { isInaccurate } from "../../services/locationService";
import { INACCURATE_LOCATION_MESSAGE } from "../../utils/errorText";
import { formatCount } from "../../utils/planText";
import { formatTimeWithDay } from "../../utils/timeText";
import Banner from "../Global/Banner";
import IconButton from "../Global/IconButton";
import PanelHeading from "../Map/PanelHeading";
import StartingPoints from "./StartingPoints";

/** Older results are marked with their time. */
const MAX_FRESH_AGE_MS = 5 * MINUTE_MS;

interface ResultsHeaderProps {
  search: CompletedSearch;
  onHelpPress: () => void;
}

const ResultsHeader = ({ search, onHelpPress }: ResultsHeaderProps) => {
  const { plan, failedCount } = search;
  const searchAgain = useSearchAgain(search);
  const isOnline = useIsOnline();
  const nowMs = useNow(MINUTE_MS);
  const checkedMs = Date.parse(search.checkedAt);
  const isStale = nowMs - checkedMs >= MAX_FRESH_AGE_MS;
  const hasTimePassed = plan.time !== null && Date.parse(plan.time) <= nowMs;
  const checkedTime = formatTimeWithDay(checkedMs, nowMs);
  const canCheckAgain = isOnline && !hasTimePassed && failedCount === 0;

  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        <PanelHeading
          title={plan.onwardDestination ? "Best places to meet" : "Fairest places"}
          plan={plan}
          trailing={
            <IconButton
              icon="help"
              variant="tinted"
              accessibilityLabel="How places are ranked"
              onPress={onHelpPress}
            />
          }
        />
        <StartingPoints plan={plan} />
      </View>
      {(isStale || !isOnline) && (
        <Banner
          tone="neutral"
          icon={isOnline ? "time" : "cloud-offline"}
          message={`${isOnline ? "Checked" : "No connection – checked"} at ${checkedTime}`}
          action={canCheckAgain ? { label: "Check again", onPress: searchAgain } : undefined}
        />
      )}
      {failedCount > 0 && (
        <Banner
          message={`${formatCount(failedCount, "spot")} couldn't be checked`}
          action={{ label: "Retry", onPress: searchAgain }}
        />
      )}
      {plan.people.some(({ place }) => place && isInaccurate(place)) && (
        <Banner icon="locate" message={INACCURATE_LOCATION_MESSAGE} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
  summary: { gap: SPACING.sm, paddingLeft: SPACING.xs, paddingBottom: 2 },
});

export default ResultsHeader;
