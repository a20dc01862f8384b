import { StyleSheet, View } from "react-native";
import { getLineColor, getLineTextColor, needsOutline } from "../../constants/lineColors";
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
  const borderColor = needsOutline(lineColor, colors.surface) ? colors.outline : lineColor;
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
