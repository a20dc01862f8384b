import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import type { AppDependencies } from "../../src/dependencies";
import { authPersistence } from "../../src/native/authPersistence";
import { deviceAdapters } from "../../src/native/deviceAdapters";
import { DEV_BACKEND_PORTS } from "../shared/backendAddress";
import { connectBackend } from "../shared/connectBackend";
import DevApp from "../shared/DevApp";
import { adaptExpoGoLinks } from "./adaptExpoGoLinks";

// The emulators run on the computer that serves this bundle.
const backendHost = Constants.expoConfig?.hostUri?.split(":")[0];
if (!backendHost)
  throw new Error("expoConfig.hostUri is unset. Start this entry with npm run dev.");

const dependencies: AppDependencies = {
  ...deviceAdapters,
  links: adaptExpoGoLinks(deviceAdapters.links),
  ...connectBackend(backendHost, DEV_BACKEND_PORTS, authPersistence),
};

registerRootComponent(() => <DevApp dependencies={dependencies} />);
