import { screen } from "@testing-library/react-native";
import { createFakeJourneyClient } from "../../__tests__/support/fakeJourneyClient";
import { createStoredDraft } from "../../__tests__/support/fixtures";
import {
  createHangingClient,
  getResultsSummary,
  launchWithLink,
  receiveLink,
} from "../../__tests__/support/linkActions";
import { createStoredHome } from "../../__tests__/support/openSettings";
import { advanceTime, renderApp } from "../../__tests__/support/renderApp";
import { getButton, pressButton } from "../../__tests__/support/userActions";

const HOME_LINK = "evenway://find?from=home&from=Stratford";
const OTHER_LINK = "evenway://find?from=Ealing&from=Waterloo";
const HOME_SUMMARY = "Person 1 from Home and Person 2 from Stratford";
const OTHER_SUMMARY = "Person 1 from Ealing Broadway and Person 2 from Waterloo";

describe("a complete link", () => {
  it("acceptance 12: opens Results for Home and a station at cold start", async () => {
    await launchWithLink(HOME_LINK, { storedRecords: createStoredHome() });

    expect(screen.getByText("Fairest places")).toBeOnTheScreen();
    expect(getResultsSummary(HOME_SUMMARY)).toBeOnTheScreen();
  });

  it("acceptance 12: opens Results for Home and a station at warm start", async () => {
    const app = await renderApp({ storedRecords: createStoredHome() });

    await receiveLink(app, HOME_LINK);

    expect(screen.getByText("Fairest places")).toBeOnTheScreen();
    expect(getResultsSummary(HOME_SUMMARY)).toBeOnTheScreen();
  });

  it("shows each place while it is looked up", async () => {
    const journeyClient = createHangingClient("searchPlaces");

    await launchWithLink(HOME_LINK, { storedRecords: createStoredHome(), journeyClient });

    expect(screen.getByText("Home")).toBeOnTheScreen();
    expect(screen.getByText("“Stratford”")).toBeOnTheScreen();
    expect(screen.getByText("Looking it up…")).toBeOnTheScreen();
  });

  it("shows Searching while routes are checked", async () => {
    await launchWithLink(OTHER_LINK, { journeyClient: createHangingClient("fetchRoute") });

    expect(screen.getByText("Finding a fair spot")).toBeOnTheScreen();
  });

  it("leads Back to Plan, with the draft unchanged, whichever screen was open", async () => {
    const app = await renderApp({ storedRecords: createStoredDraft() });
    await pressButton(/^Person 2, Stratford/);
    await receiveLink(app, OTHER_LINK);

    await pressButton("Back");

    expect(getButton("Find meeting points")).toBeOnTheScreen();
    expect(getButton(/^Person 2, Stratford/)).toBeOnTheScreen();
  });

  it("routes with the link's modes, access needs and time", async () => {
    const { journeyClient } = await launchWithLink(
      "evenway://find?from=Brixton&from=Ealing&mode=transit&mode=drive&access=stepFree&timing=arriveBy&time=2027-01-16T19:00+01:00",
    );

    const requests = journeyClient.fetchRoute.mock.calls.map(([request]) => request);
    const findRequest = (stopId) => requests.find(({ origin }) => origin.stopId === stopId);
    const timing = { timing: "arriveBy", time: "2027-01-16T18:00:00.000Z" };
    expect(findRequest("HUBBRX")).toMatchObject({ mode: "transit", stepFree: true, ...timing });
    expect(findRequest("HUBEAL")).toMatchObject({ mode: "drive", stepFree: false, ...timing });
  });

  it("starts an en-route search from the current location", async () => {
    await launchWithLink("evenway://en-route?meet=Stratford&to=my+home.", {
      storedRecords: createStoredHome(),
    });

    expect(screen.getByText(/On your way to Home/)).toBeOnTheScreen();
    expect(
      getResultsSummary("You from Current location and Person 2 from Stratford"),
    ).toBeOnTheScreen();
  });
});

describe("a newer link", () => {
  it.each(["searchPlaces", "fetchRoute"])("aborts the older link's %s call", async (method) => {
    const journeyClient = createFakeJourneyClient();
    journeyClient[method].mockReturnValueOnce(new Promise(() => {}));
    const app = await launchWithLink(HOME_LINK, {
      storedRecords: createStoredHome(),
      journeyClient,
    });

    await receiveLink(app, OTHER_LINK);

    const [, olderSignal] = journeyClient[method].mock.calls[0];
    expect(olderSignal.aborted).toBe(true);
    expect(getResultsSummary(OTHER_SUMMARY)).toBeOnTheScreen();
  });

  it.each([
    ["question", "evenway://find"],
    ["results", "evenway://find?from=Brixton&from=Stratford"],
  ])("replaces the older link's %s", async (_stage, olderUrl) => {
    const app = await launchWithLink(olderUrl);

    await receiveLink(app, OTHER_LINK);

    expect(getResultsSummary(OTHER_SUMMARY)).toBeOnTheScreen();
    await pressButton("Back");
    expect(getButton("Find meeting points")).toBeOnTheScreen();
  });

  it("is not replaced by a launch URL that resolves later", async () => {
    const links = {
      getInitialUrl: () => new Promise((resolve) => setTimeout(resolve, 50, "evenway://find")),
      subscribe: (listener) => {
        listener(OTHER_LINK);
        return () => {};
      },
    };

    await launchWithLink(null, { links });

    expect(getResultsSummary(OTHER_SUMMARY)).toBeOnTheScreen();
  });
});

it("ignores a URL of another scheme, which leaves the search running", async () => {
  const app = await launchWithLink(OTHER_LINK, {
    journeyClient: createHangingClient("fetchRoute"),
  });

  await receiveLink(app, "exp://127.0.0.1:8081");

  expect(screen.getByText("Finding a fair spot")).toBeOnTheScreen();
  expect(app.journeyClient.fetchRoute.mock.lastCall[1].aborted).toBe(false);
});

it("starts no search when a lookup ends after Cancel", async () => {
  const journeyClient = createFakeJourneyClient();
  const response = await journeyClient.searchPlaces({ query: "Ealing" });
  journeyClient.searchPlaces.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 5000, response)),
  );
  await launchWithLink(OTHER_LINK, { journeyClient });

  await pressButton("Cancel");
  await advanceTime(5000);

  expect(getButton("Find meeting points")).toBeOnTheScreen();
  expect(journeyClient.listCandidates).not.toHaveBeenCalled();
});

it("does not run the launch link again after a render error", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const MapView = () => {
    throw new Error("Render failure");
  };
  const { journeyClient } = await launchWithLink(OTHER_LINK, { MapView });
  journeyClient.searchPlaces.mockClear();

  await pressButton("Back to my plan");
  await advanceTime(1000);

  expect(getButton("Find meeting points")).toBeOnTheScreen();
  expect(journeyClient.searchPlaces).not.toHaveBeenCalled();
});
