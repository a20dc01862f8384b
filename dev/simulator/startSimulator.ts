import { once } from "node:events";
import type { AddressInfo } from "node:net";
import express from "express";
import { createControlRouter } from "./server/createControlRouter";
import { createProviderRouter } from "./server/createProviderRouter";
import { createSimulatorState, type SimulatorSettings } from "./server/simulatorState";
import type { ProviderRequest } from "./server/types";

const HOST = "127.0.0.1";

export interface Simulator {
  /** Both providers and /_simulator share one origin, because their paths do not overlap. */
  tflBaseUrl: string;
  tomtomBaseUrl: string;
  configure: (settings: SimulatorSettings) => void;
  /** The most recent provider requests, oldest first. */
  getRequests: () => ProviderRequest[];
  clearRequests: () => void;
  close: () => Promise<void>;
}

/** Starts a stand-in for the TfL and TomTom APIs. The default `port`, 0, selects a free one. */
export async function startSimulator(
  options: SimulatorSettings & { port?: number } = {},
): Promise<Simulator> {
  const { port = 0, ...settings } = options;
  const state = createSimulatorState();
  state.configure(settings);

  const server = express()
    .disable("etag")
    .use("/_simulator", createControlRouter(state))
    .use(createProviderRouter(state))
    .listen(port, HOST);
  await once(server, "listening");

  const baseUrl = `http://${HOST}:${(server.address() as AddressInfo).port}`;
  return {
    tflBaseUrl: baseUrl,
    tomtomBaseUrl: baseUrl,
    configure: state.configure,
    getRequests: state.getRequests,
    clearRequests: state.clearRequests,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
