import {
  enterPeople,
  findMeetingPoints,
  getResultCards,
  startSearch,
  TALL_VIEWPORT,
  waitForCheckedCount,
  waitForResults,
} from "./support/appActions";
import { configureSimulator, setUpBrowserTests } from "./support/testSession";

const openApp = setUpBrowserTests();

/** Reads each card's figures from its accessible name, and keeps its visible text. */
async function readResultCards(page) {
  const cards = await getResultCards(page).all();
  return Promise.all(
    cards.map(async (card) => {
      const label = await card.getByRole("button").getAttribute("aria-label");
      const readNumber = (pattern) => Number(pattern.exec(label)[1]);
      return {
        text: await card.innerText(),
        rank: readNumber(/^Number (\d)/),
        name: /^Number \d, (.+?):/.exec(label)[1],
        minutes: [...label.matchAll(/Person \d (\d+) minute/g)].map((match) => Number(match[1])),
        walkMinutes: readNumber(/(\d+) minutes? of walking/),
        changeCount: label.includes("no changes") ? 0 : readNumber(/(\d+) change/),
      };
    }),
  );
}

/** Opens a result and reads each person's timeline. A stop is labelled "12:04, Name". */
async function openTimelines(page, { rank }) {
  await page.getByTestId(`result-card-${rank}`).click();
  const tripCards = page.getByTestId(/^trip-/);
  await tripCards.first().getByRole("group").first().waitFor();
  return Promise.all(
    (await tripCards.all()).map(async (card) => ({
      text: await card.innerText(),
      stopNames: await card
        .getByRole("group", { name: /^\d\d:\d\d, / })
        .evaluateAll((stops) => stops.map((stop) => stop.ariaLabel.slice("12:04, ".length))),
    })),
  );
}

function sumMinutes({ minutes }) {
  return minutes.reduce((sum, value) => sum + value);
}

function calculateCardScore(card) {
  const { minutes, walkMinutes, changeCount } = card;
  const spread = Math.max(...minutes) - Math.min(...minutes);
  return spread + (sumMinutes(card) + 0.5 * walkMinutes + 3 * changeCount) / minutes.length;
}

test("Ealing Broadway, Stratford and Brixton give five ranked cards and three timelines", async () => {
  const origins = ["Ealing Broadway", "Stratford", "Brixton"];
  const page = await openApp({ viewport: TALL_VIEWPORT });

  await findMeetingPoints(
    page,
    origins.map((from) => ({ from })),
  );

  const cards = await readResultCards(page);
  expect(cards.map(({ rank }) => rank)).toEqual([1, 2, 3, 4, 5]);

  const timelines = await openTimelines(page, cards[0]);
  expect(timelines.map(({ stopNames }) => [stopNames[0], stopNames.at(-1)])).toEqual(
    origins.map((origin) => [origin, cards[0].name]),
  );
});

test("acceptance 3: progress rises, then cards appear in score order with their figures", async () => {
  const page = await openApp({ viewport: TALL_VIEWPORT });
  await enterPeople(page, [{ from: "Paddington" }, { from: "Liverpool Street" }]);
  await configureSimulator({ latencyMs: 500 });

  await startSearch(page);
  const firstCount = await waitForCheckedCount(page, 1);
  expect(await waitForCheckedCount(page, firstCount + 1)).toBeGreaterThan(firstCount);
  await waitForResults(page);

  const cards = await readResultCards(page);
  const scores = cards.map(calculateCardScore);
  expect(cards).toHaveLength(5);
  expect(scores).toEqual([...scores].sort((first, second) => first - second));
  for (const card of cards) {
    const { text, minutes } = card;
    expect(minutes).toHaveLength(2);
    expect(text).toContain(`${sumMinutes(card)} total`);
    expect(text).toContain(`${Math.round((Math.min(...minutes) / Math.max(...minutes)) * 100)}%`);
    expect(text.match(/^\d+ min$/gm).slice(0, 2)).toEqual(minutes.map((value) => `${value} min`));
  }
});

test("acceptance 4: in a mixed plan, the driver has one drive leg with parking not checked", async () => {
  const page = await openApp();
  await findMeetingPoints(page, [
    { from: "Finsbury Park" },
    { from: "Hammersmith", mode: "Drive" },
  ]);
  const [card] = await readResultCards(page);

  const [transitTimeline, driverTimeline] = await openTimelines(page, card);

  expect(driverTimeline.stopNames).toEqual(["Hammersmith", card.name]);
  expect(driverTimeline.text).toContain(`Drive ${card.minutes[1]} min · parking not checked`);
  expect(transitTimeline.stopNames[0]).toBe("Finsbury Park");
  expect(transitTimeline.text).not.toContain("parking not checked");
});
