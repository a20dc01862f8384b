import { StyleSheet, Switch, View } from "react-native";
import { useTheme } from "../../hooks/Global/useTheme";
import type { IconName } from "../Global/Icon";
import IconCircle from "../Global/IconCircle";
import ListRow from "../Global/ListRow";
import Touchable from "../Global/Touchable";

interface AccessRowProps {
  title: string;
  subtitle?: string;
  icon: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The text extends the switch's touch target. A screen reader finds only the switch. */
const AccessRow = ({ title, subtitle, icon, isOn, onChange }: AccessRowProps) => {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Touchable aria-hidden tabIndex={-1} onPress={() => onChange(!isOn)} style={styles.text}>
        <ListRow title={title} subtitle={subtitle} leading={<IconCircle icon={icon} />} />
      </Touchable>
      <View>
        <Switch
          accessible
          // The native switch ignores `aria-label`.
          accessibilityLabel={title}
          accessibilityHint={subtitle}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.outline }}
          thumbColor={colors.onFill}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});

export default AccessRow;
