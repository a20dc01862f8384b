import type { MeetingResult } from "@evenway/core";
import { View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import { formatDetour, formatMinuteRange } from "../../utils/resultText";
import AppText from "../Global/AppText";
import FadeIn from "../Global/FadeIn";
import IconCircle from "../Global/IconCircle";

interface LeaderCardProps {
  leader: MeetingResult;
}

const LeaderCard = ({ leader }: LeaderCardProps) => {
  const styles = useStyles();
  return (
    <FadeIn accessible style={styles.card}>
      <IconCircle icon="star" />
      <View style={styles.text}>
        <View style={styles.captions}>
          <AppText variant="captionStrong" color="primaryText">
            Fairest so far
          </AppText>
          <AppText variant="caption" color="secondaryText" isTabular>
            {leader.enRoute
              ? formatDetour(leader.enRoute.detourMinutes)
              : formatMinuteRange(leader)}
          </AppText>
        </View>
        <AppText variant="label">{leader.candidate.name}</AppText>
      </View>
    </FadeIn>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.background,
  },
  text: { flex: 1 },
  captions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
}));

export default LeaderCard;
