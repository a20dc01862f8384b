import Svg, { Circle, G, Path } from "react-native-svg";
import { useLayout } from "../../hooks/Global/useLayout";
import { useTheme } from "../../hooks/Global/useTheme";
import HeroCard from "../Global/HeroCard";

const IntroCard = () => {
  const { colors } = useTheme();
  const size = useLayout().isCompact ? 68 : 96;
  return (
    <HeroCard
      title="The middle of the map is rarely fair"
      message="Add where everyone starts and we’ll compare the real journeys."
    >
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <G fill="none" stroke={colors.onFill} strokeLinejoin="round">
          <Path d="M8 14H22L40 35M88 10V22L60 39M34 86V66L41 56" strokeWidth={4} opacity={0.8} />
          <Circle cx={49} cy={45} r={11.5} strokeWidth={6} />
        </G>
        <G fill={colors.onFill}>
          <Circle cx={8} cy={14} r={6} />
          <Circle cx={88} cy={10} r={6} />
          <Circle cx={34} cy={86} r={6} />
        </G>
      </Svg>
    </HeroCard>
  );
};

export default IntroCard;
