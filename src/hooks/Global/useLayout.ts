import { useWindowDimensions } from "react-native";

const WIDE_MIN_WIDTH = 700;
const COMPACT_MAX_WIDTH = 360;

interface Layout {
  /** The map sits beside the list. */
  isWide: boolean;
  /** A small phone or large text leaves little room in a row. */
  isCompact: boolean;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  return { isWide: width >= WIDE_MIN_WIDTH, isCompact: width / fontScale < COMPACT_MAX_WIDTH };
}
