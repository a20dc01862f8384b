import { getPlanTimeRange, MINUTE_MS, TIME_STEP_MINUTES, TIME_STEP_MS } from "@evenway/core";
import { useState } from "react";
import { View } from "react-native";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import type { TimePickerProps } from "../../dependencies";
import { useLayout } from "../../hooks/Global/useLayout";
import { useNow } from "../../hooks/Global/useNow";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import { formatClockTime, formatDay } from "../../utils/timeText";
import AppText from "../Global/AppText";
import Icon from "../Global/Icon";
import IconButton from "../Global/IconButton";
import Touchable from "../Global/Touchable";

interface TimeControlsProps {
  timeMs: number;
  onChange: (timeMs: number) => void;
}

/** The day button fills the free width and digits are tabular, so no control moves with the value. */
const TimeControls = ({ timeMs, onChange }: TimeControlsProps) => {
  const styles = useStyles();
  const { isCompact } = useLayout();
  const { TimePicker, playHaptic } = useServices();
  const [pickerMode, setPickerMode] = useState<TimePickerProps["mode"] | null>(null);
  const nowMs = useNow(MINUTE_MS);
  const { minMs, maxMs } = getPlanTimeRange(nowMs);
  const day = formatDay(timeMs, nowMs);
  const clockTime = formatClockTime(timeMs);

  const handleChange = (nextTimeMs: number) => {
    setPickerMode(null);
    playHaptic("selection");
    onChange(nextTimeMs);
  };

  const handleStep = (stepCount: number) => {
    const steppedMs = (Math.round(timeMs / TIME_STEP_MS) + stepCount) * TIME_STEP_MS;
    handleChange(Math.min(Math.max(steppedMs, minMs), maxMs));
  };

  return (
    <View style={isCompact ? styles.column : styles.row}>
      <Touchable
        aria-label={`Day, ${day}`}
        onPress={() => setPickerMode("date")}
        style={[styles.dayButton, !isCompact && styles.filling]}
      >
        <Icon name="calendar-outline" size={18} color="primaryText" />
        <AppText variant="bodyStrong" numberOfLines={1}>
          {day}
        </AppText>
      </Touchable>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          variant="tinted"
          accessibilityLabel={`${TIME_STEP_MINUTES} minutes earlier`}
          isDisabled={timeMs <= minMs}
          onPress={() => handleStep(-1)}
        />
        <Touchable
          aria-label={`Time, ${clockTime}`}
          onPress={() => setPickerMode("time")}
          style={styles.timeButton}
        >
          <AppText variant="heading" isTabular>
            {clockTime}
          </AppText>
        </Touchable>
        <IconButton
          icon="add"
          variant="tinted"
          accessibilityLabel={`${TIME_STEP_MINUTES} minutes later`}
          isDisabled={timeMs >= maxMs}
          onPress={() => handleStep(1)}
        />
      </View>
      {pickerMode && (
        <TimePicker
          mode={pickerMode}
          timeMs={timeMs}
          minMs={minMs}
          maxMs={maxMs}
          onConfirm={handleChange}
          onDismiss={() => setPickerMode(null)}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  column: { gap: SPACING.md },
  filling: { flex: 1 },
  dayButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  timeButton: {
    minWidth: 82,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
}));

export default TimeControls;
