import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADII, SPACING, TONES, type Tone } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/Global/useAnnouncement";
import { useTheme } from "../../hooks/Global/useTheme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import TextButton from "./TextButton";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline status message, which a screen reader speaks when it appears. */
const Banner = ({ message, tone = "warning", icon = "alert-circle", action }: BannerProps) => {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="captionStrong" color={foreground} style={styles.message}>
        {message}
      </AppText>
      {action && <TextButton {...action} color={foreground} isUnderlined />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
});

export default Banner;
