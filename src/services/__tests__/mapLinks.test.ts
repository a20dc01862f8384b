import * as fc from "fast-check";
import {
  createAppleDirectionsLink,
  createCitymapperLink,
  createGoogleDirectionsLink,
  createHereLink,
  createOpenDirectionsLink,
  createPlaceLink,
} from "../mapLinks";

const ELEPHANT = { name: "Elephant & Castle", lat: 51.494536, lon: -0.100606 };
const KINGS_CROSS = { name: "King's Cross St. Pancras", lat: 51.530663, lon: -0.123194 };

const REQUEST = {
  origin: { lat: 51.515, lon: -0.301, name: "Haven Green" },
  destination: ELEPHANT,
  mode: "transit",
  arrivalMs: null,
};

const readQuery = (link) => Object.fromEntries(new URL(link).searchParams);

describe("createPlaceLink", () => {
  it.each([ELEPHANT, KINGS_CROSS])("parses back to $name and its coordinates only", (point) => {
    const link = createPlaceLink({ ...point, stopId: "HUBKGX" });

    expect(readQuery(link)).toEqual({ ll: `${point.lat},${point.lon}`, q: point.name });
  });

  it("preserves any name, with no character that ends a link in a chat", () => {
    const property = fc.property(fc.string({ unit: "grapheme-ascii" }), (name) => {
      const link = createPlaceLink({ ...ELEPHANT, name });
      expect(readQuery(link).q).toBe(name);
      expect(link).not.toMatch(/[\s'"()<>*!]/);
    });
    fc.assert(property, { seed: 11 });
  });

  it("writes a longitude at the Greenwich meridian without an exponent", () => {
    expect(readQuery(createPlaceLink({ ...ELEPHANT, lon: 1e-7 })).ll).toBe("51.494536,0");
  });
});

describe("createOpenDirectionsLink", () => {
  it("has no origin or mode", () => {
    expect(createOpenDirectionsLink(ELEPHANT)).toBe(
      "https://www.google.com/maps/dir/?api=1&destination=51.494536,-0.100606",
    );
  });
});

describe.each([
  ["transit", "r", "transit", "pt"],
  ["drive", "d", "driving", "d"],
])("directions for mode %s", (mode, appleMode, googleMode, hereMode) => {
  const request = { ...REQUEST, mode };

  it("opens Apple Maps", () => {
    expect(createAppleDirectionsLink(request)).toBe(
      `https://maps.apple.com/?saddr=51.515,-0.301&daddr=51.494536,-0.100606&dirflg=${appleMode}`,
    );
  });

  it("opens Google Maps", () => {
    expect(readQuery(createGoogleDirectionsLink(request))).toEqual({
      api: "1",
      origin: "51.515,-0.301",
      destination: "51.494536,-0.100606",
      travelmode: googleMode,
    });
  });

  it("opens HERE WeGo", () => {
    expect(createHereLink(request)).toBe(
      `https://share.here.com/r/51.515,-0.301/51.494536,-0.100606,Elephant%20%26%20Castle?m=${hereMode}`,
    );
  });
});

describe("createCitymapperLink", () => {
  it("names only the destination, and has no time when leaving now", () => {
    expect(readQuery(createCitymapperLink(REQUEST))).toEqual({
      startcoord: "51.515,-0.301",
      endcoord: "51.494536,-0.100606",
      endname: "Elephant & Castle",
    });
  });

  it.each(["2027-01-15T18:00:00+00:00", "2027-07-01T18:00:00+01:00"])(
    "carries the arrival time %s",
    (time) => {
      const link = createCitymapperLink({ ...REQUEST, arrivalMs: Date.parse(time) });

      expect(readQuery(link).arrival_time).toBe(time);
    },
  );
});
