import { act, render, screen } from "@testing-library/react-native";
import { AppState, Pressable, View } from "react-native";
import App from "../../App";
import { createFakeJourneyClient } from "./fakeJourneyClient";
import { createFakeSyncServer } from "./fakeSyncServer";

/** Friday 15 January 2027, 17:00 in London. Every test starts at this time, on fake timers. */
export const NOW_MS = Date.parse("2027-01-15T17:00:00Z");

const FakeMap = ({ markers }) => (
  <View testID="map">
    {markers.map(({ id, view, accessibilityLabel, onPress }) => (
      <Pressable key={id} testID={`marker-${id}`} aria-label={accessibilityLabel} onPress={onPress}>
        {view}
      </Pressable>
    ))}
  </View>
);

/** Tests confirm a time with `fireEvent(screen.getByTestId("time-picker"), "confirm", timeMs)`. */
const FakeTimePicker = (props) => <View testID="time-picker" {...props} />;

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => act(async () => listeners.forEach((listener) => listener(value))),
  };
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app over stand-ins. `storedRecords` is the device storage and is mutated, so
 * passing the same object again simulates a restart. `overrides` replace dependencies.
 */
export async function renderApp({ storedRecords = {}, initialUrl = null, ...overrides } = {}) {
  const connectivity = createEmitter();
  const urls = createEmitter();
  const appStates = createEmitter();
  jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => ({
    remove: appStates.subscribe(listener),
  }));

  const dependencies = {
    journeyClient: createFakeJourneyClient(),
    syncBackend: createFakeSyncServer().createBackend(),
    storage: {
      getItem: async (key) => storedRecords[key] ?? null,
      setItem: async (key, value) => void (storedRecords[key] = value),
      removeItem: async (key) => void delete storedRecords[key],
    },
    location: {
      requestPermission: jest.fn(async () => true),
      getPosition: jest.fn(async () => ({ lat: 51.53, lon: -0.2, accuracyMeters: 40 })),
    },
    network: { subscribe: connectivity.subscribe },
    links: {
      getInitialUrl: async () => initialUrl,
      subscribe: urls.subscribe,
      openUrl: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
    shareText: jest.fn(async () => {}),
    composeMail: jest.fn(async () => true),
    playHaptic: jest.fn(),
    MapView: FakeMap,
    TimePicker: FakeTimePicker,
    appVersion: "1.2.3",
    feedbackAddress: "feedback@example.com",
    ...overrides,
  };

  render(<App dependencies={dependencies} />);
  await advanceTime(0);

  return {
    ...dependencies,
    storedRecords,
    setOnline: connectivity.emit,
    setAppState: appStates.emit,
    receiveUrl: urls.emit,
    unmount: screen.unmount,
  };
}

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
