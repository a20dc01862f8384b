import { coordinatesSchema } from "@evenway/core";
import { useQuery } from "@tanstack/react-query";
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

/** The simulator's network, which is empty until it loads and when no simulator runs. */
export function useRailNetwork(): RailNetwork {
  const { data = EMPTY_NETWORK } = useQuery({
    queryKey: ["simulatorMap"],
    queryFn: async () => railNetworkSchema.parse(await (await fetch(SIMULATOR_MAP_URL)).json()),
    staleTime: Infinity,
    retry: false,
  });
  return data;
}
