import {
  findPlanProblem,
  findTimeProblem,
  formatIsoTime,
  getDefaultPlanTime,
  type PlanInput,
  type SearchLink,
  type TravelMode,
} from "@evenway/core";
import type { Draft } from "../../stores/planStore";
import { describeSearchError } from "../../utils/errorText";
import { createPerson } from "../../utils/people";
import {
  describeFailedLookups,
  EN_ROUTE_OFFLINE_MESSAGE,
  LINK_FAULT_MESSAGES,
} from "../../utils/shortcutText";
import { OWN_LABEL, type LinkField } from "./linkFields";

export type LinkStep =
  | { kind: "resolving" }
  | { kind: "askForPlace"; field: LinkField }
  /** `draft` is null if the link has nothing that Plan can hold. */
  | { kind: "openPlan"; draft: Draft | null; notice: string | undefined }
  | { kind: "search"; draft: PlanInput };

interface LinkConditions {
  defaultMode: TravelMode;
  isOnline: boolean;
  nowMs: number;
}

function buildDraft(
  { people, timing, time }: SearchLink,
  fields: LinkField[],
  { defaultMode, nowMs }: LinkConditions,
): PlanInput {
  return {
    people: people.map(({ mode, access }, index) => {
      // Access flags are ignored for drivers, so a default of "drive" must not discard them.
      const fallbackMode = Object.values(access).includes(true) ? "transit" : defaultMode;
      const place = fields[index]?.resolution?.place ?? null;
      return { ...createPerson(index, mode ?? fallbackMode), ...access, place };
    }),
    timing,
    time: timing === "now" ? null : (time ?? formatIsoTime(getDefaultPlanTime(nowMs))),
    onwardDestination: fields[people.length]?.resolution?.place ?? undefined,
  };
}

/** Describes the first fault that choosing the remaining places would not correct. */
function findNotice(link: SearchLink, fields: LinkField[], draft: PlanInput, nowMs: number) {
  if (link.fault) return LINK_FAULT_MESSAGES[link.fault];

  const failedFields = fields.filter(({ resolution }) => resolution?.failure === "lookupFailed");
  if (failedFields.length > 0) return describeFailedLookups(failedFields);

  const timeProblem = link.time && findTimeProblem(Date.parse(link.time), nowMs);
  const problem = timeProblem ? { code: timeProblem } : findPlanProblem(draft, nowMs);
  if (!problem || problem.code === "missingPlace") return undefined;
  return describeSearchError(problem, draft);
}

/** Decides what happens next for `link`, given the state of its `fields`. */
export function getLinkStep(
  link: SearchLink,
  fields: LinkField[],
  conditions: LinkConditions,
): LinkStep {
  if (fields.some(({ resolution }) => !resolution)) return { kind: "resolving" };

  const draft = buildDraft(link, fields, conditions);
  const notice = findNotice(link, fields, draft, conditions.nowMs);
  if (notice || !conditions.isOnline) {
    // Plan has no field for a destination: filling it in would offer a different search.
    if (link.destination)
      return { kind: "openPlan", draft: null, notice: notice ?? EN_ROUTE_OFFLINE_MESSAGE };
    // Plan reports a missing connection itself, and a notice would outlast the reconnection.
    return { kind: "openPlan", draft: link.people.length > 0 ? draft : null, notice };
  }

  const field = fields.find(({ resolution }) => resolution?.failure);
  if (field) return { kind: "askForPlace", field };

  const people = draft.people.map((person, index) =>
    link.destination && index === 0 ? { ...person, label: OWN_LABEL } : person,
  );
  return { kind: "search", draft: { ...draft, people } };
}
