import {
  convertSavedPlace,
  SAVED_PLACE_LABELS,
  type Place,
  type SavedPlaceId,
} from "@evenway/core";
import { useState } from "react";
import { SAVED_PLACE_ICONS } from "../../constants/savedPlaces";
import { useServices } from "../../contexts/ServicesContext";
import { useIsOnline } from "../../hooks/Global/useDeviceStatus";
import { useCurrentLocation } from "../../hooks/PlaceSearch/useCurrentLocation";
import { usePlaceResults } from "../../hooks/PlaceSearch/usePlaceResults";
import Banner from "../Global/Banner";
import Screen from "../Global/Screen";
import Chip from "./Chip";
import LocationErrorBanner from "./LocationErrorBanner";
import PlaceList from "./PlaceList";
import SavedPlaceChips from "./SavedPlaceChips";
import SearchHeader from "./SearchHeader";

interface PlacePickerProps {
  onSelect: (place: Place) => void;
  /** Saves the selection as this place, and hides the Home and Work chips. */
  savedPlaceId?: SavedPlaceId;
  /** Says which place is asked for. */
  prompt?: string;
  initialText?: string;
}

/** A whole screen for choosing one place. */
const PlacePicker = ({ onSelect, savedPlaceId, prompt, initialText = "" }: PlacePickerProps) => {
  const { savedPlacesStore } = useServices();
  const isOnline = useIsOnline();
  const [text, setText] = useState(initialText);
  const [pendingId, setPendingId] = useState(savedPlaceId ?? null);
  const results = usePlaceResults(text);
  const currentLocation = useCurrentLocation();

  const finishSelection = (place: Place) => {
    currentLocation.cancel();
    onSelect(place);
  };

  const handleSelect = (place: Place) => {
    if (!pendingId) {
      finishSelection(place);
      return;
    }
    // A saved position stays fixed, so "Current location" would be a misleading name.
    const name = place.source === "current" ? "Pinned location" : place.name;
    savedPlacesStore.getState().savePlace(pendingId, { ...place, name });
    const savedPlace = savedPlacesStore.getState().places[pendingId];
    finishSelection(savedPlace ? convertSavedPlace(savedPlace) : place);
  };

  const handleLocate = () => currentLocation.locate(handleSelect);

  const handleChangeText = (nextText: string) => {
    currentLocation.cancel();
    setText(nextText);
  };

  const handlePendingIdChange = (id: SavedPlaceId | null) => {
    currentLocation.cancel();
    setPendingId(id === pendingId ? null : id);
  };

  return (
    <Screen
      header={
        <SearchHeader
          text={text}
          isLoading={results.isLoading}
          onChangeText={handleChangeText}
          chips={
            <>
              <Chip
                label="Current location"
                icon="locate"
                isLoading={currentLocation.isLocating}
                onPress={handleLocate}
              />
              {!savedPlaceId && (
                <SavedPlaceChips
                  pendingId={pendingId}
                  onSelect={finishSelection}
                  onPressUnset={handlePendingIdChange}
                />
              )}
            </>
          }
        />
      }
    >
      {prompt && <Banner tone="primary" icon="help-circle" message={prompt} />}
      {pendingId && (
        <Banner
          tone="primary"
          icon={SAVED_PLACE_ICONS[pendingId]}
          message={`Choose a place to save as ${SAVED_PLACE_LABELS[pendingId]}`}
          action={
            savedPlaceId
              ? undefined
              : { label: "Not now", onPress: () => handlePendingIdChange(null) }
          }
        />
      )}
      {currentLocation.isLocating && (
        <Banner tone="neutral" icon="locate" message="Finding your location…" />
      )}
      {currentLocation.errorCode && (
        <LocationErrorBanner code={currentLocation.errorCode} onRetry={handleLocate} />
      )}
      {!isOnline && (
        <Banner
          icon="cloud-offline"
          message={
            savedPlaceId
              ? "No connection – use your current location"
              : "No connection – use Home/Work"
          }
        />
      )}
      <PlaceList results={results} onSelect={handleSelect} />
    </Screen>
  );
};

export default PlacePicker;
