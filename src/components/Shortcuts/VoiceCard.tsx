import { View } from "react-native";
import { RADII } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import HeroCard from "../Global/HeroCard";

const WAVEFORM_HEIGHTS = [12, 28, 48, 22, 38, 14];

const VoiceCard = () => {
  const styles = useStyles();
  return (
    <HeroCard
      title="Already on the move?"
      message="Ask for a fair spot, or for one that’s on your way somewhere else."
    >
      <View style={styles.waveform}>
        {WAVEFORM_HEIGHTS.map((height) => (
          <View key={height} style={[styles.bar, { height }]} />
        ))}
      </View>
    </HeroCard>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  waveform: { flexDirection: "row", alignItems: "center", gap: 5 },
  bar: { width: 5, borderRadius: RADII.pill, backgroundColor: colors.onFill },
}));

export default VoiceCard;
