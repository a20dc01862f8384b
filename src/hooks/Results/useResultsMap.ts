import type { CompletedSearch } from "@evenway/core";
import { useMemo } from "react";
import { createPlanMarkers, createResultMarker } from "../../components/Map/markers";
import type { MapProps } from "../../dependencies";
import { listAreaCorners } from "../../utils/mapGeometry";
import { useTheme } from "../Global/useTheme";

/** Limits the zoom when all points coincide. */
const MIN_VISIBLE_RADIUS_METERS = 150;

interface ResultsMapOptions {
  selectedIndex: number;
  /** Fits the camera to the results alone, without the starting points. */
  isZoomedIn: boolean;
  onSelect: (index: number) => void;
}

export function useResultsMap(
  { plan, results }: CompletedSearch,
  { selectedIndex, isZoomedIn, onSelect }: ResultsMapOptions,
): Omit<MapProps, "padding"> {
  const theme = useTheme();
  const planMarkers = useMemo(() => createPlanMarkers(plan), [plan]);
  const fittedPoints = useMemo(
    () => [
      ...(isZoomedIn ? [] : planMarkers.map(({ coordinates }) => coordinates)),
      ...results.flatMap(({ candidate }) =>
        listAreaCorners({ centroid: candidate, radiusMeters: MIN_VISIBLE_RADIUS_METERS }),
      ),
    ],
    [isZoomedIn, planMarkers, results],
  );
  const resultMarkers = results.map((result, index) => ({
    ...createResultMarker(result, index === selectedIndex, theme),
    onPress: () => onSelect(index),
  }));

  // Where pins overlap, earlier ones keep their true position.
  const markers = [...resultMarkers.slice(0, 1), ...planMarkers, ...resultMarkers.slice(1)];
  return { markers, area: null, fittedPoints };
}
