import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import ContentColumn from "./ContentColumn";

interface HeaderBarProps {
  children: ReactNode;
}

/** The surface at the top of a screen, below the status bar. */
const HeaderBar = ({ children }: HeaderBarProps) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <ContentColumn style={styles.content}>{children}</ContentColumn>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.surface },
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
}));

export default HeaderBar;
