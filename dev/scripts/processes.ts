import { execa, type Options } from "execa";
import { setTimeout as sleep } from "node:timers/promises";
import treeKill from "tree-kill";
import { REPOSITORY_ROOT } from "./paths";
import { registerCleanup } from "./runScript";

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;
const ERROR_OUTPUT_LENGTH = 2000;

/** Disables the update checks, telemetry and cloud credential lookups of Expo, Firebase and npm. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  METADATA_SERVER_DETECTION: "none",
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
  npm_config_update_notifier: "false",
};

export interface ProcessOptions extends Pick<Options, "cwd" | "env"> {
  /** Receives standard output and standard error as they arrive. */
  onOutput?: ((text: string) => void) | undefined;
}

export interface ManagedProcess {
  /** Resolves when the process exits, with an error that quotes its last output. */
  exited: Promise<{ exitCode: number; error: Error }>;
  /** Kills the process and its descendants, without a clean shutdown. */
  kill: () => Promise<void>;
}

export function killProcessTree(pid: number): Promise<void> {
  return new Promise((resolve) => treeKill(pid, "SIGKILL", () => resolve()));
}

export function printOutput(text: string): void {
  process.stdout.write(text);
}

/** Starts a process that does not outlive the script. Commands resolve as in an npm script. */
export function startProcess(
  command: string,
  args: string[],
  { cwd = REPOSITORY_ROOT, env, onOutput }: ProcessOptions = {},
): ManagedProcess {
  const subprocess = execa(command, args, {
    cwd,
    env: { ...OFFLINE_ENVIRONMENT, ...env },
    preferLocal: true,
    stdin: "ignore",
    all: true,
    buffer: false,
    reject: false,
  });

  let lastOutput = "";
  subprocess.all.setEncoding("utf8").on("data", (text: string) => {
    lastOutput = (lastOutput + text).slice(-ERROR_OUTPUT_LENGTH);
    onOutput?.(text);
  });

  const exited = subprocess.then(({ exitCode = 1 }) => ({
    exitCode,
    error: new Error(`${lastOutput}\n"${command} ${args[0] ?? ""}" exited with code ${exitCode}.`),
  }));

  async function kill() {
    const { pid, exitCode, signalCode } = subprocess;
    if (pid !== undefined && exitCode === null && signalCode === null) await killProcessTree(pid);
    await exited;
  }

  registerCleanup(kill);
  return { exited, kill };
}

/** Runs a process to completion. Throws unless it exits with code 0. */
export async function runProcess(...parameters: Parameters<typeof startProcess>): Promise<void> {
  const { exitCode, error } = await startProcess(...parameters).exited;
  if (exitCode !== 0) throw error;
}

/** Polls `isReady` until it is true. Throws if `server` exits first or the start-up times out. */
export async function waitUntilReady(
  name: string,
  server: ManagedProcess,
  isReady: () => boolean | Promise<boolean>,
): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isReady())) {
    const exit = await Promise.race([server.exited, sleep(POLL_INTERVAL_MS)]);
    if (exit) throw exit.error;
    if (Date.now() > deadlineMs) {
      throw new Error(`${name} did not start within ${STARTUP_TIMEOUT_MS} ms.`);
    }
  }
}
