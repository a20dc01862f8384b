import AsyncStorage from "@react-native-async-storage/async-storage";
import { version } from "../../package.json";
import type {
  AppDependencies,
  LinkProvider,
  LocationProvider,
  NetworkMonitor,
} from "../../src/dependencies";
import BrowserMap from "./BrowserMap";
import BrowserTimePicker from "./BrowserTimePicker";
import { showSystemDialog } from "./showSystemDialog";

declare global {
  interface WindowEventMap {
    /** Delivers the deep link in `detail` to the running app. */
    "evenway:link": CustomEvent<string>;
  }
}

function readBrowserPosition(): Promise<GeolocationPosition> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject),
  );
}

const location: LocationProvider = {
  async requestPermission() {
    const permission = await navigator.permissions.query({ name: "geolocation" });
    // A browser shows its permission prompt only when a position is requested.
    if (permission.state === "prompt") await Promise.allSettled([readBrowserPosition()]);
    return permission.state === "granted";
  },

  async getPosition() {
    const { coords } = await readBrowserPosition();
    return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy };
  },
};

const network: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    window.addEventListener("online", reportState, { signal: controller.signal });
    window.addEventListener("offline", reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

const links: LinkProvider = {
  getInitialUrl: () => Promise.resolve(new URLSearchParams(window.location.search).get("link")),

  subscribe(listener) {
    const handleLink = (event: CustomEvent<string>) => listener(event.detail);
    window.addEventListener("evenway:link", handleLink);
    return () => window.removeEventListener("evenway:link", handleLink);
  },

  openUrl: (url) => showSystemDialog("External link", url),
  openAppSettings: () =>
    showSystemDialog("System settings", "A phone opens the app's permissions here."),
};

/** Stand-ins for the dependencies that come from the phone. */
export const browserAdapters = {
  storage: AsyncStorage,
  location,
  network,
  links,
  shareText: (message) => showSystemDialog("Share sheet", message),
  composeMail: async ({ recipient, subject, body }) => {
    await showSystemDialog("Mail draft", `To: ${recipient}\nSubject: ${subject}\n\n${body}`);
    return true;
  },
  playHaptic: () => undefined,
  MapView: BrowserMap,
  TimePicker: BrowserTimePicker,
  appVersion: version,
} satisfies Partial<AppDependencies>;
