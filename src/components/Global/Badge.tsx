import { StyleSheet, View } from "react-native";
import { RADII, SPACING, TONES, type Tone } from "../../constants/theme";
import { useTheme } from "../../hooks/Global/useTheme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

const Badge = ({ label, icon, tone = "primary" }: BadgeProps) => {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});

export default Badge;
