import Button from "../components/Global/Button";
import Header from "../components/Global/Header";
import RowGroup from "../components/Global/RowGroup";
import Screen from "../components/Global/Screen";
import Section from "../components/Global/Section";
import LinkFieldRow from "../components/OpenLink/LinkFieldRow";
import PlacePicker from "../components/PlaceSearch/PlacePicker";
import { useLinkFields } from "../hooks/Links/useLinkFields";
import { useLinkStep } from "../hooks/Links/useLinkStep";
import type { RootScreenProps } from "../navigation/types";
import { formatPrompt, getSearchText } from "../utils/shortcutText";

/** Looks up the places of a link and asks for those that it cannot find. */
const OpenLinkScreen = ({ navigation, route }: RootScreenProps<"OpenLink">) => {
  const { link } = route.params;
  const { fields, choosePlace } = useLinkFields(link);
  const step = useLinkStep(link, fields);

  if (step.kind === "askForPlace") {
    const { field } = step;
    return (
      <PlacePicker
        key={field.label}
        prompt={formatPrompt(field)}
        initialText={getSearchText(field.reference)}
        onSelect={(place) => choosePlace(field, place)}
      />
    );
  }

  const title = link.destination ? "Meet on my way" : "Find meeting point";
  return (
    <Screen
      header={<Header title={title} subtitle="Getting your search ready" />}
      footer={<Button label="Cancel" variant="tinted" onPress={() => navigation.goBack()} />}
    >
      <Section title="Looking up places">
        <RowGroup>
          {fields.map((field, index) => (
            <LinkFieldRow
              key={field.label}
              field={field}
              personIndex={index < link.people.length ? index : null}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
};

export default OpenLinkScreen;
