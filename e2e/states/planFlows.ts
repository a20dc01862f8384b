import {
  createStorage,
  DISTANT_START,
  FIVE_PEOPLE,
  PAST_TIME,
  THREE_PEOPLE,
} from "./support/drafts";
import type { Flow } from "./support/flow";
import { disableLongTimers, pressButton, waitForText } from "./support/pageControls";

export const PLAN_FLOWS: Flow[] = [
  {
    name: "a first launch",
    states: {
      "plan-empty": (page) => waitForText(page, "Add a starting point"),
      "person-empty": async (page) => {
        await pressButton(page, /^Person 1,/);
        await waitForText(page, "Choose a starting point");
      },
      recovery: async (page) => {
        await pressButton(page, "Done");
        // Plan reads the time zone when it renders a chosen time.
        await page.evaluate("Date.prototype.getTimezoneOffset = null");
        await page.getByRole("radio", { name: "Depart at" }).click();
        await waitForText(page, "Something went wrong");
      },
    },
  },
  {
    name: "editing a plan",
    options: { storage: createStorage(THREE_PEOPLE) },
    states: {
      "plan-filled": (page) => waitForText(page, "Ealing Broadway"),
      "person-filled": async (page) => {
        await pressButton(page, /^Guest,/);
        await waitForText(page, "Avoid stairs");
      },
      "plan-offline": async (page) => {
        await pressButton(page, "Done");
        await page.context().setOffline(true);
        await waitForText(page, "No connection");
      },
      "plan-toast": async (page) => {
        await page.context().setOffline(false);
        await disableLongTimers(page);
        await pressButton(page, "Remove Friend");
        await waitForText(page, "Friend removed");
      },
    },
  },
  {
    name: "editing a plan of five",
    options: { storage: createStorage(FIVE_PEOPLE), timezoneId: "America/New_York" },
    states: {
      "plan-five-people": (page) => waitForText(page, "Times are London time"),
      "plan-time-sheet": async (page) => {
        await pressButton(page, /^Time,/);
        await waitForText(page, "Choose a time");
      },
      "person-driver": async (page) => {
        await pressButton(page, "Close");
        await pressButton(page, /^Driver from the west,/);
        await waitForText(page, "Address or place");
      },
      "person-long-name": async (page) => {
        await pressButton(page, "Done");
        await pressButton(page, /^W{20},/);
        await waitForText(page, "20/20");
      },
    },
  },
  {
    name: "a time in the past",
    options: { storage: createStorage(PAST_TIME) },
    states: { "plan-past-time": (page) => waitForText(page, "Choose a future time") },
  },
  {
    name: "a start outside the service area",
    options: { storage: createStorage(DISTANT_START) },
    states: { "plan-too-far": (page) => waitForText(page, "too far from London") },
  },
];
