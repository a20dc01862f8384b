import { hasAccessNeeds, MINUTE_MS, type Timing } from "@evenway/core";
import { StyleSheet, View } from "react-native";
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

interface TripCardProps {
  trip: Trip;
  timing: Timing;
}

const TripCard = ({ trip, timing }: TripCardProps) => {
  const { isCompact } = useLayout();
  const nowMs = useNow(MINUTE_MS);
  const { title, person, personIndex, route } = trip;
  const hasLegs = route.legs.length > 0;
  return (
    <Card testID={`trip-${trip.id}`} style={[styles.card, isCompact && styles.compactCard]}>
      <View accessible style={styles.header}>
        <Avatar label={person.label} personIndex={personIndex} />
        <View style={styles.summary}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="cardTitle" style={styles.title}>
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
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  summary: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "baseline", gap: SPACING.sm },
  title: { flex: 1, minWidth: 0 },
});

export default TripCard;
