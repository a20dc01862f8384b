import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, type ColorName } from "../../constants/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** The touch target extends this far to the left, over `leading`. */
const LEADING_WIDTH = 48;

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Small text above the title. */
  overline?: string;
  subtitle?: string;
  leading: ReactNode;
  /** Content below the subtitle, such as badges. */
  children?: ReactNode;
  /** Decoration at the end of the pressable area, such as a chevron. */
  trailing?: ReactNode;
  /** A separate control after the pressable area. */
  control?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Defaults to the overline, title and subtitle. It must contain the visible text, in order. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
}

const ListRow = ({
  title,
  titleColor,
  overline,
  subtitle,
  leading,
  children,
  trailing,
  control,
  onPress,
  isDisabled,
  accessibilityLabel = [overline, title, subtitle].filter(Boolean).join(", "),
  accessibilityHint,
}: ListRowProps) => {
  const content = (
    <>
      <View style={styles.text}>
        {overline ? (
          <AppText variant="caption" color="secondaryText">
            {overline}
          </AppText>
        ) : null}
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {/* An avatar's initial must not be part of the button's visible label (WCAG 2.5.3). */}
      <View style={styles.leading}>{leading}</View>
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={isDisabled}
          aria-label={accessibilityLabel}
          accessibilityHint={accessibilityHint}
          style={[styles.content, styles.button]}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {control}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  content: {
    flex: 1,
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  leading: { marginRight: SPACING.sm },
  button: { marginLeft: -LEADING_WIDTH, paddingLeft: LEADING_WIDTH },
  text: { flex: 1 },
});

export default ListRow;
