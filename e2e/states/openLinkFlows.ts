import { sendLink } from "../support/openApp";
import type { Flow } from "./support/flow";
import { holdRequests, waitForText } from "./support/pageControls";

export const OPEN_LINK_FLOWS: Flow[] = [
  {
    name: "opening links",
    states: {
      "open-link-looking-up": async (page) => {
        await waitForText(page, "Add a person");
        await holdRequests(page, "places");
        await sendLink(page, "evenway://find?from=51.5,-0.12&from=Stratford&from=Richmond");
        await waitForText(page, "Looking up places");
      },
      "open-link-missing-place": async (page) => {
        await page.unrouteAll();
        await sendLink(page, "evenway://find?from=home&from=Stratford");
        await waitForText(page, /Home isn.t set yet/);
      },
      "open-link-unknown": async (page) => {
        await sendLink(page, "evenway://unknown");
        await waitForText(page, /That link isn.t one Evenway knows/);
      },
    },
  },
];
