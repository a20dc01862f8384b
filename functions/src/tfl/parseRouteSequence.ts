import { coordinatesSchema, keepValidElements, lineSchema, stopIdSchema } from "@evenway/core";
import { z } from "zod";
import {
  allowMissing,
  allowMissingElements,
  optionalTextSchema,
  parseProviderBody,
} from "../proxy/providerSchemas";
import { cleanStationName } from "./cleanStopName";

const stopRecordSchema = coordinatesSchema.extend({
  id: stopIdSchema,
  name: z.string().min(1),
  icsId: optionalTextSchema,
  topMostParentId: allowMissing(stopIdSchema),
});
type StopRecord = z.infer<typeof stopRecordSchema>;

const routeSequenceSchema = z.object({
  lineId: z.string(),
  lineName: optionalTextSchema,
  mode: z.string(),
  stations: allowMissingElements(stopRecordSchema),
  stopPointSequences: keepValidElements(
    z.object({ stopPoint: keepValidElements(stopRecordSchema) }),
  ),
  orderedLineRoutes: allowMissingElements(z.object({ naptanIds: z.array(z.string()) })),
});

const parsedStationSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  icsCode: z.string().nullable(),
});

export const parsedLineSchema = lineSchema.extend({
  /** Each stop point of the line, with the hub or station that contains it. */
  stops: z.array(z.object({ id: z.string(), name: z.string(), station: parsedStationSchema })),
  routes: z.array(z.object({ stopIds: z.array(z.string()) })),
});
export type ParsedLine = z.infer<typeof parsedLineSchema>;

function convertStop(stop: StopRecord, stations: Map<string, StopRecord>) {
  const stationId = stop.topMostParentId ?? stop.id;
  const { name, lat, lon, icsId } = stations.get(stationId) ?? stop;
  const icsCode = icsId ?? stop.icsId ?? null;
  return {
    id: stop.id,
    name: cleanStationName(stop.name),
    station: { id: stationId, name: cleanStationName(name), lat, lon, icsCode },
  };
}

/** Parses the body of `/Line/{id}/Route/Sequence/all`. An invalid body is `providerFailed`. */
export function parseRouteSequence(body: unknown): ParsedLine {
  const sequence = parseProviderBody(routeSequenceSchema, body, "TfL route sequence");
  const stations = new Map(sequence.stations.map((station) => [station.id, station]));
  const branches = sequence.stopPointSequences.map(({ stopPoint }) => stopPoint);
  const stops = new Map(branches.flat().map((stop) => [stop.id, stop]));
  const stopIdLists =
    sequence.orderedLineRoutes.length > 0
      ? sequence.orderedLineRoutes.map(({ naptanIds }) => naptanIds)
      : branches.map((branch) => branch.map(({ id }) => id));
  return {
    id: sequence.lineId,
    name: sequence.lineName ?? sequence.lineId,
    mode: sequence.mode,
    stops: [...stops.values()].map((stop) => convertStop(stop, stations)),
    routes: stopIdLists.map((stopIds) => ({ stopIds })),
  };
}
