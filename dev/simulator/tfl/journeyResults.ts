import { DAY_MS, formatLondonDateTime, MINUTE_MS, parseLondonDateTime } from "@evenway/core";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import type { ObstacleType } from "../network/types";
import { planJourneys } from "../planner/planJourneys";
import type { Journey } from "../planner/types";
import type { ProviderRequest, ProviderResponse } from "../server/types";
import {
  createNoJourneyError,
  createTflError,
  createTflServerError,
  createUnknownStopError,
} from "./errors";
import { formatJourney, formatMinute } from "./formatJourney";
import {
  formatDisambiguation,
  isFailingOrigin,
  isStopIdFormat,
  parseEndpoint,
} from "./journeyEndpoints";

const MAX_LEAD_MS = 35 * DAY_MS;
/** Unless `calcOneDirection` is true, TfL also searches on the wrong side of the given time. */
const OVERSHOOT_MINUTES = 5;

/** Planning is deterministic and takes most of a request's time, and fault tests repeat requests. */
const plannedJourneys = new LRUCache<string, Journey[]>({ max: 2000 });

const preferenceSchema = z.enum([
  "norequirements",
  "noelevators",
  "nosolidstairs",
  "noescalators",
  "stepfreetoplatform",
  "stepfreetovehicle",
]);

const FORBIDDEN_OBSTACLES: Record<z.infer<typeof preferenceSchema>, ObstacleType[]> = {
  norequirements: [],
  noelevators: [],
  nosolidstairs: ["STAIRS"],
  noescalators: ["ESCALATOR"],
  stepfreetoplatform: ["STAIRS", "ESCALATOR"],
  stepfreetovehicle: ["STAIRS", "ESCALATOR"],
};

const lowerCaseText = z.string().toLowerCase();

const querySchema = z.object({
  date: z
    .string()
    .regex(/^\d{8}$/)
    .transform((date) => `${date.slice(0, 4)}-${date.slice(4, 6)}-${date.slice(6)}`)
    .pipe(z.iso.date())
    .optional(),
  time: z
    .string()
    .regex(/^([01]\d|2[0-3])[0-5]\d$/)
    .transform((time) => `${time.slice(0, 2)}:${time.slice(2)}`)
    .optional(),
  timeIs: lowerCaseText.pipe(z.enum(["departing", "arriving"])).optional(),
  journeyPreference: lowerCaseText
    .pipe(z.enum(["leasttime", "leastinterchange", "leastwalking"]))
    .optional(),
  calcOneDirection: lowerCaseText.optional(),
  accessibilityPreference: lowerCaseText
    .transform((list) => list.split(","))
    .pipe(z.array(preferenceSchema))
    .optional(),
});

/** `date` and `time` are London wall-clock values, and each defaults to the present. */
function parseRequestedMinute({ date, time }: z.infer<typeof querySchema>, nowMs: number): number {
  const now = formatLondonDateTime(nowMs);
  const wallClockTime = `${date ?? now.slice(0, 10)}T${time ?? now.slice(11, 16)}:00`;
  return parseLondonDateTime(wallClockTime, nowMs) / MINUTE_MS;
}

function rejectEndpoints(request: ProviderRequest, from: string, to: string): ProviderResponse {
  const unknownId = [from, to].find((text) => isStopIdFormat(text) && !parseEndpoint(text));
  if (unknownId) return createUnknownStopError(request, unknownId);
  const body = {
    fromLocationDisambiguation: formatDisambiguation(from),
    toLocationDisambiguation: formatDisambiguation(to),
    viaLocationDisambiguation: { matchStatus: "empty" },
    journeyVector: { from, to, via: "", uri: request.url },
  };
  return { status: 300, body };
}

/** GET /Journey/JourneyResults/{from}/to/{to} */
export function handleJourneyResults(
  request: ProviderRequest,
  fromText: string,
  toText: string,
): ProviderResponse {
  const { data: query, error } = querySchema.safeParse(request.query);
  if (error) return createTflError(request, 400, z.prettifyError(error));
  const minute = parseRequestedMinute(query, request.timeMs);
  if (minute * MINUTE_MS > request.timeMs + MAX_LEAD_MS) return createTflServerError(request);

  const [from, to] = [parseEndpoint(fromText), parseEndpoint(toText)];
  if (!from || !to) return rejectEndpoints(request, fromText, toText);
  const forbiddenObstacles = (query.accessibilityPreference ?? []).flatMap(
    (preference) => FORBIDDEN_OBSTACLES[preference],
  );
  if (isFailingOrigin(from, forbiddenObstacles.length > 0)) return createNoJourneyError(request);

  const sign = query.timeIs === "arriving" ? -1 : 1;
  const searchMinute = minute - (query.calcOneDirection === "true" ? 0 : sign * OVERSHOOT_MINUTES);
  const options = { minute: searchMinute, sign, forbiddenObstacles } as const;
  const key = JSON.stringify([fromText, toText, options]);
  const journeys = plannedJourneys.get(key) ?? planJourneys({ from, to, ...options });
  plannedJourneys.set(key, journeys);
  if (journeys.length === 0) return createNoJourneyError(request);

  const body = {
    journeys: journeys.map(formatJourney),
    stopMessages: [],
    recommendedMaxAgeMinutes: 5,
    searchCriteria: {
      dateTime: formatMinute(minute),
      dateTimeType: sign === 1 ? "Departing" : "Arriving",
    },
    journeyVector: { from: fromText, to: toText, via: "", uri: request.url },
  };
  return { status: 200, body };
}
