import { NavigationContext } from "@react-navigation/native";
import { use } from "react";
import {
  Pressable,
  type GestureResponderEvent,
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
const Touchable = ({ style, onPress, ...props }: TouchableProps) => {
  const isMotionEnabled = useIsMotionEnabled();
  const navigation = use(NavigationContext);

  const handlePress = (event: GestureResponderEvent) => {
    // The second tap of a double tap can land on a screen that is already leaving.
    if (navigation?.isFocused() !== false) onPress?.(event);
  };

  return (
    <Pressable
      onPress={handlePress}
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
