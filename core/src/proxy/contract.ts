import { z } from "zod";
import {
  accessFlagsSchema,
  arrivalHintSchema,
  coordinatesSchema,
  routeSchema,
  stationSchema,
  stopIdSchema,
  timingSchema,
  travelModeSchema,
  MAX_PERSON_COUNT,
  MAX_PLACE_NAME_LENGTH,
  type ArrivalHint,
  type Route,
} from "../model";

export const FUNCTIONS_REGION = "europe-west2";
export const PROXY_TIMEOUT_MS = 15_000;
export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

/** The 15 km cap on the search radius, doubled once. */
const MAX_REQUEST_RADIUS_METERS = 30_000;

const candidatesRequestSchema = z.object({
  centroid: coordinatesSchema,
  radiusMeters: z.number().positive().max(MAX_REQUEST_RADIUS_METERS),
  origins: z
    .array(coordinatesSchema.extend({ mode: travelModeSchema }))
    .min(1)
    .max(MAX_PERSON_COUNT),
});
export type CandidatesRequest = z.infer<typeof candidatesRequestSchema>;

const estimatedCandidateSchema = stationSchema.extend({
  /** One value per request origin. It orders candidates and is never displayed. */
  estimatedMinutes: z.array(z.number().nonnegative()),
});
export type EstimatedCandidate = z.infer<typeof estimatedCandidateSchema>;

const routeEndpointSchema = coordinatesSchema.extend({ stopId: stopIdSchema.nullable() });
export type RouteEndpoint = z.infer<typeof routeEndpointSchema>;

const routeRequestSchema = accessFlagsSchema.extend({
  origin: routeEndpointSchema,
  destination: routeEndpointSchema,
  mode: travelModeSchema,
  timing: timingSchema,
  /** Always set: for "now" it is the submit time, rounded up to the minute. */
  time: z.iso.datetime(),
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

const placesRequestSchema = z.object({
  query: z.string().trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH),
});
export type PlacesRequest = z.infer<typeof placesRequestSchema>;

const addressSchema = coordinatesSchema.extend({
  name: z.string().min(1).max(MAX_PLACE_NAME_LENGTH),
  /** The locality, such as "Mayfair, W1J". It can be empty. */
  detail: z.string(),
  kind: z.enum(["address", "pointOfInterest"]),
});
export type Address = z.infer<typeof addressSchema>;

const placesResponseSchema = z.object({
  stations: z.array(stationSchema),
  addresses: z.array(addressSchema),
  /** The source that failed, if one did. When both fail, the response is an error. */
  failedSource: z.enum(["stations", "addresses"]).nullable(),
});
export type PlacesResponse = z.infer<typeof placesResponseSchema>;

const tflIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

const arrivalsRequestSchema = z.object({
  stopId: stopIdSchema,
  mode: tflIdSchema,
  lineId: tflIdSchema,
  direction: z.enum(["inbound", "outbound"]).nullable(),
  alightingStopId: stopIdSchema.nullable(),
});
export type ArrivalsRequest = z.infer<typeof arrivalsRequestSchema>;

/** Request and response schemas of each proxy path. Both the app and the proxy check them. */
export const PROXY_ENDPOINTS = {
  candidates: {
    path: "/candidates",
    request: candidatesRequestSchema,
    response: z.array(estimatedCandidateSchema),
  },
  route: { path: "/route", request: routeRequestSchema, response: routeSchema },
  places: { path: "/places", request: placesRequestSchema, response: placesResponseSchema },
  arrivals: {
    path: "/arrivals",
    request: arrivalsRequestSchema,
    response: z.array(arrivalHintSchema),
  },
};

/** Every method rejects with a `ProxyError`, unless `signal` aborted the call. */
export interface JourneyClient {
  listCandidates(request: CandidatesRequest, signal: AbortSignal): Promise<EstimatedCandidate[]>;
  fetchRoute(request: RouteRequest, signal: AbortSignal): Promise<Route>;
  searchPlaces(request: PlacesRequest, signal: AbortSignal): Promise<PlacesResponse>;
  /** Resolves with hints in ascending order of `expectedArrival`. */
  fetchArrivals(request: ArrivalsRequest, signal: AbortSignal): Promise<ArrivalHint[]>;
}
