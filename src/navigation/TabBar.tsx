import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { Platform, View } from "react-native";
import AppText from "../components/Global/AppText";
import ContentColumn from "../components/Global/ContentColumn";
import Icon from "../components/Global/Icon";
import Touchable from "../components/Global/Touchable";
import { RADII, SPACING } from "../constants/theme";
import { createThemedStyles } from "../hooks/Global/useTheme";

/** VoiceOver has no trait for the "tab" role. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const TABS = [
  { name: "Plan", icon: "navigate" },
  { name: "Settings", icon: "settings" },
] as const;

const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ContentColumn role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = state.routeNames[state.index] === name;
          const color = isSelected ? "primaryText" : "secondaryText";
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.tile, isSelected && styles.selectedTile]}>
                <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              </View>
              <AppText variant="badge" color={color} maxFontSizeMultiplier={1.3}>
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </ContentColumn>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tabs: { flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACING.sm, paddingBottom: 6 },
  tile: {
    width: 52,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.control,
    // Android drops the radius of a view whose background is added after mount.
    backgroundColor: colors.surface,
  },
  selectedTile: { backgroundColor: colors.primaryTint },
}));

export default TabBar;
