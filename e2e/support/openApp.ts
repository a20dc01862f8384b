import type { Browser, BrowserContextOptions, Page } from "playwright-core";
import type { BackendPorts } from "../../dev/shared/backendAddress";
import { createClockScript } from "../../dev/shared/createClockScript";

/** A served browser entry. With only `url`, the page uses the backend of `npm run dev`. */
export interface AppTarget {
  url: string;
  ports?: BackendPorts;
  clockOffsetMs?: number;
}

export interface AppOptions extends Pick<
  BrowserContextOptions,
  "viewport" | "deviceScaleFactor" | "colorScheme" | "reducedMotion" | "timezoneId"
> {
  safeAreaInsets?: { top?: number; right?: number; bottom?: number; left?: number };
  /** The device's position. Without it, location permission is denied. */
  geolocation?: { latitude: number; longitude: number; accuracy?: number };
  /** AsyncStorage records that exist at the first launch. Values are stored as JSON. */
  storage?: Record<string, unknown>;
  /** The deep link that launches the app. */
  link?: string;
  isSimulatorMarkerVisible?: boolean;
}

const PHONE_VIEWPORT = { width: 390, height: 844 };
export const PHONE_SAFE_AREA_INSETS = { top: 47, bottom: 34 };

const ACTION_TIMEOUT_MS = 45_000;
const NAVIGATION_TIMEOUT_MS = 180_000;
const HIDDEN_MARKER_STYLE = `[data-testid="simulator-marker"] { display: none !important; }`;

/** Opens the app as a fresh install, in a browser context of its own. */
export async function openApp(
  browser: Browser,
  target: AppTarget,
  { safeAreaInsets, storage = {}, link, isSimulatorMarkerVisible, ...options }: AppOptions = {},
): Promise<Page> {
  const localStorage = Object.entries(storage).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: "en-GB",
    timezoneId: "Europe/London",
    permissions: options.geolocation ? ["geolocation"] : [],
    storageState: { cookies: [], origins: [{ origin: target.url, localStorage }] },
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript(`window.evenwayBackendPorts = ${JSON.stringify(target.ports)};`);
  if (target.clockOffsetMs) await context.addInitScript(createClockScript(target.clockOffsetMs));
  // Under `npm run dev`, these Metro sockets would reload the page when a source file changes.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);

  const page = await context.newPage();
  if (safeAreaInsets) {
    const session = await context.newCDPSession(page);
    await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
  }
  const query = link ? `?link=${encodeURIComponent(link)}` : "";
  await page.goto(`${target.url}/${query}`, { timeout: NAVIGATION_TIMEOUT_MS });
  if (!isSimulatorMarkerVisible) await page.addStyleTag({ content: HIDDEN_MARKER_STYLE });
  return page;
}

/** Delivers a deep link to the running app. */
export async function sendLink(page: Page, link: string): Promise<void> {
  await page.evaluate(
    (detail) => window.dispatchEvent(new CustomEvent("evenway:link", { detail })),
    link,
  );
}

/** Returns the text of a system dialog's stand-in, and closes the dialog. */
export async function readSystemDialog(
  page: Page,
  title: "Share sheet" | "Mail draft" | "External link" | "System settings",
): Promise<string> {
  const dialog = page.getByRole("dialog", { name: title });
  const text = await dialog.getByRole("paragraph").innerText();
  await dialog.getByRole("button", { name: "Close" }).click();
  return text;
}
