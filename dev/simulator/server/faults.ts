import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { uniformInt } from "pure-rand/distribution/uniformInt";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";
import { z } from "zod";
import { getItem } from "../collections";
import { hashToInteger } from "../hash";
import { createNoJourneyError, createTflServerError, TFL_REJECTED_KEY_ERROR } from "../tfl/errors";
import { createTomTomError, TOMTOM_REJECTED_KEY_ERROR } from "../tomtom/errors";
import type { ProviderRequest, ProviderResponse } from "./types";

const faultKindSchema = z.enum([
  "status429",
  "status420",
  "status500",
  "htmlBody",
  "stringBody",
  "hang",
  "rejectedKey",
  "noJourney",
]);

export const faultSchema = z.strictObject({
  /** Each failed call gets one of these at random. "hang" never responds. */
  kinds: z.array(faultKindSchema).min(1),
  /** The probability that a matching call fails. */
  rate: z.number().min(0).max(1).default(1),
  provider: z.enum(["tfl", "tomtom"]).optional(),
  /** For example "/Journey" or "/routing". */
  pathPrefix: z.string().default("/"),
  /** The fault ends after this many failed calls. */
  count: z.int().nonnegative().optional(),
  /** The Retry-After header of "status429" and "status420". It is omitted by default. */
  retryAfterSeconds: z.int().nonnegative().optional(),
});

type Fault = z.output<typeof faultSchema>;

/** Returns the faulty response, "hang", or undefined if the request is to succeed. */
export type FaultInjector = (request: ProviderRequest) => ProviderResponse | "hang" | undefined;

function createThrottlingResponse(status: number, { retryAfterSeconds }: Fault): ProviderResponse {
  const message = `Rate limit is exceeded. Try again in ${retryAfterSeconds ?? 1} seconds.`;
  return {
    status,
    body: { statusCode: status, message },
    headers: retryAfterSeconds === undefined ? {} : { "Retry-After": String(retryAfterSeconds) },
  };
}

function createFaultResponse(
  kind: z.infer<typeof faultKindSchema>,
  fault: Fault,
  request: ProviderRequest,
): ProviderResponse | "hang" {
  const isTfl = request.provider === "tfl";
  switch (kind) {
    case "status429":
      return createThrottlingResponse(429, fault);
    case "status420":
      // Only TfL uses 420.
      return createThrottlingResponse(isTfl ? 420 : 429, fault);
    case "status500":
      return isTfl
        ? createTflServerError(request)
        : createTomTomError(500, "INTERNAL_SERVER_ERROR", "An internal error occurred");
    case "htmlBody":
      return { status: 200, body: "<!DOCTYPE html><title>Service unavailable</title>" };
    case "stringBody":
      return {
        status: 200,
        body: '"Service unavailable"',
        headers: { "Content-Type": "application/json" },
      };
    case "hang":
      return "hang";
    case "rejectedKey":
      return isTfl ? TFL_REJECTED_KEY_ERROR : TOMTOM_REJECTED_KEY_ERROR;
    case "noJourney":
      return isTfl
        ? createNoJourneyError(request)
        : createTomTomError(400, "NO_ROUTE_FOUND", "The points are not connected by road");
  }
}

/** The first fault that fires wins. The same `seed` and request order give the same failures. */
export function createFaultInjector(faults: Fault[], seed: number): FaultInjector {
  // Hashed, because this generator's first outputs are alike for small seeds.
  const generator = xoroshiro128plus(hashToInteger(String(seed), 2 ** 31));
  const states = faults.map((fault) => ({ fault, remainingCount: fault.count ?? Infinity }));

  return (request) => {
    const state = states.find(
      ({ fault, remainingCount }) =>
        remainingCount > 0 &&
        (fault.provider ?? request.provider) === request.provider &&
        request.path.startsWith(fault.pathPrefix) &&
        uniformFloat64(generator) < fault.rate,
    );
    if (!state) return undefined;
    state.remainingCount--;
    const { kinds } = state.fault;
    const kind = getItem(kinds, uniformInt(generator, 0, kinds.length - 1));
    return createFaultResponse(kind, state.fault, request);
  };
}
