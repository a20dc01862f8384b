import { z } from "zod";
import { coordinatesSchema, stopIdSchema } from "./place";

export const candidateSchema = coordinatesSchema.extend({
  stopId: stopIdSchema,
  name: z.string(),
  kind: z.enum(["station", "interchange"]),
});
export type Candidate = z.infer<typeof candidateSchema>;

/** A rail line or National Rail operator. `id` and `mode` are TfL's ids. */
export const lineSchema = z.object({ id: z.string(), name: z.string(), mode: z.string() });
export type Line = z.infer<typeof lineSchema>;

export const stationSchema = candidateSchema.extend({ lines: z.array(lineSchema) });
export type Station = z.infer<typeof stationSchema>;
