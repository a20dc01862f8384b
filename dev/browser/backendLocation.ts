import { DEV_BACKEND_PORTS, LOOPBACK_HOST, type BackendPorts } from "../shared/backendAddress";

declare global {
  interface Window {
    /** Set by browser tests before the page loads, because their backend uses free ports. */
    evenwayBackendPorts?: BackendPorts;
  }
}

export const BACKEND_PORTS = window.evenwayBackendPorts ?? DEV_BACKEND_PORTS;

export const SIMULATOR_MAP_URL = `http://${LOOPBACK_HOST}:${BACKEND_PORTS.simulator}/_simulator/map`;
