import type { ProviderResponse } from "../server/types";

export function createTomTomError(status: number, code: string, message: string): ProviderResponse {
  return { status, body: { detailedError: { code, message } } };
}

/** Unlike TomTom's other errors, this one is not JSON. */
export const TOMTOM_REJECTED_KEY_ERROR: ProviderResponse = {
  status: 403,
  body: "<h1>Developer Inactive</h1>",
  headers: { "Content-Type": "text/xml" },
};
