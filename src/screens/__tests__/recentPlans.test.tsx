import { DAY_MS, formatIsoTime, HOUR_MS } from "@evenway/core";
import { screen } from "@testing-library/react-native";
import {
  BRIXTON,
  createPlace,
  createStoredDraft,
  createTestPerson,
  EALING,
  STRATFORD,
} from "../../__tests__/support/fixtures";
import { advanceTime, NOW_MS, renderApp } from "../../__tests__/support/renderApp";
import { getButton, pressButton, typeQuery } from "../../__tests__/support/userActions";

const RECENT_PLAN_NAME = /^Checked at .*, Ealing Broadway and Stratford/;

async function runSearch() {
  await pressButton("Find meeting points");
  await advanceTime(1000);
}

/** Searches once, empties the draft and returns the storage of the closed app. */
async function storeRecentPlan(draftOverrides = {}) {
  const { storedRecords, unmount } = await renderApp({
    storedRecords: createStoredDraft(draftOverrides),
  });
  await runSearch();
  await pressButton("Back");
  await pressButton("New plan");
  unmount();
  return storedRecords;
}

describe("recent plans", () => {
  it("fills in the plan on a tap", async () => {
    await renderApp({ storedRecords: await storeRecentPlan() });

    await pressButton(RECENT_PLAN_NAME);

    expect(getButton(/^Person 2, Stratford/)).toBeOnTheScreen();
  });

  it("opens stored results with no connection", async () => {
    const { setOnline } = await renderApp({ storedRecords: await storeRecentPlan() });
    await setOnline(false);

    await pressButton(/^Results for/);

    expect(screen.getByRole("heading", { name: "Fairest places" })).toBeOnTheScreen();
    expect(screen.getByText("No connection – checked at 17:00")).toBeOnTheScreen();
  });

  it("asks for a new time if the reused time has passed", async () => {
    const time = formatIsoTime(NOW_MS + HOUR_MS);
    const storedRecords = await storeRecentPlan({ timing: "departAt", time });
    jest.setSystemTime(NOW_MS + DAY_MS);
    await renderApp({ storedRecords });

    await pressButton(RECENT_PLAN_NAME);

    expect(screen.getByText("Choose a future time")).toBeOnTheScreen();
  });

  it("takes a fresh current location for a reused plan", async () => {
    const place = createPlace(EALING, { source: "current", stopId: null });
    const people = [
      createTestPerson("Host", null, { place }),
      createTestPerson("Guest", STRATFORD),
    ];
    const { location, journeyClient } = await renderApp({
      storedRecords: await storeRecentPlan({ people }),
    });
    location.getPosition.mockResolvedValue({ lat: 51.46, lon: -0.21 });

    await pressButton(/^Checked at .*, Host and Guest/);
    await runSearch();

    const [request] = journeyClient.listCandidates.mock.lastCall;
    expect(request.origins[0]).toMatchObject({ lat: 51.46, lon: -0.21 });
  });

  it("checks again from where Home is now", async () => {
    const place = createPlace(EALING, { source: "saved", savedPlaceId: "home" });
    const people = [
      createTestPerson("Host", null, { place }),
      createTestPerson("Guest", STRATFORD),
    ];
    const storedRecords = await storeRecentPlan({ people });
    jest.setSystemTime(NOW_MS + HOUR_MS);
    const { journeyClient } = await renderApp({ storedRecords });
    await pressButton(/^Person 1,/);
    await pressButton(/^Starting from/);
    await pressButton("Set Home");
    await typeQuery("brixton");
    await pressButton(/^Brixton, .*station$/);
    await pressButton("Done");

    await pressButton(/^Results for/);
    await pressButton("Check again");

    const [request] = journeyClient.listCandidates.mock.lastCall;
    expect(request.origins[0]).toMatchObject({ lat: BRIXTON.lat, lon: BRIXTON.lon });
  });

  it("offers its places in Place Search before anything is typed", async () => {
    await renderApp({ storedRecords: await storeRecentPlan() });
    await pressButton(/^Person 1,/);
    await pressButton(/^Starting from/);

    await pressButton("Stratford, Station");

    expect(getButton(/^Starting from, Stratford/)).toBeOnTheScreen();
  });

  it("removes every plan from storage on Clear", async () => {
    const { storedRecords } = await renderApp({ storedRecords: await storeRecentPlan() });

    await pressButton("Clear recent plans");

    expect(JSON.stringify(storedRecords)).not.toContain("Stratford");
  });
});
