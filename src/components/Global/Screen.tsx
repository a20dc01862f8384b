import { TabBarLayoutContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode, type Ref } from "react";
import { KeyboardAvoidingView, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import ContentColumn from "./ContentColumn";
import ScrollFade from "./ScrollFade";

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

const Screen = ({ header, children, footer, scrollRef }: ScreenProps) => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = use(TabBarLayoutContext) !== undefined;
  const bottomPadding = { paddingBottom: SPACING.md + (isAboveTabBar ? 0 : bottom) };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, !footer && bottomPadding]}
      >
        <ContentColumn style={styles.content}>{children}</ContentColumn>
      </ScrollView>
      {footer && (
        <ContentColumn style={[styles.footer, bottomPadding]}>
          <ScrollFade />
          {footer}
        </ContentColumn>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 18, paddingVertical: SPACING.lg },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
}));

export default Screen;
