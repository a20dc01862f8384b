import { MIN_QUERY_LENGTH, type PlacesResponse } from "@evenway/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useDebounce } from "use-debounce";
import { useServices } from "../../contexts/ServicesContext";
import { useIsOnline } from "../Global/useDeviceStatus";

const DEBOUNCE_MS = 300;

export interface PlaceResults {
  /** True if the text is long enough to search and the device is online. */
  isActive: boolean;
  /** While `isLoading`, these are the results of the previous text. */
  response: PlacesResponse | undefined;
  isLoading: boolean;
  hasFailed: boolean;
  retry: () => void;
}

export function usePlaceResults(text: string): PlaceResults {
  const { journeyClient } = useServices();
  const isOnline = useIsOnline();
  const query = text.trim().replace(/\s+/g, " ");
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  const isActive = isOnline && query.length >= MIN_QUERY_LENGTH;
  const isSettled = query === debouncedQuery;

  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ["places", debouncedQuery],
    queryFn: ({ signal }) => journeyClient.searchPlaces({ query: debouncedQuery }, signal),
    enabled: isOnline && debouncedQuery.length >= MIN_QUERY_LENGTH,
    placeholderData: debouncedQuery.length >= MIN_QUERY_LENGTH ? keepPreviousData : undefined,
    retry: false,
    // The road provider's terms forbid keeping its results.
    gcTime: 0,
  });

  const isLoading = isActive && (isFetching || !isSettled);
  return {
    isActive,
    response: data,
    isLoading,
    hasFailed: isError && !isLoading,
    retry: () => void refetch(),
  };
}
