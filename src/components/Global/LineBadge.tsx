import { StyleSheet, View } from "react-native";
import { getVisibleLineColor, getLineColor, getLineTextColor } from "../../constants/lineColors";
import { RADII } from "../../constants/theme";
import { useTheme } from "../../hooks/Global/useTheme";
import AppText from "./AppText";

interface LineBadgeProps {
  lineId: string | null;
  name: string;
  mode: string;
}

const LineBadge = ({ lineId, name, mode }: LineBadgeProps) => {
  const { colors } = useTheme();
  const lineColor = getLineColor(lineId, mode);
  const borderColor = getVisibleLineColor(lineColor, colors);
  return (
    <View style={[styles.badge, { backgroundColor: lineColor, borderColor }]}>
      <AppText variant="badge" numberOfLines={1} style={{ color: getLineTextColor(lineColor) }}>
        {name}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADII.badge,
    borderWidth: 1,
  },
});

export default LineBadge;
