import { parseLink } from "@evenway/core";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { getResultsSummary, waitForLinkStages } from "../../__tests__/support/linkActions";
import { createStoredHome, openSettings } from "../../__tests__/support/openSettings";
import { pressButton } from "../../__tests__/support/userActions";
import { EXAMPLE_LINKS } from "../../constants/shortcuts";

async function openShortcuts(options = {}) {
  const app = await openSettings(options);
  await pressButton("Voice and shortcuts");
  return app;
}

it("shows the phrases of this platform's assistant only", async () => {
  const expectedTexts = {
    ios: ["Say “Hey Siri”, then", "“Meet on my way with Evenway”"],
    android: ["Say “Hey Google”, then", "“Open Meet on my way in Evenway”"],
  };

  await openShortcuts();

  const shownTexts = Object.values(expectedTexts)
    .flat()
    .filter((text) => screen.queryByText(text));
  expect(shownTexts).toEqual(expectedTexts[Platform.OS]);
});

it.each(EXAMPLE_LINKS)("has a valid example link for $title", ({ url }) => {
  expect(parseLink(url).fault).toBeNull();
});

it("runs an example link", async () => {
  await openShortcuts({ storedRecords: createStoredHome() });

  await pressButton("Try Home and Stratford");
  await waitForLinkStages();

  expect(getResultsSummary("Person 1 from Home and Person 2 from Stratford")).toBeOnTheScreen();
});

it("shares an example link", async () => {
  const { shareText } = await openShortcuts();

  await pressButton("Share Home and Stratford");

  expect(shareText.mock.calls).toEqual([["evenway://find?from=home&from=Stratford"]]);
});

it("says so if the share sheet does not open", async () => {
  await openShortcuts({ shareText: () => Promise.reject(new Error("No share activity")) });

  await pressButton("Share Home and Stratford");

  expect(screen.getByText("Couldn’t open sharing. Try again.")).toBeOnTheScreen();
});
