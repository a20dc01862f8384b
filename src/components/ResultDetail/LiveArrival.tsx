import type { Boarding } from "@evenway/core";
import { StyleSheet, View } from "react-native";
import { SPACING, TONES } from "../../constants/theme";
import { useLiveArrival } from "../../hooks/ResultDetail/useLiveArrival";
import { describeAge, formatCountdown } from "../../utils/journeyText";
import { formatClockTime } from "../../utils/timeText";
import AppText from "../Global/AppText";
import Note from "./Note";
import TickingText from "./TickingText";

interface LiveArrivalProps {
  boarding: Boarding;
}

const LiveArrival = ({ boarding }: LiveArrivalProps) => {
  const arrival = useLiveArrival(boarding);
  if (!arrival) {
    return (
      <Note tone="neutral" icon="time-outline">
        <AppText variant="captionStrong" color="secondaryText" isTabular>
          Scheduled {formatClockTime(Date.parse(boarding.leg.departureTime))}
        </AppText>
      </Note>
    );
  }

  const { hint, isStale } = arrival;
  const tone = isStale ? "neutral" : "success";
  const color = TONES[tone].foreground;
  return (
    <View accessible accessibilityHint="Live arrival" testID="live-arrival">
      <Note tone={tone} icon={isStale ? "cloud-offline-outline" : "radio-outline"}>
        <View style={styles.service}>
          <AppText variant="captionStrong" color={color} style={styles.destination}>
            {hint.destination ? `To ${hint.destination}` : "Next service"}
          </AppText>
          <TickingText
            variant="captionStrong"
            color={color}
            formatText={(nowMs) => formatCountdown(Date.parse(hint.expectedArrival) - nowMs)}
          />
        </View>
        {isStale && (
          <TickingText
            variant="caption"
            color={color}
            formatText={(nowMs) => describeAge(nowMs - Date.parse(hint.fetchedAt))}
          />
        )}
      </Note>
    </View>
  );
};

const styles = StyleSheet.create({
  service: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  destination: { flexShrink: 1 },
});

export default LiveArrival;
