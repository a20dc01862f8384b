import { formatLondonDateTime, parseLondonDateTime, TIME_STEP_MINUTES } from "@evenway/core";
import { useState } from "react";
import Button from "../../src/components/Global/Button";
import Sheet from "../../src/components/Global/Sheet";
import { RADII, SPACING, TYPOGRAPHY } from "../../src/constants/theme";
import type { TimePickerProps } from "../../src/dependencies";
import { useTheme } from "../../src/hooks/Global/useTheme";
import { formatClockTime, PICKER_TITLES } from "../../src/utils/timeText";

function formatInputDate(timeMs: number): string {
  return formatLondonDateTime(timeMs).slice(0, 10);
}

/** Stands in for the native picker with an HTML date or time input. */
const BrowserTimePicker = ({
  mode,
  timeMs,
  minMs,
  maxMs,
  onConfirm,
  onDismiss,
}: TimePickerProps) => {
  const { colors, isDark } = useTheme();
  const [values, setValues] = useState({
    date: formatInputDate(timeMs),
    time: formatClockTime(timeMs),
  });

  return (
    <Sheet title={PICKER_TITLES[mode]} onClose={onDismiss} isDraggable={false}>
      <input
        type={mode}
        aria-label={PICKER_TITLES[mode]}
        value={values[mode]}
        onChange={(event) => setValues({ ...values, [mode]: event.target.value })}
        {...(mode === "date"
          ? { min: formatInputDate(minMs), max: formatInputDate(maxMs) }
          : { step: TIME_STEP_MINUTES * 60 })}
        style={{
          fontFamily: TYPOGRAPHY.heading.fontFamily,
          fontSize: TYPOGRAPHY.heading.fontSize,
          padding: SPACING.lg,
          border: `1px solid ${colors.border}`,
          borderRadius: RADII.card,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? "dark" : "light",
        }}
      />
      <Button
        label="Done"
        isDisabled={values[mode] === ""}
        onPress={() => onConfirm(parseLondonDateTime(`${values.date}T${values.time}:00`, timeMs))}
      />
    </Sheet>
  );
};

export default BrowserTimePicker;
