import {
  formatIsoTime,
  hasAccessNeeds,
  keepValidElements,
  MINUTE_MS,
  NO_ROUTE,
  ProxyError,
  WALKING_LEG_MODE,
  type FoundRoute,
  type Route,
  type RouteRequest,
} from "@evenway/core";
import { z } from "zod";
import { getBoundTimeMs } from "../proxy/directRoutes";
import { parseProviderBody } from "../proxy/providerSchemas";
import { canConfirmAccess, hasForbiddenObstacle } from "./accessibility";
import { convertLeg, getLegMode } from "./convertLeg";
import { journeySchema, type TflJourney } from "./journeySchema";
import { resolveJourneyTimes, type TimedJourney } from "./resolveJourneyTimes";

/** The bodies of status 404 (no journey, or an unknown id) and 300 (an ambiguous endpoint). */
const refusalSchema = z.union([
  z.object({ httpStatusCode: z.literal(404) }),
  z.object({ message: z.string().startsWith("No journey found") }),
  z.object({ fromLocationDisambiguation: z.object({}) }),
  z.object({ toLocationDisambiguation: z.object({}) }),
]);

function parseJourneys(body: unknown): TflJourney[] {
  if (refusalSchema.safeParse(body).success) return [];
  const resultsSchema = z.object({ journeys: z.array(z.unknown()) });
  const { journeys } = parseProviderBody(resultsSchema, body, "TfL journey");
  const validJourneys = keepValidElements(journeySchema).parse(journeys);
  if (validJourneys.length === 0 && journeys.length > 0) {
    throw new ProxyError("providerFailed", `All ${journeys.length} TfL journeys are invalid`);
  }
  return validJourneys;
}

function countChanges({ legs }: TimedJourney): number {
  return Math.max(0, legs.filter(({ leg }) => getLegMode(leg) !== WALKING_LEG_MODE).length - 1);
}

function isAccessUnmet({ legs }: TimedJourney, request: RouteRequest): boolean {
  return hasAccessNeeds(request) && legs.some(({ leg }) => hasForbiddenObstacle(leg, request));
}

/** TfL's order means nothing, and its journeys can lie on either side of the requested time. */
function chooseJourney(journeys: TimedJourney[], request: RouteRequest): TimedJourney | undefined {
  const boundMs = getBoundTimeMs(request);
  const isArriveBy = request.timing === "arriveBy";
  const compareJourneys = (first: TimedJourney, second: TimedJourney) =>
    Number(isAccessUnmet(first, request)) - Number(isAccessUnmet(second, request)) ||
    (isArriveBy ? second.startMs - first.startMs : first.arrivalMs - second.arrivalMs) ||
    countChanges(first) - countChanges(second) ||
    first.arrivalMs - second.arrivalMs;
  return journeys
    .filter(({ startMs, arrivalMs }) => (isArriveBy ? arrivalMs <= boundMs : startMs >= boundMs))
    .sort(compareJourneys)[0];
}

function convertJourney(journey: TimedJourney, request: RouteRequest): FoundRoute {
  // TfL's `duration` omits the wait before the first leg, which counts unless arriving by a time.
  const departureMs = request.timing === "arriveBy" ? journey.startMs : getBoundTimeMs(request);
  const legs = journey.legs.map((leg, index) =>
    convertLeg(leg, journey.legs[index + 1]?.departureMs ?? journey.arrivalMs),
  );
  const status = isAccessUnmet(journey, request) ? "accessUnmet" : "ok";
  return {
    status,
    minutes: (journey.arrivalMs - departureMs) / MINUTE_MS,
    walkMinutes: legs.reduce((sum, { walkMinutes }) => sum + walkMinutes, 0),
    changes: countChanges(journey),
    legs,
    departureTime: formatIsoTime(departureMs),
    arrivalTime: formatIsoTime(journey.arrivalMs),
    isAccessConfirmed:
      !hasAccessNeeds(request) ||
      (status === "ok" && journey.legs.every(({ leg }) => canConfirmAccess(leg))),
  };
}

/**
 * Converts the body of `/Journey/JourneyResults` to the best route for `request`. It reads no
 * clock. An invalid body throws `providerFailed`, so that it is never mistaken for `noRoute`.
 */
export function parseJourneyResponse(body: unknown, request: RouteRequest): Route {
  const journey = chooseJourney(parseJourneys(body).flatMap(resolveJourneyTimes), request);
  return journey ? convertJourney(journey, request) : NO_ROUTE;
}
