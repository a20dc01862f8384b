import { execFile } from "node:child_process";
import { readFileSync } from "node:fs";
import { cp, mkdtemp, rm, symlink } from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const REPOSITORY_ROOT = path.resolve(__dirname, "../..");
const PREBUILD_TIMEOUT_MS = 240_000;
const PROJECT_FILES = ["package.json", "app.json", "app.config.ts", "assets", "plugins"];

export const RELEASE_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "test-api-key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "test-project",
  EXPO_PUBLIC_FIREBASE_APP_ID: "test-app",
  EXPO_PUBLIC_FEEDBACK_ADDRESS: "feedback@example.com",
  ANDROID_GOOGLE_MAPS_API_KEY: "test-maps-key",
};

/** Copies the files that prebuild reads into a temporary directory, and returns its path. */
export async function copyProject() {
  const projectRoot = await mkdtemp(path.join(os.tmpdir(), "evenway-prebuild-"));
  for (const name of PROJECT_FILES) {
    await cp(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  await symlink(path.join(REPOSITORY_ROOT, "node_modules"), path.join(projectRoot, "node_modules"));
  return projectRoot;
}

/** Runs the Expo CLI offline. It inherits only PATH, so a developer's settings have no effect. */
export function runExpo(projectRoot, args, environment) {
  return promisify(execFile)(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: projectRoot,
    env: {
      PATH: process.env.PATH,
      HOME: projectRoot,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...environment,
    },
  });
}

/** Generates the native project of `platform` before the tests of a file, and removes it after. */
export function setUpPrebuild(platform) {
  let projectRoot;
  beforeAll(async () => {
    projectRoot = await copyProject();
    await runExpo(projectRoot, ["prebuild", "--no-install", "-p", platform], RELEASE_ENVIRONMENT);
  }, PREBUILD_TIMEOUT_MS);
  afterAll(() => rm(projectRoot, { recursive: true }));

  const getPath = (relativePath) => path.join(projectRoot, relativePath);
  return { getPath, readText: (relativePath) => readFileSync(getPath(relativePath), "utf8") };
}
