import type { Place } from "@evenway/core";
import { useIsOnline } from "../../hooks/Global/useDeviceStatus";
import { useRecentPlaces } from "../../hooks/PlaceSearch/useRecentPlaces";
import { describePlace } from "../../utils/placeText";
import EmptyState from "../Global/EmptyState";
import IconCircle from "../Global/IconCircle";
import ListRow from "../Global/ListRow";
import RowGroup from "../Global/RowGroup";
import Section from "../Global/Section";

interface RecentPlacesProps {
  onSelect: (place: Place) => void;
  hasSearchFailed?: boolean;
}

const RecentPlaces = ({ onSelect, hasSearchFailed = false }: RecentPlacesProps) => {
  const places = useRecentPlaces();
  const isOnline = useIsOnline();

  if (places.length === 0) {
    return isOnline && !hasSearchFailed ? (
      <EmptyState
        illustration={<IconCircle icon="location" size={72} />}
        title="Anywhere in or around London"
        message="Type the name of a station, street or landmark, or a postcode."
      />
    ) : (
      <EmptyState
        illustration={<IconCircle icon="cloud-offline" size={72} />}
        title={isOnline ? "Search isn’t responding" : "Search needs a connection"}
        message="Saved places and your current location still work."
      />
    );
  }

  return (
    <Section title="Recent places">
      <RowGroup>
        {places.map((place) => (
          <ListRow
            key={`${place.lat},${place.lon}`}
            title={place.name}
            subtitle={describePlace(place).detail}
            leading={<IconCircle icon={describePlace(place).icon} />}
            onPress={() => onSelect(place)}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default RecentPlaces;
