import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createRoute } from "../../../core/src/journey/__tests__/routeFixtures";
import {
  HOST,
  createDrivingRoute,
  GUEST,
  openStoredResult,
} from "../../__tests__/support/openResultDetail";
import { advanceTime } from "../../__tests__/support/renderApp";
import { getButton, pressButton } from "../../__tests__/support/userActions";

const EXPECTED_APP_NAMES = {
  ios: ["Apple Maps", "Google Maps", "Citymapper"],
  android: ["Google Maps", "Citymapper", "HERE WeGo"],
};

async function chooseApp(appName) {
  await pressButton("Open directions");
  await pressButton(new RegExp(`^${appName},`));
}

async function chooseStart(label) {
  await pressButton(new RegExp(`^${label}, From`));
  await advanceTime(1);
}

const readOpenedQuery = ({ links }) =>
  Object.fromEntries(new URL(links.openUrl.mock.lastCall[0]).searchParams);

describe("the directions sheet", () => {
  it("offers the platform's three apps", async () => {
    await openStoredResult();

    await pressButton("Open directions");

    const buttons = screen.getAllByRole("button", { name: /^[\w ]+, Public transport/ });
    const names = buttons.map(({ props }) => props.accessibilityLabel.split(",")[0]);
    expect(names).toEqual(EXPECTED_APP_NAMES[Platform.OS]);
  });

  it("opens the chosen app with the chosen person's start and mode, and closes", async () => {
    const app = await openStoredResult();

    await chooseApp("Google Maps");
    await chooseStart("Guest");

    expect(readOpenedQuery(app)).toMatchObject({
      origin: "51.541,-0.004",
      destination: "51.507,-0.143",
      travelmode: "driving",
    });
    expect(screen.queryByText("Whose start?")).toBeNull();
  });

  it.each([
    ["now", null, undefined],
    ["departAt", "2027-01-15T17:00:00.000Z", "2027-01-15T17:19:00+00:00"],
    ["arriveBy", "2027-01-15T17:30:00.000Z", "2027-01-15T17:30:00+00:00"],
    ["arriveBy", "2027-01-15T16:30:00.000Z", undefined],
  ])(
    "for timing %s at %s, gives Citymapper the arrival time %s",
    async (timing, time, expectedTime) => {
      const app = await openStoredResult({ plan: { timing, time } });

      await chooseApp("Citymapper");
      await chooseStart("Host");

      expect(readOpenedQuery(app).arrival_time).toBe(expectedTime);
    },
  );

  it("does not offer Citymapper to a driver", async () => {
    await openStoredResult();

    await chooseApp("Citymapper");

    expect(getButton(/^Guest, Choose another app for driving/)).toBeDisabled();
  });

  it("does not offer directions to a person who is already there", async () => {
    await openStoredResult({ routes: [createRoute(0, 0, []), createDrivingRoute()] });

    await chooseApp("Google Maps");

    expect(getButton(/^Host, Already there/)).toBeDisabled();
  });

  it("reminds a person with access needs to set them in the app", async () => {
    await openStoredResult({ people: [{ ...HOST, stepFree: true }, GUEST] });

    await chooseApp("Google Maps");

    expect(screen.getByText("Set access needs in Google Maps")).toBeOnTheScreen();
  });

  it("reports a link that fails to open, until the app is changed", async () => {
    const { links } = await openStoredResult();
    links.openUrl.mockRejectedValue(new Error("No app opens the URL"));

    await chooseApp("Google Maps");
    await chooseStart("Host");
    expect(screen.getByText("Couldn’t open Google Maps. Try another app.")).toBeOnTheScreen();

    await pressButton("Change app");
    await pressButton(/^Citymapper,/);
    expect(screen.queryByText(/Couldn’t open/)).toBeNull();
  });
});

describe("the share sheet", () => {
  async function readSharedText(buttonName) {
    const { shareText } = await openStoredResult();
    await pressButton("Share");
    await pressButton(buttonName);
    return shareText.mock.lastCall[0];
  }

  it("acceptance 11: the link opens the maps app at the candidate, and the text holds no personal places", async () => {
    const text = await readSharedText("Share meeting point");

    expect(text.split("\n")).toEqual([
      "Let’s meet at Green Park",
      expect.stringMatching(/^Fri 15 Jan, 17:25( \(London time\))?$/),
      "",
      "Apple Maps: https://maps.apple.com/?ll=51.507,-0.143&q=Green%20Park",
      "Google Maps: https://www.google.com/maps/search/?api=1&query=51.507,-0.143",
    ]);
  });

  it("shares directions with no person, origin or mode", async () => {
    const text = await readSharedText("Share directions");

    expect(text).toMatch(
      / https:\/\/www.google.com\/maps\/dir\/\?api=1&destination=51.507,-0.143$/,
    );
    expect(text).not.toMatch(/Host|Guest|Acre Lane|Stratford/);
  });

  it("stays open and reports a failure", async () => {
    const { shareText } = await openStoredResult();
    shareText.mockRejectedValue(new Error("The share sheet is unavailable"));

    await pressButton("Share");
    await pressButton("Share meeting point");

    expect(screen.getByText("Couldn’t share. Try again.")).toBeOnTheScreen();
  });
});
