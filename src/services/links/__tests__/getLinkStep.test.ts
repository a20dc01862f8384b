import { parseLink } from "@evenway/core";
import { BRIXTON, createPlace } from "../../../__tests__/support/fixtures";
import { getLinkStep } from "../getLinkStep";
import { listLinkFields } from "../linkFields";

const NOW_MS = Date.parse("2027-01-15T17:00:00Z");
const RESOLVED = { place: createPlace(BRIXTON) };
const NOT_FOUND = { place: null, failure: "notFound" };

function getStep(query, resolutions, defaultMode = "transit") {
  const link = parseLink(`evenway://find?${query}`);
  const fields = listLinkFields(link).map((field, index) => ({
    ...field,
    resolution: resolutions[index],
  }));
  return getLinkStep(link, fields, { defaultMode, isOnline: true, nowMs: NOW_MS });
}

const listModes = ({ draft }) => draft.people.map(({ mode }) => mode);

test("no place is asked for while a lookup is pending", () => {
  expect(getStep("", [NOT_FOUND, null]).kind).toBe("resolving");
});

test("a past time is reported before a missing place is asked for", () => {
  expect(getStep("time=2027-01-15T16:00Z", [RESOLVED, NOT_FOUND])).toMatchObject({
    kind: "openPlan",
    notice: "Choose a future time",
  });
});

test("a person with no mode in the link gets the default mode", () => {
  expect(listModes(getStep("mode=transit", [RESOLVED, RESOLVED], "drive"))).toEqual([
    "transit",
    "drive",
  ]);
});

test("a person with access needs and no mode uses public transport", () => {
  expect(listModes(getStep("access=stepFree", [RESOLVED, RESOLVED], "drive"))).toEqual([
    "transit",
    "drive",
  ]);
});

test("an invalid time is replaced by the default time on Plan", () => {
  expect(getStep("timing=arriveBy&time=six", [RESOLVED, RESOLVED]).draft).toMatchObject({
    timing: "arriveBy",
    time: "2027-01-15T17:30:00.000Z",
  });
});
