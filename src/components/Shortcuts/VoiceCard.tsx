import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/Global/useTheme";
import AppText from "../Global/AppText";
import FadeIn from "../Global/FadeIn";
import Gradient from "../Global/Gradient";

const WAVEFORM_HEIGHTS = [12, 28, 48, 22, 38, 14];

const VoiceCard = () => {
  const { colors } = useTheme();
  return (
    <FadeIn>
      <Gradient name="hero" style={styles.card}>
        <View style={styles.text}>
          <AppText variant="cardTitle" color="onFill">
            Already on the move?
          </AppText>
          <AppText variant="caption" color="onFill">
            Ask for a fair spot, or for one that’s on your way somewhere else.
          </AppText>
        </View>
        <View aria-hidden style={styles.waveform}>
          {WAVEFORM_HEIGHTS.map((height) => (
            <View key={height} style={[styles.bar, { height, backgroundColor: colors.onFill }]} />
          ))}
        </View>
      </Gradient>
    </FadeIn>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    padding: 18,
    borderRadius: RADII.card,
  },
  text: { flex: 1, gap: 6 },
  waveform: { flexDirection: "row", alignItems: "center", gap: 5 },
  bar: { width: 5, borderRadius: RADII.pill },
});

export default VoiceCard;
