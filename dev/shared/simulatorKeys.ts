/** The function secrets of a local run. They are distinctive, so that a leak can be searched for. */
export const SIMULATOR_KEYS = {
  TFL_APP_KEY: "simulated-tfl-key",
  TOMTOM_API_KEY: "simulated-tomtom-key",
};
