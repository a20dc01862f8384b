import { availableParallelism } from "node:os";
import { LOOPBACK_HOST } from "../shared/backendAddress";
import {
  printOutput,
  runProcess,
  startProcess,
  waitUntilReady,
  type ManagedProcess,
  type ProcessOptions,
} from "./processes";
import { createTemporaryDirectory } from "./runScript";

interface ExpoServerSettings {
  project: "device" | "browser";
  port: number;
  host: "lan" | "localhost";
  providers: "live" | "simulated";
}

/** Starts Metro for one of the development entries and waits until it accepts requests. */
export async function startExpoServer(settings: ExpoServerSettings): Promise<ManagedProcess> {
  const { project, port, host, providers } = settings;
  const args = ["start", `dev/${project}`, "--port", String(port), "--host", host];
  const server = startProcess("expo", args, {
    // With CI set, Metro does not watch files.
    env: { EXPO_PUBLIC_PROVIDERS: providers, CI: "false" },
    onOutput: printOutput,
  });
  await waitUntilReady(`Expo for dev/${project}`, server, () =>
    fetch(`http://${LOOPBACK_HOST}:${port}/status`).then(
      (response) => response.ok,
      () => false,
    ),
  );
  return server;
}

/** Runs `expo export` on every core, and returns the temporary directory that holds its output. */
export async function runExpoExport(args: string[], options: ProcessOptions): Promise<string> {
  const outputDirectory = await createTemporaryDirectory();
  const outputArgs = ["--output-dir", outputDirectory, `--max-workers=${availableParallelism()}`];
  await runProcess("expo", ["export", ...args, ...outputArgs], options);
  return outputDirectory;
}
