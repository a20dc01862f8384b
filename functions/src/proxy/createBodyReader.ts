import { ProxyError } from "@evenway/core";
import { json, type Request, type RequestHandler, type Response } from "express";
import type { z } from "zod";

function getErrorStatus(error: unknown): unknown {
  return typeof error === "object" && error && "status" in error ? error.status : undefined;
}

/** Creates the reader of JSON request bodies. Its errors name fields but never quote values. */
export function createBodyReader(maxBodyBytes: number) {
  const parseJsonBody: RequestHandler = json({ limit: maxBodyBytes });
  const createSizeError = () =>
    new ProxyError("payloadTooLarge", `The body exceeds ${maxBodyBytes} bytes`);

  return async <Body>(schema: z.ZodType<Body>, request: Request, response: Response) => {
    // Cloud Functions has already read and parsed the body, with a far higher limit of its own.
    const rawBody = "rawBody" in request ? request.rawBody : undefined;
    if (Buffer.isBuffer(rawBody) && rawBody.length > maxBodyBytes) throw createSizeError();
    const error = await new Promise<unknown>((resolve) =>
      parseJsonBody(request, response, resolve),
    );
    if (getErrorStatus(error) === 413) throw createSizeError();
    if (error) throw new ProxyError("invalidRequest", "The body is not valid JSON");
    const result = schema.safeParse(request.body);
    if (result.success) return result.data;
    const problems = result.error.issues.map(
      ({ path, message }) => `${path.join(".") || "body"}: ${message}`,
    );
    throw new ProxyError("invalidRequest", problems.join("; "));
  };
}
