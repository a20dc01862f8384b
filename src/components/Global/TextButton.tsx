import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING, type ColorName } from "../../constants/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: ColorName;
  /** Sets the button apart from text of a similar colour beside it. */
  isUnderlined?: boolean;
}

const TextButton = ({
  label,
  onPress,
  accessibilityLabel = label,
  color = "primaryText",
  isUnderlined,
}: TextButtonProps) => (
  <Touchable onPress={onPress} aria-label={accessibilityLabel} style={styles.button}>
    <AppText variant="captionStrong" color={color} style={isUnderlined && styles.underlined}>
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
  underlined: { textDecorationLine: "underline" },
});

export default TextButton;
