import { StyleSheet, useWindowDimensions, View } from "react-native";
import { MAX_FONT_SCALE, getPersonColor, SPACING } from "../../constants/theme";
import type { PersonTime } from "../../utils/resultCardText";
import { formatMinutes } from "../../utils/resultText";
import AppText from "../Global/AppText";
import Avatar from "../Global/Avatar";
import MinutesBar from "./MinutesBar";

// Text widths at the default text size. Equal widths in every row keep the bars comparable.
const WIDE_CHARACTER_WIDTH = 9;
const MAX_INLINE_LABEL_WIDTH = 76;
const MINUTES_WIDTH = 54;
const LEAVE_BY_WIDTH = 96;

interface PersonBarsProps {
  personTimes: PersonTime[];
  /** The minutes that fill a bar. All cards share the value, so that their bars compare. */
  scaleMinutes: number;
}

/** A bar per person: beside a short name, or below a long name and beside any "Leave by" time. */
const PersonBars = ({ personTimes, scaleMinutes }: PersonBarsProps) => {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const labelLength = Math.max(...personTimes.map(({ label }) => label.length));
  const labelWidth = (labelLength * WIDE_CHARACTER_WIDTH + SPACING.xs) * fontScale;
  const isInline =
    labelWidth <= MAX_INLINE_LABEL_WIDTH && !personTimes.some(({ leaveBy }) => leaveBy);

  return (
    <View style={isInline ? styles.inlineRows : styles.stackedRows}>
      {personTimes.map(({ personId, label, minutes, leaveBy }, personIndex) => {
        const bar = (
          <MinutesBar fraction={minutes / scaleMinutes} color={getPersonColor(personIndex)} />
        );
        return (
          <View key={personId} style={styles.row}>
            <Avatar label={label} personIndex={personIndex} size={22} />
            <View style={styles.flexible}>
              <View style={styles.row}>
                <AppText
                  variant="caption"
                  color="secondaryText"
                  numberOfLines={isInline ? 1 : 2}
                  style={isInline ? { width: labelWidth } : styles.flexible}
                >
                  {label}
                </AppText>
                {isInline && bar}
                <AppText
                  variant="captionStrong"
                  isTabular
                  style={[styles.figure, { minWidth: MINUTES_WIDTH * fontScale }]}
                >
                  {formatMinutes(minutes)}
                </AppText>
              </View>
              {!isInline && (
                <View style={[styles.row, styles.barRow]}>
                  {bar}
                  {leaveBy && (
                    <AppText
                      variant="caption"
                      color="secondaryText"
                      isTabular
                      style={[styles.figure, { minWidth: LEAVE_BY_WIDTH * fontScale }]}
                    >
                      {leaveBy}
                    </AppText>
                  )}
                </View>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  inlineRows: { gap: 6 },
  stackedRows: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", columnGap: SPACING.sm },
  barRow: { minHeight: SPACING.md, flexWrap: "wrap" },
  flexible: { flex: 1, minWidth: 0 },
  figure: { textAlign: "right" },
});

export default PersonBars;
