import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { browserLocalPersistence } from "firebase/auth";
import type { AppDependencies } from "../../src/dependencies";
import { LOOPBACK_HOST } from "../shared/backendAddress";
import { connectBackend } from "../shared/connectBackend";
import DevApp from "../shared/DevApp";
import { BACKEND_PORTS } from "./backendLocation";
import { browserAdapters } from "./browserAdapters";
import "./switch.css";

const dependencies: AppDependencies = {
  ...browserAdapters,
  ...connectBackend(LOOPBACK_HOST, BACKEND_PORTS, browserLocalPersistence),
};

registerRootComponent(() => <DevApp dependencies={dependencies} />);
