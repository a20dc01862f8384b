import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/Global/useAnnouncement";
import AppText from "./AppText";
import FadeIn from "./FadeIn";

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

const EmptyState = ({ illustration, title, message }: EmptyStateProps) => {
  useAnnouncement(title);
  return (
    <FadeIn style={styles.container}>
      {illustration}
      <AppText role="heading" variant="cardTitle" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
    </FadeIn>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  title: { marginTop: SPACING.md },
  text: { maxWidth: 300, textAlign: "center" },
});

export default EmptyState;
