import * as fc from "fast-check";
import { formatLondonDateTime, listLondonInstants, parseLondonDateTime } from "../londonTime";

const intlFormat = new Intl.DateTimeFormat("sv-SE", {
  timeZone: "Europe/London",
  dateStyle: "short",
  timeStyle: "medium",
});
const anyInstant = fc
  .integer({ min: Date.UTC(2000, 0) / 60_000, max: Date.UTC(2060, 0) / 60_000 })
  .map((minutes) => minutes * 60_000);
const instantNearClockChange = fc
  .tuple(
    fc.integer({ min: 2000, max: 2060 }),
    fc.constantFrom(2, 9),
    fc.integer({ min: 24, max: 31 }),
    fc.integer({ min: 0, max: 180 }),
  )
  .map(([year, monthIndex, day, minutes]) => Date.UTC(year, monthIndex, day, 0, minutes));
const instant = fc.oneof(anyInstant, instantNearClockChange);
const PROPERTY_OPTIONS = { seed: 1863, numRuns: 5000 };

describe("formatLondonDateTime", () => {
  it("agrees with Intl for every instant", () => {
    fc.assert(
      fc.property(instant, (timeMs) => {
        expect(formatLondonDateTime(timeMs)).toBe(intlFormat.format(timeMs).replace(" ", "T"));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("listLondonInstants", () => {
  it("returns two instants in the repeated autumn hour", () => {
    expect(listLondonInstants("2027-10-31T01:30:00")).toEqual([
      Date.parse("2027-10-31T00:30:00Z"),
      Date.parse("2027-10-31T01:30:00Z"),
    ]);
  });

  it("moves a time in the missing spring hour forward by one hour", () => {
    const instants = listLondonInstants("2027-03-28T01:30:00");
    expect(instants.map(formatLondonDateTime)).toEqual(["2027-03-28T02:30:00"]);
  });
});

describe("parseLondonDateTime", () => {
  it("inverts formatLondonDateTime given a reference within 29 minutes", () => {
    fc.assert(
      fc.property(instant, fc.integer({ min: -29, max: 29 }), (timeMs, offsetMinutes) => {
        const referenceMs = timeMs + offsetMinutes * 60_000;
        expect(parseLondonDateTime(formatLondonDateTime(timeMs), referenceMs)).toBe(timeMs);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
