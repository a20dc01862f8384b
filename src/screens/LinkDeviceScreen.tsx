import { View } from "react-native";
import { useStore } from "zustand";
import Banner from "../components/Global/Banner";
import EmptyState from "../components/Global/EmptyState";
import Header from "../components/Global/Header";
import RowGroup from "../components/Global/RowGroup";
import Screen from "../components/Global/Screen";
import Section from "../components/Global/Section";
import DevicesIllustration from "../components/LinkDevice/DevicesIllustration";
import UnlinkRow from "../components/LinkDevice/UnlinkRow";
import ActionRow from "../components/Settings/ActionRow";
import { useServices } from "../contexts/ServicesContext";
import { useIsOnline } from "../hooks/Global/useDeviceStatus";
import type { RootScreenProps } from "../navigation/types";

const LinkDeviceScreen = ({ navigation }: RootScreenProps<"LinkDevice">) => {
  const isLinked = useStore(useServices().savedPlacesStore, (state) => state.isLinked);
  const isOnline = useIsOnline();

  return (
    <Screen header={<Header title="Link this device" subtitle="No account or password needed" />}>
      <View>
        <EmptyState
          illustration={<DevicesIllustration isLinked={isLinked} />}
          title={isLinked ? "This device is linked" : "Your places on every device"}
          message="Linking shares Home and Work with the other device. If they differ, the newer ones are kept."
        />
      </View>
      {!isOnline && <Banner icon="cloud-offline" message="No connection – go online to link" />}
      <Section title={isLinked ? "Link another device" : "Start on either device"} index={1}>
        <RowGroup>
          <ActionRow
            icon="phone-portrait"
            title="Show a code"
            subtitle="To type on your other device"
            onPress={() => navigation.navigate("ShowCode")}
          />
          <ActionRow
            icon="keypad"
            title="Enter a code"
            subtitle="Shown on your other device"
            onPress={() => navigation.navigate("EnterCode")}
          />
        </RowGroup>
      </Section>
      {isLinked && (
        <RowGroup>
          <UnlinkRow />
        </RowGroup>
      )}
    </Screen>
  );
};

export default LinkDeviceScreen;
