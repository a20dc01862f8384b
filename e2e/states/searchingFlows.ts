import { NO_ROUTE } from "@evenway/core";
import { startSearch, waitForCheckedCount } from "../support/appActions";
import { createStorage, FIVE_PEOPLE, INACCURATE_POSITION, THREE_PEOPLE } from "./support/drafts";
import type { Flow } from "./support/flow";
import {
  holdPosition,
  holdRequests,
  interceptRequests,
  pressButton,
  sendJson,
  sendProxyError,
  waitForText,
} from "./support/pageControls";

export const SEARCHING_FLOWS: Flow[] = [
  {
    name: "a search that finds nothing",
    options: { storage: createStorage(THREE_PEOPLE) },
    states: {
      "searching-progress": async (page) => {
        await holdRequests(page, "route", 36);
        await startSearch(page);
        await waitForCheckedCount(page, 8);
      },
      "searching-busy": async (page) => {
        await pressButton(page, "Cancel");
        await interceptRequests(page, "route", (route) => sendProxyError(route, "busy"));
        await startSearch(page);
        await waitForText(page, "still checking");
      },
      "searching-failed": async (page) => {
        await pressButton(page, "Cancel");
        await interceptRequests(page, "route", (route) => route.abort());
        await startSearch(page);
        await waitForText(page, "Search stopped");
      },
      "results-none": async (page) => {
        await interceptRequests(page, "route", (route) => sendJson(route, NO_ROUTE));
        await pressButton(page, "Retry");
        await waitForText(page, "No shared meeting point found");
      },
    },
  },
  {
    name: "a search from the current location",
    options: { storage: createStorage(FIVE_PEOPLE), geolocation: INACCURATE_POSITION },
    states: {
      "searching-inaccurate-location": async (page) => {
        await holdRequests(page, "route");
        await startSearch(page);
        await waitForText(page, "stations picked");
      },
      "searching-locating": async (page) => {
        await pressButton(page, "Cancel");
        await holdPosition(page);
        await startSearch(page);
        await waitForText(page, "Finding your location");
      },
    },
  },
  {
    name: "a search without location permission",
    options: { storage: createStorage(FIVE_PEOPLE) },
    states: {
      "searching-location-denied": async (page) => {
        await startSearch(page);
        await waitForText(page, "Location off");
      },
    },
  },
];
