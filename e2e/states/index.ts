import { LINK_DEVICE_FLOWS } from "./linkDeviceFlows";
import { OPEN_LINK_FLOWS } from "./openLinkFlows";
import { PLACE_SEARCH_FLOWS } from "./placeSearchFlows";
import { PLAN_FLOWS } from "./planFlows";
import { RESULTS_FLOWS } from "./resultsFlows";
import { SEARCHING_FLOWS } from "./searchingFlows";
import { SETTINGS_FLOWS } from "./settingsFlows";

/** Every screen state. The accessibility test and `npm run screenshots` both visit them all. */
export const FLOWS = [
  ...PLAN_FLOWS,
  ...PLACE_SEARCH_FLOWS,
  ...SEARCHING_FLOWS,
  ...RESULTS_FLOWS,
  ...SETTINGS_FLOWS,
  ...LINK_DEVICE_FLOWS,
  ...OPEN_LINK_FLOWS,
];
