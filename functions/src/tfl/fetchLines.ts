import { ProxyError } from "@evenway/core";
import { z } from "zod";
import { parseProviderBody } from "../proxy/providerSchemas";
import type { TflClient } from "./createTflClient";
import { RAIL_MODES } from "./modes";
import { parseRouteSequence, type ParsedLine } from "./parseRouteSequence";

const lineListSchema = z.array(z.object({ id: z.string(), modeName: z.string() })).min(1);
export type ListedLine = z.infer<typeof lineListSchema>[number];

async function fetchBody(fetchTfl: TflClient, path: string): Promise<unknown> {
  const result = await fetchTfl(path, {});
  if (!result.isRefused) return result.body;
  throw new ProxyError("providerFailed", `TfL answered ${path} with status ${result.status}`);
}

export async function fetchLineList(fetchTfl: TflClient): Promise<ListedLine[]> {
  const body = await fetchBody(fetchTfl, `/Line/Mode/${RAIL_MODES.join(",")}`);
  return parseProviderBody(lineListSchema, body, "TfL line list");
}

/** A sequence with no stops is a failure, so that it never replaces the line's stored data. */
export async function fetchLine(fetchTfl: TflClient, lineId: string): Promise<ParsedLine> {
  const path = `/Line/${encodeURIComponent(lineId)}/Route/Sequence/all`;
  const line = parseRouteSequence(await fetchBody(fetchTfl, path));
  if (line.stops.length > 0) return line;
  throw new ProxyError("providerFailed", `TfL answered ${path} with no stops`);
}
