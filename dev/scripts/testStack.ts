import express from "express";
import getPort from "get-port";
import { once } from "node:events";
import { LOOPBACK_HOST, type BackendPorts } from "../shared/backendAddress";
import { findFreeBackendPorts, startBackend, warmStationIndex } from "./backend";
import { startEmulators } from "./emulators";
import { runExpoExport } from "./expo";
import { getRepositoryPath } from "./paths";
import type { ManagedProcess } from "./processes";

/** A Tuesday noon in London. The clocks of the page, functions and simulator all start here. */
const START_TIME_MS = Date.parse("2026-06-09T12:00:00+01:00");

export interface TestStack {
  /** The origin that serves the web export and the `/_control` routes. */
  url: string;
  ports: BackendPorts;
  clockOffsetMs: number;
}

/** Serves a static export of the browser entry, with a backend of its own on free loopback ports. */
export async function startTestStack(): Promise<TestStack> {
  const exportDirectory = await runExpoExport(["--platform=web"], {
    cwd: getRepositoryPath("dev/browser"),
  });

  let emulatorOutput = "";
  const ports = await findFreeBackendPorts();
  const clockOffsetMs = START_TIME_MS - Date.now();
  const settings = {
    host: LOOPBACK_HOST,
    ports,
    clockOffsetMs,
    onOutput: (text: string) => (emulatorOutput += text),
  };
  const backend = await startBackend(settings);
  let emulators: ManagedProcess | null = backend.emulators;
  await warmStationIndex(ports);

  const port = await getPort({ host: LOOPBACK_HOST });
  const server = express()
    .use(express.static(exportDirectory))
    .get("/_control/emulator-output", (_request, response) => {
      response.type("text").send(emulatorOutput);
    })
    .post("/_control/kill-emulators", async (_request, response) => {
      await emulators?.kill();
      emulators = null;
      response.end();
    })
    .post("/_control/start-emulators", async (_request, response) => {
      emulators ??= await startEmulators(backend.projectDirectory, settings);
      response.end();
    })
    .listen(port, LOOPBACK_HOST);
  await once(server, "listening");

  return { url: `http://${LOOPBACK_HOST}:${port}`, ports, clockOffsetMs };
}
