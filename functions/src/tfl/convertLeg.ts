import { formatIsoTime, MINUTE_MS, stopIdSchema, WALKING_LEG_MODE, type Leg } from "@evenway/core";
import { compile } from "html-to-text";
import { cleanStationName, cleanStopName } from "./cleanStopName";
import type { TflLeg, TflPoint } from "./journeySchema";
import { BUS_MODE, isHubId, RAIL_MODES } from "./modes";
import type { TimedLeg } from "./resolveJourneyTimes";

/** The placeholder code of a coordinate origin. A coordinate destination has no code. */
const COORDINATE_ICS_CODE = /^9999999\d$/;
/** A platform id, such as 9100LIVSTLL1 in the station 910GLIVSTLL. */
const PLATFORM_ID = /^(9[14]0)0(\w+?)\d?$/;
const BUS_STOP_GROUP_PREFIX = "490G";

const convertHtmlToText = compile({
  wordwrap: false,
  selectors: [
    { selector: "a", options: { ignoreHref: true } },
    { selector: "img", format: "skip" },
  ],
});

export function getLegMode({ mode }: TflLeg): string {
  return mode?.id ?? mode?.name ?? "unknown";
}

export function listDisruptions({ disruptions, plannedWorks }: TflLeg): string[] {
  const texts = [...disruptions, ...plannedWorks].map(({ description }) =>
    convertHtmlToText(description)
      .replace(/(?:\s|\\n)+/g, " ")
      .trim(),
  );
  return [...new Set(texts.filter(Boolean))];
}

/** TfL names a coordinate endpoint after a nearby street address, which is not the user's place. */
function isCoordinatePoint({ naptanId, individualStopId, icsCode }: TflPoint): boolean {
  return !naptanId && !individualStopId && (!icsCode || COORDINATE_ICS_CODE.test(icsCode));
}

/** The id that live arrivals are listed under. Hubs and bus stop groups have none. */
function findStopId(point: TflPoint | undefined, mode: string): string | null {
  const { naptanId, individualStopId } = point ?? {};
  const stopIds =
    mode === BUS_MODE
      ? [individualStopId, naptanId]
      : [naptanId, individualStopId?.replace(PLATFORM_ID, "$1G$2")];
  const isUsable = (id = "") =>
    stopIdSchema.safeParse(id).success && !isHubId(id) && !id.startsWith(BUS_STOP_GROUP_PREFIX);
  return stopIds.find(isUsable) ?? null;
}

/**
 * Converts a leg that is followed, at `nextDepartureMs`, by another leg or the journey's end.
 * The interchange walk is capped at that gap, so that legs, walks and waits sum to the journey.
 */
export function convertLeg(
  { leg, departureMs, arrivalMs }: TimedLeg,
  nextDepartureMs: number,
): Leg {
  const mode = getLegMode(leg);
  const cleanName = RAIL_MODES.includes(mode) ? cleanStationName : cleanStopName;
  const getPointName = (point: TflPoint = {}) =>
    mode === WALKING_LEG_MODE && isCoordinatePoint(point) ? "" : cleanName(point.commonName ?? "");
  const minutes = (arrivalMs - departureMs) / MINUTE_MS;
  const walkingLeg: Leg = {
    mode,
    lineId: null,
    lineName: null,
    fromName: getPointName(leg.departurePoint),
    toName: getPointName(leg.arrivalPoint),
    minutes,
    walkMinutes: minutes,
    departureTime: formatIsoTime(departureMs),
    arrivalTime: formatIsoTime(arrivalMs),
    departureStopId: null,
    arrivalStopId: null,
    direction: null,
    towards: null,
    stops: [],
    disruptions: listDisruptions(leg),
  };
  if (mode === WALKING_LEG_MODE) return walkingLeg;

  const [option] = leg.routeOptions;
  const stopPoints = leg.path?.stopPoints ?? [];
  const stops = stopPoints.flatMap(({ name }) => (name ? [cleanName(name)] : []));
  const interchangeMinutes = leg.interChangePosition === "BEFORE" ? 0 : leg.interChangeDuration;
  const gapMinutes = (nextDepartureMs - arrivalMs) / MINUTE_MS;
  return {
    ...walkingLeg,
    lineId: option?.lineIdentifier?.id ?? null,
    lineName: option?.lineIdentifier?.name ?? option?.name ?? null,
    walkMinutes: Math.min(Math.round(interchangeMinutes ?? 0), gapMinutes),
    departureStopId: findStopId(leg.departurePoint, mode),
    arrivalStopId:
      findStopId(leg.arrivalPoint, mode) ?? findStopId({ naptanId: stopPoints.at(-1)?.id }, mode),
    direction: option?.direction ?? null,
    towards: option?.directions[0]?.split(" via ").map(cleanName).join(" via ") ?? null,
    stops: stops.length > 0 ? stops : [walkingLeg.toName].filter(Boolean),
  };
}
