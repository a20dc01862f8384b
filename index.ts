import { registerRootComponent } from "expo";
import { createElement } from "react";
import App from "./src/App";
import type { AppDependencies } from "./src/dependencies";
import { deviceAdapters } from "./src/native/deviceAdapters";
import { authPersistence } from "./src/native/authPersistence";
import { readReleaseSettings } from "./src/native/releaseSettings";
import { createFirebaseClients, getProxyUrl } from "./src/native/firebaseClients";
import { createJourneyClient } from "./src/services/journeyService";
import { createFirebaseSyncBackend } from "./src/services/sync/firebaseSyncBackend";

const { firebaseOptions, feedbackAddress } = readReleaseSettings();

const dependencies: AppDependencies = {
  ...deviceAdapters,
  journeyClient: createJourneyClient(getProxyUrl(firebaseOptions.projectId)),
  syncBackend: createFirebaseSyncBackend(createFirebaseClients(firebaseOptions, authPersistence)),
  feedbackAddress,
};

registerRootComponent(() => createElement(App, { dependencies }));
