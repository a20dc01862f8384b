import type { MeetingResult, Plan } from "@evenway/core";
import { View } from "react-native";
import { SPACING } from "../../constants/theme";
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
import Touchable from "../Global/Touchable";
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

const ResultCard = ({ result, plan, scaleMinutes, isHighlighted, onPress }: ResultCardProps) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const hasAccessWarning = !isAccessConfirmed(result);

  return (
    <Touchable
      testID={`result-card-${result.rank}`}
      aria-label={describeResult(result, plan)}
      accessibilityHint="Shows everyone’s route"
      accessibilityState={{ selected: isHighlighted }}
      onPress={onPress}
    >
      <Card style={[styles.card, isHighlighted && styles.highlighted]}>
        <View style={styles.heading}>
          <Circle size={32} backgroundColor={isHighlighted ? colors.primary : colors.neutralFill}>
            <AppText variant="label" color="onFill" allowFontScaling={false}>
              {result.rank}
            </AppText>
          </Circle>
          <View style={styles.titles}>
            <AppText variant="cardTitle">{result.candidate.name}</AppText>
            <AppText variant="caption" color="secondaryText">
              {summarizeTimes(result)}
            </AppText>
          </View>
          {!isCompact && <VerdictBadge result={result} />}
        </View>
        <PersonBars personTimes={listPersonTimes(result, plan)} scaleMinutes={scaleMinutes} />
        <ResultFacts result={result} />
        {(isCompact || hasAccessWarning) && (
          <View style={styles.badges}>
            {isCompact && <VerdictBadge result={result} />}
            {hasAccessWarning && (
              <Badge label={ACCESS_UNCONFIRMED_LABEL} icon="alert-circle" tone="warning" />
            )}
          </View>
        )}
      </Card>
    </Touchable>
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
  heading: { flexDirection: "row", alignItems: "center", gap: 10 },
  titles: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
}));

export default ResultCard;
