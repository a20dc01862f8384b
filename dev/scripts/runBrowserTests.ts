import { findChromium } from "../../e2e/support/launchBrowser";
import { checkEmulatorPrerequisites } from "./prerequisites";
import { runJest } from "./runJest";
import { runScript } from "./runScript";
import { startTestStack } from "./testStack";

await runScript(async () => {
  const chromiumPath = findChromium();
  await checkEmulatorPrerequisites();
  console.log("Exporting the browser entry and starting the emulators...");
  const stack = await startTestStack();
  return runJest("browser", {
    CHROMIUM_PATH: chromiumPath,
    EVENWAY_TEST_STACK: JSON.stringify(stack),
  });
});
