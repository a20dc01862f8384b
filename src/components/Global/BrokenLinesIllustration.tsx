import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { getPersonColor } from "../../constants/theme";
import { useTheme } from "../../hooks/Global/useTheme";

const LINE_PATHS = ["M6 42H40L60 62", "M178 38H146L124 60", "M66 144V124L78 110"];

/** Three lines that stop short of their meeting point. */
const BrokenLinesIllustration = () => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={184} height={152}>
        <Circle cx={92} cy={76} r={72} fill={colors.primaryTint} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {LINE_PATHS.map((path, index) => (
            <Path key={path} d={path} stroke={getPersonColor(index)} strokeWidth={7} />
          ))}
          <Circle
            cx={92}
            cy={80}
            r={17}
            stroke={colors.primaryText}
            strokeWidth={5}
            strokeDasharray="4 9.35"
          />
        </G>
      </Svg>
    </View>
  );
};

export default BrokenLinesIllustration;
