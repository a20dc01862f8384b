import NetInfo from "@react-native-community/netinfo";
import { networkMonitor } from "../networkMonitor";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("NetInfo's reachability request is disabled", () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

// With its reachability request disabled, NetInfo reports isInternetReachable as false on iOS.
test.each([
  [true, true],
  [false, false],
  [null, true],
])("isConnected %p is reported as isOnline %p", (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  networkMonitor.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
});
