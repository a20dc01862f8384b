import { useMemo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";
import type { MapProps } from "../../dependencies";
import { useLayout } from "../../hooks/Global/useLayout";
import { createThemedStyles, useTheme } from "../../hooks/Global/useTheme";

const SIDE_PANEL_WIDTH = 400;
/** At the default text size. The map gives up height to keep it, down to `MIN_MAP_HEIGHT`. */
const MIN_PANEL_HEIGHT = 420;
const MIN_MAP_HEIGHT = 132;
/** Keeps a pin whole at the edge of the map. */
const PIN_MARGIN = 28;

interface MapLayoutProps extends Omit<MapProps, "padding"> {
  /** The largest share of the window's height that the map takes when it is above the panel. */
  maxMapRatio: number;
  panelColor: "surface" | "background";
  /** Icon buttons, stacked over the top left corner of the map. */
  controls?: ReactNode;
  /** The panel's content, which applies the bottom safe area itself. */
  children: ReactNode;
}

/** A map with a panel below it, or beside it in a wide window. */
const MapLayout = ({
  maxMapRatio,
  panelColor,
  controls,
  children,
  ...mapProps
}: MapLayoutProps) => {
  const { MapView } = useServices();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const { height, fontScale } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();

  const hasControls = controls !== undefined;
  const usableHeight = height - top;
  const mapHeight = Math.max(
    MIN_MAP_HEIGHT,
    Math.min(usableHeight * maxMapRatio, usableHeight - MIN_PANEL_HEIGHT * fontScale),
  );
  const padding = useMemo(
    () => ({
      top: top + PIN_MARGIN,
      right: PIN_MARGIN + (isWide ? 0 : right),
      bottom: PIN_MARGIN + (isWide ? bottom : RADII.sheet),
      left: left + PIN_MARGIN + (hasControls ? MIN_TOUCH_SIZE : 0),
    }),
    [top, right, bottom, left, isWide, hasControls],
  );

  const mapStyle = isWide ? styles.sideMap : { height: top + mapHeight + RADII.sheet };
  const panelStyle = isWide
    ? { width: SIDE_PANEL_WIDTH + right, paddingTop: top, paddingRight: right }
    : [styles.lowerPanel, { paddingLeft: left, paddingRight: right }];

  return (
    <View style={[styles.screen, isWide && styles.row]}>
      {hasControls && (
        <View style={[styles.controls, { top: top + SPACING.sm, left: left + SPACING.md }]}>
          {controls}
        </View>
      )}
      <View style={mapStyle}>
        <MapView {...mapProps} padding={padding} />
      </View>
      <View style={[styles.panel, panelStyle, { backgroundColor: colors[panelColor] }]}>
        {children}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  row: { flexDirection: "row" },
  controls: { position: "absolute", zIndex: 1, gap: SPACING.xs },
  sideMap: { flex: 1 },
  panel: { overflow: "hidden", boxShadow: SHADOWS.card },
  lowerPanel: {
    flex: 1,
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
}));

export default MapLayout;
