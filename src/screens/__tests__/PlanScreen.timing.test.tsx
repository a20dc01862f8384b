import { DAY_MS, formatIsoTime, HOUR_MS, MINUTE_MS } from "@evenway/core";
import { fireEvent, screen } from "@testing-library/react-native";
import { createStoredDraft } from "../../__tests__/support/fixtures";
import { advanceTime, NOW_MS, renderApp } from "../../__tests__/support/renderApp";
import { getButton, pressButton, pressRadio } from "../../__tests__/support/userActions";

const renderDepartAt = (timeMs) =>
  renderApp({
    storedRecords: createStoredDraft({ timing: "departAt", time: formatIsoTime(timeMs) }),
  });

async function pickTime(timeMs) {
  await pressButton(/^Time,/);
  fireEvent(screen.getByTestId("time-picker"), "confirm", timeMs);
  await advanceTime(0);
}

describe("PlanScreen timing", () => {
  it("defaults to the first half-hour at least 30 minutes ahead", async () => {
    jest.setSystemTime(NOW_MS + MINUTE_MS);
    await renderApp();

    await pressRadio("Arrive by");

    expect(getButton("Time, 18:00")).toBeOnTheScreen();
  });

  it("keeps the time when switching from Depart at to Arrive by", async () => {
    await renderDepartAt(NOW_MS + 3 * HOUR_MS);

    await pressRadio("Arrive by");

    expect(getButton("Time, 20:00")).toBeOnTheScreen();
  });

  it("acceptance 6: a past time is rejected and blocks the search", async () => {
    await renderDepartAt(NOW_MS + HOUR_MS);

    await pickTime(NOW_MS - HOUR_MS);

    expect(screen.getByText("Choose a future time")).toBeOnTheScreen();
    expect(getButton("Find meeting points")).toBeDisabled();
  });

  it("blocks the search when the time passes while Plan is open", async () => {
    await renderDepartAt(NOW_MS + 5 * MINUTE_MS);
    expect(getButton("Find meeting points")).toBeEnabled();

    await advanceTime(5 * MINUTE_MS);

    expect(screen.getByText("Choose a future time")).toBeOnTheScreen();
    expect(getButton("Find meeting points")).toBeDisabled();
  });

  it("rejects a time more than 7 days ahead", async () => {
    await renderDepartAt(NOW_MS + HOUR_MS);

    await pickTime(NOW_MS + 7 * DAY_MS + HOUR_MS);

    expect(screen.getByText("Choose a time in the next 7 days")).toBeOnTheScreen();
  });

  it("steps by 5 minutes with a haptic", async () => {
    const { playHaptic } = await renderDepartAt(NOW_MS + HOUR_MS);

    await pressButton("5 minutes later");

    expect(getButton("Time, 18:05")).toBeOnTheScreen();
    expect(playHaptic).toHaveBeenCalledWith("selection");
  });

  it("steps from a past time to the first future time", async () => {
    await renderDepartAt(NOW_MS - DAY_MS);

    await pressButton("5 minutes later");

    expect(getButton("Time, 17:05")).toBeOnTheScreen();
    expect(getButton("5 minutes earlier")).toBeDisabled();
  });

  it("disables the later step at the 7-day limit", async () => {
    await renderDepartAt(NOW_MS + 7 * DAY_MS);

    expect(getButton("5 minutes later")).toBeDisabled();
  });

  it("moves to the next day when a step crosses midnight", async () => {
    await renderDepartAt(Date.parse("2027-01-15T23:55:00Z"));

    await pressButton("5 minutes later");

    expect(getButton("Day, Tomorrow")).toBeOnTheScreen();
    expect(getButton("Time, 00:00")).toBeOnTheScreen();
  });

  it("shows 08:00 London time on a July day in any device zone", async () => {
    jest.setSystemTime(Date.parse("2027-07-14T12:00:00Z"));

    await renderDepartAt(Date.parse("2027-07-15T07:00:00Z"));

    expect(getButton("Time, 08:00")).toBeOnTheScreen();
  });

  it("steps over the missing spring hour", async () => {
    jest.setSystemTime(Date.parse("2027-03-27T12:00:00Z"));
    await renderDepartAt(Date.parse("2027-03-28T00:55:00Z"));

    await pressButton("5 minutes later");

    expect(getButton("Time, 02:00")).toBeOnTheScreen();
  });

  it("steps into the repeated autumn hour and says which one it is", async () => {
    jest.setSystemTime(Date.parse("2027-10-30T12:00:00Z"));
    await renderDepartAt(Date.parse("2027-10-31T00:55:00Z"));

    await pressButton("5 minutes later");

    expect(screen.getByText("01:00 London time, after the clocks go back.")).toBeOnTheScreen();
  });
});
