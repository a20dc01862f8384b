import { WALKING_LEG_MODE, type TransferSegment } from "@evenway/core";
import { getLegMode } from "../../constants/legModes";
import { describeTransfer } from "../../utils/journeyText";
import AppText from "../Global/AppText";
import DisruptionNote from "./DisruptionNote";
import ModeLine from "./ModeLine";

interface TransferDetailsProps {
  transfer: TransferSegment;
}

const TransferDetails = ({ transfer }: TransferDetailsProps) => {
  const hasWalk = transfer.steps.some(({ kind }) => kind === "walk");
  return (
    <>
      <ModeLine icon={hasWalk ? getLegMode(WALKING_LEG_MODE).icon : "time-outline"}>
        <AppText variant="caption" color="secondaryText">
          {describeTransfer(transfer)}
        </AppText>
      </ModeLine>
      <DisruptionNote texts={transfer.disruptions} />
    </>
  );
};

export default TransferDetails;
