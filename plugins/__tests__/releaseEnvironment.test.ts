import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { copyProject, RELEASE_ENVIRONMENT, runExpo } from "./prebuildProject";

const INCOMPLETE_ENVIRONMENT = {
  ...RELEASE_ENVIRONMENT,
  EXPO_PUBLIC_FIREBASE_APP_ID: " ",
  ANDROID_GOOGLE_MAPS_API_KEY: undefined,
};

let projectRoot;
beforeEach(async () => {
  projectRoot = await copyProject();
});
afterEach(() => rm(projectRoot, { recursive: true }));

test.each(["export", "prebuild --no-install -p ios", "prebuild --no-install -p android"])(
  "expo %s fails and names the variables that are blank or unset",
  async (command) => {
    await expect(runExpo(projectRoot, command.split(" "), INCOMPLETE_ENVIRONMENT)).rejects.toThrow(
      "A release build needs EXPO_PUBLIC_FIREBASE_APP_ID, ANDROID_GOOGLE_MAPS_API_KEY.",
    );
  },
);

test("reading the config needs no variable", async () => {
  const { stdout } = await runExpo(projectRoot, ["config", "--json"], {});

  expect(JSON.parse(stdout).name).toBe("Evenway");
});

test("a production config takes its variables from .env.local", async () => {
  const lines = Object.entries(RELEASE_ENVIRONMENT).map((entry) => entry.join("="));
  await writeFile(path.join(projectRoot, ".env.local"), lines.join("\n"));

  const { stdout } = await runExpo(projectRoot, ["config", "--json"], { NODE_ENV: "production" });

  expect(JSON.parse(stdout).plugins).toContainEqual([
    "react-native-maps",
    { androidGoogleMapsApiKey: RELEASE_ENVIRONMENT.ANDROID_GOOGLE_MAPS_API_KEY },
  ]);
});
