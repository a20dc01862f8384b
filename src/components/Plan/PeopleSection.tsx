import { MAX_PERSON_COUNT, MIN_PERSON_COUNT, type Person } from "@evenway/core";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useServices } from "../../contexts/ServicesContext";
import { useTheme } from "../../hooks/Global/useTheme";
import type { RootNavigation } from "../../navigation/types";
import { createEmptyDraft } from "../../stores/planStore";
import AppText from "../Global/AppText";
import Circle from "../Global/Circle";
import Icon from "../Global/Icon";
import ListRow from "../Global/ListRow";
import RowGroup from "../Global/RowGroup";
import Section from "../Global/Section";
import TextButton from "../Global/TextButton";
import PersonRow from "./PersonRow";

const PeopleSection = () => {
  const { colors } = useTheme();
  const navigation = useNavigation<RootNavigation>();
  const { planStore, settingsStore, toastStore } = useServices();
  const { draft, addPerson, removePerson, loadDraft } = useStore(planStore);
  const defaultMode = useStore(settingsStore, (state) => state.defaultMode);
  const { people } = draft;
  const isFull = people.length >= MAX_PERSON_COUNT;
  const countText = `${people.length} of ${MAX_PERSON_COUNT}`;
  const addColor = isFull ? "secondaryText" : "primaryText";

  const offerUndo = (message: string) =>
    toastStore.getState().showToast({ message, onUndo: () => loadDraft(draft) });

  const handleAdd = () => {
    const person = addPerson(defaultMode);
    if (person) navigation.navigate("PersonEdit", { personId: person.id });
  };

  const handleRemove = ({ id, label, place }: Person) => {
    removePerson(id);
    if (place) offerUndo(`${label} removed`);
  };

  const handleReset = () => {
    loadDraft(createEmptyDraft(defaultMode));
    offerUndo("New plan started");
  };

  return (
    <Section
      title="Who’s coming?"
      index={1}
      action={
        people.some(({ place }) => place) && <TextButton label="New plan" onPress={handleReset} />
      }
    >
      <RowGroup>
        {people.map((person, index) => (
          <PersonRow
            key={person.id}
            person={person}
            personIndex={index}
            onPress={() => navigation.navigate("PersonEdit", { personId: person.id })}
            onRemove={people.length > MIN_PERSON_COUNT ? () => handleRemove(person) : undefined}
          />
        ))}
        <ListRow
          title="Add a person"
          titleColor={addColor}
          leading={
            <Circle
              size={40}
              backgroundColor={colors.surface}
              style={[styles.addCircle, { borderColor: colors[addColor] }]}
            >
              <Icon name="add" color={addColor} />
            </Circle>
          }
          trailing={
            <AppText variant="caption" color="secondaryText" isTabular>
              {countText}
            </AppText>
          }
          accessibilityLabel={`Add a person, ${countText}`}
          onPress={handleAdd}
          isDisabled={isFull}
        />
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({
  addCircle: { borderWidth: 1, borderStyle: "dashed" },
});

export default PeopleSection;
