import type { Browser, Page } from "playwright-core";
import type { TestStack } from "../../dev/scripts/testStack";
import { DEMO_PROJECT_ID, LOOPBACK_HOST } from "../../dev/shared/backendAddress";
import { launchBrowser } from "./launchBrowser";
import { openApp, type AppOptions } from "./openApp";

const TEST_TIMEOUT_MS = 240_000;

function getTestStack(): TestStack {
  const stackJson = process.env.EVENWAY_TEST_STACK;
  if (!stackJson) throw new Error("EVENWAY_TEST_STACK is unset. Use npm run test:browser.");
  return JSON.parse(stackJson);
}

async function sendRequest(method: string, url: string, body?: object): Promise<string> {
  const response = await fetch(url, {
    method,
    // The Firestore emulator skips its rules for the token "owner".
    headers: { "Content-Type": "application/json", Authorization: "Bearer owner" },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${text}`);
  return text;
}

export function readEmulatorOutput(): Promise<string> {
  return sendRequest("GET", `${getTestStack().url}/_control/emulator-output`);
}

/** Kills the emulators as a crash would. Their data is lost. */
export async function killEmulators(): Promise<void> {
  await sendRequest("POST", `${getTestStack().url}/_control/kill-emulators`);
}

/** Starts the emulators on their former ports, unless they are running. */
export async function startEmulators(): Promise<void> {
  await sendRequest("POST", `${getTestStack().url}/_control/start-emulators`);
}

/** Sets the simulator's `latencyMs` or `faults` until the end of the test. */
export async function configureSimulator(settings: object): Promise<void> {
  const origin = `http://${LOOPBACK_HOST}:${getTestStack().ports.simulator}`;
  await sendRequest("PUT", `${origin}/_simulator/options`, settings);
}

/** Returns the update time of every Firestore document, by path. */
export async function listFirestoreDocuments(): Promise<Record<string, string>> {
  const origin = `http://${LOOPBACK_HOST}:${getTestStack().ports.firestore}`;
  const root = `projects/${DEMO_PROJECT_ID}/databases/(default)/documents`;
  const query = { structuredQuery: { from: [{ allDescendants: true }] } };
  const rows: { document?: { name: string; updateTime: string } }[] = JSON.parse(
    await sendRequest("POST", `${origin}/v1/${root}:runQuery`, query),
  );
  return Object.fromEntries(
    rows.flatMap(({ document }) =>
      document ? [[document.name.replace(`${root}/`, ""), document.updateTime]] : [],
    ),
  );
}

/**
 * Registers the hooks of a browser test file, and returns a function that opens the app.
 * After each test, they restore the backend and fail the test if a page threw an uncaught error.
 */
export function setUpBrowserTests(): (options?: AppOptions) => Promise<Page> {
  let browser: Browser;
  jest.setTimeout(TEST_TIMEOUT_MS);

  beforeAll(async () => {
    browser = await launchBrowser();
  });

  afterEach(async () => {
    const pages = browser.contexts().flatMap((context) => context.pages());
    const pageErrors = await Promise.all(pages.map((page) => page.pageErrors()));
    await Promise.all(browser.contexts().map((context) => context.close()));
    await configureSimulator({ latencyMs: 0, faults: [] });
    await startEmulators();
    expect(pageErrors.flat()).toEqual([]);
  });

  afterAll(() => browser.close());

  return (options) => openApp(browser, getTestStack(), options);
}
