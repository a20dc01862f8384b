import { z } from "zod";
import { allowMissing, allowMissingElements, optionalTextSchema } from "../proxy/providerSchemas";

/** London wall-clock time, truncated to the minute. The year 0001 is TfL's unset value. */
const wallClockTimeSchema = z.iso
  .datetime({ local: true })
  .regex(/^2.*\d$/)
  .transform((time) => `${time.slice(0, 16)}:00`);

const optionalMinutesSchema = allowMissing(z.coerce.number().nonnegative());

export const directionSchema = allowMissing(
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(["inbound", "outbound"])),
);

const pointSchema = z.object({
  commonName: optionalTextSchema,
  naptanId: optionalTextSchema,
  individualStopId: optionalTextSchema,
  icsCode: optionalTextSchema,
});
export type TflPoint = z.infer<typeof pointSchema>;

const identifierSchema = z.object({ id: optionalTextSchema, name: optionalTextSchema });
const noticesSchema = allowMissingElements(z.object({ description: z.string() }));

const legSchema = z.object({
  departureTime: allowMissing(wallClockTimeSchema),
  arrivalTime: allowMissing(wallClockTimeSchema),
  duration: optionalMinutesSchema,
  interChangeDuration: optionalMinutesSchema,
  interChangePosition: optionalTextSchema,
  mode: allowMissing(identifierSchema),
  departurePoint: allowMissing(pointSchema),
  arrivalPoint: allowMissing(pointSchema),
  routeOptions: allowMissingElements(
    z.object({
      name: optionalTextSchema,
      lineIdentifier: allowMissing(identifierSchema),
      direction: directionSchema,
      directions: allowMissingElements(z.string().trim().min(1)),
    }),
  ),
  path: allowMissing(z.object({ stopPoints: allowMissingElements(identifierSchema) })),
  obstacles: allowMissingElements(z.object({ type: z.string().toUpperCase() })),
  disruptions: noticesSchema,
  plannedWorks: noticesSchema,
});
export type TflLeg = z.infer<typeof legSchema>;

/** Only the journey's two times and a leg are required. */
export const journeySchema = z.object({
  startDateTime: wallClockTimeSchema,
  arrivalDateTime: wallClockTimeSchema,
  duration: optionalMinutesSchema,
  legs: z.array(legSchema).min(1),
});
export type TflJourney = z.infer<typeof journeySchema>;
