import { parseJson, parseRetryAfterMs, ProxyError } from "@evenway/core";
import { runWithTimeout } from "./cancellation";

/** TfL's CDN refuses some default User-Agent values. */
const USER_AGENT = "Evenway/1.0 (meeting-point app)";

export interface ProviderSettings {
  baseUrl: string;
  key: string;
}

export interface ProviderResponse {
  status: number;
  text: string;
  /** Undefined when `text` is not JSON. */
  body: unknown;
  retryAfterMs: number | null;
}

interface ProviderRequest {
  baseUrl: string;
  path: string;
  query: Record<string, string>;
  headers?: Record<string, string>;
  timeoutMs: number;
}

/** Sends a GET request. Any status resolves; a network error is `providerFailed`. */
export function fetchProviderResponse(
  { baseUrl, path, query, headers, timeoutMs }: ProviderRequest,
  parentSignal?: AbortSignal,
): Promise<ProviderResponse> {
  const url = `${baseUrl.replace(/\/$/, "")}${path}?${new URLSearchParams(query).toString()}`;
  async function sendRequest(signal: AbortSignal): Promise<ProviderResponse> {
    try {
      const response = await fetch(url, {
        headers: { Accept: "application/json", "User-Agent": USER_AGENT, ...headers },
        // A redirect would forward the key to another host.
        redirect: "manual",
        signal,
      });
      const text = await response.text();
      const retryAfterMs = parseRetryAfterMs(response.headers.get("Retry-After"));
      return { status: response.status, text, body: parseJson(text), retryAfterMs };
    } catch {
      // The original error is discarded because it can quote the URL.
      throw new ProxyError("providerFailed", "The connection to the provider failed");
    }
  }
  return runWithTimeout(sendRequest, timeoutMs, parentSignal);
}
