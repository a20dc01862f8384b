import Banner from "../components/Global/Banner";
import Button from "../components/Global/Button";
import Header from "../components/Global/Header";
import Screen from "../components/Global/Screen";
import Section from "../components/Global/Section";
import CodeField from "../components/LinkDevice/CodeField";
import LinkSuccess from "../components/LinkDevice/LinkSuccess";
import OtherDeviceSteps from "../components/LinkDevice/OtherDeviceSteps";
import { useIsOnline } from "../hooks/Global/useDeviceStatus";
import { useCodeEntry } from "../hooks/LinkDevice/useCodeEntry";
import { describeLinkError } from "../utils/linkErrorText";

const FIELD_LABEL = "Link code";

const EnterCodeScreen = () => {
  const { input, error, isLinking, isLinked, changeInput, submitCode } = useCodeEntry();
  const isOnline = useIsOnline();

  if (isLinked) return <LinkSuccess />;

  return (
    <Screen
      header={<Header title="Enter a code" subtitle="Shown on your other device" />}
      footer={
        <Button
          label={isLinking ? "Linking…" : "Link devices"}
          icon="link"
          isLoading={isLinking}
          isDisabled={input.trim() === ""}
          onPress={submitCode}
        />
      }
    >
      <Section
        title={FIELD_LABEL}
        footnote="Only use a code from your own device: it will be able to see and change your Home and Work."
      >
        <CodeField
          label={FIELD_LABEL}
          value={input}
          hasError={error !== null}
          onChange={changeInput}
          onSubmit={submitCode}
        />
        {error && <Banner tone="danger" message={describeLinkError(error, isOnline)} />}
      </Section>
      <OtherDeviceSteps lastStep="Tap “Show a code”" />
    </Screen>
  );
};

export default EnterCodeScreen;
