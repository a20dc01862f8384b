import { View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import RowGroup from "../Global/RowGroup";

const BAR_WIDTHS = ["55%", "70%", "45%"] as const;

const ResultsPlaceholder = () => {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Searching places">
      <RowGroup>
        {BAR_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={[styles.shape, styles.icon]} />
            <View style={[styles.shape, styles.bar, { width }]} />
          </View>
        ))}
      </RowGroup>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.lg },
  shape: { borderRadius: RADII.pill, backgroundColor: colors.border },
  icon: { width: 36, height: 36 },
  bar: { height: 12 },
}));

export default ResultsPlaceholder;
