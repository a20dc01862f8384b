import { initializeApp } from "firebase-admin/app";

export {
  checkLinkCode,
  createLinkCode,
  redeemLinkCode,
  revokeLinkCode,
} from "./deviceLink/callables";
export { proxyJourneyRequest, refreshStationIndex } from "./proxy/cloudFunctions";

initializeApp();
