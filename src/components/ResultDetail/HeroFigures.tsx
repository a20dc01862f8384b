import { getLastArrivalMs, MINUTE_MS, type MeetingResult } from "@evenway/core";
import { useWindowDimensions, View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/Global/useLayout";
import { useNow } from "../../hooks/Global/useNow";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import { formatBalance, formatMinutes } from "../../utils/resultText";
import {
  describeClockZone,
  formatClockTime,
  formatDate,
  formatTimeWithDay,
} from "../../utils/timeText";
import AppText from "../Global/AppText";
import ContentColumn from "../Global/ContentColumn";
import Icon from "../Global/Icon";
import HeroGradient from "./HeroGradient";

/** At the default text size. With larger text, the tiles wrap. */
const MIN_TILE_WIDTH = 76;
/** Larger text would fill half of the screen. */
const MAX_HERO_FONT_SCALE = 1.4;

interface HeroFiguresProps {
  result: MeetingResult;
  meetingTimeMs: number;
}

function listFigures({ enRoute, routes, totalMinutes, balance }: MeetingResult) {
  const arrivalTime = formatClockTime(getLastArrivalMs(routes));
  if (enRoute) {
    return [
      { value: formatMinutes(enRoute.detourMinutes), label: "detour" },
      { value: formatMinutes(routes[1]?.minutes ?? 0), label: "their trip" },
      { value: arrivalTime, label: "both there" },
    ];
  }
  return [
    { value: formatMinutes(totalMinutes), label: "in total" },
    { value: formatBalance(balance), label: "balanced" },
    { value: arrivalTime, label: "all there" },
  ];
}

/** The part of the hero that scrolls away. */
const HeroFigures = ({ result, meetingTimeMs }: HeroFiguresProps) => {
  const styles = useStyles();
  const { fontScale, height } = useWindowDimensions();
  const { isCompact } = useLayout();
  const nowMs = useNow(MINUTE_MS);
  const isToday = formatDate(meetingTimeMs) === formatDate(nowMs);
  const dayNote = !isToday && `Meeting at ${formatTimeWithDay(meetingTimeMs, nowMs)}`;
  const timeNote = [dayNote, describeClockZone(meetingTimeMs)].filter(Boolean).join(". ");

  return (
    <View>
      {/* Fills the gap that opens below the fixed bar when the list is pulled down. */}
      <HeroGradient style={[styles.overscroll, { height }]} />
      <HeroGradient style={styles.hero}>
        <ContentColumn style={styles.content}>
          <View style={styles.tiles}>
            {listFigures(result).map(({ value, label }) => (
              <View
                key={label}
                accessible
                style={[
                  styles.tile,
                  { flexBasis: MIN_TILE_WIDTH * Math.min(fontScale, MAX_HERO_FONT_SCALE) },
                ]}
              >
                <AppText
                  variant={isCompact ? "label" : "cardTitle"}
                  color="onFill"
                  maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
                  isTabular
                >
                  {value}
                </AppText>
                <AppText
                  variant="caption"
                  color="onFill"
                  maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
                >
                  {label}
                </AppText>
              </View>
            ))}
          </View>
          {timeNote !== "" && (
            <View style={styles.note}>
              <Icon name="calendar-outline" size={16} color="onFill" />
              <AppText
                variant="captionStrong"
                color="onFill"
                maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
                style={styles.noteText}
              >
                {timeNote}
              </AppText>
            </View>
          )}
        </ContentColumn>
      </HeroGradient>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  overscroll: { position: "absolute", left: 0, right: 0, bottom: "100%" },
  hero: { borderBottomLeftRadius: RADII.sheet, borderBottomRightRadius: RADII.sheet },
  content: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    padding: 10,
    borderRadius: RADII.control,
    backgroundColor: colors.onFillShade,
  },
  note: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: SPACING.xs },
  noteText: { flex: 1 },
}));

export default HeroFigures;
