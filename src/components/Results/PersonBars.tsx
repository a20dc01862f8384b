import { StyleSheet, useWindowDimensions, View } from "react-native";
import { getPersonColor, SPACING } from "../../constants/theme";
import type { PersonTime } from "../../utils/resultCardText";
import { formatMinutes } from "../../utils/resultText";
import AppText from "../Global/AppText";
import Avatar from "../Global/Avatar";
import MinutesBar from "./MinutesBar";

/** The width of a wide character at the default text size. */
const CHARACTER_WIDTH = 9;
const MAX_INLINE_LABEL_WIDTH = 76;
const MINUTES_WIDTH = 54;

interface PersonBarsProps {
  personTimes: PersonTime[];
  /** The minutes that fill a bar. All cards share the value, so that their bars compare. */
  scaleMinutes: number;
}

/** A bar per person, beside a short name or below a long name or a "Leave by" time. */
const PersonBars = ({ personTimes, scaleMinutes }: PersonBarsProps) => {
  const { fontScale } = useWindowDimensions();
  const labelLength = Math.max(...personTimes.map(({ label }) => label.length));
  const labelWidth = (labelLength * CHARACTER_WIDTH + SPACING.xs) * fontScale;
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
            <View style={styles.content}>
              <View style={styles.row}>
                <View style={isInline ? { width: labelWidth } : styles.captions}>
                  <AppText variant="caption" color="secondaryText" numberOfLines={1}>
                    {label}
                  </AppText>
                  {leaveBy && (
                    <AppText variant="caption" isTabular>
                      {leaveBy}
                    </AppText>
                  )}
                </View>
                {isInline && bar}
                <AppText
                  variant="captionStrong"
                  isTabular
                  style={[styles.minutes, { minWidth: MINUTES_WIDTH * fontScale }]}
                >
                  {formatMinutes(minutes)}
                </AppText>
              </View>
              {!isInline && bar}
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
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  content: { flex: 1, gap: 2 },
  captions: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  minutes: { textAlign: "right" },
});

export default PersonBars;
