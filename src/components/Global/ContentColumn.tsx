import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, SPACING } from "../../constants/theme";

/** A centred column of readable width, inside the gutter and the horizontal safe area. */
const ContentColumn = ({ style, ...props }: ViewProps) => {
  const { left, right } = useSafeAreaInsets();
  const paddingHorizontal = SPACING.lg + Math.max(left, right);
  const maxWidth = MAX_CONTENT_WIDTH + 2 * paddingHorizontal;
  return <View style={[styles.column, { paddingHorizontal, maxWidth }, style]} {...props} />;
};

const styles = StyleSheet.create({
  column: { width: "100%", alignSelf: "center" },
});

export default ContentColumn;
