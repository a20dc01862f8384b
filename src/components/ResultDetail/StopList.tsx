import { View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import AppText from "../Global/AppText";
import FadeIn from "../Global/FadeIn";

interface StopListProps {
  /** The last one is the alighting stop. */
  stops: string[];
}

const StopList = ({ stops }: StopListProps) => {
  const styles = useStyles();
  return (
    <FadeIn role="list" style={styles.list}>
      {stops.map((name, index) => (
        <View key={index} role="listitem" style={styles.stop}>
          <View style={styles.bullet} />
          <AppText
            variant={index === stops.length - 1 ? "captionStrong" : "caption"}
            style={styles.name}
          >
            {name}
          </AppText>
        </View>
      ))}
    </FadeIn>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: 6, padding: 10, borderRadius: RADII.control, backgroundColor: colors.background },
  stop: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  bullet: { width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.outline },
  name: { flex: 1 },
}));

export default StopList;
