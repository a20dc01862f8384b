import { mkdtemp, rm } from "node:fs/promises";
import os from "node:os";
import path from "node:path";

const STOP_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

const cleanups: (() => Promise<unknown>)[] = [];

/** Runs `cleanup` before the script exits, in the reverse order of registration. */
export function registerCleanup(cleanup: () => Promise<unknown>): void {
  cleanups.push(cleanup);
}

/** Creates a directory that only this user can read. It is removed when the script exits. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(os.tmpdir(), "evenway-"));
  registerCleanup(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
  return directory;
}

function reportError(error: unknown): number {
  console.error(error instanceof Error ? error.message : error);
  return 1;
}

function waitForStopSignal(): Promise<number> {
  return new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => resolve(128 + os.constants.signals[signal]));
    }
  });
}

/** Runs `main` until it returns an exit code, throws or is interrupted. Then cleans up and exits. */
export async function runScript(main: () => Promise<number>): Promise<never> {
  const exitCode = await Promise.race([main(), waitForStopSignal()]).catch(reportError);
  // An interrupted `main` can still register cleanups, so the list is read again on each pass.
  while (cleanups.length > 0) await cleanups.pop()?.().catch(reportError);
  process.exit(exitCode);
}
