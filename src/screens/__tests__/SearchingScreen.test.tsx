import { ProxyError } from "@evenway/core";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { createRoute } from "../../__tests__/support/fakeJourneyClient";
import { createTestPerson, EALING, STRATFORD } from "../../__tests__/support/fixtures";
import { advanceTime } from "../../__tests__/support/renderApp";
import {
  completeSearch,
  createSlowJourneyClient,
  listResultButtons,
  ROUTE_LATENCY_MS,
  startSearch,
  waitForSearch,
} from "../../__tests__/support/searchActions";
import { getButton, pressButton } from "../../__tests__/support/userActions";

const CURRENT_PLACE = { ...EALING, name: "Current location", stopId: null, source: "current" };
const LOCATED_DRAFT = {
  people: [
    createTestPerson("Host", null, { place: CURRENT_PLACE }),
    createTestPerson("Guest", STRATFORD),
  ],
};

const neverResolve = () => new Promise(() => {});
const createLocation = (getPosition, isGranted = true) => ({
  requestPermission: jest.fn(async () => isGranted),
  getPosition,
});
const createPosition = (accuracyMeters) => async () => ({ lat: 51.53, lon: -0.2, accuracyMeters });
const throwUnreachable = () => {
  throw new ProxyError("unreachable", "Connection refused");
};

describe("progress", () => {
  it("says that it is locating, and hides the earlier position", async () => {
    await startSearch({ draft: LOCATED_DRAFT, location: createLocation(neverResolve) });

    expect(screen.getByText("Finding your location…")).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Start for Host/)).toBeNull();
    expect(screen.getByLabelText("Start for Guest: Stratford")).toBeOnTheScreen();
  });

  it("states the accuracy of the location", async () => {
    await startSearch({ draft: LOCATED_DRAFT, location: createLocation(createPosition(200)) });

    expect(screen.getByText("Location accurate to 200 m")).toBeOnTheScreen();
    expect(screen.queryByText(/only approximate/)).toBeNull();
  });

  it("warns of an accuracy above 200 m, on both screens", async () => {
    await startSearch({ draft: LOCATED_DRAFT, location: createLocation(createPosition(201)) });
    expect(screen.getByText(/only approximate/)).toBeOnTheScreen();

    await waitForSearch();
    expect(listResultButtons()).toHaveLength(5);
    expect(screen.getByText(/only approximate/)).toBeOnTheScreen();
  });

  it("says that it is picking stations until they are listed", async () => {
    const journeyClient = createSlowJourneyClient();
    journeyClient.listCandidates.mockImplementation(neverResolve);
    await startSearch({ journeyClient });

    expect(screen.getByLabelText("In progress. Picking stations")).toBeOnTheScreen();
  });

  it("marks each candidate on the map", async () => {
    await startSearch();

    expect(screen.getAllByTestId(/^marker-candidate-/)).toHaveLength(6);
  });

  it("raises the count as routes arrive", async () => {
    await startSearch();
    expect(screen.getByRole("progressbar", { name: "Checking 0 of 6 spots" })).toBeOnTheScreen();

    await advanceTime(ROUTE_LATENCY_MS);
    expect(
      screen.getByRole("progressbar", { name: /Checking [1-5] of 6 spots/ }),
    ).toBeOnTheScreen();
  });

  it("names the fairest place so far once there is one", async () => {
    await startSearch();
    expect(screen.queryByText("Fairest so far")).toBeNull();

    await advanceTime(ROUTE_LATENCY_MS);
    expect(screen.getByText("Fairest so far")).toBeOnTheScreen();
    expect(screen.getByText("Baker Street")).toBeOnTheScreen();
  });

  it("announces progress to a screen reader", async () => {
    await startSearch();
    await advanceTime(ROUTE_LATENCY_MS);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^(25|50|75)% checked$/),
    );
  });

  it("keeps checking while journey data is busy", async () => {
    const getRoute = jest.fn(createRoute).mockImplementationOnce(() => {
      throw new ProxyError("busy", "Quota exceeded", 5000);
    });
    await startSearch({ getRoute });
    await advanceTime(ROUTE_LATENCY_MS);
    expect(screen.getByText("Journey data is busy – still checking")).toBeOnTheScreen();

    await waitForSearch();
    expect(listResultButtons()).toHaveLength(5);
  });
});

describe("failures", () => {
  it("retries when journey data could not be reached", async () => {
    const getRoute = jest.fn(throwUnreachable);
    await completeSearch({ getRoute });
    expect(screen.getByText("Couldn't reach journey data. Retry?")).toBeOnTheScreen();

    getRoute.mockImplementation(createRoute);
    await pressButton("Retry");
    await waitForSearch();
    expect(listResultButtons()).toHaveLength(5);
  });

  it("disables Retry while offline, with the reason", async () => {
    const app = await completeSearch({ getRoute: throwUnreachable });
    await app.setOnline(false);

    expect(getButton("Retry")).toBeDisabled();
    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
  });

  it("opens Settings when location permission is denied", async () => {
    const app = await startSearch({
      draft: LOCATED_DRAFT,
      location: createLocation(neverResolve, false),
    });
    expect(screen.getByText("Location off – enable in Settings")).toBeOnTheScreen();

    await pressButton("Open Settings");
    expect(app.links.openAppSettings).toHaveBeenCalledTimes(1);
  });

  it("offers Retry after the location timeout", async () => {
    await startSearch({ draft: LOCATED_DRAFT, location: createLocation(neverResolve) });
    await advanceTime(10_000);

    expect(screen.getByText("Couldn't get your location")).toBeOnTheScreen();
    expect(getButton("Retry")).toBeEnabled();
  });

  it("names a person who is located outside the service area, and leads to Plan", async () => {
    const location = createLocation(async () => ({ lat: 37.32, lon: -122.03 }));
    await startSearch({ draft: LOCATED_DRAFT, location });
    expect(screen.getByText(/^Host starts too far from London/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();

    await pressButton("Change the plan");
    expect(getButton("Find meeting points")).toBeOnTheScreen();
  });
});
