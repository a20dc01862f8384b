import { screen } from "@testing-library/react-native";
import { createStoredDraft } from "./support/fixtures";
import { advanceTime, renderApp } from "./support/renderApp";
import { getButton, pressButton } from "./support/userActions";

const CORRUPT_VALUES = ["{", "null", '"text"', '{"state":{"draft":7,"searches":7},"version":1}'];
const OTHER_KEYS = ["evenway.recentPlans", "evenway.savedPlaces", "evenway.settings"];

describe("App", () => {
  it.each(CORRUPT_VALUES)("keeps the draft when every other record is %s", async (value) => {
    const corruptRecords = Object.fromEntries(OTHER_KEYS.map((key) => [key, value]));

    await renderApp({ storedRecords: { ...corruptRecords, ...createStoredDraft() } });

    expect(getButton(/^Person 1, Ealing Broadway/)).toBeOnTheScreen();
  });

  it.each(CORRUPT_VALUES)("starts with an empty plan when the draft is %s", async (value) => {
    await renderApp({ storedRecords: { "evenway.draft": value } });

    expect(screen.getAllByText("Add a starting point")).toHaveLength(2);
  });

  it("recovers from a render error with the plan intact", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const MapView = () => {
      throw new Error("Render failure");
    };
    await renderApp({ storedRecords: createStoredDraft(), MapView });
    await pressButton("Find meeting points");
    await advanceTime(1000);
    expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

    await pressButton("Back to my plan");

    expect(getButton(/^Person 1, Ealing Broadway/)).toBeOnTheScreen();
  });
});
