import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { RADII, SHADOWS, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useAnnouncement } from "../../hooks/Global/useAnnouncement";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import AppText from "./AppText";
import ContentColumn from "./ContentColumn";
import FadeIn from "./FadeIn";
import TextButton from "./TextButton";

const TOAST_DURATION_MS = 6000;
/** Clears the tab bar and the main button above it. */
const BOTTOM_OFFSET = 144;

const ToastHost = () => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { toast, hideToast } = useStore(useServices().toastStore);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return;
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, onUndo } = toast;
  const handleUndo = () => {
    hideToast();
    onUndo?.();
  };

  return (
    <View style={[styles.overlay, { bottom: bottom + BOTTOM_OFFSET }]}>
      <ContentColumn>
        <FadeIn key={message} style={styles.toast}>
          <AppText variant="bodyStrong" color="surface" style={styles.message}>
            {message}
          </AppText>
          {onUndo && (
            <TextButton label="Undo" color="primaryTint" isUnderlined onPress={handleUndo} />
          )}
        </FadeIn>
      </ContentColumn>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { position: "absolute", left: 0, right: 0, pointerEvents: "box-none" },
  toast: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));

export default ToastHost;
