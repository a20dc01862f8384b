import type { Plan } from "@evenway/core";
import type { NavigationApp } from "../../constants/navigationApps";
import { TRAVEL_MODES } from "../../constants/travelModes";
import { useOpenDirections } from "../../hooks/ResultDetail/useOpenDirections";
import { listAccessLabels } from "../../utils/people";
import { joinNames } from "../../utils/planText";
import type { Trip } from "../../utils/trips";
import AppText from "../Global/AppText";
import Avatar from "../Global/Avatar";
import Banner from "../Global/Banner";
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

/** No link can carry access needs, so the person has to set them again. */
function describeAccessReminder({ person }: Trip, app: NavigationApp): string | null {
  const labels = listAccessLabels(person).map((label) => label.toLowerCase());
  return labels.length > 0 ? `Set ${joinNames(labels)} in ${app.name}` : null;
}

const StartPicker = ({ app, plan, trips, onOpen }: StartPickerProps) => {
  const { openDirections, hasFailed } = useOpenDirections(app, plan, onOpen);

  const renderRow = (trip: Trip) => {
    const { id, title, person, personIndex, origin } = trip;
    const unavailableReason = findUnavailableReason(trip, app);
    const reminder = unavailableReason ? null : describeAccessReminder(trip, app);
    const subtitle = unavailableReason ?? `From ${origin.name}`;
    const mode = TRAVEL_MODES[person.mode];
    return (
      <ListRow
        key={id}
        title={title}
        titleColor={unavailableReason ? "secondaryText" : "text"}
        subtitle={subtitle}
        leading={<Avatar label={person.label} personIndex={personIndex} />}
        trailing={!unavailableReason && <Icon name="open-outline" color="primaryText" />}
        isDisabled={unavailableReason !== null}
        accessibilityLabel={[title, subtitle, mode.label, reminder].filter(Boolean).join(", ")}
        accessibilityHint={`Opens ${app.name}`}
        onPress={() => openDirections(trip)}
      >
        {reminder && (
          <AppText variant="captionStrong" color="warning">
            {reminder}
          </AppText>
        )}
      </ListRow>
    );
  };

  return (
    <>
      {hasFailed && (
        <Banner tone="danger" message={`Couldn’t open ${app.name}. Try another app.`} />
      )}
      <RowGroup>{trips.map(renderRow)}</RowGroup>
    </>
  );
};

export default StartPicker;
