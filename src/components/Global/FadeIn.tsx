import type { ViewProps } from "react-native";
import Animated from "react-native-reanimated";
import { useIsMotionEnabled } from "../../hooks/Global/useDeviceStatus";

const DURATION_MS = 320;
const STAGGER_MS = 60;
const KEYFRAMES = {
  from: { opacity: 0, transform: [{ translateY: 16 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

interface FadeInProps extends ViewProps {
  /** Position among sibling sections, which staggers the entry. */
  index?: number;
}

const FadeIn = ({ index = 0, style, ...props }: FadeInProps) => {
  const isMotionEnabled = useIsMotionEnabled();
  return (
    <Animated.View
      style={[
        style,
        isMotionEnabled && {
          animationName: KEYFRAMES,
          animationDuration: DURATION_MS,
          animationDelay: index * STAGGER_MS,
          animationTimingFunction: "ease-out",
          animationFillMode: "backwards",
        },
      ]}
      {...props}
    />
  );
};

export default FadeIn;
