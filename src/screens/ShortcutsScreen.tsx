import { Platform } from "react-native";
import Header from "../components/Global/Header";
import IconCircle from "../components/Global/IconCircle";
import ListRow from "../components/Global/ListRow";
import NoticeRow from "../components/Global/NoticeRow";
import RowGroup from "../components/Global/RowGroup";
import Screen from "../components/Global/Screen";
import Section from "../components/Global/Section";
import ExampleLinkCard from "../components/Shortcuts/ExampleLinkCard";
import VoiceCard from "../components/Shortcuts/VoiceCard";
import { EXAMPLE_LINKS, VOICE_GUIDES } from "../constants/shortcuts";

const { wakePhrase, phrases, footnote, launcher } =
  Platform.OS === "android" ? VOICE_GUIDES.android : VOICE_GUIDES.ios;

const ShortcutsScreen = () => (
  <Screen header={<Header title="Voice and shortcuts" subtitle="Search without typing" />}>
    <VoiceCard />
    <Section title={`Say “${wakePhrase}”, then`} index={1} footnote={footnote}>
      <RowGroup>
        {phrases.map(({ icon, phrase, description }) => (
          <ListRow
            key={phrase}
            title={`“${phrase}”`}
            subtitle={description}
            leading={<IconCircle icon={icon} />}
          />
        ))}
      </RowGroup>
    </Section>
    <Section title="Start with a tap" index={2}>
      <RowGroup>
        <NoticeRow icon="apps" title={launcher.title} text={launcher.description} />
      </RowGroup>
    </Section>
    <Section
      title="Links for automations"
      index={3}
      footnote="Swap in your own places and open the link from any automation app. Evenway asks for any place that’s missing."
    >
      {EXAMPLE_LINKS.map((example) => (
        <ExampleLinkCard key={example.url} example={example} />
      ))}
    </Section>
  </Screen>
);

export default ShortcutsScreen;
