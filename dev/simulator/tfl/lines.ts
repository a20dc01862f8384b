import { getNetwork } from "../network/getNetwork";
import type { ProviderRequest, ProviderResponse } from "../server/types";
import { createTflError } from "./errors";
import { createRouteSequence } from "./routeSequences";

/** GET /Line/Mode/{modes} */
export function handleLinesByMode(modes: string): ProviderResponse {
  const body = getNetwork()
    .lines.filter(({ mode }) => modes.split(",").includes(mode))
    .map(({ id, name, mode }) => ({ id, name, modeName: mode, disruptions: [], lineStatuses: [] }));
  return { status: 200, body };
}

/** GET /Line/{id}/Route/Sequence/{direction} */
export function handleRouteSequence(
  request: ProviderRequest,
  lineId: string,
  direction: string,
): ProviderResponse {
  const line = getNetwork().lines.find(({ id }) => id === lineId);
  if (!line) {
    return createTflError(request, 404, `The following line ids are not recognised: ${lineId}`);
  }
  if (direction !== "all" && direction !== "inbound" && direction !== "outbound") {
    return createTflError(request, 400, `The following direction is not recognised: ${direction}`);
  }
  return { status: 200, body: createRouteSequence(line, direction) };
}
