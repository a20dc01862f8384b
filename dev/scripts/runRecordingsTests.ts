import { existsSync } from "node:fs";
import path from "node:path";
import { runJest } from "./runJest";
import { runScript } from "./runScript";

const REQUIRED_SUBDIRECTORIES = ["tfl", "road"];

await runScript(async () => {
  // The remaining arguments go to jest.
  const [argument] = process.argv.splice(2, 1);
  if (!argument) throw new Error("Usage: npm run test:recordings -- DATA_DIRECTORY");
  const directory = path.resolve(argument);
  const missingName = REQUIRED_SUBDIRECTORIES.find(
    (name) => !existsSync(path.join(directory, name)),
  );
  if (missingName) throw new Error(`DATA_DIRECTORY ${directory} has no ${missingName}/ directory.`);
  return runJest("recordings", { RECORDINGS_DIRECTORY: directory });
});
