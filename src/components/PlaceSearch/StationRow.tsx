import type { Station } from "@evenway/core";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import AppText from "../Global/AppText";
import IconCircle from "../Global/IconCircle";
import LineBadge from "../Global/LineBadge";
import ListRow from "../Global/ListRow";

const MAX_BADGE_COUNT = 3;

interface StationRowProps {
  station: Station;
  onPress: () => void;
}

const StationRow = ({ station: { name, lines }, onPress }: StationRowProps) => {
  const shownLines = lines.slice(0, MAX_BADGE_COUNT);
  const moreText = lines.length > MAX_BADGE_COUNT && `+${lines.length - MAX_BADGE_COUNT} more`;
  const spokenParts = [name, ...shownLines.map((line) => line.name), moreText, "station"];
  return (
    <ListRow
      title={name}
      leading={<IconCircle icon={lines.some(({ mode }) => mode === "tube") ? "subway" : "train"} />}
      onPress={onPress}
      accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
    >
      <View style={styles.lines}>
        {shownLines.map((line) => (
          <LineBadge key={line.id} lineId={line.id} name={line.name} mode={line.mode} />
        ))}
        {moreText && (
          <AppText variant="caption" color="secondaryText">
            {moreText}
          </AppText>
        )}
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  lines: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});

export default StationRow;
