import { getPersonColor } from "../../constants/theme";
import { getInitial } from "../../utils/people";
import AppText from "./AppText";
import Circle from "./Circle";

interface AvatarProps {
  label: string;
  personIndex: number;
  size?: number;
}

const Avatar = ({ label, personIndex, size = 40 }: AvatarProps) => (
  <Circle size={size} backgroundColor={getPersonColor(personIndex)}>
    <AppText variant={size < 32 ? "badge" : "label"} color="onFill" allowFontScaling={false}>
      {getInitial(label)}
    </AppText>
  </Circle>
);

export default Avatar;
