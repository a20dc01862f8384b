import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import AppText from "../components/Global/AppText";
import Header from "../components/Global/Header";
import RowGroup from "../components/Global/RowGroup";
import Screen from "../components/Global/Screen";
import Section from "../components/Global/Section";
import TravelModeControl from "../components/Global/TravelModeControl";
import ActionRow from "../components/Settings/ActionRow";
import FeedbackRow from "../components/Settings/FeedbackRow";
import SavedPlaceRow from "../components/Settings/SavedPlaceRow";
import SyncStatusRow from "../components/Settings/SyncStatusRow";
import { useServices } from "../contexts/ServicesContext";
import type { RootNavigation } from "../navigation/types";

const SettingsScreen = () => {
  const navigation = useNavigation<RootNavigation>();
  const { settingsStore, savedPlacesStore, appVersion } = useServices();
  const { defaultMode, setDefaultMode } = useStore(settingsStore);
  const isLinked = useStore(savedPlacesStore, (state) => state.isLinked);

  return (
    <Screen header={<Header isTab title="Settings" subtitle="No account, no tracking" />}>
      <Section title="Saved places">
        <RowGroup>
          <SavedPlaceRow id="home" />
          <SavedPlaceRow id="work" />
        </RowGroup>
      </Section>
      <Section title="Default mode" index={1}>
        <TravelModeControl
          accessibilityLabel="Default mode"
          value={defaultMode}
          onChange={setDefaultMode}
        />
      </Section>
      <Section title="Sync" index={2}>
        <RowGroup>
          <SyncStatusRow />
          <ActionRow
            icon="link"
            title="Link this device"
            subtitle={isLinked ? "Linked · add another or unlink" : "Use a one-time code"}
            onPress={() => navigation.navigate("LinkDevice")}
          />
        </RowGroup>
      </Section>
      <Section title="About" index={3}>
        <RowGroup>
          <ActionRow
            icon="mic"
            title="Voice and shortcuts"
            onPress={() => navigation.navigate("Shortcuts")}
          />
          <FeedbackRow />
          <ActionRow
            icon="shield-checkmark"
            title="Privacy and data sources"
            onPress={() => navigation.navigate("Privacy")}
          />
        </RowGroup>
      </Section>
      <AppText variant="caption" color="secondaryText" style={styles.version}>
        Evenway {appVersion}
      </AppText>
    </Screen>
  );
};

const styles = StyleSheet.create({
  version: { textAlign: "center" },
});

export default SettingsScreen;
