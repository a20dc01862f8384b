import * as Linking from "expo-linking";
import type { LinkProvider } from "../dependencies";

export const linkProvider: LinkProvider = {
  // A Siri intent opens its URL after launch, so `getInitialURL` would miss it on a cold start.
  getInitialUrl: () => Promise.resolve(Linking.getLinkingURL()),

  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openAppSettings: Linking.openSettings,
};
