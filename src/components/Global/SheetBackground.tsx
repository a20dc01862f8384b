import type { BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import { View } from "react-native";
import { RADII } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/Global/useTheme";

const SheetBackground = ({ style }: BottomSheetBackgroundProps) => {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
};

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    // In the dark theme, the backdrop alone does not show the edge.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));

export default SheetBackground;
