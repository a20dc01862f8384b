import { z } from "zod";
import { planSchema } from "./plan";
import { personRouteSchema } from "./route";
import { stationSchema } from "./station";

export const meetingResultSchema = z.object({
  candidate: stationSchema,
  /** One route per person, in the order of `Plan.people`. */
  routes: z.array(personRouteSchema),
  totalMinutes: z.int(),
  maxMinutes: z.int(),
  minMinutes: z.int(),
  balance: z.number().min(0).max(1),
  walkTotal: z.int(),
  changesTotal: z.int(),
  score: z.number(),
  rank: z.int().positive(),
  /** Present only in the results of an en-route plan. */
  enRoute: z.object({ detourMinutes: z.int(), onwardRoute: personRouteSchema }).optional(),
});
export type MeetingResult = z.infer<typeof meetingResultSchema>;

/** The outcome of a finished search, as shown on Results and stored as a recent plan. */
export const completedSearchSchema = z.object({
  plan: planSchema,
  results: z.array(meetingResultSchema),
  candidateCount: z.int().nonnegative(),
  /** Candidates left out because their route calls failed. */
  failedCount: z.int().nonnegative(),
  checkedAt: z.iso.datetime(),
});
export type CompletedSearch = z.infer<typeof completedSearchSchema>;
