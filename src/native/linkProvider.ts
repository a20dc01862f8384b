import * as Linking from "expo-linking";
import type { LinkProvider } from "../dependencies";

export const linkProvider: LinkProvider = {
  getInitialUrl: Linking.getInitialURL,

  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openAppSettings: Linking.openSettings,
};
