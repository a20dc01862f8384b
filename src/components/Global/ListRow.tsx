import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, type ColorName } from "../../constants/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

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
  /** Defaults to the overline, title and subtitle. */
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
      {leading}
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
      {onPress ? (
        <Touchable
          onPress={onPress}
          disabled={isDisabled}
          aria-label={accessibilityLabel}
          accessibilityHint={accessibilityHint}
          style={styles.content}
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
  text: { flex: 1 },
});

export default ListRow;
