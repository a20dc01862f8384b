import { View } from "react-native";
import { RADII } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/Global/useTheme";

interface CandidateDotProps {
  isChecked: boolean;
}

/** Hollow until the candidate is checked, then filled. */
const CandidateDot = ({ isChecked }: CandidateDotProps) => {
  const styles = useStyles();
  return <View style={[styles.dot, isChecked ? styles.checked : styles.unchecked]} />;
};

const useStyles = createThemedStyles(({ colors }) => ({
  dot: { borderRadius: RADII.pill, borderWidth: 1.5 },
  unchecked: {
    width: 9,
    height: 9,
    borderColor: colors.secondaryText,
    backgroundColor: colors.surface,
  },
  checked: { width: 12, height: 12, borderColor: colors.onFill, backgroundColor: colors.primary },
}));

export default CandidateDot;
