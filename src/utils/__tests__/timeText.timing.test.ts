import { describeTiming, formatDay, formatTimeWithDay } from "../timeText";

const JULY_EVENING_MS = Date.parse("2027-07-14T21:00:00Z");

function setDeviceUtcOffset(offsetMinutes) {
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-offsetMinutes);
}

afterEach(() => jest.restoreAllMocks());

describe("formatDay", () => {
  it.each([
    ["2027-07-14T22:59:00Z", "Today"],
    ["2027-07-14T23:00:00Z", "Tomorrow"],
    ["2027-07-15T23:00:00Z", "Fri 16 Jul"],
    ["2027-07-13T22:59:00Z", "Yesterday"],
  ])("formats %s as %s, by the London calendar", (time, expectedText) => {
    expect(formatDay(Date.parse(time), JULY_EVENING_MS)).toBe(expectedText);
  });
});

describe("formatTimeWithDay", () => {
  it.each([
    ["2027-07-14T21:30:00Z", "22:30"],
    ["2027-07-15T07:00:00Z", "08:00 tomorrow"],
    ["2027-07-17T17:00:00Z", "18:00 on Sat 17 Jul"],
  ])("formats %s as %s", (time, expectedText) => {
    expect(formatTimeWithDay(Date.parse(time), JULY_EVENING_MS)).toBe(expectedText);
  });
});

describe("describeTiming", () => {
  const plan = { timing: "arriveBy", time: "2027-07-15T07:00:00.000Z" };

  it("adds no zone label when the device is on London time", () => {
    setDeviceUtcOffset(60);

    expect(describeTiming(plan, JULY_EVENING_MS)).toBe("Arrive by 08:00 tomorrow");
  });

  it("labels London time when the device is in New York", () => {
    setDeviceUtcOffset(-240);

    expect(describeTiming(plan, JULY_EVENING_MS)).toMatch(/^Arrive by 08:00 .*\(London time\)$/);
  });
});
