import type { IncomingMessage } from "node:http";

/** Uses the last X-Forwarded-For entry, which Google appends. A client can forge the others. */
export function getClientAddress({ headers, socket }: IncomingMessage): string {
  const forwardedAddress = headers["x-forwarded-for"]?.toString().split(",").at(-1)?.trim();
  return forwardedAddress ?? socket.remoteAddress ?? "unknown";
}
