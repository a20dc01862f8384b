import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import AppText from "./AppText";
import type { IconName } from "./Icon";
import IconCircle from "./IconCircle";

interface NoticeRowProps {
  icon: IconName;
  title: string;
  text: string;
}

/** A titled paragraph. Unlike `ListRow`, it aligns the icon with the first line. */
const NoticeRow = ({ icon, title, text }: NoticeRowProps) => (
  <View accessible style={styles.row}>
    <IconCircle icon={icon} />
    <View style={styles.text}>
      <AppText variant="label">{title}</AppText>
      <AppText variant="caption" color="secondaryText">
        {text}
      </AppText>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md, paddingVertical: SPACING.lg },
  text: { flex: 1, gap: 2 },
});

export default NoticeRow;
