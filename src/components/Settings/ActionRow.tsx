import Chevron from "../Global/Chevron";
import type { IconName } from "../Global/Icon";
import IconCircle from "../Global/IconCircle";
import ListRow from "../Global/ListRow";

interface ActionRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A row that opens another screen, a sheet or another app. */
const ActionRow = ({ icon, ...props }: ActionRowProps) => (
  <ListRow leading={<IconCircle icon={icon} />} trailing={<Chevron />} {...props} />
);

export default ActionRow;
