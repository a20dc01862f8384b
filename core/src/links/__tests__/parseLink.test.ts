import * as fc from "fast-check";
import { NO_ACCESS_FLAGS, planSchema } from "../../model";
import { parseLink } from "../parseLink";
import { parsePlaceReference } from "../parsePlaceReference";
import { anyLink } from "./linkArbitraries";

const MISSING = { kind: "missing" };
const HOME = { kind: "saved", id: "home" };
const createText = (text) => ({ kind: "text", text });
const listStarts = (url) => parseLink(url).people.map(({ start }) => start);

describe("evenway://find", () => {
  test("gives the nth mode and access value to the nth start", () => {
    const url =
      "evenway://find?from=home&from=Stratford&mode=drive&mode=transit&access=none&access=stepFree,noStairs";

    expect(parseLink(url)).toEqual({
      people: [
        { start: HOME, mode: "drive", access: NO_ACCESS_FLAGS },
        {
          start: createText("Stratford"),
          mode: "transit",
          access: { stepFree: true, noStairs: true, noEscalators: false },
        },
      ],
      destination: null,
      timing: "now",
      time: null,
      fault: null,
    });
  });

  test("with no parameters has two missing starts", () => {
    expect(listStarts("evenway://find")).toEqual([MISSING, MISSING]);
  });

  test("has a missing start for a mode that has no start", () => {
    const url = "evenway://find?from=home&from=home&mode=&mode=&mode=drive";

    expect(parseLink(url).people[2]).toMatchObject({ start: MISSING, mode: "drive" });
  });

  test("accepts five people", () => {
    expect(parseLink(`evenway://find?${"from=home&".repeat(5)}`).fault).toBeNull();
  });

  test("keeps five of six people and reports a fault", () => {
    const link = parseLink(`evenway://find?${"from=home&".repeat(6)}`);

    expect([link.people.length, link.fault]).toEqual([5, "tooManyPeople"]);
  });

  test.each([
    ["mode=bicycle", "invalidMode"],
    ["access=stepFree,ramp", "invalidAccess"],
  ])("reports %s as %s", (query, expectedFault) => {
    expect(parseLink(`evenway://find?${query}`).fault).toBe(expectedFault);
  });
});

describe("evenway://en-route", () => {
  test("starts the first person at the current location and leaves now", () => {
    const url = "evenway://en-route?meet=Brixton&to=home&timing=arriveBy&time=2027-01-15T18:00Z";

    expect(parseLink(url)).toMatchObject({
      people: [{ start: { kind: "current" } }, { start: createText("Brixton") }],
      destination: HOME,
      timing: "now",
      time: null,
      fault: null,
    });
  });

  test("reports a second person to meet", () => {
    expect(parseLink("evenway://en-route?meet=Bank&meet=Oval").fault).toBe("tooManyPeopleEnRoute");
  });
});

describe("URL syntax", () => {
  test.each([
    "EVENWAY://Find/?FROM=Home&Mode=DRIVE&access=Step-free",
    "evenway:///find?from=home&mode=drive&access=step_free#fragment",
    " evenway:find?from=home&mode=drive&access=stepFree&source=widget\n",
  ])("%j equals its canonical form", (url) => {
    expect(parseLink(url)).toEqual(
      parseLink("evenway://find?from=home&mode=drive&access=stepFree"),
    );
  });

  test.each([
    ["Bond+Street", "Bond Street"],
    ["Bond%20Street", "Bond Street"],
    ["Bond Street", "Bond Street"],
    ["Gail%2BCo", "Gail+Co"],
    ["Elephant%20%26%20Castle", "Elephant & Castle"],
    ["100%+Design", "100% Design"],
  ])("from=%s is the text %j", (value, expectedText) => {
    expect(listStarts(`evenway://find?from=${value}`)[0]).toEqual(createText(expectedText));
  });

  test.each([
    "evenway://en-route{?meet,to}",
    "evenway://en-route%7B%3Fmeet%2Cto%7D",
    "evenway://en-route?meet={meet}&to=%7Bto%7D",
    "evenway://en-route?meet=&to=",
  ])("the unfilled template %s has missing places", (url) => {
    expect(parseLink(url)).toEqual(parseLink("evenway://en-route"));
  });

  test.each(["", "evenway://", "exp://127.0.0.1:8081", "https://example.com/evenway://find"])(
    "%j is ignored",
    (url) => expect(parseLink(url)).toBeNull(),
  );

  test("an unknown action is a fault", () => {
    expect(parseLink("evenway://save?home=Bank")).toMatchObject({
      people: [],
      fault: "unknownAction",
    });
  });

  test.each([
    [2048, null],
    [2049, "linkTooLong"],
  ])("a link of %i characters has the fault %s", (length, expectedFault) => {
    expect(parseLink("evenway://find?from=".padEnd(length, "a")).fault).toBe(expectedFault);
  });
});

describe("properties", () => {
  const PARAMETERS = { seed: 12, numRuns: 3000 };

  test("no string makes the parser throw", () => {
    const anyUrl = fc.oneof(anyLink, fc.string({ unit: "binary" }));
    fc.assert(
      fc.property(anyUrl, (url) => expect(() => parseLink(url)).not.toThrow()),
      PARAMETERS,
    );
  });

  test("a link with no fault has the people and time that a plan allows", () => {
    fc.assert(
      fc.property(anyLink, (url) => {
        const link = parseLink(url);
        fc.pre(link?.fault === null);
        expect([2, 3, 4, 5]).toContain(link.people.length);
        expect(link.time === null).toBe(link.timing === "now");
        expect(planSchema.shape.time.safeParse(link.time).success).toBe(true);
      }),
      PARAMETERS,
    );
  });

  test("encoded text stays inside its own parameter", () => {
    const anyText = fc.string().filter((text) => !text.includes("{"));
    fc.assert(
      fc.property(anyText, (text) => {
        const url = `evenway://find?from=${encodeURIComponent(text)}&from=home`;
        expect(listStarts(url)).toEqual([parsePlaceReference(text), HOME]);
      }),
      PARAMETERS,
    );
  });
});
