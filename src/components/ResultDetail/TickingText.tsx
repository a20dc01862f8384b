import { SECOND_MS } from "@evenway/core";
import type { ColorName, TextVariant } from "../../constants/theme";
import { useNow } from "../../hooks/Global/useNow";
import AppText from "../Global/AppText";

interface TickingTextProps {
  formatText: (nowMs: number) => string;
  variant: TextVariant;
  color: ColorName;
}

/** The only component of the screen that renders each second. */
const TickingText = ({ formatText, ...props }: TickingTextProps) => (
  <AppText isTabular {...props}>
    {formatText(useNow(SECOND_MS))}
  </AppText>
);

export default TickingText;
