import { PROXY_ENDPOINTS, ProxyError, SECOND_MS, type ProxyErrorCode } from "@evenway/core";
import cors from "cors";
import express, { type Express, type RequestHandler, type Response } from "express";
import type { z } from "zod";
import { runWithTimeout } from "./cancellation";
import { createBodyReader } from "./createBodyReader";
import { createJourneyService, type ProxyDependencies } from "./createJourneyService";
import { createRateLimiter } from "./createRateLimiter";
import { getClientAddress } from "./getClientAddress";
import type { RateLimit } from "./limits";
import { describeError } from "./logger";

const ERROR_STATUSES: Record<ProxyErrorCode, number> = {
  invalidRequest: 400,
  payloadTooLarge: 413,
  outsideServiceArea: 422,
  busy: 429,
  providerFailed: 502,
  unreachable: 502,
  providerRejected: 503,
  timeout: 504,
};
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

function sendError(response: Response, { code, message, retryAfterMs }: ProxyError): void {
  if (retryAfterMs !== null) {
    response.set("Retry-After", String(Math.max(1, Math.ceil(retryAfterMs / SECOND_MS))));
  }
  response.status(ERROR_STATUSES[code]).json({ error: { code, message } });
}

/** Creates the journey proxy as a Node request listener. It does not depend on Firebase. */
export function createProxyHandler(dependencies: ProxyDependencies): Express {
  const { limits, logger } = dependencies;
  const service = createJourneyService(dependencies);
  const readBody = createBodyReader(limits.maxBodyBytes);
  const app = express();

  function addEndpoint<Body>(
    { path, request: schema }: { path: string; request: z.ZodType<Body> },
    runOperation: (body: Body, signal: AbortSignal) => Promise<unknown>,
    clientLimit?: RateLimit,
  ): void {
    const countClientCall = clientLimit && createRateLimiter(clientLimit, "busy");
    const handleRequest: RequestHandler = async (request, response) => {
      const startMs = performance.now();
      const getLogFields = () => ({
        path,
        status: response.statusCode,
        latencyMs: Math.round(performance.now() - startMs),
      });
      const connection = new AbortController();
      response.once("close", () => connection.abort());
      try {
        const body = await readBody(schema, request, response);
        await countClientCall?.(getClientAddress(request));
        const runTask = (signal: AbortSignal) => runOperation(body, signal);
        response.json(await runWithTimeout(runTask, limits.requestTimeoutMs, connection.signal));
        logger.info("Request succeeded", getLogFields());
      } catch (error) {
        if (connection.signal.aborted) return;
        const isExpected = error instanceof ProxyError;
        sendError(
          response,
          isExpected ? error : new ProxyError("providerFailed", "Internal error"),
        );
        const fields = { ...getLogFields(), ...describeError(error) };
        logger[isExpected ? "warn" : "error"]("Request failed", fields);
      }
    };
    app.post(path, handleRequest);
  }

  app.disable("x-powered-by");
  app.disable("etag");
  app.use(
    cors({ methods: "POST", exposedHeaders: "Retry-After", maxAge: PREFLIGHT_MAX_AGE_SECONDS }),
  );
  const { candidates, route, places, arrivals } = PROXY_ENDPOINTS;
  addEndpoint(candidates, service.listCandidates.bind(service));
  addEndpoint(route, service.fetchRoute.bind(service), limits.clientRoutes);
  addEndpoint(places, service.searchPlaces.bind(service), limits.clientPlaceSearches);
  addEndpoint(arrivals, service.fetchArrivals.bind(service), limits.clientArrivals);
  app.use((_, response) => {
    const paths = Object.values(PROXY_ENDPOINTS).map(({ path }) => path);
    sendError(response, new ProxyError("invalidRequest", `Expected POST to ${paths.join(", ")}`));
  });
  return app;
}
