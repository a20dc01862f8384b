import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useTheme } from "../../hooks/Global/useTheme";
import AppText from "../Global/AppText";
import Card from "../Global/Card";
import Circle from "../Global/Circle";
import Section from "../Global/Section";

interface OtherDeviceStepsProps {
  lastStep: string;
}

const OtherDeviceSteps = ({ lastStep }: OtherDeviceStepsProps) => {
  const { colors } = useTheme();
  const steps = ["Open Settings in Evenway", "Tap “Link this device”", lastStep];
  return (
    <Section title="On your other device" index={1}>
      <Card style={styles.card}>
        {steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <Circle size={28} backgroundColor={colors.primaryTint}>
              <AppText variant="captionStrong" color="primaryText" allowFontScaling={false}>
                {index + 1}
              </AppText>
            </Circle>
            <AppText style={styles.text}>{step}</AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  step: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});

export default OtherDeviceSteps;
