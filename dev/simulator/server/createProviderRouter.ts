import { setTimeout as sleep } from "node:timers/promises";
import { Router, type Request, type Response } from "express";
import { handleArrivalDepartures } from "../tfl/arrivalDepartures";
import { handleArrivals } from "../tfl/arrivals";
import { TFL_REJECTED_KEY_ERROR } from "../tfl/errors";
import { handleJourneyResults } from "../tfl/journeyResults";
import { handleLinesByMode, handleRouteSequence } from "../tfl/lines";
import { handleCalculateRoute } from "../tomtom/calculateRoute";
import { TOMTOM_REJECTED_KEY_ERROR } from "../tomtom/errors";
import { handleFuzzySearch } from "../tomtom/fuzzySearch";
import type { SimulatorState } from "./simulatorState";
import type { Provider, ProviderRequest, ProviderResponse } from "./types";

/** Receives the path parameters in the order in which the path names them. */
type Handler = (request: ProviderRequest, ...pathParameters: string[]) => ProviderResponse;

const ENDPOINTS: [Provider, string, Handler][] = [
  ["tfl", "/Line/Mode/:modes", (_, modes) => handleLinesByMode(modes)],
  ["tfl", "/Line/:id/Route/Sequence/:direction", handleRouteSequence],
  ["tfl", "/Journey/JourneyResults/:from/to/:to", handleJourneyResults],
  ["tfl", "/StopPoint/:id/Arrivals", handleArrivals],
  ["tfl", "/StopPoint/:id/ArrivalDepartures", handleArrivalDepartures],
  ["tomtom", "/routing/1/calculateRoute/:locations/json", handleCalculateRoute],
  ["tomtom", "/search/2/search/:query.json", handleFuzzySearch],
];

function readRequest(provider: Provider, request: Request, timeMs: number): ProviderRequest {
  const url = request.originalUrl;
  const query = Object.fromEntries(new URL(url, "http://127.0.0.1").searchParams);
  const apiKey = provider === "tfl" ? (request.get("app_key") ?? query.app_key) : query.key;
  return { provider, path: decodeURIComponent(request.path), query, url, apiKey, timeMs };
}

/** Any key is valid unless it is empty. TfL also serves a request with no key. */
function findKeyError({ provider, apiKey }: ProviderRequest): ProviderResponse | undefined {
  if (provider === "tfl") return apiKey === "" ? TFL_REJECTED_KEY_ERROR : undefined;
  return apiKey ? undefined : TOMTOM_REJECTED_KEY_ERROR;
}

export function createProviderRouter(state: SimulatorState): Router {
  const router = Router();
  for (const [provider, path, handleRequest] of ENDPOINTS) {
    router.get(path, async (httpRequest: Request, httpResponse: Response) => {
      const request = readRequest(provider, httpRequest, state.getTimeMs());
      state.logRequest(request);
      const fault = state.injectFault(request);
      if (fault === "hang") return;

      const latencyMs = state.getLatencyMs();
      if (latencyMs > 0) await sleep(latencyMs, undefined, { ref: false });
      const pathParameters = Object.values(httpRequest.params).flat();
      const { status, headers, body } =
        fault ?? findKeyError(request) ?? handleRequest(request, ...pathParameters);
      httpResponse
        .status(status)
        .set(headers ?? {})
        .send(body);
    });
  }
  return router;
}
