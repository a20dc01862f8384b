import { listPlanPlaces, type SearchRun } from "@evenway/core";
import { describeAccuracy, isInaccurate } from "../services/locationService";
import { INACCURATE_LOCATION_MESSAGE } from "./errorText";
import { formatCount } from "./planText";

const ANNOUNCEMENT_STEP_PERCENT = 25;

export interface SearchStep {
  id: "location" | "stations" | "journeys";
  label: string;
  status: "pending" | "active" | "done" | "warning";
  detail?: string;
}

function listLocationSteps({ state, plan }: SearchRun): SearchStep[] {
  if (state === "locating") {
    return [{ id: "location", label: "Finding your location…", status: "active" }];
  }
  const location = listPlanPlaces(plan).find(({ source }) => source === "current");
  if (!location) return [];
  const step = { id: "location", label: describeAccuracy(location) } as const;
  return isInaccurate(location)
    ? [{ ...step, status: "warning", detail: INACCURATE_LOCATION_MESSAGE }]
    : [{ ...step, status: "done" }];
}

export function listSearchSteps(run: SearchRun): SearchStep[] {
  const hasCandidates = run.total > 0;
  const listingStatus = run.state === "locating" ? "pending" : "active";
  return [
    ...listLocationSteps(run),
    hasCandidates
      ? { id: "stations", label: `${formatCount(run.total, "station")} picked`, status: "done" }
      : { id: "stations", label: "Picking stations", status: listingStatus },
    {
      id: "journeys",
      label: "Comparing everyone’s journeys",
      status: hasCandidates ? "active" : "pending",
    },
  ];
}

/** "Checking 12 of 30 spots" */
export function describeProgress({ checked, total }: SearchRun): string {
  return total === 0 ? "Getting ready" : `Checking ${checked} of ${formatCount(total, "spot")}`;
}

/** Changes only at each `ANNOUNCEMENT_STEP_PERCENT`, so that a screen reader can finish it. */
export function getProgressAnnouncement({ state, checked, total }: SearchRun): string | null {
  if (state === "locating") return "Finding your location";
  if (state !== "routing" || total === 0) return null;
  const stepCount = Math.floor((100 * checked) / total / ANNOUNCEMENT_STEP_PERCENT);
  return stepCount === 0
    ? `Checking ${formatCount(total, "spot")}`
    : `${stepCount * ANNOUNCEMENT_STEP_PERCENT}% checked`;
}
