import { calculateDistanceMeters, isInServiceArea } from "@evenway/core";
import { scheduleSteps } from "./scheduleSteps";
import { searchRail, type RailQuery } from "./searchRail";
import { createBusSteps, createWalkStep, listStreetLinks } from "./streetLinks";
import { getTimetable } from "./timetable";
import type { Journey, JourneyRequest, Step, TimeSign, Waypoint } from "./types";

const TRANSIT_JOURNEY_COUNT = 3;
/** How much worse than the best journey an alternative may be. */
const ALTERNATIVE_MARGIN_MINUTES = 15;
const MAX_WALKING_JOURNEY_MINUTES = 30;
const MIN_TRANSIT_METERS = 200;
const MIN_BUS_METERS = 800;
const MAX_BUS_METERS = 25_000;

/** Lower is better: the arrival when departing, and the negated departure when arriving. */
function getJourneyCost(journey: Journey, sign: TimeSign): number {
  return sign === 1 ? journey.arrivalMinute : -journey.departureMinute;
}

function createRailQuery({ from, to, minute, sign, forbiddenObstacles }: JourneyRequest) {
  const originLinks = listStreetLinks(from, "origin", forbiddenObstacles);
  const destinationLinks = listStreetLinks(to, "destination", forbiddenObstacles);
  return {
    timetable: getTimetable(minute),
    sign,
    sourceLinks: sign === 1 ? originLinks : destinationLinks,
    targetLinks: sign === 1 ? destinationLinks : originLinks,
    forbiddenObstacles,
  } satisfies RailQuery;
}

/** Searches once. The journeys after the best one take the same routes on the following trips. */
function planTransitJourneys(request: JourneyRequest, busOptions: Step[][]): Journey[] {
  const { sign } = request;
  const query = createRailQuery(request);
  const routes = [...searchRail(query, request.minute), ...busOptions];
  const journeysByTimes = new Map<string, Journey>();
  let { minute } = request;

  while (journeysByTimes.size < TRANSIT_JOURNEY_COUNT) {
    const options = routes
      .flatMap((steps) => scheduleSteps(query.timetable, steps, minute, sign) ?? [])
      .sort((left, right) => getJourneyCost(left, sign) - getJourneyCost(right, sign));
    const [best] = options;
    if (!best) break;
    const maxCost = getJourneyCost(best, sign) + ALTERNATIVE_MARGIN_MINUTES;
    for (const option of options.slice(0, 2)) {
      if (getJourneyCost(option, sign) > maxCost) break;
      journeysByTimes.set(`${option.departureMinute}/${option.arrivalMinute}`, option);
    }
    minute = sign === 1 ? best.departureMinute + 1 : best.arrivalMinute - 1;
  }
  return [...journeysByTimes.values()].slice(0, TRANSIT_JOURNEY_COUNT);
}

/**
 * Plans up to three transit journeys in order of departure, as TfL lists them, so the first is not
 * always the best. A walking journey follows them if the distance is short.
 */
export function planJourneys(request: JourneyRequest): Journey[] {
  const { from, to, minute, sign } = request;
  if (!isInServiceArea(from) || !isInServiceArea(to)) return [];
  const origin: Waypoint = { kind: "street", position: from };
  const destination: Waypoint = { kind: "street", position: to };
  const distanceMeters = calculateDistanceMeters(from, to);

  const hasBus = distanceMeters >= MIN_BUS_METERS && distanceMeters <= MAX_BUS_METERS;
  const journeys =
    distanceMeters < MIN_TRANSIT_METERS
      ? []
      : planTransitJourneys(request, hasBus ? [createBusSteps(origin, destination)] : []);
  journeys.sort((left, right) => left.departureMinute - right.departureMinute);

  const walk = createWalkStep(origin, destination);
  const walkingJourney = scheduleSteps(getTimetable(minute), [walk], minute, sign);
  const isWalkable = walk.minutes <= MAX_WALKING_JOURNEY_MINUTES;
  return walkingJourney && isWalkable ? [...journeys, walkingJourney] : journeys;
}
