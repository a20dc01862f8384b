import type { Boarding, Leg } from "@evenway/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { getLegMode } from "../../constants/legModes";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/theme";
import { describeLegLength, describeService } from "../../utils/journeyText";
import AppText from "../Global/AppText";
import Icon from "../Global/Icon";
import LineBadge from "../Global/LineBadge";
import Touchable from "../Global/Touchable";
import BoardingHint from "./BoardingHint";
import DisruptionNote from "./DisruptionNote";
import ModeLine from "./ModeLine";
import StopList from "./StopList";

interface TransitDetailsProps {
  leg: Leg;
  /** The name above the leg. The boarding stop is named only if it differs. */
  rowName: string;
  /** Null unless this is the route's first transit leg. */
  boarding: Boarding | null;
}

const TransitDetails = ({ leg, rowName, boarding }: TransitDetailsProps) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const mode = getLegMode(leg.mode);
  const hasStopList = leg.stops.length > 1;
  const length = describeLegLength(leg);
  const accessibilityLabel = `${describeService(leg)}, ${length}`;

  const summary = (
    <ModeLine icon={mode.icon}>
      <LineBadge lineId={leg.lineId} name={leg.lineName ?? mode.label} mode={leg.mode} />
      {leg.towards ? <AppText variant="caption">to {leg.towards}</AppText> : null}
      <View style={styles.length}>
        <AppText variant="caption" color="secondaryText" style={styles.lengthText}>
          {length}
        </AppText>
        {hasStopList && <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={15} />}
      </View>
    </ModeLine>
  );

  return (
    <>
      {leg.fromName !== "" && leg.fromName !== rowName && (
        <AppText variant="caption" color="secondaryText">
          Board at {leg.fromName}
        </AppText>
      )}
      {hasStopList ? (
        <Touchable
          aria-label={accessibilityLabel}
          aria-expanded={isExpanded}
          accessibilityHint="Lists the stops"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          {summary}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={accessibilityLabel} style={styles.summary}>
          {summary}
        </View>
      )}
      {isExpanded && <StopList stops={leg.stops} />}
      {boarding && <BoardingHint boarding={boarding} />}
      <DisruptionNote texts={leg.disruptions} />
    </>
  );
};

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  length: { width: "100%", flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  lengthText: { flexShrink: 1 },
});

export default TransitDetails;
