import { hasAccessNeeds, MINUTE_MS, type Timing } from "@evenway/core";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/Global/useLayout";
import { useNow } from "../../hooks/Global/useNow";
import { describeDeparture, describeEffort } from "../../utils/journeyText";
import type { Trip } from "../../utils/trips";
import AppText from "../Global/AppText";
import Avatar from "../Global/Avatar";
import Card from "../Global/Card";
import AccessStatus from "./AccessStatus";
import Timeline from "./Timeline";

/** At the default text size. With less room than this, the minutes move below the title. */
const MIN_TITLE_WIDTH = 110;

interface TripCardProps {
  trip: Trip;
  timing: Timing;
}

const TripCard = ({ trip, timing }: TripCardProps) => {
  const { isCompact } = useLayout();
  const { fontScale } = useWindowDimensions();
  const nowMs = useNow(MINUTE_MS);
  const { title, person, personIndex, route } = trip;
  const hasLegs = route.legs.length > 0;
  return (
    <Card testID={`trip-${trip.id}`} style={[styles.card, isCompact && styles.compactCard]}>
      <View accessible role="heading" style={styles.header}>
        <Avatar label={person.label} personIndex={personIndex} />
        <View style={styles.summary}>
          <View style={styles.titleRow}>
            <AppText
              variant="cardTitle"
              style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
            >
              {title}
            </AppText>
            <AppText variant="heading" isTabular>
              {route.minutes}
              <AppText variant="captionStrong" color="secondaryText">
                {" min"}
              </AppText>
            </AppText>
          </View>
          {hasLegs && (
            <AppText variant="captionStrong" color="primaryText" isTabular>
              {describeDeparture(route, timing, nowMs)}
            </AppText>
          )}
          <AppText variant="caption" color="secondaryText">
            {hasLegs ? describeEffort(route) : "Already there"}
          </AppText>
        </View>
      </View>
      {hasLegs && hasAccessNeeds(person) && (
        <AccessStatus person={person} isConfirmed={route.isAccessConfirmed} />
      )}
      {hasLegs && <Timeline trip={trip} nowMs={nowMs} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  compactCard: { paddingHorizontal: SPACING.md },
  header: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  summary: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});

export default TripCard;
