import type { Flow } from "./support/flow";
import { disableLongTimers, pressButton, waitForText } from "./support/pageControls";

export const SETTINGS_FLOWS: Flow[] = [
  {
    name: "settings",
    states: {
      "settings-empty": async (page) => {
        await page.getByRole("tab", { name: "Settings" }).click();
        await waitForText(page, "Synced");
      },
      privacy: async (page) => {
        await pressButton(page, "Privacy and data sources");
        await waitForText(page, "Leaves this device");
      },
      shortcuts: async (page) => {
        await pressButton(page, "Back");
        await pressButton(page, "Voice and shortcuts");
        await waitForText(page, "Links for automations");
      },
      "settings-no-mail-sheet": async (page) => {
        await pressButton(page, "Back");
        // The stand-in for the mail draft is a dialog element.
        await page.evaluate("HTMLDialogElement.prototype.showModal = null");
        await pressButton(page, "Send feedback");
        await waitForText(page, "No mail app found");
      },
      "settings-home-sheet": async (page) => {
        await pressButton(page, "Close");
        await pressButton(page, /^Home, Not set/);
        await page.getByRole("searchbox").fill("Walthamstow Central");
        await page.getByRole("button", { name: "Walthamstow Central" }).first().click();
        await pressButton(page, /^Home, Walthamstow/);
        await waitForText(page, "Clear Home");
      },
      "settings-offline": async (page) => {
        await pressButton(page, "Close");
        await waitForText(page, "Synced");
        await page.context().setOffline(true);
        await waitForText(page, "Not syncing");
      },
      "settings-toast": async (page) => {
        await disableLongTimers(page);
        await pressButton(page, /^Home, Walthamstow/);
        await pressButton(page, "Clear Home");
        await waitForText(page, "Changes waiting");
      },
    },
  },
];
