import { ProxyError, SECOND_MS } from "@evenway/core";
import { createCallQueue } from "../proxy/createCallQueue";
import {
  fetchProviderResponse,
  type ProviderResponse,
  type ProviderSettings,
} from "../proxy/fetchProviderResponse";
import type { ProxyLimits } from "../proxy/limits";

/** 300 is an ambiguous endpoint, 400 an unsupported value, and 404 no journey or an unknown id. */
const REFUSAL_STATUSES = [300, 400, 404];
const KEY_REJECTION_STATUSES = [401, 403];

export type TflResult = { isRefused: false; body: unknown } | { isRefused: true; status: number };

/** Sends one request within the quota. A failure other than a refusal is a `ProxyError`. */
export type TflClient = (
  path: string,
  query: Record<string, string>,
  signal?: AbortSignal,
) => Promise<TflResult>;

export function classifyTflResponse(response: ProviderResponse): TflResult {
  const { status, text, body } = response;
  if (status === 200) return { isRefused: false, body };
  // A refusal that is not JSON comes from a gateway, and says nothing about the journey.
  if (REFUSAL_STATUSES.includes(status) && typeof body === "object") {
    return { isRefused: true, status };
  }
  // TfL answers an invalid key with 429, the status of throttling.
  if (KEY_REJECTION_STATUSES.includes(status) || /Invalid app_key/i.test(text)) {
    throw new ProxyError("providerRejected", `TfL rejected the key with status ${status}`);
  }
  const delaySeconds = /Try again in (\d+) second/i.exec(text)?.[1];
  const retryAfterMs =
    response.retryAfterMs ?? (delaySeconds ? Number(delaySeconds) * SECOND_MS : null);
  throw new ProxyError("providerFailed", `TfL answered with status ${status}`, retryAfterMs);
}

export function createTflClient(
  { baseUrl, key }: ProviderSettings,
  limits: ProxyLimits,
): TflClient {
  const waitForQuota = createCallQueue(limits.tflCalls, limits.maxQueueWaitMs);
  // TfL echoes a key in the query string in its responses, and refuses an empty key.
  const headers = key.trim() ? { app_key: key.trim() } : undefined;
  const timeoutMs = limits.requestTimeoutMs;
  return async (path, query, signal) => {
    await waitForQuota(signal);
    return classifyTflResponse(
      await fetchProviderResponse({ baseUrl, path, query, headers, timeoutMs }, signal),
    );
  };
}
