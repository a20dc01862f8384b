import type { Page } from "playwright-core";

/** The results list renders only the cards near the viewport. This height fits all five. */
export const TALL_VIEWPORT = { width: 390, height: 2400 };

const INITIAL_PERSON_COUNT = 2;
const SEARCH_TIMEOUT_MS = 120_000;

export interface PersonInput {
  /** The text to type. The first result whose name equals it is chosen. */
  from: string;
  mode?: "Public transport" | "Drive";
}

/** Fills in an empty plan through Person Edit and Place Search. */
export async function enterPeople(page: Page, people: PersonInput[]): Promise<void> {
  for (const [index, { from, mode }] of people.entries()) {
    const rowName = index < INITIAL_PERSON_COUNT ? `Person ${index + 1},` : "Add a person";
    await page.getByRole("button", { name: rowName }).click();
    await page.getByRole("button", { name: "Starting from" }).click();
    await page.getByRole("searchbox").fill(from);
    const resultButtons = page.getByRole("button");
    await resultButtons
      .filter({ has: page.getByText(from, { exact: true }) })
      .first()
      .click();
    if (mode) await page.getByRole("radio", { name: mode }).click();
    await page.getByRole("button", { name: "Done" }).click();
  }
}

export async function startSearch(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Find meeting points" }).click();
}

/** Waits until the progress bar counts at least `minCount` checked spots, and returns its count. */
export async function waitForCheckedCount(page: Page, minCount: number): Promise<number> {
  const count = await page.waitForFunction((threshold) => {
    const label = document.querySelector("[role=progressbar][aria-label^=Checking]")?.ariaLabel;
    const checkedCount = Number(/Checking (\d+) of/.exec(label ?? "")?.[1]);
    return checkedCount >= threshold && checkedCount;
  }, minCount);
  return Number(await count.jsonValue());
}

export function getResultCards(page: Page) {
  return page.getByTestId(/^result-card-/);
}

export async function waitForResults(page: Page): Promise<void> {
  await getResultCards(page).first().waitFor({ timeout: SEARCH_TIMEOUT_MS });
}

/** Enters `people` into an empty plan, searches and waits for Results. */
export async function findMeetingPoints(page: Page, people: PersonInput[]): Promise<void> {
  await enterPeople(page, people);
  await startSearch(page);
  await waitForResults(page);
}
