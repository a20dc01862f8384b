import { printOutput, startProcess } from "./processes";

/** Runs one jest project serially, with the script's own arguments. Returns the exit code. */
export async function runJest(project: string, env: Record<string, string>): Promise<number> {
  const args = ["--selectProjects", project, "--runInBand", ...process.argv.slice(2)];
  const { exitCode } = await startProcess("jest", args, { env, onOutput: printOutput }).exited;
  return exitCode;
}
