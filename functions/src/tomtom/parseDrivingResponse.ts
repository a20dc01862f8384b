import { DRIVING_LEG_MODE, type FoundRoute, type RouteRequest } from "@evenway/core";
import { z } from "zod";
import { createDirectRoute } from "../proxy/directRoutes";
import { parseProviderBody } from "../proxy/providerSchemas";

const routeSchema = z.object({
  summary: z.object({ travelTimeInSeconds: z.number().nonnegative() }),
});
const responseSchema = z.object({ routes: z.tuple([routeSchema], z.unknown()) });

/** Converts the body of Calculate Route. Its travel time already includes the traffic delay. */
export function parseDrivingResponse(body: unknown, request: RouteRequest): FoundRoute {
  const [{ summary }] = parseProviderBody(responseSchema, body, "TomTom route").routes;
  const minutes = Math.max(1, Math.ceil(summary.travelTimeInSeconds / 60));
  return createDirectRoute(request, DRIVING_LEG_MODE, minutes);
}
