import { ProxyError } from "@evenway/core";

type LogFields = Record<string, string | number | string[]>;

/** Entries never hold coordinates, queries, client addresses, keys or provider bodies. */
export interface Logger {
  info(message: string, fields: LogFields): void;
  warn(message: string, fields: LogFields): void;
  error(message: string, fields: LogFields): void;
}

/** Omits the message of any error but a `ProxyError`, because it can quote a URL or a body. */
export function describeError(error: unknown): LogFields {
  if (error instanceof ProxyError) return { code: error.code, reason: error.message };
  if (!(error instanceof Error)) return { errorName: typeof error };
  const frames = (error.stack ?? "").replace(error.message, "").split("\n").slice(1);
  return { errorName: error.name, frames: frames.map((frame) => frame.trim()) };
}
