import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import AppText from "./AppText";
import FadeIn from "./FadeIn";
import Gradient from "./Gradient";

interface HeroCardProps {
  title: string;
  message: string;
  /** A decorative illustration. */
  children: ReactNode;
}

/** The gradient card that introduces a screen. */
const HeroCard = ({ title, message, children }: HeroCardProps) => (
  <FadeIn>
    <Gradient name="hero" style={styles.card}>
      <View style={styles.text}>
        <AppText variant="cardTitle" color="onFill">
          {title}
        </AppText>
        <AppText variant="caption" color="onFill">
          {message}
        </AppText>
      </View>
      <View aria-hidden>{children}</View>
    </Gradient>
  </FadeIn>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    padding: 18,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: 6 },
});

export default HeroCard;
