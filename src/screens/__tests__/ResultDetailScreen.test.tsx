import { act, screen } from "@testing-library/react-native";
import RecentSection from "../../components/Plan/RecentSection";
import { StatusBar } from "expo-status-bar";
import { createRide, createRoute } from "../../../core/src/journey/__tests__/routeFixtures";
import * as fakeClient from "../../__tests__/support/fakeJourneyClient";
import { createPlace, EALING } from "../../__tests__/support/fixtures";
import {
  HOST,
  createDrivingRoute,
  createTransitRoute,
  getTripCard,
  GREEN_PARK,
  GUEST,
  openStoredResult,
  searchAndOpenResult,
} from "../../__tests__/support/openResultDetail";
import { pressButton } from "../../__tests__/support/userActions";

const STEP_FREE_HOST = { ...HOST, stepFree: true };

const openHostRoute = (route, person = HOST) =>
  openStoredResult({ people: [person, GUEST], routes: [route, createDrivingRoute()] });

const listRowLabels = (tripId) =>
  getTripCard(tripId)
    .getAllByLabelText(/^\d\d:\d\d, /)
    .map(({ props }) => props["aria-label"]);

describe("ResultDetailScreen", () => {
  it("shows the place, its rank, the total, the balance and the last arrival", async () => {
    await openStoredResult();

    expect(screen.getByText("Fairest of 30 spots")).toBeOnTheScreen();
    for (const text of ["Green Park", "44 min", "76%", "17:25"]) {
      expect(screen.getAllByText(text)).not.toHaveLength(0);
    }
  });

  it("lists a route from the person's place, with its clock times", async () => {
    await openStoredResult();

    expect(listRowLabels("Host")).toEqual([
      "17:00, Acre Lane",
      "17:07, Brixton",
      "17:19, Green Park",
    ]);
  });

  it("shows walks, waits and rides that sum to the person's minutes", async () => {
    await openStoredResult();

    for (const text of ["Walk 4 min, wait 3 min", "12 min · 5 stops", "19 min"]) {
      expect(getTripCard("Host").getByText(text)).toBeOnTheScreen();
    }
  });

  it("names the boarding stop of a route that starts at a saved station", async () => {
    const place = { ...HOST.place, source: "saved", savedPlaceId: "home" };
    await openHostRoute(createRoute(0, 12, [createRide(0, 12)]), { ...HOST, place });

    expect(listRowLabels("Host")[0]).toBe("17:00, Home");
    expect(screen.getByText("Board at Brixton")).toBeOnTheScreen();
  });

  it("lists the stops of a leg when it is pressed", async () => {
    await openStoredResult();
    expect(screen.queryByText("Pimlico")).toBeNull();

    await pressButton("Tube, Victoria, to Walthamstow Central, 12 min · 5 stops");

    expect(screen.getByText("Pimlico")).toBeOnTheScreen();
  });

  it("shows a leg's disruption in full when it is pressed", async () => {
    await openHostRoute(createTransitRoute(0, { disruptions: ["Severe delays."] }));

    await pressButton("Disruption: Severe delays.");

    expect(getTripCard("Host").getByText("Severe delays.")).not.toHaveProp("numberOfLines");
  });

  it("shows no legs for a person who starts at the candidate", async () => {
    await openHostRoute(createRoute(0, 0, []), { ...HOST, place: createPlace(GREEN_PARK) });

    expect(getTripCard("Host").getByText("Already there")).toBeOnTheScreen();
    expect(getTripCard("Host").queryByText(/Leave|Green Park/)).toBeNull();
  });

  it("acceptance 4: a driver's detail shows a single drive leg with parking not checked", async () => {
    await searchAndOpenResult([HOST, GUEST]);

    expect(listRowLabels("Guest")).toHaveLength(2);
    expect(
      getTripCard("Guest").getByText(/^Drive \d+ min · parking not checked$/),
    ).toBeOnTheScreen();
    expect(getTripCard("Guest").getByText("© TomTom")).toBeOnTheScreen();
    expect(getTripCard("Host").getByText("Central")).toBeOnTheScreen();
  });

  it("acceptance 7: step-free is requested, and an unsupported route shows Access not confirmed", async () => {
    const client = fakeClient.createFakeJourneyClient();
    client.fetchRoute.mockImplementation(async (request) => ({
      ...fakeClient.createRoute(request),
      isAccessConfirmed: !request.stepFree,
    }));

    await searchAndOpenResult([STEP_FREE_HOST, { ...GUEST, mode: "transit" }], client);

    const requests = client.fetchRoute.mock.calls.map(([request]) => request);
    expect(requests.map(({ stepFree }) => stepFree)).toEqual(
      requests.map(({ origin }) => origin.lat === HOST.place.lat),
    );
    expect(getTripCard("Host").getByText("Access not confirmed")).toBeOnTheScreen();
    expect(getTripCard("Host").queryByText("Step-free")).toBeNull();
    expect(getTripCard("Guest").queryByText("Access not confirmed")).toBeNull();
  });

  it("marks a confirmed route as step-free", async () => {
    await openHostRoute(createTransitRoute(), STEP_FREE_HOST);

    expect(getTripCard("Host").getByText("Step-free")).toBeOnTheScreen();
  });

  it("ignores a driver's access flags", async () => {
    await openStoredResult({ people: [HOST, { ...GUEST, stepFree: true }] });

    expect(getTripCard("Guest").queryByText(/Step-free|Access/)).toBeNull();
  });

  it("shows the trip there, the onward trip and the detour of an en-route result", async () => {
    const ride = createRide(25, 45, { fromName: "Green Park", toName: "Ealing Broadway" });
    const onwardRoute = createRoute(25, 45, [ride], { personId: HOST.id });
    await openStoredResult({
      plan: { onwardDestination: createPlace(EALING) },
      enRoute: { detourMinutes: 6, onwardRoute },
    });

    expect(listRowLabels("Host").at(-1)).toBe("17:19, Green Park");
    expect(listRowLabels("onward")).toEqual(["17:25, Green Park", "17:45, Ealing Broadway"]);
    expect(screen.getByText("6 min")).toBeOnTheScreen();
  });

  it("opens offline and says so", async () => {
    await openStoredResult({ isOnline: false });

    expect(screen.getByText("No connection – showing saved journeys")).toBeOnTheScreen();
    expect(listRowLabels("Host")).toHaveLength(3);
  });

  it("makes the status bar light only while it is open", async () => {
    const countLightBars = () =>
      screen.UNSAFE_getAllByType(StatusBar).filter(({ props }) => props.style === "light").length;
    await openStoredResult();
    expect(countLightBars()).toBe(1);

    await pressButton("Back");

    expect(countLightBars()).toBe(0);
  });

  it("says so when its search is no longer stored", async () => {
    await openStoredResult();

    // Plan stays mounted below this screen, so its handler can clear the store.
    act(() =>
      screen.UNSAFE_getByType(RecentSection).findByProps({ label: "Clear" }).props.onPress(),
    );

    expect(screen.getByText("These results are no longer saved")).toBeOnTheScreen();
  });
});
