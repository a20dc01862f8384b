import {
  getPlaceLabel,
  type CandidateProgress,
  type MeetingResult,
  type Plan,
} from "@evenway/core";
import { getPersonColor, type Theme } from "../../constants/theme";
import type { MapMarker } from "../../dependencies";
import { getInitial, isDefaultLabel } from "../../utils/people";
import CandidateDot from "./CandidateDot";
import MapPin from "./MapPin";

const Z_INDEXES = { dot: 1, planPin: 2, resultPin: 3, highlightedPin: 4 };

/** A pin for each starting point, and one for the destination of an en-route plan. */
export function createPlanMarkers({ people, onwardDestination }: Plan): MapMarker[] {
  const markers = people.flatMap(({ id, label, place }, personIndex): MapMarker[] => {
    if (!place) return [];
    // A bare number would read as a rank.
    const pinLabel = `${isDefaultLabel(label) ? "P" : ""}${getInitial(label)}`;
    return [
      {
        id: `person-${id}`,
        coordinates: place,
        appearanceKey: `${personIndex}:${pinLabel}`,
        view: <MapPin color={getPersonColor(personIndex)} label={pinLabel} />,
        zIndex: Z_INDEXES.planPin,
        accessibilityLabel: `Start for ${label}: ${getPlaceLabel(place)}`,
      },
    ];
  });
  if (onwardDestination) {
    markers.push({
      id: "destination",
      coordinates: onwardDestination,
      appearanceKey: "flag",
      view: <MapPin color={getPersonColor(0)} icon="flag" />,
      zIndex: Z_INDEXES.planPin,
      accessibilityLabel: `Destination: ${getPlaceLabel(onwardDestination)}`,
    });
  }
  return markers;
}

export function createCandidateMarker(
  { candidate, isChecked }: CandidateProgress,
  { isDark }: Theme,
): MapMarker {
  return {
    id: `candidate-${candidate.stopId}`,
    coordinates: candidate,
    appearanceKey: JSON.stringify({ isChecked, isDark }),
    view: <CandidateDot isChecked={isChecked} />,
    zIndex: Z_INDEXES.dot,
  };
}

export function createLeaderMarker({ candidate }: MeetingResult, { colors }: Theme): MapMarker {
  return {
    id: "leader",
    coordinates: candidate,
    appearanceKey: "star",
    view: <MapPin color={colors.primary} icon="star" />,
    zIndex: Z_INDEXES.highlightedPin,
    accessibilityLabel: `Fairest so far: ${candidate.name}`,
  };
}

export function createResultMarker(
  { candidate, rank }: MeetingResult,
  isSelected: boolean,
  { colors }: Theme,
): MapMarker {
  const color = isSelected ? colors.primary : colors.neutralFill;
  return {
    id: `result-${rank}`,
    coordinates: candidate,
    appearanceKey: JSON.stringify({ isSelected }),
    view: <MapPin color={color} label={String(rank)} isLarge={isSelected} />,
    zIndex: isSelected ? Z_INDEXES.highlightedPin : Z_INDEXES.resultPin,
    accessibilityLabel: `Pin ${rank}: ${candidate.name}`,
  };
}
