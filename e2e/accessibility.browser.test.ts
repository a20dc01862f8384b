import axe from "axe-core";
import { MIN_TOUCH_SIZE } from "../src/constants/theme";
import { FLOWS } from "./states";
import { findLayoutProblems } from "./states/support/findLayoutProblems";
import { setColorScheme } from "./states/support/pageControls";
import { setUpBrowserTests } from "./support/testSession";

/** The narrowest supported window, tall enough to render every list item without scrolling. */
const VIEWPORT = { width: 320, height: 3000 };
const FAILING_IMPACTS = ["serious", "critical"];

const openApp = setUpBrowserTests();

/** Runs the default rules, or only `rules`. */
async function listAxeViolations(page, rules?) {
  const violations = await page.evaluate(
    async (runOnly) => (await window.axe.run({ runOnly, resultTypes: ["violations"] })).violations,
    rules,
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

function recordAnimations() {
  window.animationNames = [];
  window.addEventListener("animationstart", (event) => {
    window.animationNames.push(event.animationName);
  });
}

async function listProblems(page) {
  await setColorScheme(page, "dark");
  // The scheme changes only colours, so the other rules need one run.
  const darkViolations = await listAxeViolations(page, ["color-contrast"]);
  await setColorScheme(page, "light");
  const animationNames = await page.evaluate(() => window.animationNames.splice(0));
  return [
    ...animationNames.map((name) => `Animation under reduce-motion: ${name}`),
    ...darkViolations.map((violation) => `In dark, ${violation}`),
    ...(await listAxeViolations(page)),
    ...(await page.evaluate(findLayoutProblems, MIN_TOUCH_SIZE)),
  ];
}

test.each(FLOWS)(
  "$name: no state has a layout or accessibility problem at 320 pt",
  async ({ options, states }) => {
    const page = await openApp({ ...options, viewport: VIEWPORT, reducedMotion: "reduce" });
    await page.addScriptTag({ content: axe.source });
    await page.evaluate(recordAnimations);

    const problems = [];
    for (const [stateName, reachState] of Object.entries(states)) {
      await reachState(page);
      problems.push(...(await listProblems(page)).map((problem) => `${stateName}: ${problem}`));
    }

    expect(problems).toEqual([]);
  },
);
