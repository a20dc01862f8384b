import type { Page } from "playwright-core";
import { openApp } from "../support/openApp";
import type { Flow } from "./support/flow";
import { advanceClock, interceptRequests, pressButton, waitForText } from "./support/pageControls";

async function openLinkDevice(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Settings" }).click();
  await waitForText(page, "Synced");
  await pressButton(page, /^Link this device/);
  await waitForText(page, "Start on either device");
}

/** Opens a second install with the backend and clock of `page`. */
async function openOtherDevice(page: Page): Promise<Page> {
  const browser = page.context().browser();
  if (!browser) throw new Error("The context of page has no browser.");
  const { nowMs, ...target } = await page.evaluate(() => ({
    url: window.location.origin,
    ports: window.evenwayBackendPorts,
    nowMs: Date.now(),
  }));
  return openApp(browser, { ...target, clockOffsetMs: nowMs - Date.now() });
}

export const LINK_DEVICE_FLOWS: Flow[] = [
  {
    name: "linking a device",
    states: {
      "link-device": openLinkDevice,
      "link-enter-code": async (page) => {
        await pressButton(page, /^Enter a code/);
        await waitForText(page, "On your other device");
      },
      "link-wrong-code": async (page) => {
        await page.getByRole("textbox").fill("ABC");
        await pressButton(page, "Link devices");
        await waitForText(page, "Check it against your other device");
      },
      "link-code-failed": async (page) => {
        await pressButton(page, "Back");
        await interceptRequests(page, "createLinkCode", (route) => route.abort());
        await pressButton(page, /^Show a code/);
        await waitForText(page, /Couldn.t get a code/);
      },
      "link-show-code": async (page) => {
        await page.unrouteAll();
        await pressButton(page, "Try again");
        await waitForText(page, "Works once");
      },
      "link-code-expired": async (page) => {
        await advanceClock(page, 11);
        await waitForText(page, "This code has expired");
      },
    },
  },
  {
    name: "two linked devices",
    states: {
      "link-success": async (page) => {
        const otherPage = await openOtherDevice(page);
        await Promise.all([openLinkDevice(page), openLinkDevice(otherPage)]);
        await pressButton(otherPage, /^Show a code/);
        const code = await otherPage.getByLabel(/^Link code:/).innerText();
        await pressButton(page, /^Enter a code/);
        await page.getByRole("textbox").fill(code);
        await pressButton(page, "Link devices");
        await waitForText(page, "Devices linked");
        await otherPage.context().close();
      },
      "link-device-linked": async (page) => {
        await pressButton(page, "Done");
        await pressButton(page, /^Link this device/);
        await waitForText(page, "This device is linked");
      },
      "link-unlink-sheet": async (page) => {
        await pressButton(page, /^Unlink this device/);
        await waitForText(page, "Unlink this device?");
      },
    },
  },
];
