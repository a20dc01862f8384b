import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import AppText from "../Global/AppText";

interface FactProps {
  leading: ReactNode;
  text: string;
}

/** A caption after an icon or an avatar. */
const Fact = ({ leading, text }: FactProps) => (
  <View style={styles.fact}>
    {leading}
    <AppText variant="caption" color="secondaryText" style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  fact: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  text: { flexShrink: 1 },
});

export default Fact;
