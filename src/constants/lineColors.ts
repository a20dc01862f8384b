import { colord, extend } from "colord";
import a11yPlugin from "colord/plugins/a11y";

extend([a11yPlugin]);

/** TfL's colour standard, by line id. */
export const LINE_COLORS: Record<string, string> = {
  bakerloo: "#B26300",
  central: "#DC241F",
  circle: "#FFC80A",
  district: "#007D32",
  "hammersmith-city": "#F589A6",
  jubilee: "#838D93",
  metropolitan: "#9B0058",
  northern: "#000000",
  piccadilly: "#0019A8",
  victoria: "#039BE5",
  "waterloo-city": "#76D0BD",
  elizabeth: "#60399E",
  dlr: "#00AFAD",
  tram: "#5FB526",
  liberty: "#5D6061",
  lioness: "#FAA61A",
  mildmay: "#0077AD",
  suffragette: "#5BBD72",
  weaver: "#823A62",
  windrush: "#ED1B00",
};

const BUS_COLOR = "#DC241F";
const OTHER_OPERATOR_COLOR = "#2B2F6B";

export function getLineColor(lineId: string | null, mode: string): string {
  if (mode === "bus") return BUS_COLOR;
  return LINE_COLORS[lineId ?? ""] ?? OTHER_OPERATOR_COLOR;
}

/** White where it reaches 4.5:1 on `lineColor`, otherwise black. */
export function getLineTextColor(lineColor: string): string {
  return colord("#FFFFFF").isReadable(lineColor) ? "#FFFFFF" : "#000000";
}

/** Returns `outline` if `lineColor` would not be visible on `surface`, otherwise `lineColor`. */
export function getVisibleLineColor(
  lineColor: string,
  { surface, outline }: { surface: string; outline: string },
): string {
  const needsOutline = colord(surface).isDark() && colord(lineColor).contrast(surface) < 1.8;
  return needsOutline ? outline : lineColor;
}
