import { DRIVING_LEG_MODE, WALKING_LEG_MODE } from "@evenway/core";
import type { IconName } from "../components/Global/Icon";

export interface LegMode {
  label: string;
  icon: IconName;
}

/** By `Leg.mode`. */
const LEG_MODES: Record<string, LegMode> = {
  [WALKING_LEG_MODE]: { label: "Walk", icon: "walk-outline" },
  [DRIVING_LEG_MODE]: { label: "Drive", icon: "car-outline" },
  tube: { label: "Tube", icon: "subway-outline" },
  dlr: { label: "DLR", icon: "subway-outline" },
  tram: { label: "Tram", icon: "subway-outline" },
  "elizabeth-line": { label: "Elizabeth line", icon: "train-outline" },
  overground: { label: "Overground", icon: "train-outline" },
  "national-rail": { label: "Train", icon: "train-outline" },
  bus: { label: "Bus", icon: "bus-outline" },
  "replacement-bus": { label: "Replacement bus", icon: "bus-outline" },
  coach: { label: "Coach", icon: "bus-outline" },
  "river-bus": { label: "River bus", icon: "boat-outline" },
  "cable-car": { label: "Cable car", icon: "git-commit-outline" },
};

const UNKNOWN_LEG_MODE: LegMode = { label: "Public transport", icon: "train-outline" };

export function getLegMode(mode: string): LegMode {
  return LEG_MODES[mode] ?? UNKNOWN_LEG_MODE;
}
