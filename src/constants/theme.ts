import type { TextStyle } from "react-native";

const SHARED_COLORS = {
  primary: "#C8356C",
  /** Text and icons on `primary`, gradients and person colours. */
  onFill: "#FFFFFF",
  onFillOverlay: "rgba(255, 255, 255, 0.18)",
  onFillShade: "rgba(20, 18, 31, 0.18)",
  neutralFill: "#495057",
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  primaryText: "#B42A5F",
  primaryTint: "#FBECF2",
  background: "#F8F9FA",
  surface: "#FFFFFF",
  border: "#E9ECEF",
  /** Outlines of controls and graphics, at 3:1 on `surface`. */
  outline: "#868E96",
  text: "#14121F",
  secondaryText: "#5F6670",
  success: "#17753F",
  successTint: "#E5F5EC",
  warning: "#8A5A00",
  warningTint: "#FFF4DB",
  danger: "#B3261E",
  dangerTint: "#FDECEA",
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...SHARED_COLORS,
    primaryText: "#FF8DB6",
    primaryTint: "#3A1A29",
    background: "#111016",
    surface: "#1D1B24",
    border: "#2E2B38",
    outline: "#747183",
    text: "#F4F2F7",
    secondaryText: "#A7A5B3",
    success: "#63D494",
    successTint: "#15301F",
    warning: "#FFCC5C",
    warningTint: "#372B10",
    danger: "#FF9A90",
    dangerTint: "#3D1A18",
  },
};

/** Foreground and background pairs of badges, banners and icon circles. */
export const TONES = {
  primary: { foreground: "primaryText", background: "primaryTint" },
  neutral: { foreground: "secondaryText", background: "border" },
  success: { foreground: "success", background: "successTint" },
  warning: { foreground: "warning", background: "warningTint" },
  danger: { foreground: "danger", background: "dangerTint" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;
export type Tone = keyof typeof TONES;

export const GRADIENTS = {
  button: ["#C8356C", "#9C2C7E"],
  hero: ["#C8356C", "#6B3FA0"],
} as const;

export const PERSON_COLORS = ["#1F6FE0", "#6B4FBB", "#0B7F72", "#B45309", "#4D7C0F"] as const;

export function getPersonColor(personIndex: number): string {
  return PERSON_COLORS[personIndex] ?? SHARED_COLORS.neutralFill;
}

export const SHADOWS = {
  card: "0 2px 8px rgba(0, 0, 0, 0.06)",
  floating: "0 2px 8px rgba(0, 0, 0, 0.22)",
  pin: "0 1px 3px rgba(0, 0, 0, 0.3)",
  button: "0 4px 12px rgba(200, 53, 108, 0.28)",
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { badge: 6, control: 12, card: 16, sheet: 24, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const MAX_FONT_SCALE = 2;
export const MAX_CONTENT_WIDTH = 600;

export const FONT_FAMILIES = {
  medium: "PlusJakartaSans_500Medium",
  semiBold: "PlusJakartaSans_600SemiBold",
  bold: "PlusJakartaSans_700Bold",
  extraBold: "PlusJakartaSans_800ExtraBold",
} as const;

export const TYPOGRAPHY = {
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, lineHeight: 35, letterSpacing: -0.5 },
  code: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 28, letterSpacing: 2 },
  heading: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  cardTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;
