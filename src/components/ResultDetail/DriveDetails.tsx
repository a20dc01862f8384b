import type { Leg } from "@evenway/core";
import { getLegMode } from "../../constants/legModes";
import { formatMinutes } from "../../utils/resultText";
import AppText from "../Global/AppText";
import ModeLine from "./ModeLine";

interface DriveDetailsProps {
  leg: Leg;
}

const DriveDetails = ({ leg }: DriveDetailsProps) => {
  const { icon, label } = getLegMode(leg.mode);
  return (
    <>
      <ModeLine icon={icon}>
        <AppText variant="caption" color="secondaryText">
          {label} {formatMinutes(leg.minutes)} · parking not checked
        </AppText>
      </ModeLine>
      <AppText variant="caption" color="secondaryText">
        © TomTom
      </AppText>
    </>
  );
};

export default DriveDetails;
