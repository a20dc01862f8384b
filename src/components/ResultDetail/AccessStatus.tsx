import type { Person } from "@evenway/core";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { listAccessLabels } from "../../utils/people";
import { ACCESS_UNCONFIRMED_LABEL } from "../../utils/resultText";
import AppText from "../Global/AppText";
import Badge from "../Global/Badge";
import Note from "./Note";

interface AccessStatusProps {
  person: Person;
  isConfirmed: boolean;
}

const AccessStatus = ({ person, isConfirmed }: AccessStatusProps) =>
  isConfirmed ? (
    <View style={styles.badges}>
      {listAccessLabels(person).map((label) => (
        <Badge key={label} icon="accessibility" label={label} />
      ))}
    </View>
  ) : (
    <View accessible>
      <Note tone="warning" icon="alert-circle">
        <AppText variant="captionStrong" color="warning">
          {ACCESS_UNCONFIRMED_LABEL}
        </AppText>
        <AppText variant="caption" color="warning">
          TfL can’t vouch for every part of this journey. Check before you travel.
        </AppText>
      </Note>
    </View>
  );

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});

export default AccessStatus;
