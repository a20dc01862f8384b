import { View } from "react-native";
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useLayout } from "../../hooks/Global/useLayout";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

const SegmentedControl = <Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) => {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { playHaptic } = useServices();

  const handlePress = (pressedValue: Value) => {
    playHaptic("selection");
    onChange(pressedValue);
  };

  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "primaryText" : "secondaryText";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            onPress={() => handlePress(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && !isCompact && <Icon name={option.icon} size={17} color={color} />}
            <AppText variant="bodyStrong" color={color} style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: "row",
    padding: TRACK_PADDING,
    borderRadius: RADII.control + TRACK_PADDING,
    backgroundColor: colors.border,
  },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: SPACING.xs,
    borderRadius: RADII.control,
  },
  selectedSegment: {
    backgroundColor: isDark ? colors.primaryTint : colors.surface,
    // A shadow is invisible on the dark track.
    boxShadow: isDark ? `0 0 0 1px ${colors.primary}` : SHADOWS.card,
  },
  label: { flexShrink: 1, textAlign: "center" },
}));

export default SegmentedControl;
