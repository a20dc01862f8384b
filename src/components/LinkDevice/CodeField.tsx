import { MAX_LINK_CODE_INPUT_LENGTH } from "@evenway/core";
import { TextInput } from "react-native";
import { RADII, SPACING, TYPOGRAPHY } from "../../constants/theme";
import { useLayout } from "../../hooks/Global/useLayout";
import { createThemedStyles, useTheme } from "../../hooks/Global/useTheme";

interface CodeFieldProps {
  label: string;
  value: string;
  hasError: boolean;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

const CodeField = ({ label, value, hasError, onChange, onSubmit }: CodeFieldProps) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  return (
    <TextInput
      aria-label={label}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      placeholder="XXXXX-XXXXX"
      placeholderTextColor={colors.outline}
      selectionColor={colors.primary}
      maxLength={MAX_LINK_CODE_INPUT_LENGTH}
      maxFontSizeMultiplier={1}
      autoFocus
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      keyboardType="ascii-capable"
      returnKeyType="go"
      submitBehavior="submit"
      style={[
        isCompact ? styles.compactText : TYPOGRAPHY.code,
        styles.input,
        hasError && styles.invalid,
      ]}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    minHeight: 72,
    paddingHorizontal: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.primaryText,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    color: colors.text,
    textAlign: "center",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  compactText: { ...TYPOGRAPHY.code, fontSize: TYPOGRAPHY.heading.fontSize },
  invalid: { borderColor: colors.danger },
}));

export default CodeField;
