import type { ReactNode } from "react";
import { View } from "react-native";
import { SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import AppText from "./AppText";
import FadeIn from "./FadeIn";

interface SectionProps {
  title: string;
  /** Position on the screen, which staggers the entry. */
  index?: number;
  /** A `TextButton` at the end of the heading. */
  action?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

const Section = ({ title, index, action, footnote, children }: SectionProps) => {
  const styles = useStyles();
  return (
    <FadeIn index={index} style={styles.section}>
      <View style={styles.heading}>
        <View style={styles.accent} />
        <AppText role="heading" variant="label" style={styles.title}>
          {title}
        </AppText>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
      {footnote && (
        <AppText variant="caption" color="secondaryText" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </FadeIn>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: 10 },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  accent: { width: 3, alignSelf: "stretch", borderRadius: 2, backgroundColor: colors.primary },
  title: { flex: 1 },
  // The negative margin keeps the heading's height while the touch target stays 44 pt.
  action: { marginVertical: -SPACING.md },
  footnote: { paddingHorizontal: SPACING.xs },
}));

export default Section;
