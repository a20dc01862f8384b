import { z } from "zod";

const proxyErrorCodeSchema = z.enum([
  /** The request violates its schema, or names an unknown path or method. */
  "invalidRequest",
  "payloadTooLarge",
  "outsideServiceArea",
  /** A proxy quota or rate limit applies. The caller waits and repeats the call. */
  "busy",
  /** Provider throttling, a 5xx status or an invalid body. The caller retries once. */
  "providerFailed",
  /** The provider rejected the key, or its credit or daily cap is exhausted. */
  "providerRejected",
  /** No response within `PROXY_TIMEOUT_MS`. The caller retries once. */
  "timeout",
  /** The client could not connect to the proxy. */
  "unreachable",
]);
export type ProxyErrorCode = z.infer<typeof proxyErrorCodeSchema>;

/** The body of every error response. A delay travels in the `Retry-After` header, in seconds. */
export const proxyErrorBodySchema = z.object({
  error: z.object({ code: proxyErrorCodeSchema, message: z.string() }),
});

export class ProxyError extends Error {
  override readonly name = "ProxyError";

  constructor(
    readonly code: ProxyErrorCode,
    message: string,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}
