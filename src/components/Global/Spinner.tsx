import { ActivityIndicator } from "react-native";
import type { ColorName } from "../../constants/theme";
import { useIsMotionEnabled } from "../../hooks/Global/useDeviceStatus";
import { useTheme } from "../../hooks/Global/useTheme";
import Icon from "./Icon";

interface SpinnerProps {
  color?: ColorName;
}

/** Decorative, and static under reduce-motion: place it beside text that names the activity. */
const Spinner = ({ color = "primaryText" }: SpinnerProps) => {
  const { colors } = useTheme();
  return useIsMotionEnabled() ? (
    <ActivityIndicator color={colors[color]} aria-hidden />
  ) : (
    <Icon name="hourglass-outline" color={color} />
  );
};

export default Spinner;
