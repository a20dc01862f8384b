import type { Plan } from "@evenway/core";
import { useMutation } from "@tanstack/react-query";
import type { NavigationApp } from "../../constants/navigationApps";
import { useServices } from "../../contexts/ServicesContext";
import type { Trip } from "../../utils/trips";

interface OpenDirections {
  openDirections: (trip: Trip) => void;
  /** The trip whose link failed to open, if the last one did. */
  failedTripId: string | null;
}

/** The arrival time to ask for, or null if the plan is for now or its time has passed. */
function findArrivalMs({ timing, time }: Plan, { route }: Trip): number | null {
  if (time === null) return null;
  const arrivalMs = Date.parse(timing === "arriveBy" ? time : route.arrivalTime);
  return arrivalMs > Date.now() ? arrivalMs : null;
}

export function useOpenDirections(
  app: NavigationApp,
  plan: Plan,
  onOpen: () => void,
): OpenDirections {
  const { links, playHaptic } = useServices();
  const { mutate, isError, variables } = useMutation({
    mutationFn: (trip: Trip) => {
      const { origin, destination, person } = trip;
      const arrivalMs = findArrivalMs(plan, trip);
      return links.openUrl(app.createLink({ origin, destination, mode: person.mode, arrivalMs }));
    },
    gcTime: 0,
  });

  const openDirections = (trip: Trip) => {
    playHaptic("impact");
    mutate(trip, { onSuccess: () => onOpen() });
  };

  return { openDirections, failedTripId: isError ? variables.id : null };
}
