import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Icon, { type IconName } from "../Global/Icon";

interface ModeLineProps {
  icon: IconName;
  children: ReactNode;
}

/** A mode's icon, followed by content that wraps beside it. */
const ModeLine = ({ icon, children }: ModeLineProps) => (
  <View style={styles.line}>
    <Icon name={icon} size={17} />
    <View style={styles.content}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 6 },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
    rowGap: 3,
  },
});

export default ModeLine;
