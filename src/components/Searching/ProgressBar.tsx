import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { RADII, SPACING } from "../../constants/theme";
import { useIsMotionEnabled } from "../../hooks/Global/useDeviceStatus";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import AppText from "../Global/AppText";
import Gradient from "../Global/Gradient";

const TRANSITION = { transitionProperty: "width", transitionDuration: 250 } as const;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

const ProgressBar = ({ label, fraction }: ProgressBarProps) => {
  const styles = useStyles();
  const isMotionEnabled = useIsMotionEnabled();
  const percent = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText variant="label" isTabular>
        {label}
      </AppText>
      <View style={styles.track}>
        <Animated.View
          style={[styles.fill, { width: `${percent}%` }, isMotionEnabled && TRANSITION]}
        >
          <Gradient name="button" style={StyleSheet.absoluteFill} />
        </Animated.View>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: SPACING.sm },
  track: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.border },
  fill: { height: 8, minWidth: 8, overflow: "hidden", borderRadius: RADII.pill },
}));

export default ProgressBar;
