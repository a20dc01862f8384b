import { ProxyError } from "@evenway/core";
import { screen } from "@testing-library/react-native";
import { createHint } from "../../../core/src/journey/__tests__/routeFixtures";
import {
  createDrivingRoute,
  createTransitRoute,
  openStoredResult,
} from "../../__tests__/support/openResultDetail";
import { advanceTime } from "../../__tests__/support/renderApp";
import { pressButton } from "../../__tests__/support/userActions";
import * as useThemeModule from "../../hooks/Global/useTheme";

/** Host reaches the stop at 17:04 for the 17:07 service. */
const SERVICE_MINUTES = [2, 6.7, 9];

const openLiveResult = (options = {}) =>
  openStoredResult({ serviceMinutes: SERVICE_MINUTES, ...options });

const openLaterResult = (startMinute, serviceMinutes) =>
  openStoredResult({
    routes: [createTransitRoute(startMinute), createDrivingRoute(startMinute)],
    serviceMinutes,
  });

const getHint = () => screen.getByTestId("live-arrival");

function failArrivals({ journeyClient }) {
  journeyClient.fetchArrivals.mockRejectedValue(new ProxyError("unreachable", "No connection"));
}

describe("live arrivals on ResultDetailScreen", () => {
  it("acceptance 8: the countdown ticks down and a refresh updates fetchedAt", async () => {
    const { fetchArrivals } = (await openLiveResult()).journeyClient;
    expect(getHint()).toHaveTextContent(/To Walthamstow Central6 min 42 s$/);

    await advanceTime(1000);
    expect(getHint()).toHaveTextContent(/6 min 41 s$/);
    await advanceTime(34_000);
    expect(getHint()).toHaveTextContent(/6 min 07 s$/);
    expect(fetchArrivals).toHaveBeenCalledTimes(2);

    // With no further refresh, the hint turns stale 90 s after the second fetchedAt, not the first.
    fetchArrivals.mockReturnValue(new Promise(() => {}));
    await advanceTime(84_000);
    expect(getHint()).not.toHaveTextContent(/Last updated/);
    await advanceTime(2000);
    expect(getHint()).toHaveTextContent(/Last updated 2 min ago$/);
  });

  it("renders one component on each tick", async () => {
    await openLiveResult();
    await advanceTime(2000);
    // Every text, icon and styled container reads the theme when it renders.
    const useTheme = jest.spyOn(useThemeModule, "useTheme");

    await advanceTime(1000);

    expect(useTheme).toHaveBeenCalledTimes(1);
    useTheme.mockRestore();
  });

  it("follows a delay that a refresh reports", async () => {
    const { journeyClient } = await openLiveResult();
    journeyClient.fetchArrivals.mockResolvedValue([createHint(11)]);

    await advanceTime(31_000);

    expect(getHint()).toHaveTextContent(/10 min 29 s$/);
  });

  it("moves to the next service when one leaves between refreshes", async () => {
    await openLiveResult();
    await advanceTime(401_000);
    expect(getHint()).toHaveTextContent(/Central1 s$/);

    await advanceTime(1000);

    expect(getHint()).toHaveTextContent(/2 min 18 s$/);
  });

  it("drops the stale notice when a refresh succeeds again", async () => {
    const app = await openLiveResult();
    const fetchHints = app.journeyClient.fetchArrivals.getMockImplementation();
    failArrivals(app);
    await advanceTime(91_000);
    expect(getHint()).toHaveTextContent(/Last updated 2 min ago$/);

    app.journeyClient.fetchArrivals.mockImplementation(fetchHints);
    await advanceTime(30_000);

    expect(getHint()).not.toHaveTextContent(/Last updated/);
  });

  it("shows the scheduled time when the feed has no services", async () => {
    await openLiveResult({ serviceMinutes: [] });

    expect(screen.getByText("Scheduled 17:07")).toBeOnTheScreen();
  });

  it("shows the scheduled time, not an earlier service, to a person who leaves in 40 minutes", async () => {
    await openLaterResult(40, SERVICE_MINUTES);

    expect(screen.getByText("Scheduled 17:47")).toBeOnTheScreen();
  });

  it("starts 60 minutes before the first transit leg", async () => {
    const { journeyClient } = await openLaterResult(54, [61]);
    await advanceTime(59_000);
    expect(journeyClient.fetchArrivals).not.toHaveBeenCalled();

    await advanceTime(1000);
    await advanceTime(1);

    expect(getHint()).toHaveTextContent(/60 min 00 s$/);
  });

  it("requests nothing for a journey that has passed", async () => {
    const { journeyClient } = await openLaterResult(-30, SERVICE_MINUTES);

    expect(screen.getByText(/^These times have passed/)).toBeOnTheScreen();
    expect(journeyClient.fetchArrivals).not.toHaveBeenCalled();
  });

  it("makes no request after the screen closes", async () => {
    const { journeyClient } = await openLiveResult();

    await pressButton("Back");
    await advanceTime(120_000);

    expect(journeyClient.fetchArrivals).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["in the background", (app, isActive) => app.setAppState(isActive ? "active" : "background")],
    ["offline", (app, isActive) => app.setOnline(isActive)],
  ])("pauses while %s and refreshes at once on return", async (_name, setActive) => {
    const app = await openLiveResult();

    await setActive(app, false);
    await advanceTime(120_000);
    expect(app.journeyClient.fetchArrivals).toHaveBeenCalledTimes(1);

    await setActive(app, true);
    await advanceTime(1);
    expect(app.journeyClient.fetchArrivals).toHaveBeenCalledTimes(2);
    expect(getHint()).toHaveTextContent(/4 min 42 s$/);
  });
});
