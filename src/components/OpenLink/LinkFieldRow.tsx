import { getPlaceLabel } from "@evenway/core";
import type { LinkField } from "../../services/links/linkFields";
import { describePlace } from "../../utils/placeText";
import { describeReference } from "../../utils/shortcutText";
import Avatar from "../Global/Avatar";
import Icon from "../Global/Icon";
import IconCircle from "../Global/IconCircle";
import ListRow from "../Global/ListRow";
import Spinner from "../Global/Spinner";

interface LinkFieldRowProps {
  field: LinkField;
  /** Null for the destination. */
  personIndex: number | null;
}

function getStatus({ reference, resolution }: LinkField) {
  if (!resolution) {
    const subtitle = reference.kind === "current" ? "Finding your location…" : "Looking it up…";
    return { subtitle, trailing: <Spinner /> };
  }
  if (!resolution.place) {
    return { subtitle: "We’ll ask you next", trailing: <Icon name="help-circle" size={22} /> };
  }
  return {
    subtitle: describePlace(resolution.place).detail,
    trailing: <Icon name="checkmark-circle" size={22} color="success" />,
  };
}

const LinkFieldRow = ({ field, personIndex }: LinkFieldRowProps) => {
  const place = field.resolution?.place;
  return (
    <ListRow
      overline={field.label}
      title={place ? getPlaceLabel(place) : describeReference(field.reference)}
      leading={
        personIndex === null ? (
          <IconCircle icon="flag" size={40} />
        ) : (
          <Avatar label={field.label} personIndex={personIndex} />
        )
      }
      {...getStatus(field)}
    />
  );
};

export default LinkFieldRow;
