import { useEffect } from "react";
import { useStore } from "zustand";
import Avatar from "../components/Global/Avatar";
import Button from "../components/Global/Button";
import Header from "../components/Global/Header";
import Screen from "../components/Global/Screen";
import Section from "../components/Global/Section";
import TravelModeControl from "../components/Global/TravelModeControl";
import AccessSection from "../components/PersonEdit/AccessSection";
import NameField from "../components/PersonEdit/NameField";
import StartSection from "../components/PersonEdit/StartSection";
import { useServices } from "../contexts/ServicesContext";
import type { RootScreenProps } from "../navigation/types";
import { getDefaultLabel } from "../utils/people";

/** Each edit goes straight into the draft, so leaving by any route loses nothing. */
const PersonEditScreen = ({ navigation, route }: RootScreenProps<"PersonEdit">) => {
  const { personId } = route.params;
  const { draft, updatePerson } = useStore(useServices().planStore);
  const personIndex = draft.people.findIndex(({ id }) => id === personId);
  const person = draft.people[personIndex];

  useEffect(() => {
    // Undo can replace the draft while this screen is open.
    if (!person && navigation.isFocused()) navigation.goBack();
  }, [person, navigation]);

  if (!person) return null;

  return (
    <Screen
      header={
        <Header
          title={person.label}
          subtitle="Start and travel needs"
          trailing={<Avatar label={person.label} personIndex={personIndex} />}
        />
      }
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <NameField
        initialLabel={person.label}
        defaultLabel={getDefaultLabel(personIndex)}
        onChange={(label) => updatePerson(personId, { label })}
      />
      <StartSection
        place={person.place}
        onPress={() => navigation.navigate("PlaceSearch", { target: { kind: "person", personId } })}
      />
      <Section
        title="Travelling by"
        index={2}
        footnote={person.mode === "drive" ? "Driving times don’t include parking." : undefined}
      >
        <TravelModeControl
          accessibilityLabel="Travelling by"
          value={person.mode}
          onChange={(mode) => updatePerson(personId, { mode })}
        />
      </Section>
      {person.mode === "transit" && (
        <AccessSection flags={person} onChange={(changes) => updatePerson(personId, changes)} />
      )}
    </Screen>
  );
};

export default PersonEditScreen;
