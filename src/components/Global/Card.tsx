import { View, type ViewProps } from "react-native";
import { RADII, SHADOWS, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/Global/useTheme";

const Card = ({ style, ...props }: ViewProps) => {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));

export default Card;
