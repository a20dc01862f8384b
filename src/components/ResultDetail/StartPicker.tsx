import { hasAccessNeeds, type Plan } from "@evenway/core";
import type { NavigationApp } from "../../constants/navigationApps";
import { useAnnouncement } from "../../hooks/Global/useAnnouncement";
import { useOpenDirections } from "../../hooks/ResultDetail/useOpenDirections";
import type { Trip } from "../../utils/trips";
import AppText from "../Global/AppText";
import Avatar from "../Global/Avatar";
import Icon from "../Global/Icon";
import ListRow from "../Global/ListRow";
import RowGroup from "../Global/RowGroup";

interface StartPickerProps {
  app: NavigationApp;
  plan: Plan;
  trips: Trip[];
  onOpen: () => void;
}

function findUnavailableReason({ route, person }: Trip, app: NavigationApp): string | null {
  if (route.legs.length === 0) return "Already there";
  if (person.mode === "drive" && !app.supportsDriving) return "Choose another app for driving";
  return null;
}

const StartPicker = ({ app, plan, trips, onOpen }: StartPickerProps) => {
  const { openDirections, failedTripId } = useOpenDirections(app, plan, onOpen);
  const failureMessage = `Couldn’t open ${app.name}. Try another app.`;
  useAnnouncement(failedTripId === null ? null : failureMessage);

  const renderRow = (trip: Trip) => {
    const { id, title, person, personIndex, origin } = trip;
    const unavailableReason = findUnavailableReason(trip, app);
    const isAvailable = unavailableReason === null;
    const subtitle = unavailableReason ?? `From ${origin.name}`;
    // No link can carry access needs.
    const reminder = isAvailable && hasAccessNeeds(person) && `Set access needs in ${app.name}`;
    const hasFailed = id === failedTripId;
    const notice = hasFailed ? failureMessage : reminder;
    return (
      <ListRow
        key={id}
        title={title}
        titleColor={isAvailable ? "text" : "secondaryText"}
        subtitle={subtitle}
        leading={<Avatar label={person.label} personIndex={personIndex} />}
        trailing={isAvailable && <Icon name="open-outline" color="primaryText" />}
        isDisabled={!isAvailable}
        accessibilityLabel={[title, subtitle, notice].filter(Boolean).join(", ")}
        accessibilityHint={`Opens ${app.name}`}
        onPress={() => openDirections(trip)}
      >
        {notice && (
          <AppText variant="captionStrong" color={hasFailed ? "danger" : "warning"}>
            {notice}
          </AppText>
        )}
      </ListRow>
    );
  };

  return <RowGroup>{trips.map(renderRow)}</RowGroup>;
};

export default StartPicker;
