import { median } from "d3-array";
import type { Browser, Locator, Page } from "playwright-core";
import { runScript } from "./runScript";
import { startTestStack, type TestStack } from "./testStack";
import { enterPeople } from "../../e2e/support/appActions";
import { launchBrowser } from "../../e2e/support/launchBrowser";
import { openApp } from "../../e2e/support/openApp";
import { runBenchmark } from "../../bench/runBenchmark";

const STATION_NAMES = ["Brixton", "Walthamstow Central", "Wembley Park", "Greenwich", "Wimbledon"];
const SAMPLE_COUNT = 5;
const STEP_NAMES = ["launch", "typing", "find", "openResult"] as const;

type Sample = Record<(typeof STEP_NAMES)[number], number>;

/** Resolves with the page's time at the first animation frame in which `selector` matches. */
async function waitForSelector(page: Page, selector: string): Promise<number> {
  const time = await page.waitForFunction(
    (query) => document.querySelector(query) !== null && performance.now(),
    selector,
  );
  return Number(await time.jsonValue());
}

/** Clicks inside the page, so that the duration excludes Playwright's actionability checks. */
async function measureClick(button: Locator, resultSelector: string): Promise<number> {
  const startMs = await button.evaluate((element: HTMLElement) => {
    const timeMs = performance.now();
    element.click();
    return timeMs;
  });
  return (await waitForSelector(button.page(), resultSelector)) - startMs;
}

async function measureTyping(page: Page): Promise<number> {
  await page.getByRole("button", { name: "Person 1," }).click();
  await page.getByRole("button", { name: "Starting from" }).click();
  const startMs = await page.getByRole("searchbox").evaluate(() => performance.now());
  await page.keyboard.insertText("strat");
  const endMs = await waitForSelector(page, '[aria-label^="Stratford, "][aria-label$="station"]');
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Done" }).click();
  return endMs - startMs;
}

async function takeSample(browser: Browser, stack: TestStack, names: string[]): Promise<Sample> {
  const page = await openApp(browser, stack);
  await enterPeople(
    page,
    names.map((from) => ({ from })),
  );
  await page.reload({ waitUntil: "commit" });
  const launch = await waitForSelector(page, '[aria-label="Find meeting points"]');
  const typing = await measureTyping(page);
  const findButton = page.getByRole("button", { name: "Find meeting points" });
  const find = await measureClick(findButton, '[data-testid="result-card-1"]');
  const openResult = await measureClick(
    page.getByRole("button", { name: /^Number 1, / }),
    '[data-testid^="trip-"]',
  );
  await page.context().close();
  return { launch, typing, find, openResult };
}

async function measureSteps(browser: Browser, stack: TestStack, personCount: number) {
  const names = STATION_NAMES.slice(0, personCount);
  // The first search starts the emulator's function processes.
  await takeSample(browser, stack, names);
  const samples: Sample[] = [];
  while (samples.length < SAMPLE_COUNT) samples.push(await takeSample(browser, stack, names));
  return Object.fromEntries(
    STEP_NAMES.map((name) => [
      `${name}MsFor${personCount}People`,
      median(samples, (sample) => sample[name]),
    ]),
  );
}

await runScript(async () => {
  await runBenchmark(async () => {
    const stack = await startTestStack();
    const browser = await launchBrowser();
    try {
      return {
        ...(await measureSteps(browser, stack, 2)),
        ...(await measureSteps(browser, stack, 5)),
      };
    } finally {
      await browser.close();
    }
  });
  return Number(process.exitCode ?? 0);
});
