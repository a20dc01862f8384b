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

const StationRow = ({ station: { name, lines }, onPress }: StationRowProps) => (
  <ListRow
    title={name}
    leading={<IconCircle icon={lines.some(({ mode }) => mode === "tube") ? "subway" : "train"} />}
    onPress={onPress}
    accessibilityLabel={[name, "station", ...lines.map((line) => line.name)].join(", ")}
  >
    <View style={styles.lines}>
      {lines.slice(0, MAX_BADGE_COUNT).map((line) => (
        <LineBadge key={line.id} lineId={line.id} name={line.name} mode={line.mode} />
      ))}
      {lines.length > MAX_BADGE_COUNT && (
        <AppText variant="caption" color="secondaryText">
          +{lines.length - MAX_BADGE_COUNT}
        </AppText>
      )}
    </View>
  </ListRow>
);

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
