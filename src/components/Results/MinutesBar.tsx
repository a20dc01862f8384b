import { View } from "react-native";
import { RADII } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/Global/useTheme";

const BAR_HEIGHT = 7;
const MIN_BAR_WIDTH = 56;

interface MinutesBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

const MinutesBar = ({ fraction, color }: MinutesBarProps) => {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${100 * fraction}%`, backgroundColor: color }]} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexGrow: 1,
    flexBasis: MIN_BAR_WIDTH,
    height: BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADII.pill },
}));

export default MinutesBar;
