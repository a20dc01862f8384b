import type { MeetingResult, Plan } from "@evenway/core";
import { Pressable, StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/Global/useLayout";
import { createThemedStyles, useTheme } from "../../hooks/Global/useTheme";
import {
  describeResult,
  isAccessConfirmed,
  listPersonTimes,
  summarizeTimes,
} from "../../utils/resultCardText";
import { ACCESS_UNCONFIRMED_LABEL } from "../../utils/resultText";
import AppText from "../Global/AppText";
import Badge from "../Global/Badge";
import Card from "../Global/Card";
import Circle from "../Global/Circle";
import PersonBars from "./PersonBars";
import ResultFacts from "./ResultFacts";
import VerdictBadge from "./VerdictBadge";

const BORDER_WIDTH = 2;

interface ResultCardProps {
  result: MeetingResult;
  plan: Plan;
  scaleMinutes: number;
  /** True for the card whose pin is selected. */
  isHighlighted: boolean;
  onPress: () => void;
}

/**
 * A chart of one result, covered by a button whose label says the same in one sentence. Inside the
 * button, the chart's text would have to appear verbatim in that label (WCAG 2.5.3).
 */
const ResultCard = ({ result, plan, scaleMinutes, isHighlighted, onPress }: ResultCardProps) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isCompact } = useLayout();

  return (
    <View testID={`result-card-${result.rank}`}>
      <Card aria-hidden style={[styles.card, isHighlighted && styles.highlighted]}>
        <View style={styles.heading}>
          <Circle size={32} backgroundColor={isHighlighted ? colors.primary : colors.neutralFill}>
            <AppText variant="label" color="onFill" allowFontScaling={false}>
              {result.rank}
            </AppText>
          </Circle>
          <View style={styles.titles}>
            <View style={styles.heading}>
              <AppText variant="cardTitle" style={styles.titles}>
                {result.candidate.name}
              </AppText>
              {!isCompact && <VerdictBadge result={result} />}
            </View>
            <AppText variant="caption" color="secondaryText">
              {summarizeTimes(result)}
            </AppText>
            {isCompact && (
              <View style={[styles.badgeRow, styles.compactVerdict]}>
                <VerdictBadge result={result} />
              </View>
            )}
          </View>
        </View>
        <PersonBars personTimes={listPersonTimes(result, plan)} scaleMinutes={scaleMinutes} />
        <ResultFacts result={result} />
        {!isAccessConfirmed(result) && (
          <View style={styles.badgeRow}>
            <Badge label={ACCESS_UNCONFIRMED_LABEL} icon="alert-circle" tone="warning" />
          </View>
        )}
      </Card>
      <Pressable
        role="button"
        aria-label={describeResult(result, plan)}
        accessibilityHint="Shows everyone’s route"
        accessibilityState={{ selected: isHighlighted }}
        onPress={onPress}
        style={({ pressed }) => [StyleSheet.absoluteFill, styles.button, pressed && styles.pressed]}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.surface,
  },
  highlighted: { borderColor: colors.primary },
  button: { borderRadius: RADII.card },
  pressed: { opacity: 0.1, backgroundColor: colors.primaryText },
  heading: { flexDirection: "row", alignItems: "center", gap: 10 },
  titles: { flex: 1 },
  badgeRow: { flexDirection: "row" },
  compactVerdict: { marginTop: SPACING.xs },
}));

export default ResultCard;
