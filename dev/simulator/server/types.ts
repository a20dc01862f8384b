export type Provider = "tfl" | "tomtom";

/** A request to a provider endpoint. `path` and `query` are URL-decoded. */
export interface ProviderRequest {
  provider: Provider;
  path: string;
  query: Record<string, string>;
  /** The path and query string as they were sent. */
  url: string;
  /** TfL's `app_key` header or parameter, or TomTom's `key` parameter. */
  apiKey: string | undefined;
  /** The simulator's clock when the request arrived. */
  timeMs: number;
}

/** A string `body` is sent as it is, and any other as JSON. */
export interface ProviderResponse {
  status: number;
  body: unknown;
  headers?: Record<string, string>;
}
