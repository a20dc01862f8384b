import {
  formatIsoTime,
  MINUTE_MS,
  type ArrivalHint,
  type Route as JourneyRoute,
} from "@evenway/core";
import type { Page, Route } from "playwright-core";
import { getResultCards, startSearch, waitForResults } from "../support/appActions";
import {
  ACCURATE_POSITION,
  createStorage,
  FIVE_PEOPLE,
  INACCURATE_POSITION,
  THREE_PEOPLE,
  TWO_PEOPLE,
} from "./support/drafts";
import type { Flow } from "./support/flow";
import {
  advanceClock,
  interceptRequests,
  pressButton,
  sendJson,
  sendProxyError,
  waitForText,
} from "./support/pageControls";

const DISRUPTION_TEXT =
  "Minor delays while a signal failure is fixed. Tickets are accepted on local buses. " +
  "The lift to the northbound platform is out of service until further notice.";

async function showResults(page: Page): Promise<void> {
  await startSearch(page);
  await waitForResults(page);
}

async function openFirstResult(page: Page): Promise<void> {
  await getResultCards(page).first().click();
  await waitForText(page, "Open directions");
}

/** Marks the access of each step-free route as unconfirmed, and disrupts its legs. */
async function addRouteWarnings(route: Route): Promise<void> {
  if (!route.request().postDataJSON().stepFree) return route.continue();
  const response = await route.fetch();
  if (!response.ok()) return route.fulfill({ response });
  const journey: JourneyRoute = await response.json();
  const legs = journey.legs.map((leg) => ({ ...leg, disruptions: [DISRUPTION_TEXT] }));
  await sendJson(route, { ...journey, legs, isAccessConfirmed: false });
}

/** Answers with services that were predicted two minutes ago. */
async function sendStaleArrivals(page: Page, route: Route): Promise<void> {
  const nowMs = await page.evaluate(() => Date.now());
  const hints = [8, 30].map((minutes): ArrivalHint => ({
    stopId: route.request().postDataJSON().stopId,
    lineName: "Victoria",
    destination: "",
    expectedArrival: formatIsoTime(nowMs + minutes * MINUTE_MS),
    secondsLeft: minutes * 60,
    fetchedAt: formatIsoTime(nowMs - 2 * MINUTE_MS),
  }));
  await sendJson(route, hints);
}

/** Fails every route to the first two candidates that the search asks for. */
function failTwoCandidates(page: Page): Promise<void> {
  const failedStopIds = new Set<string>();
  return interceptRequests(page, "route", (route) => {
    const { stopId } = route.request().postDataJSON().destination;
    if (failedStopIds.size < 2) failedStopIds.add(stopId);
    return failedStopIds.has(stopId) ? sendProxyError(route, "providerFailed") : route.continue();
  });
}

export const RESULTS_FLOWS: Flow[] = [
  {
    name: "results for three",
    options: { storage: createStorage(THREE_PEOPLE) },
    states: {
      "results-ranked": showResults,
      "results-help-sheet": async (page) => {
        await pressButton(page, "How places are ranked");
        await waitForText(page, "Short and even comes first");
      },
      "detail-live": async (page) => {
        await pressButton(page, "Close");
        await openFirstResult(page);
        await page.getByTestId("live-arrival").first().waitFor();
      },
      "detail-share-sheet": async (page) => {
        await pressButton(page, "Share");
        await waitForText(page, "Tell the group");
      },
      "detail-directions-sheet": async (page) => {
        await pressButton(page, "Close");
        await pressButton(page, "Open directions");
        await waitForText(page, "Citymapper");
      },
    },
  },
  {
    name: "results for five",
    options: { storage: createStorage(FIVE_PEOPLE), geolocation: INACCURATE_POSITION },
    states: {
      "results-five-people": async (page) => {
        await interceptRequests(page, "route", addRouteWarnings);
        await showResults(page);
      },
      "detail-five-people": async (page) => {
        await openFirstResult(page);
        await page
          .getByRole("button", { name: /\d stops/ })
          .first()
          .click();
      },
      "detail-start-sheet": async (page) => {
        await pressButton(page, "Open directions");
        await pressButton(page, /^Citymapper/);
        await waitForText(page, "Whose start?");
      },
    },
  },
  {
    name: "incomplete and outdated results",
    options: { storage: createStorage(TWO_PEOPLE) },
    states: {
      "results-partly-checked": async (page) => {
        await failTwoCandidates(page);
        await showResults(page);
      },
      "detail-stale-hint": async (page) => {
        await interceptRequests(page, "arrivals", (route) => sendStaleArrivals(page, route));
        await openFirstResult(page);
        await waitForText(page, "Last updated");
      },
      "detail-offline": async (page) => {
        await page.context().setOffline(true);
        await waitForText(page, "showing saved journeys");
      },
      "results-offline": async (page) => {
        await pressButton(page, "Back");
        await waitForText(page, "No connection – checked at");
      },
      "detail-times-passed": async (page) => {
        await advanceClock(page, 120);
        await openFirstResult(page);
        await waitForText(page, "These times have passed");
      },
      "plan-recent": async (page) => {
        await page.context().setOffline(false);
        await pressButton(page, "Back");
        await pressButton(page, "Back");
        await waitForText(page, "Recent plans stay on this device");
      },
      "places-recent": async (page) => {
        await pressButton(page, /^Person 1,/);
        await pressButton(page, /^Starting from/);
        await waitForText(page, "Recent places");
      },
    },
  },
  {
    name: "en-route results",
    options: {
      geolocation: ACCURATE_POSITION,
      link: "evenway://en-route?meet=Brixton&to=Liverpool%20Street",
    },
    states: { "results-en-route": waitForResults, "detail-en-route": openFirstResult },
  },
];
