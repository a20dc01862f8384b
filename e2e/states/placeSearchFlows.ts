import type { Page } from "playwright-core";
import { INACCURATE_POSITION } from "./support/drafts";
import type { Flow } from "./support/flow";
import {
  holdPosition,
  holdRequests,
  interceptRequests,
  pressButton,
  sendProxyError,
  waitForText,
} from "./support/pageControls";

async function openPlaceSearch(page: Page): Promise<void> {
  await pressButton(page, /^Person 1,/);
  await pressButton(page, /^Starting from/);
}

function typeQuery(page: Page, query: string): Promise<void> {
  return page.getByRole("searchbox").fill(query);
}

export const PLACE_SEARCH_FLOWS: Flow[] = [
  {
    name: "searching for a place",
    states: {
      "places-empty": async (page) => {
        await openPlaceSearch(page);
        await waitForText(page, "Anywhere in or around London");
      },
      "places-loading": async (page) => {
        await holdRequests(page, "places");
        await typeQuery(page, "str");
        await page.getByRole("progressbar", { name: "Searching places" }).waitFor();
      },
      "places-results": async (page) => {
        await page.unrouteAll();
        await typeQuery(page, "strat");
        await waitForText(page, "Addresses and places");
      },
      "places-no-results": async (page) => {
        await typeQuery(page, "zzzzqq");
        await waitForText(page, "No places found");
      },
      "places-failed": async (page) => {
        await interceptRequests(page, "places", (route) => sendProxyError(route, "providerFailed"));
        await typeQuery(page, "bank");
        await waitForText(page, /Couldn.t search places/);
      },
      "places-location-denied": async (page) => {
        await pressButton(page, "Clear search");
        await pressButton(page, "Current location");
        await waitForText(page, "Location off");
      },
      "places-set-home": async (page) => {
        await pressButton(page, "Set Home");
        await waitForText(page, "save as Home");
      },
      "places-offline": async (page) => {
        await pressButton(page, "Not now");
        await page.context().setOffline(true);
        await waitForText(page, "No connection");
      },
    },
  },
  {
    name: "using the current location",
    options: { geolocation: INACCURATE_POSITION },
    states: {
      "person-inaccurate-location": async (page) => {
        await openPlaceSearch(page);
        await pressButton(page, "Current location");
        await waitForText(page, "only approximate");
      },
      "places-locating": async (page) => {
        await holdPosition(page);
        await pressButton(page, /^Starting from/);
        await pressButton(page, "Current location");
        await waitForText(page, "Finding your location");
      },
    },
  },
];
