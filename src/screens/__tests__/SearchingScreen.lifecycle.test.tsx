import { NO_ROUTE } from "@evenway/core";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { ScreenStackItem } from "react-native-screens";
import { advanceTime } from "../../__tests__/support/renderApp";
import {
  completeSearch,
  listResultButtons,
  ROUTE_LATENCY_MS,
  startSearch,
  waitForSearch,
} from "../../__tests__/support/searchActions";
import { getButton, pressButton, typeQuery } from "../../__tests__/support/userActions";

const FIND_LINK = "evenway://find?from=Brixton&from=Stratford";

const listAbortStates = ({ fetchRoute }) =>
  fetchRoute.mock.calls.map(([, signal]) => signal.aborted);

/** The event that the native stack sends after a swipe back. */
async function dismissTopScreen() {
  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  await act(async () => fireEvent(topScreen, "dismissed", { nativeEvent: { dismissCount: 1 } }));
}

describe("leaving Searching", () => {
  it.each([
    ["Cancel", () => pressButton("Cancel")],
    ["a swipe back", dismissTopScreen],
  ])("by %s aborts the calls and stays on Plan", async (_, leaveScreen) => {
    const { journeyClient } = await startSearch();
    await leaveScreen();
    await waitForSearch();

    expect(listAbortStates(journeyClient)).toEqual(Array(6).fill(true));
    expect(getButton("Find meeting points")).toBeOnTheScreen();
    expect(screen.queryByText("Recent")).toBeNull();
  });

  it("for a link does not cancel the link's search", async () => {
    const app = await startSearch();
    await app.receiveUrl(FIND_LINK);
    await advanceTime(0);
    await waitForSearch();

    expect(
      screen.getByLabelText("Person 1 from Brixton and Person 2 from Stratford"),
    ).toBeOnTheScreen();
    expect(listResultButtons()).toHaveLength(5);
  });

  it("for Results leaves Plan as the previous screen", async () => {
    await completeSearch();
    await pressButton("Back");

    expect(getButton("Find meeting points")).toBeOnTheScreen();
  });
});

describe("in the background", () => {
  it("sends no call", async () => {
    const app = await startSearch();
    await app.setAppState("background");
    await waitForSearch();

    expect(listAbortStates(app.journeyClient)).toEqual(Array(6).fill(true));
    expect(screen.getByText("Checking 0 of 6 spots")).toBeOnTheScreen();
  });

  it("completes after the return, with every spot checked", async () => {
    const app = await startSearch();
    await advanceTime(ROUTE_LATENCY_MS);
    await app.setAppState("background");
    await waitForSearch();
    await app.setAppState("active");
    await waitForSearch();

    expect(listResultButtons()).toHaveLength(5);
    expect(screen.queryByText(/couldn't be checked/)).toBeNull();
  });
});

describe("a repeated search", () => {
  async function searchWithThirdPerson() {
    await completeSearch();
    await pressButton("Back");
    await pressButton(/^Add a person/);
    await pressButton(/^Starting from/);
    await typeQuery("Brixton");
    await pressButton(/^Brixton, .*station$/);
    await pressButton("Done");
    await pressButton("Find meeting points");
  }

  it("shows no progress of the first search", async () => {
    await searchWithThirdPerson();

    expect(screen.getByText("Checking 0 of 6 spots")).toBeOnTheScreen();
    expect(screen.queryByText("Fairest so far")).toBeNull();
  });

  it("has the added person on every card", async () => {
    await searchWithThirdPerson();
    await waitForSearch();

    expect(
      screen.getAllByRole("button", { name: /^Number \d.*Person 3 \d+ minutes/ }),
    ).toHaveLength(5);
  });
});

describe("Change the plan", () => {
  it("fills Plan with the plan of a link", async () => {
    const app = await completeSearch({ getRoute: () => NO_ROUTE });
    await app.receiveUrl(FIND_LINK);
    await advanceTime(0);
    await waitForSearch();
    await pressButton("Change the plan");

    expect(getButton(/^Person 1, Brixton/)).toBeOnTheScreen();
    expect(getButton("Undo")).toBeOnTheScreen();
  });
});
