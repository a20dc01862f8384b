import { MINUTE_MS, SECOND_MS } from "@evenway/core";
import { getItem, getLastItem } from "../collections";
import { hashToInteger } from "../hash";
import { getNetwork } from "../network/getNetwork";
import type { Pattern, Stop } from "../network/types";
import { getTimetable } from "../planner/timetable";
import { formatStopName } from "./stopPoints";

const MAX_DELAY_SECONDS = 40;

/** One train of the journey planner's timetable at one stop. */
export interface TrainCall {
  pattern: Pattern;
  position: number;
  stop: Stop;
  destination: Stop;
  isOrigin: boolean;
  isTerminating: boolean;
  /** A pseudo-random number in [0, 1000) that is the same at every stop of a trip. */
  tripNumber: number;
  scheduledMs: number;
  expectedMs: number;
}

/** UTC to the second: "2027-07-01T07:00:00Z". */
export function formatUtcTime(timeMs: number): string {
  return `${new Date(timeMs).toISOString().slice(0, 19)}Z`;
}

export function getDelayMs(tripNumber: number): number {
  return (tripNumber % MAX_DELAY_SECONDS) * SECOND_MS;
}

export function formatCallStops({ stop, destination }: TrainCall) {
  return {
    naptanId: stop.naptanId,
    stationName: formatStopName(stop),
    destinationNaptanId: destination.naptanId,
    destinationName: formatStopName(destination),
  };
}

/** Lists the trains expected at a stop from `fromMs` to `toMs`, grouped by pattern. */
export function listTrainCalls(naptanId: string, fromMs: number, toMs: number): TrainCall[] {
  const station = getNetwork().stationsById.get(naptanId);
  const stop = station?.stops.find((candidate) => candidate.naptanId === naptanId);
  const timetable = getTimetable(fromMs / MINUTE_MS);

  const listPatternCalls = (pattern: Pattern, position: number): TrainCall[] => {
    const getScheduledMs = (start: number) =>
      (start + getItem(pattern.offsets, position)) * MINUTE_MS;
    return [...getItem(timetable, pattern.index)]
      .filter((start) => getScheduledMs(start) > fromMs - MINUTE_MS && getScheduledMs(start) < toMs)
      .map((start) => {
        const tripNumber = hashToInteger(`${pattern.index}/${start}`, 1000);
        return {
          pattern,
          position,
          stop: getItem(pattern.stops, position),
          destination: getLastItem(pattern.stops),
          isOrigin: position === 0,
          isTerminating: position === pattern.stops.length - 1,
          tripNumber,
          scheduledMs: getScheduledMs(start),
          expectedMs: getScheduledMs(start) + getDelayMs(tripNumber),
        };
      });
  };
  return (stop?.calls ?? [])
    .flatMap(({ pattern, position }) => listPatternCalls(pattern, position))
    .filter(({ expectedMs }) => expectedMs >= fromMs);
}
