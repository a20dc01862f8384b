import { WALKING_LEG_MODE, type AccessFlags } from "@evenway/core";
import { getLegMode, listDisruptions } from "./convertLeg";
import type { TflLeg } from "./journeySchema";

/** The modes whose access data TfL maintains. It excludes National Rail, coaches and boats. */
const CONFIRMED_MODES = [
  WALKING_LEG_MODE,
  "bus",
  "cable-car",
  "dlr",
  "elizabeth-line",
  "overground",
  "tram",
  "tube",
];

const STEP_FREE_OUTAGE = /no step[\s-]free access/i;

/** The `accessibilityPreference` parameter, or an empty string when no flag is set. */
export function formatAccessPreference({ stepFree, noStairs, noEscalators }: AccessFlags): string {
  if (stepFree) return "StepFreeToVehicle";
  return [noStairs && "NoSolidStairs", noEscalators && "NoEscalators"].filter(Boolean).join(",");
}

export function hasForbiddenObstacle({ obstacles }: TflLeg, flags: AccessFlags): boolean {
  return obstacles.some(
    ({ type }) =>
      (type === "STAIRS" && (flags.stepFree || flags.noStairs)) ||
      (type === "ESCALATOR" && (flags.stepFree || flags.noEscalators)),
  );
}

/** An empty obstacle list proves nothing, so confirmation depends on the mode and on outages. */
export function canConfirmAccess(leg: TflLeg): boolean {
  return (
    CONFIRMED_MODES.includes(getLegMode(leg)) &&
    !listDisruptions(leg).some((text) => STEP_FREE_OUTAGE.test(text))
  );
}
