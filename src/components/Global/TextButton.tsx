import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from "../../constants/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: ColorName;
}

const TextButton = ({
  label,
  onPress,
  accessibilityLabel = label,
  color = "primaryText",
}: TextButtonProps) => (
  <Touchable onPress={onPress} aria-label={accessibilityLabel} style={styles.button}>
    <AppText variant="captionStrong" color={color}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
  },
});

export default TextButton;
