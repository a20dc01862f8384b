import { json, Router } from "express";
import { z } from "zod";
import { getNetwork } from "../network/getNetwork";
import { settingsSchema, type SimulatorState } from "./simulatorState";

function createNetworkMap() {
  const { lines, patterns, stations } = getNetwork();
  return {
    lines: lines.map((line) => ({
      id: line.id,
      mode: line.mode,
      paths: patterns
        .filter((pattern) => pattern.line === line && pattern.direction === "outbound")
        .map(({ stops }) => stops.map(({ station: { lat, lon } }) => ({ lat, lon }))),
    })),
    stations: stations.map(({ name, lat, lon }) => ({ name, lat, lon })),
  };
}

/** Lets another process configure and inspect the simulator. */
export function createControlRouter(state: SimulatorState): Router {
  return Router()
    .put("/options", json(), (request, response) => {
      const { data, error } = settingsSchema.safeParse(request.body);
      if (error) {
        response.status(400).json({ message: z.prettifyError(error) });
        return;
      }
      state.configure(data);
      response.sendStatus(204);
    })
    .get("/requests", (_, response) => {
      response.json(state.getRequests());
    })
    .delete("/requests", (_, response) => {
      state.clearRequests();
      response.sendStatus(204);
    })
    .get("/map", (_, response) => {
      response.set("Access-Control-Allow-Origin", "*").json(createNetworkMap());
    });
}
