import pLimit from "p-limit";
import { FLOWS } from "../../e2e/states";
import { captureFlow } from "../../e2e/states/screenshots/captureFlow";
import { drawOverview, OVERVIEW_STATE_NAMES } from "../../e2e/states/screenshots/drawOverview";
import { launchBrowser } from "../../e2e/support/launchBrowser";
import { getRepositoryPath } from "./paths";
import { checkEmulatorPrerequisites } from "./prerequisites";
import { registerCleanup, runScript } from "./runScript";
import { startTestStack } from "./testStack";

const CONCURRENT_FLOW_COUNT = 3;
const OVERVIEW_PATH = "docs/images/screens.png";

/** The optional argument is a regular expression that selects states by name. */
await runScript(async () => {
  const namePattern = new RegExp(process.argv[2] ?? "");
  const allNames = FLOWS.flatMap(({ states }) => Object.keys(states));
  const stateNames = allNames.filter((name) => namePattern.test(name));
  if (stateNames.length === 0) {
    throw new Error(`No state matches ${String(namePattern)}. States: ${allNames.join(", ")}`);
  }

  await checkEmulatorPrerequisites();
  const browser = await launchBrowser();
  registerCleanup(() => browser.close());
  console.log("Exporting the browser entry and starting the emulators...");
  const target = await startTestStack();

  const outputDirectory = getRepositoryPath("screenshots");
  await pLimit(CONCURRENT_FLOW_COUNT).map(FLOWS, (flow) =>
    captureFlow(browser, flow, { target, outputDirectory, stateNames }),
  );
  console.log(`Wrote ${stateNames.length} states to screenshots/.`);

  if (OVERVIEW_STATE_NAMES.every((name) => stateNames.includes(name))) {
    await drawOverview(browser, outputDirectory, getRepositoryPath(OVERVIEW_PATH));
    console.log(`Wrote ${OVERVIEW_PATH}.`);
  }
  return 0;
});
