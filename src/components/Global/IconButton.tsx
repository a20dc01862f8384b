import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADII, SHADOWS, TONES } from "../../constants/theme";
import { useTheme } from "../../hooks/Global/useTheme";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

const VARIANT_COLORS = {
  neutral: { foreground: "text", background: "border" },
  tinted: TONES.primary,
  /** Over a map. */
  floating: { foreground: "text", background: "surface" },
  /** Over a gradient. */
  onFill: { foreground: "onFill", background: "onFillOverlay" },
  plain: { foreground: "outline", background: null },
} as const;

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
}

const IconButton = ({
  icon,
  accessibilityLabel,
  onPress,
  variant = "neutral",
  isDisabled = false,
}: IconButtonProps) => {
  const { colors, isDark } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={[styles.touchArea, isDisabled && styles.disabled]}
    >
      <View
        style={[
          styles.circle,
          background && { backgroundColor: colors[background] },
          variant === "floating" && [
            styles.floating,
            { borderColor: isDark ? colors.outline : colors.border },
          ],
        ]}
      >
        <Icon name={icon} size={22} color={foreground} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  touchArea: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 2 },
  circle: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADII.pill },
  floating: { borderWidth: 1, boxShadow: SHADOWS.floating },
  disabled: { opacity: 0.4 },
});

export default IconButton;
