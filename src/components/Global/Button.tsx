import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { RADII, SHADOWS, SPACING, TONES } from "../../constants/theme";
import { useTheme } from "../../hooks/Global/useTheme";
import AppText from "./AppText";
import Gradient from "./Gradient";
import Icon, { type IconName } from "./Icon";
import Spinner from "./Spinner";
import Touchable from "./Touchable";

const VARIANT_COLORS = {
  filled: { foreground: "onFill", background: "primary" },
  tinted: TONES.primary,
  danger: TONES.danger,
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const Button = ({
  label,
  onPress,
  icon,
  variant = "filled",
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) => {
  const { colors } = useTheme();
  const { foreground, background } = isDisabled ? TONES.neutral : VARIANT_COLORS[variant];
  const hasGradient = variant === "filled" && !isDisabled;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        hasGradient && styles.raised,
        style,
      ]}
    >
      {hasGradient && <Gradient name="button" style={[StyleSheet.absoluteFill, styles.gradient]} />}
      {isLoading && <Spinner color={foreground} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  raised: { boxShadow: SHADOWS.button },
  gradient: { borderRadius: RADII.card },
  label: { flexShrink: 1, textAlign: "center" },
});

export default Button;
