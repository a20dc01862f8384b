import type { Place } from "@evenway/core";
import PlacePicker from "../components/PlaceSearch/PlacePicker";
import { useServices } from "../contexts/ServicesContext";
import type { RootScreenProps } from "../navigation/types";

const PlaceSearchScreen = ({ navigation, route }: RootScreenProps<"PlaceSearch">) => {
  const { planStore } = useServices();
  const { target } = route.params;

  const handleSelect = (place: Place) => {
    // A late position can arrive while this screen is closing.
    if (!navigation.isFocused()) return;
    if (target.kind === "person") planStore.getState().updatePerson(target.personId, { place });
    navigation.goBack();
  };

  return (
    <PlacePicker
      savedPlaceId={target.kind === "savedPlace" ? target.id : undefined}
      onSelect={handleSelect}
    />
  );
};

export default PlaceSearchScreen;
