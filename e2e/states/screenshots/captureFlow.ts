import path from "node:path";
import type { Browser, CDPSession, Page } from "playwright-core";
import { openApp, PHONE_SAFE_AREA_INSETS, type AppTarget } from "../../support/openApp";
import type { Flow } from "../support/flow";
import { setColorScheme } from "../support/pageControls";

/** Layout passes and the bottom sheet follow a resize, and no event marks their end. */
const RESIZE_PAUSE_MS = 400;
const BOTH_SCHEMES = ["dark", "light"] as const;
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };

/** The last window is the one in which a flow continues. */
const WINDOWS = [
  { name: "320", width: 320, height: 568, insets: STATUS_BAR_INSETS, schemes: BOTH_SCHEMES },
  { name: "820", width: 820, height: 1180, insets: { top: 24, bottom: 20 }, schemes: BOTH_SCHEMES },
  { name: "320-tall", width: 320, height: 1800, insets: STATUS_BAR_INSETS, schemes: ["light"] },
  { name: "390", width: 390, height: 844, insets: PHONE_SAFE_AREA_INSETS, schemes: BOTH_SCHEMES },
] as const;

interface CaptureSettings {
  target: AppTarget;
  outputDirectory: string;
  /** The states to capture. A flow only passes through the others. */
  stateNames: string[];
}

async function captureState(page: Page, session: CDPSession, pathPrefix: string): Promise<void> {
  for (const { name, width, height, insets, schemes } of WINDOWS) {
    await page.setViewportSize({ width, height });
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
    await page.waitForTimeout(RESIZE_PAUSE_MS);
    for (const scheme of schemes) {
      await setColorScheme(page, scheme);
      await page.screenshot({ path: `${pathPrefix}.${name}.${scheme}.png` });
    }
  }
}

/** Writes `STATE.WINDOW.SCHEME.png` for each selected state of a flow. */
export async function captureFlow(
  browser: Browser,
  { options, states }: Flow,
  { target, outputDirectory, stateNames }: CaptureSettings,
): Promise<void> {
  const selectedNames = Object.keys(states).filter((name) => stateNames.includes(name));
  if (selectedNames.length === 0) return;

  const page = await openApp(browser, target, { ...options, reducedMotion: "reduce" });
  const session = await page.context().newCDPSession(page);
  for (const [name, reachState] of Object.entries(states)) {
    await reachState(page).catch((error: unknown) => {
      throw new Error(`The state ${name} was not reached. ${String(error)}`);
    });
    if (selectedNames.includes(name)) {
      await captureState(page, session, path.join(outputDirectory, name));
    }
    if (name === selectedNames.at(-1)) break;
  }
  await page.context().close();
}
