import { screen } from "@testing-library/react-native";
import { createFakeJourneyClient } from "./fakeJourneyClient";
import { advanceTime, renderApp } from "./renderApp";

const STAGE_COUNT = 3;

/** Lets the lookup, the search and the navigation run. Each starts after the previous one renders. */
export async function waitForLinkStages() {
  for (let stage = 0; stage < STAGE_COUNT; stage += 1) await advanceTime(100);
}

/** Starts the app with `initialUrl` and the other options of `renderApp`. */
export async function launchWithLink(initialUrl, options = {}) {
  const app = await renderApp({ initialUrl, ...options });
  await waitForLinkStages();
  return app;
}

export async function receiveLink(app, url) {
  await app.receiveUrl(url);
  await waitForLinkStages();
}

/** Returns the line of Results that says who starts where. */
export function getResultsSummary(sentence) {
  return screen.getByLabelText(sentence);
}

/** A journey client whose `method` never responds. */
export function createHangingClient(method) {
  return { ...createFakeJourneyClient(), [method]: jest.fn(() => new Promise(() => {})) };
}
