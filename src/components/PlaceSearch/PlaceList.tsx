import type { Place } from "@evenway/core";
import type { PlaceResults } from "../../hooks/PlaceSearch/usePlaceResults";
import Banner from "../Global/Banner";
import RecentPlaces from "./RecentPlaces";
import ResultGroups from "./ResultGroups";
import ResultsPlaceholder from "./ResultsPlaceholder";

interface PlaceListProps {
  results: PlaceResults;
  onSelect: (place: Place) => void;
}

const PlaceList = ({ results, onSelect }: PlaceListProps) => {
  const { isActive, hasFailed, response, retry } = results;
  if (!isActive) return <RecentPlaces onSelect={onSelect} />;
  if (hasFailed) {
    return (
      <>
        <Banner message="Couldn’t search places" action={{ label: "Retry", onPress: retry }} />
        <RecentPlaces onSelect={onSelect} hasSearchFailed />
      </>
    );
  }
  if (!response) return <ResultsPlaceholder />;
  return <ResultGroups response={response} onSelect={onSelect} onRetry={retry} />;
};

export default PlaceList;
