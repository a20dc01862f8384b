import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import { useIsOnline } from "../../hooks/Global/useDeviceStatus";
import { useLayout } from "../../hooks/Global/useLayout";
import { getSyncStatus, type SyncStatus } from "../../stores/savedPlacesStore";
import Badge from "../Global/Badge";
import type { IconName } from "../Global/Icon";
import IconCircle from "../Global/IconCircle";
import ListRow from "../Global/ListRow";

const TITLE = "Home and Work";

interface StatusAppearance {
  icon: IconName;
  subtitle: string;
  badge: ComponentProps<typeof Badge>;
}

const APPEARANCES: Record<SyncStatus, StatusAppearance> = {
  synced: {
    icon: "cloud-done",
    subtitle: "Private to your devices",
    badge: { label: "Synced", icon: "checkmark", tone: "success" },
  },
  syncing: {
    icon: "cloud",
    subtitle: "Private to your devices",
    badge: { label: "Syncing", icon: "sync", tone: "neutral" },
  },
  changesWaiting: {
    icon: "cloud-upload",
    subtitle: "Will sync when online",
    badge: { label: "Changes waiting", tone: "warning" },
  },
  notSyncing: {
    icon: "cloud-offline",
    subtitle: "Kept on this device",
    badge: { label: "Not syncing", tone: "warning" },
  },
};

const SyncStatusRow = () => {
  const { savedPlacesStore, syncEngine } = useServices();
  const status = useStore(savedPlacesStore, getSyncStatus);
  const { isCompact } = useLayout();
  const canRetry = useIsOnline() && status === "notSyncing";
  const appearance = APPEARANCES[status];
  const subtitle = canRetry ? "Tap to try again" : appearance.subtitle;
  const badge = <Badge {...appearance.badge} />;

  return (
    <ListRow
      title={TITLE}
      subtitle={subtitle}
      leading={<IconCircle icon={appearance.icon} />}
      trailing={!isCompact && badge}
      accessibilityLabel={`${TITLE}, ${appearance.badge.label}, ${subtitle}`}
      onPress={canRetry ? syncEngine.reconnect : undefined}
    >
      {isCompact && <View style={styles.compactBadge}>{badge}</View>}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  compactBadge: { alignItems: "flex-start", marginTop: SPACING.xs },
});

export default SyncStatusRow;
