import type { CompletedSearch } from "@evenway/core";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";
import { formatCount } from "../../utils/planText";
import { formatClockTime } from "../../utils/timeText";
import AppText from "../Global/AppText";

interface ResultsFooterProps {
  search: CompletedSearch;
}

/** The extent of the search, and the providers' attribution. */
const ResultsFooter = ({ search }: ResultsFooterProps) => {
  const { bottom } = useSafeAreaInsets();
  const spotCount = formatCount(search.candidateCount - search.failedCount, "spot");
  const lines = [
    `${spotCount} checked at ${formatClockTime(Date.parse(search.checkedAt))}`,
    "Powered by TfL Open Data",
    search.plan.people.some(({ mode }) => mode === "drive") && "Driving times © TomTom",
  ];
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      style={[styles.text, { marginBottom: bottom }]}
    >
      {lines.filter(Boolean).join("\n")}
    </AppText>
  );
};

const styles = StyleSheet.create({
  text: { paddingVertical: SPACING.lg, textAlign: "center" },
});

export default ResultsFooter;
