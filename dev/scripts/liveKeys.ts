import { existsSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";
import { SIMULATOR_KEYS } from "../shared/simulatorKeys";
import { getRepositoryPath } from "./paths";

const KEY_FILE = ".env.local";

/** Reads the provider keys from the git-ignored key file. Throws if one is missing or blank. */
export function readLiveKeys(): Record<string, string> {
  const filePath = getRepositoryPath(KEY_FILE);
  const text = existsSync(filePath) ? readFileSync(filePath, "utf8") : "";
  const variables: Partial<Record<string, string>> = parseEnv(text);
  return Object.fromEntries(
    Object.keys(SIMULATOR_KEYS).map((name) => {
      const key = variables[name]?.trim();
      if (!key) throw new Error(`${name} is not set in ${KEY_FILE}. See .env.example.`);
      return [name, key];
    }),
  );
}
