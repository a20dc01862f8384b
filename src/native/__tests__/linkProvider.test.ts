import * as Linking from "expo-linking";
import { linkProvider } from "../linkProvider";

jest.mock("expo-linking", () => ({
  addEventListener: jest.fn(),
  openURL: jest.fn(),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));

test("the launch URL is delivered only once", async () => {
  Linking.getLinkingURL.mockReturnValue("evenway://find");
  Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));

  const urls = [await linkProvider.getInitialUrl(), await linkProvider.getInitialUrl()];

  expect(urls).toEqual(["evenway://find", null]);
});

test("a subscriber receives the URL of each link event", () => {
  const listener = jest.fn();
  linkProvider.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: "evenway://find?from=home" });

  expect(listener.mock.calls).toEqual([["evenway://find?from=home"]]);
});

test("unsubscribing removes the native subscription", () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValue(subscription);

  linkProvider.subscribe(jest.fn())();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test("openUrl rejects if no app opens the URL", async () => {
  Linking.openURL.mockRejectedValue(new Error("No app handles the URL"));

  await expect(linkProvider.openUrl("https://example.com")).rejects.toThrow("No app handles");
});
