import { fireEvent, screen } from "@testing-library/react-native";
import { BRIXTON, createStoredRecord } from "./fixtures";
import { advanceTime, renderApp } from "./renderApp";

export const SAVED_HOME = {
  id: "home",
  label: "Home",
  name: BRIXTON.name,
  lat: BRIXTON.lat,
  lon: BRIXTON.lon,
  stopId: BRIXTON.stopId,
  updatedAt: "2027-01-01T00:00:00.000Z",
};

export function createStoredHome() {
  const home = { record: SAVED_HOME, isPending: true, uid: null };
  return createStoredRecord("evenway.savedPlaces", { replicas: { home } });
}

/** Renders the app, with the options of `renderApp`, and selects the Settings tab. */
export async function openSettings(options) {
  const app = await renderApp(options);
  fireEvent.press(screen.getByLabelText("Settings"));
  await advanceTime(0);
  return app;
}
