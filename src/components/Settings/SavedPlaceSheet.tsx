import { SAVED_PLACE_LABELS, type SavedPlace } from "@evenway/core";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import Button from "../Global/Button";
import IconCircle from "../Global/IconCircle";
import ListRow from "../Global/ListRow";
import RowGroup from "../Global/RowGroup";
import Sheet from "../Global/Sheet";

interface SavedPlaceSheetProps {
  place: SavedPlace;
  onChange: () => void;
  onClear: () => void;
  onClose: () => void;
}

const SavedPlaceSheet = ({ place, onChange, onClear, onClose }: SavedPlaceSheetProps) => {
  const isLinked = useStore(useServices().savedPlacesStore, (state) => state.isLinked);
  const label = SAVED_PLACE_LABELS[place.id];
  return (
    <Sheet title={label} onClose={onClose}>
      <RowGroup>
        <ListRow
          title={place.name}
          subtitle={isLinked ? "Changes apply to all your linked devices" : "Available offline"}
          leading={<IconCircle icon={place.stopId ? "subway" : "location"} />}
        />
      </RowGroup>
      <View style={styles.buttons}>
        <Button label={`Change ${label}`} icon="search" onPress={onChange} />
        <Button label={`Clear ${label}`} icon="trash-outline" variant="danger" onPress={onClear} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});

export default SavedPlaceSheet;
