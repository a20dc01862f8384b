import { DAY_MS, getLondonOffsetMs, HOUR_MS, MINUTE_MS } from "@evenway/core";
import { LRUCache } from "lru-cache";
import { getItem, getLastItem } from "../collections";
import { getNetwork } from "../network/getNetwork";
import type { Pattern } from "../network/types";
import type { TimeSign } from "./types";

const DAY_MINUTES = DAY_MS / MINUTE_MS;
const [SUNDAY, FRIDAY, SATURDAY] = [0, 5, 6];

// Minutes after the service day's midnight at which a train is halfway along its route.
const FIRST_TRAIN_MINUTE = 5 * 60 + 45;
const LAST_TRAIN_MINUTE = 24 * 60 + 20;
const SUNDAY_FIRST_TRAIN_MINUTE = 7 * 60;
const SUNDAY_LAST_TRAIN_MINUTE = 23 * 60 + 35;
const LATE_EVENING_MINUTE = 22 * 60;

const MIN_LATE_EVENING_HEADWAY_MINUTES = 6;
const NIGHT_HEADWAY_MINUTES = 15;

/** For each pattern index, the ascending times at which its trips leave the first stop. */
export type Timetable = Int32Array[];

function getFirstTrainMinute(weekday: number): number {
  return weekday === SUNDAY ? SUNDAY_FIRST_TRAIN_MINUTE : FIRST_TRAIN_MINUTE;
}

function listMidpointMinutes(pattern: Pattern, weekday: number): number[] {
  const { calendar, headwayMinutes, phaseMinutes } = pattern;
  if (calendar === "weekdays" && (weekday === SATURDAY || weekday === SUNDAY)) return [];
  const lastMinute = weekday === SUNDAY ? SUNDAY_LAST_TRAIN_MINUTE : LAST_TRAIN_MINUTE;
  const lateHeadwayMinutes = Math.max(headwayMinutes, MIN_LATE_EVENING_HEADWAY_MINUTES);

  const minutes: number[] = [];
  let minute = getFirstTrainMinute(weekday) + phaseMinutes;
  while (minute <= lastMinute) {
    minutes.push(minute);
    minute += minute < LATE_EVENING_MINUTE ? headwayMinutes : lateHeadwayMinutes;
  }
  if (calendar === "night" && (weekday === FRIDAY || weekday === SATURDAY)) {
    const nightEndMinute = DAY_MINUTES + getFirstTrainMinute((weekday + 1) % 7);
    for (; minute < nightEndMinute; minute += NIGHT_HEADWAY_MINUTES) minutes.push(minute);
  }
  return minutes;
}

/** Counts back from noon, so that daytime trains keep their clock times when the clocks change. */
function getServiceDayStartMinute(dayIndex: number): number {
  const dayStartMs = dayIndex * DAY_MS;
  return (dayStartMs - getLondonOffsetMs(dayStartMs + 12 * HOUR_MS)) / MINUTE_MS;
}

function createTimetable(dayIndex: number): Timetable {
  const days = [dayIndex - 1, dayIndex, dayIndex + 1].map((index) => ({
    weekday: new Date(index * DAY_MS).getUTCDay(),
    startMinute: getServiceDayStartMinute(index),
  }));
  return getNetwork().patterns.map((pattern) => {
    const halfDurationMinutes = Math.round(getLastItem(pattern.offsets) / 2);
    const tripStarts = days.flatMap(({ weekday, startMinute }) =>
      listMidpointMinutes(pattern, weekday).map(
        (minute) => startMinute + minute - halfDurationMinutes,
      ),
    );
    return Int32Array.from(tripStarts).sort();
  });
}

const timetables = new LRUCache<number, Timetable>({ max: 16, memoMethod: createTimetable });

/** Returns the trips of the day that contains `minute`, the day before and the day after. */
export function getTimetable(minute: number): Timetable {
  return timetables.memo(Math.floor(minute / DAY_MINUTES));
}

/**
 * Finds the first trip that starts at or after `minute` (`sign` 1), or the last that starts at or
 * before it (`sign` -1). Returns `sign` × Infinity if there is none.
 */
export function findTripStart(
  timetable: Timetable,
  pattern: Pattern,
  minute: number,
  sign: TimeSign,
): number {
  const tripStarts = getItem(timetable, pattern.index);
  const threshold = sign === 1 ? minute : minute + 1;
  let low = 0;
  let high = tripStarts.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((tripStarts[middle] ?? Infinity) < threshold) low = middle + 1;
    else high = middle;
  }
  return tripStarts[sign === 1 ? low : low - 1] ?? sign * Infinity;
}
