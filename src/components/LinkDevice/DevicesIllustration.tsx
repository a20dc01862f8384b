import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { getPersonColor } from "../../constants/theme";
import { useTheme } from "../../hooks/Global/useTheme";

const PHONES = [
  { x: 22, linePath: "M45 58H66L84 76H100", stop: { cx: 45, cy: 58 } },
  { x: 132, linePath: "M155 94H134L116 76H100", stop: { cx: 155, cy: 94 } },
];

interface DevicesIllustrationProps {
  isLinked: boolean;
}

/** Two phones whose lines meet at one stop. */
const DevicesIllustration = ({ isLinked }: DevicesIllustrationProps) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={200} height={152}>
        <Circle cx={100} cy={76} r={72} fill={isLinked ? colors.successTint : colors.primaryTint} />
        {PHONES.map(({ x, linePath, stop }, index) => (
          <G key={x} fill={colors.surface} strokeLinecap="round" strokeLinejoin="round">
            <G transform={`translate(${x} 34)`} stroke={colors.text} strokeWidth={3}>
              <Rect width={46} height={84} rx={10} />
              <Path d="M18 8h10" />
            </G>
            <Path d={linePath} fill="none" stroke={getPersonColor(index)} strokeWidth={6} />
            <Circle {...stop} r={6} stroke={getPersonColor(index)} strokeWidth={4} />
          </G>
        ))}
        <Circle
          cx={100}
          cy={76}
          r={isLinked ? 15 : 11}
          fill={colors.surface}
          stroke={isLinked ? colors.success : colors.primaryText}
          strokeWidth={5}
        />
        {isLinked && (
          <Path
            d="M94 76.5l4.5 4.5l8 -9"
            fill="none"
            stroke={colors.success}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
};

export default DevicesIllustration;
