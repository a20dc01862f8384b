import { calculateSearchArea, type Plan, type SearchRun } from "@evenway/core";
import { useMemo } from "react";
import {
  createCandidateMarker,
  createLeaderMarker,
  createPlanMarkers,
} from "../../components/Map/markers";
import type { MapProps } from "../../dependencies";
import { listAreaCorners, LONDON_AREA } from "../../utils/mapGeometry";
import { useTheme } from "../Global/useTheme";

/** Until the device is located, a "current" place holds an earlier position or a placeholder. */
function omitCurrentLocation(plan: Plan): Plan {
  const { people, onwardDestination } = plan;
  return {
    ...plan,
    people: people.map((person) =>
      person.place?.source === "current" ? { ...person, place: null } : person,
    ),
    onwardDestination: onwardDestination?.source === "current" ? undefined : onwardDestination,
  };
}

export function useSearchingMap(run: SearchRun): Omit<MapProps, "padding"> {
  const { plan, area, candidates, results } = run;
  const theme = useTheme();
  const isLocating = run.state === "locating";

  const planMarkers = useMemo(
    () => createPlanMarkers(isLocating ? omitCurrentLocation(plan) : plan),
    [plan, isLocating],
  );
  const fittedPoints = useMemo(() => {
    const points = planMarkers.map(({ coordinates }) => coordinates);
    // Fitting the expected area keeps the camera still when the real one arrives.
    const fittedArea = area ?? (isLocating ? LONDON_AREA : calculateSearchArea(points));
    return [...points, ...listAreaCorners(fittedArea)];
  }, [planMarkers, area, isLocating]);

  const markers = [
    ...results.slice(0, 1).map((leader) => createLeaderMarker(leader, theme)),
    ...planMarkers,
    ...candidates.map((progress) => createCandidateMarker(progress, theme)),
  ];
  return { markers, area, fittedPoints };
}
