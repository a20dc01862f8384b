import { LinearGradient } from "expo-linear-gradient";
import type { ViewProps } from "react-native";
import { GRADIENTS } from "../../constants/theme";

/** Horizontal, so that the fixed and the scrolling part of the hero join without a seam. */
const HeroGradient = (props: ViewProps) => (
  <LinearGradient colors={GRADIENTS.hero} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} {...props} />
);

export default HeroGradient;
