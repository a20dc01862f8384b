import { TONES, type Tone } from "../../constants/theme";
import { useTheme } from "../../hooks/Global/useTheme";
import Circle from "./Circle";
import Icon, { type IconName } from "./Icon";

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

const IconCircle = ({ icon, tone = "primary", size = 36 }: IconCircleProps) => {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Circle size={size} backgroundColor={colors[background]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </Circle>
  );
};

export default IconCircle;
