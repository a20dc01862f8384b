import {
  parseJson,
  parseRetryAfterMs,
  PROXY_ENDPOINTS,
  PROXY_TIMEOUT_MS,
  ProxyError,
  proxyErrorBodySchema,
  type JourneyClient,
} from "@evenway/core";
import type { z } from "zod";

interface Endpoint<Request, Result> {
  path: string;
  request: z.ZodType<Request>;
  response: z.ZodType<Result>;
}

interface RawResponse {
  status: number;
  retryAfter: string | null;
  text: string;
}

async function fetchText(url: string, body: unknown, signal: AbortSignal): Promise<RawResponse> {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
    signal,
  });
  const retryAfter = response.headers.get("Retry-After");
  return { status: response.status, retryAfter, text: await response.text() };
}

async function postJson(url: string, body: unknown, signal: AbortSignal): Promise<RawResponse> {
  const controller = new AbortController();
  // On Android, `response.text()` does not reject when its request is aborted.
  const abortRejection = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener("abort", () => reject(new Error("The call was aborted")));
  });
  const abortRequest = () => controller.abort();
  const timeoutId = setTimeout(abortRequest, PROXY_TIMEOUT_MS);
  signal.addEventListener("abort", abortRequest);
  if (signal.aborted) abortRequest();
  try {
    return await Promise.race([abortRejection, fetchText(url, body, controller.signal)]);
  } catch (error) {
    if (signal.aborted) throw error;
    throw controller.signal.aborted
      ? new ProxyError("timeout", `The proxy did not respond within ${PROXY_TIMEOUT_MS} ms`)
      : new ProxyError("unreachable", "The connection to the proxy failed");
  } finally {
    clearTimeout(timeoutId);
    signal.removeEventListener("abort", abortRequest);
  }
}

function createResponseError({ status, retryAfter, text }: RawResponse): ProxyError {
  const retryAfterMs = parseRetryAfterMs(retryAfter);
  const error = proxyErrorBodySchema.safeParse(parseJson(text)).data?.error;
  if (error) return new ProxyError(error.code, error.message, retryAfterMs);
  // Cloud Run itself answers 429, with a text body, when the single instance is saturated.
  const code = status === 429 ? "busy" : "providerFailed";
  return new ProxyError(code, `The proxy sent status ${status} with an invalid body`, retryAfterMs);
}

/** Creates the HTTP client of the journey proxy. `proxyUrl` is the function's URL. */
export function createJourneyClient(proxyUrl: string): JourneyClient {
  function bindEndpoint<Request, Result>(endpoint: Endpoint<Request, Result>) {
    return async (request: Request, signal: AbortSignal): Promise<Result> => {
      // Parsing strips undeclared fields, so labels and place names never leave the device.
      const body = endpoint.request.safeParse(request);
      if (!body.success) throw new ProxyError("invalidRequest", body.error.message);
      const response = await postJson(proxyUrl + endpoint.path, body.data, signal);
      const result = endpoint.response.safeParse(parseJson(response.text));
      if (response.status !== 200 || !result.success) throw createResponseError(response);
      return result.data;
    };
  }

  return {
    listCandidates: bindEndpoint(PROXY_ENDPOINTS.candidates),
    fetchRoute: bindEndpoint(PROXY_ENDPOINTS.route),
    searchPlaces: bindEndpoint(PROXY_ENDPOINTS.places),
    fetchArrivals: bindEndpoint(PROXY_ENDPOINTS.arrivals),
  };
}
