import { formatIsoTime } from "@evenway/core";
import type { ProviderRequest, ProviderResponse } from "../server/types";

const ERROR_TYPES = {
  400: { exceptionType: "ApiArgumentException", httpStatus: "BadRequest" },
  404: { exceptionType: "EntityNotFoundException", httpStatus: "NotFound" },
  500: { exceptionType: "ArgumentException", httpStatus: "InternalServerError" },
};

/** As at TfL, `relativeUri` echoes a key that was sent in the query string. */
export function createTflError(
  { url, timeMs }: ProviderRequest,
  status: keyof typeof ERROR_TYPES,
  message: string,
): ProviderResponse {
  const body = {
    timestampUtc: formatIsoTime(timeMs),
    ...ERROR_TYPES[status],
    httpStatusCode: status,
    relativeUri: url,
    message,
  };
  return { status, body };
}

export function createNoJourneyError(request: ProviderRequest): ProviderResponse {
  return createTflError(request, 404, "No journey found for your inputs.");
}

export function createTflServerError(request: ProviderRequest): ProviderResponse {
  return createTflError(request, 500, "An internal server error occurred.");
}

export function createUnknownStopError(request: ProviderRequest, id: string): ProviderResponse {
  return createTflError(request, 404, `The following stop point is not recognised: ${id}`);
}

/** TfL rejects a key with the status that it also uses for throttling. */
export const TFL_REJECTED_KEY_ERROR: ProviderResponse = {
  status: 429,
  body: "Invalid app_key is provided.",
  headers: { "Content-Type": "text/plain" },
};
