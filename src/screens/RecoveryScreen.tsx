import type { FallbackProps } from "react-error-boundary";
import BrokenLinesIllustration from "../components/Global/BrokenLinesIllustration";
import Button from "../components/Global/Button";
import EmptyState from "../components/Global/EmptyState";
import Header from "../components/Global/Header";
import Screen from "../components/Global/Screen";

const RecoveryScreen = ({ resetErrorBoundary }: FallbackProps) => (
  <Screen
    header={<Header isTab title="Evenway" subtitle="Meet where it’s fair for everyone" />}
    footer={<Button label="Back to my plan" onPress={() => resetErrorBoundary()} />}
  >
    <EmptyState
      illustration={<BrokenLinesIllustration />}
      title="Something went wrong"
      message="Sorry about that. Your plan and saved places are safe."
    />
  </Screen>
);

export default RecoveryScreen;
