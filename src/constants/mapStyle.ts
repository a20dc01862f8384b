import { colord } from "colord";
import type { Theme } from "./theme";

const LIGHT_MAP_COLORS = { land: "#F1EFE9", water: "#B9DAF2", park: "#D9EAD3", road: "#FFFFFF" };
const DARK_MAP_COLORS = { land: "#282732", water: "#1E3D5C", park: "#26362E", road: "#373544" };

export function getMapColors({ isDark, colors }: Theme) {
  return {
    ...(isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS),
    label: colors.secondaryText,
    areaFill: colord(colors.primary).alpha(0.1).toRgbString(),
    areaOutline: colord(colors.primaryText).alpha(0.5).toRgbString(),
    /** The line from a displaced pin to its true position. */
    leaderLine: colors.secondaryText,
  };
}
export type MapColors = ReturnType<typeof getMapColors>;
