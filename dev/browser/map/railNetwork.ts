import { coordinatesSchema, type Coordinates } from "@evenway/core";
import { useQuery } from "@tanstack/react-query";
import { sort } from "d3-array";
import { z } from "zod";
import { SIMULATOR_MAP_URL } from "../backendLocation";

const railNetworkSchema = z.object({
  lines: z.array(
    z.object({ id: z.string(), mode: z.string(), paths: z.array(z.array(coordinatesSchema)) }),
  ),
  stations: z.array(coordinatesSchema.extend({ name: z.string() })),
});
export type RailNetwork = z.infer<typeof railNetworkSchema>;

const EMPTY_NETWORK: RailNetwork = { lines: [], stations: [] };

/** Orders the stations by how many lines serve them, most first. */
function sortStations({ lines, stations }: RailNetwork): RailNetwork {
  const getKey = ({ lat, lon }: Coordinates) => `${lat},${lon}`;
  const stopKeysByLine = lines.map(({ paths }) => new Set(paths.flat().map(getKey)));
  const countLines = (station: Coordinates) =>
    stopKeysByLine.filter((stopKeys) => stopKeys.has(getKey(station))).length;
  return { lines, stations: sort(stations, (station) => -countLines(station)) };
}

async function fetchRailNetwork(): Promise<RailNetwork> {
  const response = await fetch(SIMULATOR_MAP_URL);
  return sortStations(railNetworkSchema.parse(await response.json()));
}

/** The simulator's network, which is empty until it loads and when no simulator runs. */
export function useRailNetwork(): RailNetwork {
  const { data = EMPTY_NETWORK } = useQuery({
    queryKey: ["simulatorMap"],
    queryFn: fetchRailNetwork,
    staleTime: Infinity,
    retry: false,
  });
  return data;
}
