import type { LocationError, LocationErrorCode, Place } from "@evenway/core";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "../../contexts/ServicesContext";
import { locateDevice } from "../../services/locationService";

interface CurrentLocation {
  isLocating: boolean;
  errorCode: LocationErrorCode | null;
  /** `onLocate` is not called if the component has unmounted or `cancel` was called. */
  locate: (onLocate: (place: Place) => void) => void;
  cancel: () => void;
}

export function useCurrentLocation(): CurrentLocation {
  const { location } = useServices();
  const { mutate, reset, isPending, error } = useMutation<Place, LocationError>({
    mutationFn: () => locateDevice(location),
    gcTime: 0,
  });
  return {
    isLocating: isPending,
    errorCode: error?.code ?? null,
    locate: (onLocate) => mutate(undefined, { onSuccess: (place) => onLocate(place) }),
    cancel: reset,
  };
}
