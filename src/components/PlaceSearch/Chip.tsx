import { MIN_TOUCH_SIZE, RADII, SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/Global/useLayout";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import AppText from "../Global/AppText";
import Icon, { type IconName } from "../Global/Icon";
import Spinner from "../Global/Spinner";
import Touchable from "../Global/Touchable";

interface ChipProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  accessibilityLabel?: string;
  isLoading?: boolean;
  isSelected?: boolean;
  /** A place that is not saved yet has a dashed outline. */
  isUnset?: boolean;
}

const Chip = ({
  label,
  icon,
  onPress,
  accessibilityLabel = label,
  isLoading = false,
  isSelected = false,
  isUnset = false,
}: ChipProps) => {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const glyph = isLoading ? <Spinner /> : <Icon name={icon} size={16} color="primaryText" />;
  return (
    <Touchable
      onPress={onPress}
      disabled={isLoading}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      style={[styles.chip, isUnset && styles.unsetChip, isSelected && styles.selectedChip]}
    >
      {!isCompact && glyph}
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  unsetChip: { borderStyle: "dashed", borderColor: colors.outline },
  selectedChip: { borderColor: colors.primaryText, backgroundColor: colors.primaryTint },
}));

export default Chip;
