import { HOUR_MS, ProxyError } from "@evenway/core";
import { screen } from "@testing-library/react-native";
import { createRoute } from "../../__tests__/support/fakeJourneyClient";
import { advanceTime, NOW_MS, renderApp } from "../../__tests__/support/renderApp";
import {
  completeSearch,
  createSlowJourneyClient,
  listResultButtons,
  waitForSearch,
} from "../../__tests__/support/searchActions";
import { getButton, pressButton } from "../../__tests__/support/userActions";

const FAILING_STOP_IDS = ["940GZZLUBST", "940GZZLUOXC"];

function createPartlyFailingRoute(request) {
  if (FAILING_STOP_IDS.includes(request.destination.stopId)) {
    throw new ProxyError("providerFailed", "The provider answered 500");
  }
  return createRoute(request);
}

/** Completes a search at 17:00, restarts the app at 18:00 and opens the stored results. */
async function openStoredResults(searchOptions = {}) {
  const { storedRecords, unmount } = await completeSearch(searchOptions);
  unmount();
  jest.setSystemTime(NOW_MS + HOUR_MS);
  const app = await renderApp({ storedRecords, journeyClient: createSlowJourneyClient() });
  await pressButton(/^Results for/);
  return app;
}

describe("a partly checked search", () => {
  it("says how many spots are missing", async () => {
    await completeSearch({ getRoute: createPartlyFailingRoute });

    expect(screen.getByText("2 spots couldn't be checked")).toBeOnTheScreen();
    expect(listResultButtons()).toHaveLength(4);
  });

  it("requests only the missing routes on Retry", async () => {
    const getRoute = jest.fn(createPartlyFailingRoute);
    await completeSearch({ getRoute });
    getRoute.mockClear().mockImplementation(createRoute);
    await pressButton("Retry");
    await waitForSearch();

    const stopIds = getRoute.mock.calls.map(([{ destination }]) => destination.stopId);
    expect(new Set(stopIds)).toEqual(new Set(FAILING_STOP_IDS));
    expect(getButton(/^Number 1, Baker Street/)).toBeOnTheScreen();
  });

  it("searches again on Retry after a restart", async () => {
    await openStoredResults({ getRoute: createPartlyFailingRoute });
    await pressButton("Retry");
    await waitForSearch();

    expect(getButton(/^Number 1, Baker Street/)).toBeOnTheScreen();
    expect(screen.queryByText(/couldn't be checked/)).toBeNull();
  });

  it("keeps its cards on Retry while offline", async () => {
    const app = await completeSearch({ getRoute: createPartlyFailingRoute });
    await app.setOnline(false);
    await pressButton("Retry");

    expect(screen.getByText(/^No connection – go online/)).toBeOnTheScreen();
    expect(listResultButtons()).toHaveLength(4);
  });
});

describe("stored results", () => {
  it("are readable offline, marked with their time", async () => {
    const app = await openStoredResults();
    await app.setOnline(false);

    expect(listResultButtons()).toHaveLength(5);
    expect(screen.getByText("No connection – checked at 17:00")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Check again" })).toBeNull();
    expect(app.journeyClient.fetchRoute).not.toHaveBeenCalled();
  });

  it("are replaced by Check again", async () => {
    await openStoredResults();
    await pressButton("Check again");
    await waitForSearch();

    expect(screen.getByText(/^6 spots checked at 18:00/)).toBeOnTheScreen();
  });

  it("offer no Check again once their time has passed", async () => {
    await openStoredResults({ draft: { timing: "departAt", time: "2027-01-15T17:30:00.000Z" } });

    expect(screen.getByText("Checked at 17:00")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Check again" })).toBeNull();
  });

  it("cannot be removed by the Undo of an earlier Clear", async () => {
    await completeSearch();
    await pressButton("Back");
    await pressButton("Clear recent plans");
    await pressButton("Find meeting points");
    await advanceTime(3000);

    expect(listResultButtons()).not.toHaveLength(0);
    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });
});
