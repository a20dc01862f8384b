import { TIME_STEP_MINUTES } from "@evenway/core";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import Button from "../components/Global/Button";
import Sheet from "../components/Global/Sheet";
import type { TimePickerProps } from "../dependencies";
import { useTheme } from "../hooks/Global/useTheme";
import { PICKER_TITLES } from "../utils/timeText";

function getCommonOptions({ mode, minMs, maxMs }: TimePickerProps) {
  return {
    mode,
    timeZoneName: "Europe/London",
    minuteInterval: TIME_STEP_MINUTES,
    ...(mode === "date" && { minimumDate: new Date(minMs), maximumDate: new Date(maxMs) }),
  } as const;
}

/** Opens the system dialog once; opening it again on each render would reset the selection. */
const AndroidTimePicker = (props: TimePickerProps) => {
  const { mode } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...getCommonOptions(props),
      value: new Date(props.timeMs),
      is24Hour: true,
      onValueChange: (_event, date) => props.onConfirm(date.getTime()),
      onDismiss: props.onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
};

const IosTimePicker = (props: TimePickerProps) => {
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(() => new Date(props.timeMs));
  return (
    <Sheet title={PICKER_TITLES[props.mode]} onClose={props.onDismiss} isDraggable={false}>
      <DateTimePicker
        {...getCommonOptions(props)}
        value={value}
        display={props.mode === "date" ? "inline" : "spinner"}
        locale="en-GB"
        accentColor={colors.primaryText}
        themeVariant={isDark ? "dark" : "light"}
        onValueChange={(_event, date) => setValue(date)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => props.onConfirm(value.getTime())} />
    </Sheet>
  );
};

const NativeTimePicker = Platform.OS === "android" ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});

export default NativeTimePicker;
