import { z } from "zod";
import { createFaultInjector, faultSchema } from "./faults";
import type { ProviderRequest } from "./types";

const MAX_LOGGED_REQUESTS = 20_000;

/** The options that can be sent as JSON. */
export const settingsSchema = z
  .strictObject({
    /** The delay before each provider response. The default is 0. */
    latencyMs: z.number().nonnegative(),
    /** Replaces the current faults, so `[]` clears them. */
    faults: z.array(faultSchema),
    /** Seeds the random choices of `faults`. */
    seed: z.int(),
  })
  .partial();

export type SimulatorSettings = z.input<typeof settingsSchema> & {
  /** The clock for predictions, time validation and the request log. The default is `Date.now`. */
  now?: () => number;
};

export function createSimulatorState() {
  const current = { latencyMs: 0, seed: 0, now: () => Date.now() };
  let faults: z.output<typeof faultSchema>[] = [];
  let injectFault = createFaultInjector(faults, current.seed);
  const requests: ProviderRequest[] = [];

  return {
    /** Omitted settings keep their values. Setting `faults` or `seed` restarts the faults. */
    configure: ({ now, ...input }: SimulatorSettings) => {
      const settings = settingsSchema.parse(input);
      current.now = now ?? current.now;
      current.latencyMs = settings.latencyMs ?? current.latencyMs;
      current.seed = settings.seed ?? current.seed;
      faults = settings.faults ?? faults;
      if (settings.faults || settings.seed !== undefined) {
        injectFault = createFaultInjector(faults, current.seed);
      }
    },
    getTimeMs: () => current.now(),
    getLatencyMs: () => current.latencyMs,
    injectFault: (request: ProviderRequest) => injectFault(request),
    logRequest: (request: ProviderRequest) => {
      requests.push(request);
      if (requests.length > MAX_LOGGED_REQUESTS) requests.shift();
    },
    getRequests: () => [...requests],
    clearRequests: () => {
      requests.length = 0;
    },
  };
}

export type SimulatorState = ReturnType<typeof createSimulatorState>;
