import BrokenLinesIllustration from "../components/Global/BrokenLinesIllustration";
import Button from "../components/Global/Button";
import EmptyState from "../components/Global/EmptyState";
import Header from "../components/Global/Header";
import Screen from "../components/Global/Screen";
import Section from "../components/Global/Section";
import CodeCard from "../components/LinkDevice/CodeCard";
import LinkSuccess from "../components/LinkDevice/LinkSuccess";
import OtherDeviceSteps from "../components/LinkDevice/OtherDeviceSteps";
import { useIsOnline } from "../hooks/Global/useDeviceStatus";
import { useLinkCode } from "../hooks/LinkDevice/useLinkCode";
import { describeLinkError } from "../utils/linkErrorText";

const ShowCodeScreen = () => {
  const { state, renewCode } = useLinkCode();
  const isOnline = useIsOnline();
  const header = <Header title="Show a code" subtitle="Type it on your other device" />;

  if (state.status === "redeemed") return <LinkSuccess />;

  if (state.status === "failed" || state.status === "expired") {
    const { title, message, label } =
      state.status === "failed"
        ? {
            title: "Couldn’t get a code",
            message: describeLinkError(state.error, isOnline),
            label: "Try again",
          }
        : {
            title: "This code has expired",
            message: "A code works for 10 minutes.",
            label: "Get a new code",
          };
    return (
      <Screen header={header} footer={<Button label={label} icon="refresh" onPress={renewCode} />}>
        <EmptyState illustration={<BrokenLinesIllustration />} title={title} message={message} />
      </Screen>
    );
  }

  const { code, remainingSeconds } =
    state.status === "active" ? state : { code: null, remainingSeconds: 0 };
  return (
    <Screen header={header}>
      <Section
        title="Your code"
        footnote="Keep this code to yourself: whoever enters it can see and change your Home and Work. Going back cancels it."
      >
        <CodeCard code={code} remainingSeconds={remainingSeconds} />
      </Section>
      <OtherDeviceSteps lastStep="Tap “Enter a code”" />
    </Screen>
  );
};

export default ShowCodeScreen;
