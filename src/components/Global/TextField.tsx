import { useState, type ReactNode } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { FONT_FAMILIES, RADII, SPACING, TYPOGRAPHY } from "../../constants/theme";
import { createThemedStyles, useTheme } from "../../hooks/Global/useTheme";

interface TextFieldProps extends Omit<TextInputProps, "onFocus" | "onBlur"> {
  leading?: ReactNode;
  trailing?: ReactNode;
}

const TextField = ({ leading, trailing, style, ...props }: TextFieldProps) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.primaryText}
        maxFontSizeMultiplier={1.6}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, style]}
        {...props}
      />
      {trailing}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.primaryText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    // A line height misaligns single-line text on iOS.
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: TYPOGRAPHY.label.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));

export default TextField;
