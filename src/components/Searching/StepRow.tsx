import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { SPACING } from "../../constants/theme";
import { useIsMotionEnabled } from "../../hooks/Global/useDeviceStatus";
import type { SearchStep } from "../../utils/progressText";
import AppText from "../Global/AppText";
import Icon from "../Global/Icon";

const STATUS_ICONS = {
  pending: { name: "ellipse-outline", color: "outline" },
  active: { name: "radio-button-on", color: "primaryText" },
  done: { name: "checkmark-circle", color: "success" },
  warning: { name: "alert-circle", color: "warning" },
} as const;

const STATUS_LABELS = { pending: "Next", active: "In progress", done: "Done", warning: "Warning" };

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.35 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

interface StepRowProps {
  step: SearchStep;
}

const StepRow = ({ step: { label, status, detail } }: StepRowProps) => {
  const isMotionEnabled = useIsMotionEnabled();
  return (
    <View
      accessible
      role="listitem"
      aria-label={[STATUS_LABELS[status], label, detail].filter(Boolean).join(". ")}
      style={styles.row}
    >
      <Animated.View style={status === "active" && isMotionEnabled && PULSE}>
        <Icon {...STATUS_ICONS[status]} size={21} />
      </Animated.View>
      <View style={styles.text}>
        <AppText color={status === "pending" ? "secondaryText" : "text"}>{label}</AppText>
        {detail && (
          <AppText variant="caption" color="warning">
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  text: { flex: 1 },
});

export default StepRow;
