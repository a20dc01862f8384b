import type { Place, PlacesResponse } from "@evenway/core";
import { convertAddress, convertStation } from "../../services/placeConversion";
import Banner from "../Global/Banner";
import EmptyState from "../Global/EmptyState";
import IconCircle from "../Global/IconCircle";
import ListRow from "../Global/ListRow";
import RowGroup from "../Global/RowGroup";
import Section from "../Global/Section";
import StationRow from "./StationRow";

const FAILED_SOURCE_MESSAGES = {
  stations: "Stations couldn’t be searched just now",
  addresses: "Addresses couldn’t be searched just now",
};

interface ResultGroupsProps {
  response: PlacesResponse;
  onSelect: (place: Place) => void;
  onRetry: () => void;
}

const ResultGroups = ({ response, onSelect, onRetry }: ResultGroupsProps) => {
  const { stations, addresses, failedSource } = response;
  if (stations.length === 0 && addresses.length === 0 && !failedSource) {
    return (
      <EmptyState
        illustration={<IconCircle icon="search" size={72} />}
        title="No places found"
        message="Check the spelling, or try a nearby station or a postcode."
      />
    );
  }

  return (
    <>
      {failedSource && (
        <Banner
          message={FAILED_SOURCE_MESSAGES[failedSource]}
          action={{ label: "Retry", onPress: onRetry }}
        />
      )}
      {stations.length > 0 && (
        <Section title="Stations">
          <RowGroup>
            {stations.map((station) => (
              <StationRow
                key={station.stopId}
                station={station}
                onPress={() => onSelect(convertStation(station))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {addresses.length > 0 && (
        <Section title="Addresses and places" footnote="© TomTom">
          <RowGroup>
            {addresses.map((address) => (
              <ListRow
                key={`${address.name},${address.lat},${address.lon}`}
                title={address.name}
                subtitle={address.detail}
                leading={<IconCircle icon={address.kind === "address" ? "location" : "business"} />}
                onPress={() => onSelect(convertAddress(address))}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
};

export default ResultGroups;
