import { z } from "zod";
import { placeSchema, refreshSavedPlace, type Place, type SavedPlaces } from "./place";

export const MIN_PERSON_COUNT = 2;
export const MAX_PERSON_COUNT = 5;
export const MAX_LABEL_LENGTH = 20;

export const travelModeSchema = z.enum(["transit", "drive"]);
export type TravelMode = z.infer<typeof travelModeSchema>;

export const timingSchema = z.enum(["now", "departAt", "arriveBy"]);
export type Timing = z.infer<typeof timingSchema>;

export const accessFlagsSchema = z.object({
  stepFree: z.boolean(),
  noStairs: z.boolean(),
  noEscalators: z.boolean(),
});
export type AccessFlags = z.infer<typeof accessFlagsSchema>;

export const NO_ACCESS_FLAGS: AccessFlags = {
  stepFree: false,
  noStairs: false,
  noEscalators: false,
};

export const personLabelSchema = z.string().trim().min(1).max(MAX_LABEL_LENGTH);

export const personSchema = accessFlagsSchema.extend({
  id: z.string(),
  label: personLabelSchema,
  place: placeSchema.nullable(),
  mode: travelModeSchema,
});
export type Person = z.infer<typeof personSchema>;

export const planSchema = z.object({
  id: z.string(),
  people: z.array(personSchema).min(MIN_PERSON_COUNT).max(MAX_PERSON_COUNT),
  timing: timingSchema,
  /** Null when `timing` is "now". */
  time: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
  /** Present only in an en-route plan: where `people[0]` continues after meeting `people[1]`. */
  onwardDestination: placeSchema.optional(),
});
export type Plan = z.infer<typeof planSchema>;

/** A plan before it is submitted. */
export type PlanInput = Omit<Plan, "id" | "createdAt">;

/** The starting points that are set, then the destination of an en-route plan. */
export function listPlanPlaces({ people, onwardDestination }: PlanInput): Place[] {
  return [...people.map(({ place }) => place), onwardDestination].flatMap((place) => place ?? []);
}

/** Access flags are ignored for drivers. */
export function hasAccessNeeds(traveller: AccessFlags & { mode: TravelMode }): boolean {
  const { mode, stepFree, noStairs, noEscalators } = traveller;
  return mode === "transit" && (stepFree || noStairs || noEscalators);
}

/** Moves each place of `plan` that is Home or Work to where that saved place is now. */
export function refreshSavedPlaces<Input extends Pick<Plan, "people" | "onwardDestination">>(
  plan: Input,
  savedPlaces: SavedPlaces,
): Input {
  const { people, onwardDestination } = plan;
  return {
    ...plan,
    people: people.map(({ place, ...person }) => ({
      ...person,
      place: place && refreshSavedPlace(place, savedPlaces),
    })),
    onwardDestination: onwardDestination && refreshSavedPlace(onwardDestination, savedPlaces),
  };
}
