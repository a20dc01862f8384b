import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/Global/useLayout";
import AppText from "../Global/AppText";
import BackButton from "../Global/BackButton";
import ContentColumn from "../Global/ContentColumn";
import HeroGradient from "./HeroGradient";

/** A longer name takes the smaller type, which keeps most names on one line. */
const MAX_SHORT_TITLE_LENGTH = 18;
const TITLE_VARIANTS = {
  regular: ["title", "heading"],
  compact: ["heading", "cardTitle"],
} as const;

interface HeroBarProps {
  overline: string;
  title: string;
}

/** The fixed part of the hero. */
const HeroBar = ({ overline, title }: HeroBarProps) => {
  const { top } = useSafeAreaInsets();
  const { isCompact } = useLayout();
  const isFocused = useIsFocused();
  const [shortVariant, longVariant] = TITLE_VARIANTS[isCompact ? "compact" : "regular"];
  return (
    <HeroGradient style={{ paddingTop: top }}>
      {isFocused && <StatusBar style="light" />}
      <ContentColumn style={styles.row}>
        <BackButton variant="onFill" />
        <View style={styles.titles}>
          <AppText
            variant="badge"
            color="onFill"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.overline}
          >
            {overline}
          </AppText>
          <AppText
            role="heading"
            variant={title.length <= MAX_SHORT_TITLE_LENGTH ? shortVariant : longVariant}
            color="onFill"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        </View>
      </ContentColumn>
    </HeroGradient>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
  titles: { flex: 1 },
  overline: { textTransform: "uppercase", letterSpacing: 0.4 },
});

export default HeroBar;
