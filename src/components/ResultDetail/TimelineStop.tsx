import type { TimelineRow } from "@evenway/core";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING, TYPOGRAPHY } from "../../constants/theme";
import { formatClockTime } from "../../utils/timeText";
import AppText from "../Global/AppText";
import Badge from "../Global/Badge";
import TimelineTrack from "./TimelineTrack";

const TIME_COLUMN_WIDTH = 40;
/** With larger text, the time moves above the name, which then has the full width. */
const MAX_COLUMN_FONT_SCALE = 1.3;

interface TimelineStopProps {
  row: TimelineRow;
  day: string | null;
  children: ReactNode;
}

const TimelineStop = ({ row, day, children }: TimelineStopProps) => {
  const { fontScale } = useWindowDimensions();
  const hasTimeColumn = fontScale <= MAX_COLUMN_FONT_SCALE;
  const clockTime = formatClockTime(row.timeMs);
  const time = (
    <AppText variant="captionStrong" isTabular aria-hidden style={styles.time}>
      {clockTime}
    </AppText>
  );

  return (
    <View style={styles.row}>
      {hasTimeColumn && <View style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>{time}</View>}
      <TimelineTrack segment={row.segment} />
      <View style={[styles.content, row.segment && styles.spaced]}>
        <View
          accessible
          role="group"
          aria-label={[clockTime, day, row.name].filter(Boolean).join(", ")}
          style={styles.heading}
        >
          {!hasTimeColumn && time}
          <AppText variant="bodyStrong" style={styles.name}>
            {row.name}
          </AppText>
          {day && (
            <View style={styles.day}>
              <Badge label={day} tone="neutral" />
            </View>
          )}
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  time: { lineHeight: TYPOGRAPHY.bodyStrong.lineHeight },
  content: { flex: 1, gap: 6 },
  spaced: { paddingBottom: SPACING.md },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  // The badge is taller than the name, and must not move it off the node.
  day: { marginVertical: -2 },
  name: { maxWidth: "100%" },
});

export default TimelineStop;
