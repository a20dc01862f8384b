import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

interface CircleProps {
  size: number;
  backgroundColor: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A decorative disc that centres its content. */
const Circle = ({ size, backgroundColor, children, style }: CircleProps) => (
  <View
    aria-hidden
    style={[
      styles.circle,
      { width: size, height: size, borderRadius: size / 2, backgroundColor },
      style,
    ]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center" },
});

export default Circle;
