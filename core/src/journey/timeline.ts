import { WALKING_LEG_MODE, type FoundRoute, type Leg } from "../model";
import { MINUTE_MS } from "../time";

export interface TransferStep {
  kind: "walk" | "wait";
  minutes: number;
}

/** All walking and waiting before, between or after vehicle legs. */
export interface TransferSegment {
  kind: "transfer";
  /** True between two vehicle legs. */
  isChange: boolean;
  steps: TransferStep[];
  disruptions: string[];
}

interface VehicleSegment {
  kind: "vehicle";
  leg: Leg;
}

export interface TimelineRow {
  timeMs: number;
  name: string;
  /** The travel from this row to the next. Null in the last row. */
  segment: TransferSegment | VehicleSegment | null;
}

/** Omits steps of zero minutes, and merges adjacent steps of the same kind. */
function mergeSteps(steps: TransferStep[]): TransferStep[] {
  const mergedSteps: TransferStep[] = [];
  for (const step of steps.filter(({ minutes }) => minutes > 0)) {
    const previousStep = mergedSteps.at(-1);
    if (previousStep?.kind === step.kind) previousStep.minutes += step.minutes;
    else mergedSteps.push({ ...step });
  }
  return mergedSteps;
}

/** Lists the steps from `startMs` to `endMs`. Any time that is not walked is a wait. */
function listSteps(
  startMs: number,
  endMs: number,
  interchangeMinutes: number,
  walkingLegs: Leg[],
): TransferStep[] {
  const steps: TransferStep[] = [{ kind: "walk", minutes: interchangeMinutes }];
  let previousMs = startMs + interchangeMinutes * MINUTE_MS;
  for (const { departureTime, arrivalTime, minutes } of walkingLegs) {
    const waitMinutes = (Date.parse(departureTime) - previousMs) / MINUTE_MS;
    steps.push({ kind: "wait", minutes: waitMinutes }, { kind: "walk", minutes });
    previousMs = Date.parse(arrivalTime);
  }
  return mergeSteps([...steps, { kind: "wait", minutes: (endMs - previousMs) / MINUTE_MS }]);
}

/** TfL repeats a line's disruption on the adjoining walk, where it is omitted. */
function listWalkDisruptions(walkingLegs: Leg[], vehicleLegs: (Leg | undefined)[]): string[] {
  const vehicleTexts = vehicleLegs.flatMap((leg) => leg?.disruptions ?? []);
  const walkTexts = new Set(walkingLegs.flatMap(({ disruptions }) => disruptions));
  return [...walkTexts].filter((text) => !vehicleTexts.includes(text));
}

/**
 * Converts `route` to rows whose segments sum to `route.minutes`. The names of its two ends are
 * parameters, because a provider leaves them empty or names a nearby address.
 */
export function buildTimeline(
  route: FoundRoute,
  originName: string,
  destinationName: string,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let previousLeg: Leg | undefined;
  let walkingLegs: Leg[] = [];

  /** Adds the transfer up to `nextLeg` or the route's end. Returns false if it takes no time. */
  function addTransfer(nextLeg?: Leg): boolean {
    const timeMs = Date.parse(previousLeg?.arrivalTime ?? route.departureTime);
    const endMs = Date.parse(nextLeg?.departureTime ?? route.arrivalTime);
    if (endMs === timeMs) return false;
    const segment: TransferSegment = {
      kind: "transfer",
      isChange: Boolean(previousLeg && nextLeg),
      steps: listSteps(timeMs, endMs, previousLeg?.walkMinutes ?? 0, walkingLegs),
      disruptions: listWalkDisruptions(walkingLegs, [previousLeg, nextLeg]),
    };
    rows.push({ timeMs, name: previousLeg?.toName ?? originName, segment });
    return true;
  }

  for (const leg of route.legs) {
    if (leg.mode === WALKING_LEG_MODE) {
      walkingLegs.push(leg);
      continue;
    }
    const name = addTransfer(leg) ? leg.fromName : (previousLeg?.toName ?? originName);
    rows.push({ timeMs: Date.parse(leg.departureTime), name, segment: { kind: "vehicle", leg } });
    previousLeg = leg;
    walkingLegs = [];
  }

  const alightingName = addTransfer() ? undefined : previousLeg?.toName;
  const name = alightingName || destinationName;
  return [...rows, { timeMs: Date.parse(route.arrivalTime), name, segment: null }];
}
