import { copyFile, mkdir, readFile, symlink, writeFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { DEMO_PROJECT_ID } from "../shared/backendAddress";
import { createClockScript } from "../shared/createClockScript";
import { getRepositoryPath } from "./paths";
import { printOutput, runProcess, startProcess } from "./processes";

export interface FunctionsSettings {
  /** Values that replace the defaults of the functions' parameters. */
  parameters: Record<string, string>;
  secrets: Record<string, string>;
  /** Added to the system time inside the functions. */
  clockOffsetMs: number;
  shouldWatch: boolean;
}

const LINKED_PATHS = ["firestore.rules", "node_modules", "functions/node_modules"];

const manifestSchema = z.object({
  params: z
    .array(z.object({ name: z.string(), default: z.union([z.string(), z.number()]).optional() }))
    .default([]),
});

function formatDotenv(variables: Record<string, string | number | undefined>): string {
  return Object.entries(variables)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${JSON.stringify(value)}\n`))
    .join("");
}

/** The emulator prompts for each parameter that has no dotenv value, even if it has a default. */
async function readParameterDefaults(directory: string) {
  const manifestPath = path.join(directory, "manifest.json");
  await runProcess("firebase-functions", [directory], {
    cwd: directory,
    env: { FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath, GCLOUD_PROJECT: DEMO_PROJECT_ID },
  });
  const { params } = manifestSchema.parse(JSON.parse(await readFile(manifestPath, "utf8")));
  return Object.fromEntries(params.map((parameter) => [parameter.name, parameter.default]));
}

/**
 * Fills `projectDirectory` with the rules, the functions' bundle and its dotenv and secret files.
 * Nothing is written to the repository's functions/, so no local setting can reach a deployment.
 */
export async function buildEmulatorProject(
  projectDirectory: string,
  { parameters, secrets, clockOffsetMs, shouldWatch }: FunctionsSettings,
): Promise<void> {
  const directory = path.join(projectDirectory, "functions");
  await mkdir(directory);
  await copyFile(getRepositoryPath("functions/package.json"), path.join(directory, "package.json"));
  for (const linkedPath of LINKED_PATHS) {
    await symlink(getRepositoryPath(linkedPath), path.join(projectDirectory, linkedPath));
  }

  const buildArgs = ["run", "build", "--silent", "--workspace=functions", "--"];
  buildArgs.push(`--outfile=${path.join(directory, "lib/index.js")}`);
  if (clockOffsetMs !== 0) buildArgs.push(`--banner:js=${createClockScript(clockOffsetMs)}`);
  await runProcess("npm", buildArgs);
  if (shouldWatch)
    startProcess("npm", [...buildArgs, "--watch=forever"], { onOutput: printOutput });

  const defaults = await readParameterDefaults(directory);
  await writeFile(path.join(directory, ".env.local"), formatDotenv({ ...defaults, ...parameters }));
  await writeFile(path.join(directory, ".secret.local"), formatDotenv(secrets));
}
