import { DRIVING_LEG_MODE, type TimelineRow } from "@evenway/core";
import { useWindowDimensions, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { getVisibleLineColor, getLineColor } from "../../constants/lineColors";
import { MAX_FONT_SCALE, RADII, TYPOGRAPHY } from "../../constants/theme";
import { createThemedStyles, useTheme } from "../../hooks/Global/useTheme";

const NODE_SIZE = 14;
const WALK_DASHES = "0.1 7";
const DRIVE_DASHES = "7 8";

interface TimelineTrackProps {
  segment: TimelineRow["segment"];
}

/** A row's node and the line to the next: solid for transit, dashed for driving, else dotted. */
const TimelineTrack = ({ segment }: TimelineTrackProps) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Centres the node on the first line of text.
  const top =
    (TYPOGRAPHY.bodyStrong.lineHeight * Math.min(fontScale, MAX_FONT_SCALE) - NODE_SIZE) / 2;

  const renderLine = () => {
    if (!segment) return null;
    if (segment.kind === "vehicle" && segment.leg.mode !== DRIVING_LEG_MODE) {
      const lineColor = getLineColor(segment.leg.lineId, segment.leg.mode);
      const borderColor = getVisibleLineColor(lineColor, colors);
      return <View style={[styles.solidLine, { backgroundColor: lineColor, borderColor }]} />;
    }
    return (
      <Svg width={NODE_SIZE} height="100%">
        <Line
          x1="50%"
          x2="50%"
          y1={5}
          y2="100%"
          stroke={colors.outline}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeDasharray={segment.kind === "transfer" ? WALK_DASHES : DRIVE_DASHES}
        />
      </Svg>
    );
  };

  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.line, { top: top + NODE_SIZE, bottom: -top }]}>{renderLine()}</View>
      <View style={[styles.node, !segment && styles.lastNode, { marginTop: top }]} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: NODE_SIZE },
  line: { position: "absolute", width: NODE_SIZE, alignItems: "center" },
  // The negative margin runs the line under both nodes.
  solidLine: { flex: 1, width: 6, marginVertical: -2, borderWidth: 1 },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
  lastNode: { borderColor: colors.primaryText, backgroundColor: colors.primaryText },
}));

export default TimelineTrack;
