import { DAY_MS, formatIsoTime, MINUTE_MS } from "@evenway/core";
import { screen } from "@testing-library/react-native";
import { getTimeMs } from "../../../core/src/journey/__tests__/routeFixtures";
import {
  createDrivingRoute,
  createTransitRoute,
  getTripCard,
  openStoredResult,
} from "../../__tests__/support/openResultDetail";
import { pressButton } from "../../__tests__/support/userActions";

const getMinuteOf = (time) => (Date.parse(time) - getTimeMs(0)) / MINUTE_MS;

/** Host arrives 2 minutes before `time`, and Guest at `time`. */
function openArriveBy(time) {
  const endMinute = getMinuteOf(time);
  return openStoredResult({
    plan: { timing: "arriveBy", time: formatIsoTime(getTimeMs(endMinute)) },
    routes: [createTransitRoute(endMinute - 21), createDrivingRoute(endMinute - 25)],
  });
}

describe("times on ResultDetailScreen", () => {
  it("shows when each person must leave under Arrive by, with the day", async () => {
    await openArriveBy("2027-01-16T18:00:00Z");

    expect(getTripCard("Host").getByText("Leave by 17:39 tomorrow")).toBeOnTheScreen();
    expect(getTripCard("Guest").getByText("Leave by 17:35 tomorrow")).toBeOnTheScreen();
    expect(screen.getByText(/^Meeting at 18:00 tomorrow/)).toBeOnTheScreen();
  });

  it("names the day on the first row after midnight only", async () => {
    await openArriveBy("2027-01-16T00:15:00Z");

    for (const label of ["23:54, Acre Lane", "00:01, Tomorrow, Brixton", "00:13, Green Park"]) {
      expect(getTripCard("Host").getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it("shares the chosen Arrive by time as a London time in summer", async () => {
    const time = "2027-07-01T08:00:00+01:00";
    jest.setSystemTime(Date.parse(time) - DAY_MS);
    const { shareText } = await openArriveBy(time);

    await pressButton("Share");
    await pressButton("Share meeting point");

    const zoneLabel = new Date(time).getHours() === 8 ? "" : " (London time)";
    expect(shareText.mock.lastCall[0]).toContain(`\nThu 1 Jul, 08:00${zoneLabel}\n`);
  });

  it("counts down 4 minutes at 23:28 on a July evening to a prediction of 22:32 UTC", async () => {
    jest.setSystemTime(Date.parse("2027-07-01T23:28:00+01:00"));
    const serviceMinute = getMinuteOf("2027-07-01T22:32:00Z");

    await openStoredResult({
      routes: [createTransitRoute(serviceMinute - 7), createDrivingRoute(serviceMinute - 7)],
      serviceMinutes: [serviceMinute],
    });

    expect(screen.getByText("4 min 00 s")).toBeOnTheScreen();
  });
});
