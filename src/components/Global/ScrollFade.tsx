import { colord } from "colord";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/Global/useTheme";

/** Fades out the content that scrolls behind the top edge of its parent. */
const ScrollFade = () => {
  const { background } = useTheme().colors;
  // "transparent" is black, which iOS blends through grey.
  const colors = [colord(background).alpha(0).toRgbString(), background] as const;
  return <LinearGradient colors={colors} style={styles.fade} />;
};

const styles = StyleSheet.create({
  fade: {
    position: "absolute",
    top: -SPACING.md,
    left: 0,
    right: 0,
    height: SPACING.md,
    pointerEvents: "none",
  },
});

export default ScrollFade;
