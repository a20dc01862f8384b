import * as Linking from "expo-linking";
import type { LinkProvider } from "../dependencies";

/** The system keeps the latest URL for the whole process, so a recreated activity would rerun it. */
function consumeUrl<Url>(url: Url): Url {
  Linking.clearInitialURL();
  return url;
}

export const linkProvider: LinkProvider = {
  // A Siri intent opens its URL after launch, so `getInitialURL` would miss it on a cold start.
  getInitialUrl: () => Promise.resolve(consumeUrl(Linking.getLinkingURL())),

  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(consumeUrl(url)));
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openAppSettings: Linking.openSettings,
};
