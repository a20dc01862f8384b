import { getPlaceLabel, isInServiceArea, type Person } from "@evenway/core";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { TRAVEL_MODES } from "../../constants/travelModes";
import { useLayout } from "../../hooks/Global/useLayout";
import { listAccessLabels } from "../../utils/people";
import Avatar from "../Global/Avatar";
import Badge from "../Global/Badge";
import Chevron from "../Global/Chevron";
import Icon from "../Global/Icon";
import IconButton from "../Global/IconButton";
import ListRow from "../Global/ListRow";

interface PersonRowProps {
  person: Person;
  personIndex: number;
  onPress: () => void;
  /** Absent when the plan has the minimum number of people. */
  onRemove?: () => void;
}

const PersonRow = ({ person, personIndex, onPress, onRemove }: PersonRowProps) => {
  const { isCompact } = useLayout();
  const { label, place } = person;
  const mode = TRAVEL_MODES[person.mode];
  const title = place ? getPlaceLabel(place) : "Add a starting point";
  const accessLabels = listAccessLabels(person);
  const isTooFar = place !== null && !isInServiceArea(place);

  return (
    <ListRow
      overline={label}
      title={title}
      titleColor={place ? "text" : "primaryText"}
      leading={<Avatar label={label} personIndex={personIndex} />}
      trailing={
        <>
          <Icon name={mode.icon} />
          {!onRemove && !isCompact && <Chevron />}
        </>
      }
      control={
        onRemove && (
          <View style={styles.removeButton}>
            <IconButton
              icon="close-circle"
              variant="plain"
              accessibilityLabel={`Remove ${label}`}
              onPress={onRemove}
            />
          </View>
        )
      }
      onPress={onPress}
      accessibilityLabel={[label, title, mode.label, ...accessLabels].join(", ")}
      accessibilityHint="Edits this person"
    >
      {(isTooFar || accessLabels.length > 0) && (
        <View style={styles.badges}>
          {isTooFar && <Badge tone="warning" icon="alert-circle" label="Too far" />}
          {accessLabels.length > 0 && (
            <Badge
              icon="accessibility"
              label={
                accessLabels.length > 1
                  ? `${accessLabels.length} access needs`
                  : accessLabels.join()
              }
            />
          )}
        </View>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: SPACING.xs },
  removeButton: { marginRight: -SPACING.md },
});

export default PersonRow;
