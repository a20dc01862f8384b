import { z } from "zod";

export const WALKING_LEG_MODE = "walking";
export const DRIVING_LEG_MODE = "drive";

const countSchema = z.int().nonnegative();

export const legSchema = z.object({
  /** A TfL mode id such as "tube", `WALKING_LEG_MODE` or `DRIVING_LEG_MODE`. */
  mode: z.string(),
  lineId: z.string().nullable(),
  lineName: z.string().nullable(),
  /** Empty when the provider does not name the endpoint, as in a driving leg. */
  fromName: z.string(),
  toName: z.string(),
  /** `arrivalTime` minus `departureTime`. */
  minutes: countSchema,
  /** The duration of a walking leg, or the interchange walk that follows a transit leg. */
  walkMinutes: countSchema,
  departureTime: z.iso.datetime(),
  arrivalTime: z.iso.datetime(),
  /** The boarding stop that live arrivals are requested for; never a hub. */
  departureStopId: z.string().nullable(),
  arrivalStopId: z.string().nullable(),
  direction: z.enum(["inbound", "outbound"]).nullable(),
  /** The destination displayed on the vehicle. */
  towards: z.string().nullable(),
  /** Names of the stops after boarding, including the alighting stop. */
  stops: z.array(z.string()),
  disruptions: z.array(z.string()),
});
export type Leg = z.infer<typeof legSchema>;

export const foundRouteSchema = z.object({
  status: z.enum(["ok", "accessUnmet"]),
  /** `arrivalTime` minus `departureTime`, including any wait before the first leg. */
  minutes: countSchema,
  walkMinutes: countSchema,
  changes: countSchema,
  /** Empty when the person starts at the candidate. */
  legs: z.array(legSchema),
  departureTime: z.iso.datetime(),
  arrivalTime: z.iso.datetime(),
  /** False only when access flags are set and the provider cannot vouch for every leg. */
  isAccessConfirmed: z.boolean(),
});
export type FoundRoute = z.infer<typeof foundRouteSchema>;

export const routeSchema = z.discriminatedUnion("status", [
  foundRouteSchema,
  foundRouteSchema.extend({
    status: z.literal("noRoute"),
    departureTime: z.null(),
    arrivalTime: z.null(),
  }),
]);
export type Route = z.infer<typeof routeSchema>;

export const NO_ROUTE: Route = {
  status: "noRoute",
  minutes: 0,
  walkMinutes: 0,
  changes: 0,
  legs: [],
  departureTime: null,
  arrivalTime: null,
  isAccessConfirmed: false,
};

/** Results hold only found routes, because a missing route drops its candidate. */
export const personRouteSchema = foundRouteSchema.extend({ personId: z.string() });
export type PersonRoute = z.infer<typeof personRouteSchema>;

export function isTransitLeg(leg: Pick<Leg, "mode">): boolean {
  return leg.mode !== WALKING_LEG_MODE && leg.mode !== DRIVING_LEG_MODE;
}

export function getLastArrivalMs(routes: readonly FoundRoute[]): number {
  return Math.max(...routes.map(({ arrivalTime }) => Date.parse(arrivalTime)));
}
