import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useIsMotionEnabled } from "../../hooks/Global/useDeviceStatus";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the app's press feedback. Its default role is "button". */
const Touchable = ({ style, ...props }: TouchableProps) => {
  const isMotionEnabled = useIsMotionEnabled();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && isMotionEnabled && styles.scaled,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  dimmed: { opacity: 0.72 },
  scaled: { transform: [{ scale: 0.98 }] },
});

export default Touchable;
