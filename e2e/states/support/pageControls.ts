import { MINUTE_MS, type ProxyErrorCode } from "@evenway/core";
import { colord } from "colord";
import type { Page, Route } from "playwright-core";
import { createClockScript } from "../../../dev/shared/createClockScript";
import { DARK_THEME, LIGHT_THEME } from "../../../src/constants/theme";

const CORS_HEADERS = { "Access-Control-Allow-Origin": "*", "Access-Control-Expose-Headers": "*" };
/** Below the duration of a toast, and below the location and proxy timeouts. */
const MAX_TIMER_DELAY_MS = 5000;
const MAX_SCHEME_ATTEMPT_COUNT = 10;

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

/** Ignores the screens below the top of the stack, which stay mounted. */
export async function waitForText(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Replaces the handler of the backend requests whose URL ends in `/path`. */
export async function interceptRequests(
  page: Page,
  path: string,
  handleRoute: (route: Route) => unknown,
): Promise<void> {
  await page.unroute(`**/${path}`);
  await page.route(`**/${path}`, handleRoute);
}

/** Lets `passCount` requests through, and leaves every later request pending. */
export async function holdRequests(page: Page, path: string, passCount = 0): Promise<void> {
  let requestCount = 0;
  await disableLongTimers(page);
  await interceptRequests(page, path, (route) => ++requestCount <= passCount && route.continue());
}

export function sendJson(route: Route, json: unknown): Promise<void> {
  return route.fulfill({ headers: CORS_HEADERS, json });
}

export function sendProxyError(route: Route, code: ProxyErrorCode): Promise<void> {
  const isBusy = code === "busy";
  return route.fulfill({
    status: isBusy ? 429 : 502,
    headers: { ...CORS_HEADERS, ...(isBusy && { "Retry-After": "60" }) },
    json: { error: { code, message: code } },
  });
}

/** Keeps a toast or a pending request on screen for as long as its state is inspected. */
export async function disableLongTimers(page: Page): Promise<void> {
  await page.evaluate((maxDelayMs) => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(setTimer, _receiver, args) {
        return args[1] > maxDelayMs ? 0 : Reflect.apply(setTimer, window, args);
      },
    });
  }, MAX_TIMER_DELAY_MS);
}

/** Leaves every later request for the device's position pending. */
export async function holdPosition(page: Page): Promise<void> {
  await disableLongTimers(page);
  await page.evaluate("navigator.geolocation.getCurrentPosition = () => {}; undefined");
}

export async function advanceClock(page: Page, minutes: number): Promise<void> {
  await page.addScriptTag({ content: createClockScript(minutes * MINUTE_MS) });
}

function hasBackgroundColor(page: Page, color: string): Promise<boolean> {
  return page.evaluate(
    (rgb) =>
      [...document.querySelectorAll("div")].some(
        (element) => element.checkVisibility() && getComputedStyle(element).backgroundColor === rgb,
      ),
    colord(color).toRgbString(),
  );
}

async function emulateColorScheme(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}

/** Resolves once nothing on the page has the background colour of the other scheme. */
export async function setColorScheme(page: Page, colorScheme: "light" | "dark"): Promise<void> {
  const otherScheme = colorScheme === "dark" ? "light" : "dark";
  const otherTheme = colorScheme === "dark" ? LIGHT_THEME : DARK_THEME;
  // react-native-web misses a change that coincides with a render, so the change is repeated.
  for (let attemptCount = 0; attemptCount < MAX_SCHEME_ATTEMPT_COUNT; attemptCount++) {
    await emulateColorScheme(page, colorScheme);
    if (!(await hasBackgroundColor(page, otherTheme.colors.background))) return;
    await emulateColorScheme(page, otherScheme);
  }
  throw new Error(`The page did not render in colorScheme ${colorScheme}.`);
}
