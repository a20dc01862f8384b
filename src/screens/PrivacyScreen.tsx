import Header from "../components/Global/Header";
import RowGroup from "../components/Global/RowGroup";
import Screen from "../components/Global/Screen";
import Section from "../components/Global/Section";
import NoticeRow from "../components/Global/NoticeRow";
import { PRIVACY_NOTICE } from "../constants/privacyNotice";

const PrivacyScreen = () => (
  <Screen header={<Header title="Privacy and data" subtitle="No account, adverts or analytics" />}>
    {PRIVACY_NOTICE.map(({ title, entries, footnote }, index) => (
      <Section key={title} title={title} index={index} footnote={footnote}>
        <RowGroup>
          {entries.map((entry) => (
            <NoticeRow key={entry.title} {...entry} />
          ))}
        </RowGroup>
      </Section>
    ))}
  </Screen>
);

export default PrivacyScreen;
