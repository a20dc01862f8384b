import * as Location from "expo-location";
import { locationProvider } from "../locationProvider";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  enableNetworkProviderAsync: jest.fn(() => Promise.reject(new Error("Declined"))),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

test.each([
  { granted: true, hasServices: true, expectedResult: true },
  { granted: true, hasServices: false, expectedResult: false },
  { granted: false, hasServices: true, expectedResult: false },
])(
  "requestPermission is $expectedResult with granted=$granted and hasServices=$hasServices",
  async ({ granted, hasServices, expectedResult }) => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);

    expect(await locationProvider.requestPermission()).toBe(expectedResult);
  },
);

test.each([
  [40, 40],
  [null, undefined],
])("getPosition maps accuracy %p to accuracyMeters %p", async (accuracy, accuracyMeters) => {
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 51.5, longitude: -0.12, accuracy },
  });

  expect(await locationProvider.getPosition()).toEqual({ lat: 51.5, lon: -0.12, accuracyMeters });
});

test("requestPermission is true if the user turns location on in the system dialog", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.enableNetworkProviderAsync.mockImplementationOnce(async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
  });

  expect(await locationProvider.requestPermission()).toBe(true);
});

test("getPosition prefers a recent, accurate position", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 51.4, longitude: -0.2, accuracy: 10 },
  });

  expect(await locationProvider.getPosition()).toEqual({
    lat: 51.4,
    lon: -0.2,
    accuracyMeters: 10,
  });
});
