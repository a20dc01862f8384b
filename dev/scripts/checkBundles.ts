import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { SIMULATOR_KEYS } from "../shared/simulatorKeys";
import { runExpoExport } from "./expo";
import { findBundleLeaks } from "./findBundleLeaks";
import { createTemporaryDirectory, runScript } from "./runScript";

const PLATFORMS = ["ios", "android"];

/** The provider keys are set during the export, so that the check would find an inlined one. */
const EXPORT_ENVIRONMENT = {
  ...SIMULATOR_KEYS,
  EXPO_PUBLIC_FIREBASE_API_KEY: "bundle-check",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "bundle-check",
  EXPO_PUBLIC_FIREBASE_APP_ID: "bundle-check",
  EXPO_PUBLIC_FEEDBACK_ADDRESS: "bundle-check@example.com",
  ANDROID_GOOGLE_MAPS_API_KEY: "bundle-check",
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

async function readBundle(outputDirectory: string, platform: string) {
  const directory = path.join(outputDirectory, "_expo/static/js", platform);
  const fileName = (await readdir(directory)).find((name) => name.endsWith(".hbc"));
  if (!fileName) throw new Error(`The ${platform} export has no Hermes bundle in ${directory}.`);
  const bundlePath = path.join(directory, fileName);
  const sourceMap = sourceMapSchema.parse(JSON.parse(await readFile(`${bundlePath}.map`, "utf8")));
  return { bytecode: await readFile(bundlePath), sources: sourceMap.sources };
}

await runScript(async () => {
  console.log("Exporting the production iOS and Android bundles...");
  const args = ["--source-maps", ...PLATFORMS.map((platform) => `--platform=${platform}`)];
  // A Metro cache of its own keeps these inlined settings out of a later release build.
  const env = { ...EXPORT_ENVIRONMENT, TMPDIR: await createTemporaryDirectory() };
  const outputDirectory = await runExpoExport(args, { env });

  let leakCount = 0;
  for (const platform of PLATFORMS) {
    const bundle = await readBundle(outputDirectory, platform);
    const leaks = findBundleLeaks(bundle);
    const size = `${(bundle.bytecode.length / 1e6).toFixed(2)} MB of Hermes bytecode`;
    console.log(`${platform}: ${size}, ${bundle.sources.length} modules, ${leaks.length} leaks`);
    for (const leak of leaks) console.error(`  The ${platform} bundle contains ${leak}`);
    leakCount += leaks.length;
  }
  return leakCount === 0 ? 0 : 1;
});
