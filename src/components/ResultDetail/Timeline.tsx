import { buildTimeline, DRIVING_LEG_MODE, findBoarding, type TimelineRow } from "@evenway/core";
import { View } from "react-native";
import { formatDate, formatDay } from "../../utils/timeText";
import { getLeaveTimeMs, type Trip } from "../../utils/trips";
import DriveDetails from "./DriveDetails";
import TimelineStop from "./TimelineStop";
import TransferDetails from "./TransferDetails";
import TransitDetails from "./TransitDetails";

interface TimelineProps {
  trip: Trip;
  nowMs: number;
}

const Timeline = ({ trip: { route, origin, destination }, nowMs }: TimelineProps) => {
  const rows = buildTimeline(route, origin.name, destination.name);
  const boarding = findBoarding(route);

  const renderDetails = ({ segment, name }: TimelineRow) => {
    if (!segment) return null;
    if (segment.kind === "transfer") return <TransferDetails transfer={segment} />;
    const { leg } = segment;
    if (leg.mode === DRIVING_LEG_MODE) return <DriveDetails leg={leg} />;
    return (
      <TransitDetails leg={leg} rowName={name} boarding={leg === boarding?.leg ? boarding : null} />
    );
  };

  return (
    <View>
      {rows.map((row, index) => {
        // The card's header names the day of leaving, so a row names its day only if that differs.
        const previousMs = rows[index - 1]?.timeMs ?? getLeaveTimeMs(route);
        const isNewDay = formatDate(row.timeMs) !== formatDate(previousMs);
        return (
          <TimelineStop key={index} row={row} day={isNewDay ? formatDay(row.timeMs, nowMs) : null}>
            {renderDetails(row)}
          </TimelineStop>
        );
      })}
    </View>
  );
};

export default Timeline;
