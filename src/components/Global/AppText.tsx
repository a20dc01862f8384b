import { StyleSheet, Text, type TextProps } from "react-native";
import {
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type ColorName,
  type TextVariant,
} from "../../constants/theme";
import { useTheme } from "../../hooks/Global/useTheme";

/** Titles are large already, and must leave room for content. */
const MAX_TITLE_FONT_SCALE = 1.4;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives every digit the same width, for times and counts that change. */
  isTabular?: boolean;
}

const AppText = ({
  variant = "body",
  color = "text",
  isTabular,
  style,
  ...props
}: AppTextProps) => {
  const { colors } = useTheme();
  const isTitle = variant === "title" || variant === "heading";
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isTabular && styles.tabular, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
});

export default AppText;
