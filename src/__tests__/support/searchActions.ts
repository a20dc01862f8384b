import { screen } from "@testing-library/react-native";
import { createFakeJourneyClient, createRoute } from "./fakeJourneyClient";
import { createStoredDraft } from "./fixtures";
import { advanceTime, renderApp } from "./renderApp";
import { pressButton } from "./userActions";

export const ROUTE_LATENCY_MS = 1000;

/** Longer than any search over the fixture stations, including its retries. */
const SEARCH_DURATION_MS = 20_000;

export const waitForSearch = () => advanceTime(SEARCH_DURATION_MS);

/** A client that answers each route call with `getRoute(request)`, after `ROUTE_LATENCY_MS`. */
export function createSlowJourneyClient(getRoute = createRoute) {
  const client = createFakeJourneyClient();
  client.fetchRoute.mockImplementation(async (request, signal) => {
    await new Promise((resolve, reject) => {
      setTimeout(resolve, ROUTE_LATENCY_MS);
      signal.addEventListener("abort", () => reject(new Error("The route call was aborted")));
    });
    return getRoute(request);
  });
  return client;
}

/** Renders the app with `draft` on Plan and presses Find. No route call has been answered yet. */
export async function startSearch({ draft = {}, getRoute = createRoute, ...overrides } = {}) {
  const app = await renderApp({
    storedRecords: createStoredDraft(draft),
    journeyClient: createSlowJourneyClient(getRoute),
    ...overrides,
  });
  await pressButton("Find meeting points");
  return app;
}

export async function completeSearch(options = {}) {
  const app = await startSearch(options);
  await waitForSearch();
  return app;
}

export function listResultButtons() {
  return screen.queryAllByRole("button", { name: /^Number \d/ });
}
