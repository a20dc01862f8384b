import { MINUTE_MS, type Plan } from "@evenway/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useNow } from "../../hooks/Global/useNow";
import { describePlan } from "../../utils/planText";
import AppText from "../Global/AppText";

interface PanelHeadingProps {
  title: string;
  plan: Plan;
  trailing?: ReactNode;
}

/** The title of the panel of a `MapLayout`, above a summary of `plan`. */
const PanelHeading = ({ title, plan, trailing }: PanelHeadingProps) => {
  const nowMs = useNow(MINUTE_MS);
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" color="primaryText">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {describePlan(plan, nowMs)}
        </AppText>
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
});

export default PanelHeading;
