import { View } from "react-native";
import { MIN_TOUCH_SIZE, SHADOWS } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/Global/useTheme";
import AppText from "../Global/AppText";
import Circle from "../Global/Circle";
import Icon, { type IconName } from "../Global/Icon";

interface MapPinProps {
  color: string;
  label?: string;
  icon?: IconName;
  isLarge?: boolean;
}

/** A ringed disc, centred in a touch target. */
const MapPin = ({ color, label, icon, isLarge = false }: MapPinProps) => {
  const styles = useStyles();
  return (
    <View style={styles.touchArea}>
      <Circle size={isLarge ? 36 : 29} backgroundColor={color} style={styles.pin}>
        {icon ? (
          <Icon name={icon} size={14} color="onFill" />
        ) : (
          <AppText variant={isLarge ? "label" : "badge"} color="onFill" allowFontScaling={false}>
            {label}
          </AppText>
        )}
      </Circle>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  touchArea: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  pin: { borderWidth: 2.5, borderColor: colors.onFill, boxShadow: SHADOWS.pin },
}));

export default MapPin;
