import { convertSavedPlace, SAVED_PLACE_LABELS, type SavedPlaceId } from "@evenway/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useStore } from "zustand";
import { SAVED_PLACE_ICONS } from "../../constants/savedPlaces";
import { useServices } from "../../contexts/ServicesContext";
import type { RootNavigation } from "../../navigation/types";
import Badge from "../Global/Badge";
import Chevron from "../Global/Chevron";
import IconCircle from "../Global/IconCircle";
import ListRow from "../Global/ListRow";
import SavedPlaceSheet from "./SavedPlaceSheet";

interface SavedPlaceRowProps {
  id: SavedPlaceId;
}

const SavedPlaceRow = ({ id }: SavedPlaceRowProps) => {
  const navigation = useNavigation<RootNavigation>();
  const { savedPlacesStore, toastStore } = useServices();
  const place = useStore(savedPlacesStore, (state) => state.places[id]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = SAVED_PLACE_LABELS[id];

  const openPlaceSearch = () => {
    setIsSheetOpen(false);
    navigation.navigate("PlaceSearch", { target: { kind: "savedPlace", id } });
  };

  const handleClear = () => {
    if (!place) return;
    const { clearPlace, savePlace } = savedPlacesStore.getState();
    setIsSheetOpen(false);
    clearPlace(id);
    toastStore.getState().showToast({
      message: `${label} cleared`,
      onUndo: () => savePlace(id, convertSavedPlace(place)),
    });
  };

  return (
    <>
      <ListRow
        title={label}
        subtitle={place?.name ?? "Not set"}
        leading={<IconCircle icon={SAVED_PLACE_ICONS[id]} />}
        trailing={place ? <Chevron /> : <Badge label="Add" />}
        accessibilityLabel={`${label}, ${place?.name ?? "Not set, Add"}`}
        accessibilityHint={place ? `Change or clear ${label}` : undefined}
        onPress={place ? () => setIsSheetOpen(true) : openPlaceSearch}
      />
      {isSheetOpen && place && (
        <SavedPlaceSheet
          place={place}
          onChange={openPlaceSearch}
          onClear={handleClear}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default SavedPlaceRow;
