import type { MeetingResult } from "@evenway/core";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { listVehicleModes } from "../../utils/resultCardText";
import { formatChanges, formatMinutes } from "../../utils/resultText";
import Icon from "../Global/Icon";
import Fact from "./Fact";

interface ResultFactsProps {
  result: MeetingResult;
}

/** The modes of a result, and the group's walking and changes. */
const ResultFacts = ({ result }: ResultFactsProps) => {
  const modeIcons = [...new Set(listVehicleModes(result).map(({ icon }) => icon))];
  return (
    <View style={styles.row}>
      <View style={styles.modes}>
        {modeIcons.map((icon) => (
          <Icon key={icon} name={icon} size={18} />
        ))}
      </View>
      <Fact
        leading={<Icon name="walk-outline" size={16} />}
        text={formatMinutes(result.walkTotal)}
      />
      <Fact
        leading={<Icon name="swap-horizontal" size={16} />}
        text={formatChanges(result.changesTotal)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md },
  modes: { flexGrow: 1, flexDirection: "row", gap: SPACING.xs },
});

export default ResultFacts;
