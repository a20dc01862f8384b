import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import {
  BRIXTON,
  createStoredDraft,
  createTestPerson,
  EALING,
  STRATFORD,
} from "../../__tests__/support/fixtures";
import { renderApp } from "../../__tests__/support/renderApp";
import { getButton, pressButton, pressRadio, typeQuery } from "../../__tests__/support/userActions";

const renderPeople = (people) => renderApp({ storedRecords: createStoredDraft({ people }) });

const createPeople = (count) =>
  Array.from({ length: count }, (_, index) =>
    createTestPerson(`Person ${index + 1}`, [EALING, STRATFORD, BRIXTON][index % 3]),
  );

async function chooseStation(label, stationName) {
  await pressButton(new RegExp(`^${label},`));
  await pressButton(/^Starting from/);
  await typeQuery(stationName);
  await pressButton(new RegExp(`^${stationName}, .*station$`));
  await pressButton("Done");
}

describe("PlanScreen", () => {
  it("starts with two blank rows and a hint", async () => {
    await renderApp();

    expect(screen.getAllByText("Add a starting point")).toHaveLength(2);
    expect(screen.getByText(/Add where everyone starts/)).toBeOnTheScreen();
  });

  it("acceptance 1: search stays disabled until all places are set", async () => {
    await renderApp();

    await chooseStation("Person 1", "Brixton");
    expect(getButton("Find meeting points")).toBeDisabled();

    await chooseStation("Person 2", "Stratford");
    expect(getButton("Find meeting points")).toBeEnabled();
  });

  it("acceptance 2: the add control is disabled with five people", async () => {
    await renderPeople(createPeople(5));

    expect(getButton(/^Add a person/)).toBeDisabled();
  });

  it("acceptance 2: the remove controls are hidden with two people", async () => {
    await renderPeople(createPeople(3));

    await pressButton("Remove Person 3");

    expect(screen.queryByRole("button", { name: /^Remove/ })).toBeNull();
  });

  it("opens the person that was just added", async () => {
    await renderApp();

    await pressButton(/^Add a person/);

    expect(screen.getByRole("heading", { name: "Person 3" })).toBeOnTheScreen();
  });

  it("adds one person on a double tap", async () => {
    await renderApp();
    await pressButton(/^Add a person/);

    fireEvent.press(screen.getByLabelText(/^Add a person/, { includeHiddenElements: true }));
    await pressButton("Done");

    expect(getButton("Add a person, 3 of 5")).toBeOnTheScreen();
  });

  it("closes Person Edit when Undo removes its person", async () => {
    await renderPeople(createPeople(2));
    await pressButton("New plan");
    await pressButton(/^Person 1,/);

    await pressButton("Undo");

    expect(getButton(/^Person 1, Ealing Broadway/)).toBeOnTheScreen();
  });

  it("renumbers default labels after a removal", async () => {
    await renderPeople(createPeople(3));

    await pressButton("Remove Person 1");

    expect(getButton(/^Person 1, Stratford/)).toBeOnTheScreen();
  });

  it("restores a removed person on Undo", async () => {
    await renderPeople(createPeople(3));

    await pressButton("Remove Person 1");
    await pressButton("Undo");

    expect(getButton(/^Person 1, Ealing Broadway/)).toBeOnTheScreen();
  });

  it("withdraws Undo after a later edit", async () => {
    await renderPeople(createPeople(3));
    await pressButton("Remove Person 1");

    await pressRadio("Arrive by");

    expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
  });

  it("announces nothing while another screen covers it", async () => {
    const { setOnline } = await renderPeople(createPeople(2));
    await pressButton(/^Person 1,/);
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await setOnline(false);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it("empties the draft on New plan", async () => {
    await renderPeople(createPeople(4));

    await pressButton("New plan");

    expect(screen.getAllByText("Add a starting point")).toHaveLength(2);
  });

  it("blocks the search and names the person who starts in Delhi", async () => {
    const delhi = { name: "Delhi", lat: 28.61, lon: 77.21 };
    await renderPeople([createTestPerson("Host", EALING), createTestPerson("Guest", delhi)]);

    expect(screen.getByText(/^Guest starts too far from London/)).toBeOnTheScreen();
    expect(getButton("Find meeting points")).toBeDisabled();
  });

  it("disables the search with the reason while offline", async () => {
    const { setOnline } = await renderPeople(createPeople(2));

    await setOnline(false);

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen();
    expect(getButton("Find meeting points")).toBeDisabled();
  });

  it("restores the draft after a restart", async () => {
    const { storedRecords, unmount } = await renderApp();
    await chooseStation("Person 1", "Brixton");
    unmount();

    await renderApp({ storedRecords });

    expect(getButton(/^Person 1, Brixton/)).toBeOnTheScreen();
  });

  it("reports a failed save and keeps the edit", async () => {
    const storage = { getItem: async () => null, setItem: () => Promise.reject(new Error("Full")) };
    await renderApp({ storage });

    await pressRadio("Arrive by");

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Arrive by" })).toBeChecked();
  });
});
