import { getPlaceLabel, isInServiceArea, type Place } from "@evenway/core";
import { isInaccurate } from "../../services/locationService";
import { INACCURATE_LOCATION_MESSAGE } from "../../utils/errorText";
import { describePlace } from "../../utils/placeText";
import Banner from "../Global/Banner";
import Chevron from "../Global/Chevron";
import IconCircle from "../Global/IconCircle";
import ListRow from "../Global/ListRow";
import RowGroup from "../Global/RowGroup";
import Section from "../Global/Section";

const EMPTY_DESCRIPTION = { icon: "search", detail: "Station, address or place" } as const;

interface StartSectionProps {
  place: Place | null;
  onPress: () => void;
}

const StartSection = ({ place, onPress }: StartSectionProps) => {
  const { icon, detail } = place ? describePlace(place) : EMPTY_DESCRIPTION;
  const title = place ? getPlaceLabel(place) : "Choose a starting point";
  return (
    <Section title="Starting from" index={1}>
      <RowGroup>
        <ListRow
          title={title}
          titleColor={place ? "text" : "primaryText"}
          subtitle={detail}
          leading={<IconCircle icon={icon} />}
          trailing={<Chevron />}
          onPress={onPress}
          accessibilityLabel={`Starting from, ${title}, ${detail}`}
        />
      </RowGroup>
      {place && !isInServiceArea(place) && (
        <Banner message="This is too far from London. Choose a start within 100 km." />
      )}
      {place && isInaccurate(place) && <Banner message={INACCURATE_LOCATION_MESSAGE} />}
    </Section>
  );
};

export default StartSection;
