import { useNavigation } from "@react-navigation/native";
import type { RootNavigation } from "../../navigation/types";
import Button from "../Global/Button";
import EmptyState from "../Global/EmptyState";
import Header from "../Global/Header";
import Screen from "../Global/Screen";
import DevicesIllustration from "./DevicesIllustration";

/** The final state of both code screens. */
const LinkSuccess = () => {
  const navigation = useNavigation<RootNavigation>();
  return (
    <Screen
      header={<Header title="All set" subtitle="Home and Work now stay in sync" />}
      footer={<Button label="Done" onPress={() => navigation.popToTop()} />}
    >
      <EmptyState
        illustration={<DevicesIllustration isLinked />}
        title="Devices linked"
        message="Change Home or Work on either device and the other one follows."
      />
    </Screen>
  );
};

export default LinkSuccess;
