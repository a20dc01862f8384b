import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import AppText from "./AppText";
import BackButton from "./BackButton";
import HeaderBar from "./HeaderBar";

interface HeaderProps {
  title: string;
  subtitle: string;
  /** A tab has a larger title and no back button. */
  isTab?: boolean;
  trailing?: ReactNode;
}

const Header = ({ title, subtitle, isTab = false, trailing }: HeaderProps) => (
  <HeaderBar>
    <View style={styles.row}>
      {!isTab && <BackButton />}
      <View style={styles.titles}>
        <AppText role="heading" variant={isTab ? "title" : "heading"} color="primaryText">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
      </View>
      {trailing}
    </View>
  </HeaderBar>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
});

export default Header;
