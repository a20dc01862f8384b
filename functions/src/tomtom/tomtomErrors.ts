import { ProxyError } from "@evenway/core";
import type { ProviderResponse } from "../proxy/fetchProviderResponse";

// Error bodies can be JSON, XML or HTML, so they are matched as text.
const NO_ROUTE_TEXT = /NO_ROUTE_FOUND|MAP_MATCHING_FAILURE/;
const THROTTLING_TEXT = /Over Qps/i;

export function isNoRouteResponse({ status, text }: ProviderResponse): boolean {
  return status === 400 && NO_ROUTE_TEXT.test(text);
}

/** Returns the body of a 200 response, and throws the `ProxyError` for any other status. */
export function readSuccessBody({ status, text, body, retryAfterMs }: ProviderResponse): unknown {
  if (status === 200) return body;
  if (status === 400) {
    throw new ProxyError("invalidRequest", "TomTom refused the parameters with status 400");
  }
  if (status === 401 || (status === 403 && !THROTTLING_TEXT.test(text))) {
    throw new ProxyError("providerRejected", `TomTom rejected the key with status ${status}`);
  }
  throw new ProxyError("providerFailed", `TomTom answered with status ${status}`, retryAfterMs);
}
