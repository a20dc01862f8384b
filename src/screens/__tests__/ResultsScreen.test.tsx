import { NO_ROUTE } from "@evenway/core";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";
import { createRoute } from "../../__tests__/support/fakeJourneyClient";
import {
  CENTRAL_STATIONS,
  createTestPerson,
  EALING,
  STRATFORD,
} from "../../__tests__/support/fixtures";
import { advanceTime, renderApp } from "../../__tests__/support/renderApp";
import {
  completeSearch,
  listResultButtons,
  waitForSearch,
} from "../../__tests__/support/searchActions";
import { getButton, pressButton } from "../../__tests__/support/userActions";

const EN_ROUTE_LINK = "evenway://en-route?meet=Brixton&to=Stratford";

/** A card's content is hidden from screen readers, which read its button's label. */
const queryCardText = (rank, text) =>
  within(screen.getByTestId(`result-card-${rank}`)).queryByText(text, {
    includeHiddenElements: true,
  });

const createPeople = (overrides) => [
  createTestPerson("Host", EALING, overrides),
  createTestPerson("Guest", STRATFORD),
];

describe("cards", () => {
  it("are five, in the order of their rank", async () => {
    await completeSearch();

    const ranks = listResultButtons().map(({ props }) => props.accessibilityLabel.slice(0, 8));
    expect(ranks).toEqual(["Number 1", "Number 2", "Number 3", "Number 4", "Number 5"]);
  });

  it("show the place, times, balance, walking and changes", async () => {
    const getRoute = (request) => ({ ...createRoute(request), walkMinutes: 3, changes: 1 });
    await completeSearch({ getRoute });

    const expectedTexts = [
      "Baker Street",
      "21–22 min each · 43 total",
      "95% balanced",
      "22 min",
      "21 min",
      "6 min",
      "2 changes",
    ];
    expect(expectedTexts.filter((text) => !queryCardText(1, text))).toEqual([]);
  });

  it("are read as one sentence", async () => {
    await completeSearch({ draft: { people: createPeople({}) } });

    expect(listResultButtons()[0]).toHaveAccessibleName(
      "Number 1, Baker Street: 95% balanced, 43 minutes in total; Host 21 minutes; Guest 22 minutes; Tube; 0 minutes of walking and no changes.",
    );
  });

  it("show when each person leaves under Arrive by", async () => {
    await completeSearch({ draft: { timing: "arriveBy", time: "2027-01-15T19:00:00.000Z" } });

    expect(queryCardText(1, "Leave by 18:38")).toBeOnTheScreen();
    expect(queryCardText(1, "Leave by 18:39")).toBeOnTheScreen();
  });

  it("show no leaving time under Depart at", async () => {
    await completeSearch({ draft: { timing: "departAt", time: "2027-01-15T19:00:00.000Z" } });

    expect(queryCardText(1, /Leave by/)).toBeNull();
  });

  it("say where access is not confirmed, and only there", async () => {
    const getRoute = (request) => ({
      ...createRoute(request),
      isAccessConfirmed: !(request.stepFree && request.destination.stopId === "940GZZLUBST"),
    });
    await completeSearch({ draft: { people: createPeople({ stepFree: true }) }, getRoute });

    expect(queryCardText(1, "Access not confirmed")).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /access not confirmed/ })).toHaveLength(1);
  });

  it("put the station where everyone starts first, at 0 minutes and 100% balance", async () => {
    const people = ["Host", "Guest"].map((label) => createTestPerson(label, CENTRAL_STATIONS[2]));
    await completeSearch({ draft: { people } });

    expect(getButton(/^Number 1, Green Park: 100% balanced, 0 minutes in total/)).toBeOnTheScreen();
  });

  it("open Result Detail", async () => {
    await completeSearch();
    await pressButton(/^Number 1, Baker Street/);

    expect(getButton("Open directions")).toBeOnTheScreen();
  });
});

describe("the map", () => {
  it("highlights only the card of the selected pin", async () => {
    await completeSearch();
    fireEvent.press(screen.getByLabelText(/^Pin 3/));

    const selectedStates = listResultButtons().map(
      ({ props }) => props.accessibilityState.selected,
    );
    expect(selectedStates).toEqual([false, false, true, false, false]);
  });

  it("scrolls to the card of the selected pin", async () => {
    await completeSearch();
    const { scrollTo } = screen.UNSAFE_getAllByType(ScrollView).at(-1).instance;
    scrollTo.mockClear();
    fireEvent.press(screen.getByLabelText(/^Pin 3/));
    await advanceTime(1000);

    expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ animated: true }));
  });

  it("marks default labels apart from ranks", async () => {
    await completeSearch();

    const pin = within(screen.getByLabelText("Start for Person 1: Ealing Broadway"));
    expect(pin.getByText("P1", { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it("zooms in on the places and back out", async () => {
    const MapView = jest.fn(() => null);
    const includesEaling = () =>
      MapView.mock.lastCall[0].fittedPoints.some(({ lon }) => lon === EALING.lon);
    await completeSearch({ MapView });

    await pressButton("Zoom in on the places");
    expect(includesEaling()).toBe(false);

    await pressButton("Show everyone on the map");
    expect(includesEaling()).toBe(true);
  });
});

describe("explanations", () => {
  it("say who starts where", async () => {
    await completeSearch({ draft: { people: createPeople({}) } });

    expect(
      screen.getByLabelText("Host from Ealing Broadway and Guest from Stratford"),
    ).toBeOnTheScreen();
  });

  it("include a help sheet on ranking and balance", async () => {
    await completeSearch();
    await pressButton("How places are ranked");

    expect(screen.getByText("What “balanced” means")).toBeOnTheScreen();
  });

  it("credit only TfL when nobody drives", async () => {
    await completeSearch();

    expect(screen.getByText(/Powered by TfL Open Data$/)).toBeOnTheScreen();
  });

  it("credit TomTom when someone drives", async () => {
    await completeSearch({ draft: { people: createPeople({ mode: "drive" }) } });

    expect(screen.getByText(/© TomTom/)).toBeOnTheScreen();
  });

  it("suggest changes when no place is found", async () => {
    await completeSearch({ getRoute: () => NO_ROUTE });

    expect(screen.getByText("No shared meeting point found")).toBeOnTheScreen();
    expect(screen.getByText("Try fewer access limits or a different time.")).toBeOnTheScreen();
  });
});

describe("an en-route plan", () => {
  async function completeEnRouteSearch() {
    await renderApp({ initialUrl: EN_ROUTE_LINK });
    await advanceTime(0);
    await waitForSearch();
  }

  it("has cards with the detour and the other person's time", async () => {
    await completeEnRouteSearch();

    expect(queryCardText(1, /^(No|\d+ min) detour$/)).toBeOnTheScreen();
    expect(
      getButton(/^Number 1, .*a detour of \d+ minutes?.*; Person 2 \d+ minutes/),
    ).toBeOnTheScreen();
  });

  it("names and marks the destination", async () => {
    await completeEnRouteSearch();

    expect(screen.getByText("On your way to Stratford")).toBeOnTheScreen();
    expect(screen.getByLabelText("Destination: Stratford")).toBeOnTheScreen();
  });

  it("has a help sheet on the detour", async () => {
    await completeEnRouteSearch();
    await pressButton("How places are ranked");

    expect(screen.getByText("What “detour” means")).toBeOnTheScreen();
  });
});
