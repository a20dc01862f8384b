import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useRef, type ReactNode } from "react";
import { Modal, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ReduceMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, RADII, SPACING } from "../../constants/theme";
import { useIsMotionEnabled } from "../../hooks/Global/useDeviceStatus";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import AppText from "./AppText";
import ContentColumn from "./ContentColumn";
import IconButton from "./IconButton";
import SheetBackdrop from "./SheetBackdrop";
import SheetBackground from "./SheetBackground";

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** False for content that needs vertical drags itself, such as a picker wheel. */
  isDraggable?: boolean;
}

/** A modal bottom sheet, open while mounted. `Modal` traps focus and handles Android Back. */
const Sheet = ({ title, onClose, children, isDraggable = true }: SheetProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isMotionEnabled = useIsMotionEnabled();
  const sheetRef = useRef<BottomSheet>(null);
  const maxWidth = MAX_CONTENT_WIDTH + 2 * (SPACING.lg + Math.max(insets.left, insets.right));
  const handleClose = () => (isMotionEnabled ? sheetRef.current?.close() : onClose());

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={handleClose}
      aria-label={title}
    >
      <GestureHandlerRootView>
        <BottomSheet
          ref={sheetRef}
          style={{ marginHorizontal: Math.max(0, width - maxWidth) / 2 }}
          enablePanDownToClose
          enableContentPanningGesture={isDraggable}
          onClose={onClose}
          topInset={insets.top + SPACING.lg}
          overrideReduceMotion={isMotionEnabled ? ReduceMotion.Never : ReduceMotion.Always}
          backdropComponent={SheetBackdrop}
          // The default handle and background are "adjustable" controls with no value.
          handleComponent={null}
          backgroundComponent={SheetBackground}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
        >
          <BottomSheetScrollView>
            <ContentColumn
              onAccessibilityEscape={handleClose}
              style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
            >
              <View style={[styles.handle, !isDraggable && styles.hidden]} />
              <View style={styles.heading}>
                <AppText role="heading" variant="heading" color="primaryText" style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" accessibilityLabel="Close" onPress={handleClose} />
              </View>
              {children}
            </ContentColumn>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: SPACING.lg, paddingTop: SPACING.sm },
  handle: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginBottom: -SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  hidden: { opacity: 0 },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
}));

export default Sheet;
