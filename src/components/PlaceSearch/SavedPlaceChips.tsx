import {
  convertSavedPlace,
  SAVED_PLACE_LABELS,
  savedPlaceIdSchema,
  type Place,
  type SavedPlaceId,
} from "@evenway/core";
import { useStore } from "zustand";
import { SAVED_PLACE_ICONS } from "../../constants/savedPlaces";
import { useServices } from "../../contexts/ServicesContext";
import Chip from "./Chip";

interface SavedPlaceChipsProps {
  /** The unset place that the next selection will be saved as. */
  pendingId: SavedPlaceId | null;
  onSelect: (place: Place) => void;
  onPressUnset: (id: SavedPlaceId) => void;
}

const SavedPlaceChips = ({ pendingId, onSelect, onPressUnset }: SavedPlaceChipsProps) => {
  const places = useStore(useServices().savedPlacesStore, (state) => state.places);
  return savedPlaceIdSchema.options.map((id) => {
    const savedPlace = places[id];
    const label = SAVED_PLACE_LABELS[id];
    return savedPlace ? (
      <Chip
        key={id}
        label={label}
        icon={SAVED_PLACE_ICONS[id]}
        onPress={() => onSelect(convertSavedPlace(savedPlace))}
      />
    ) : (
      <Chip
        key={id}
        label={label}
        accessibilityLabel={`Set ${label}`}
        icon="add-circle-outline"
        isUnset
        isSelected={id === pendingId}
        onPress={() => onPressUnset(id)}
      />
    );
  });
};

export default SavedPlaceChips;
