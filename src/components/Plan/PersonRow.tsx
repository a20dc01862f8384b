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
  const accessBadge =
    accessLabels.length > 1 ? `${accessLabels.length} access needs` : accessLabels[0];
  const distanceBadge = place && !isInServiceArea(place) ? "Too far" : undefined;
  const accessDetails = accessLabels.length > 1 ? accessLabels : [];
  const spokenParts = [label, title, distanceBadge, accessBadge, ...accessDetails, mode.label];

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
      accessibilityLabel={spokenParts.filter(Boolean).join(", ")}
      accessibilityHint="Edits this person"
    >
      {(distanceBadge ?? accessBadge) && (
        <View style={styles.badges}>
          {distanceBadge && <Badge tone="warning" icon="alert-circle" label={distanceBadge} />}
          {accessBadge && <Badge icon="accessibility" label={accessBadge} />}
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
