import { getPlaceLabel, type Plan } from "@evenway/core";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { joinNames } from "../../utils/planText";
import Avatar from "../Global/Avatar";
import Fact from "./Fact";

interface StartingPointsProps {
  plan: Plan;
}

/** Who starts where. It shows how a link's places were understood, and is the map's legend. */
const StartingPoints = ({ plan }: StartingPointsProps) => {
  const starts = plan.people.map(({ id, label, place }) => ({
    id,
    label,
    placeLabel: place ? getPlaceLabel(place) : "",
  }));
  const sentence = joinNames(starts.map(({ label, placeLabel }) => `${label} from ${placeLabel}`));
  return (
    <View accessible role="group" aria-label={sentence} style={styles.row}>
      {starts.map(({ id, label, placeLabel }, personIndex) => (
        <Fact
          key={id}
          leading={<Avatar label={label} personIndex={personIndex} size={20} />}
          text={placeLabel}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: SPACING.xs },
});

export default StartingPoints;
