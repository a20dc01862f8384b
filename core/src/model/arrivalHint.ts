import { z } from "zod";

export const arrivalHintSchema = z.object({
  stopId: z.string(),
  lineName: z.string(),
  destination: z.string(),
  expectedArrival: z.iso.datetime(),
  /** Seconds from `fetchedAt` to `expectedArrival`. */
  secondsLeft: z.int(),
  fetchedAt: z.iso.datetime(),
});
export type ArrivalHint = z.infer<typeof arrivalHintSchema>;
