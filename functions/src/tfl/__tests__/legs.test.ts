import { expectConsistentRoute } from "../../__tests__/support/expectConsistentRoute";
import { createRouteRequest } from "../../__tests__/support/requestFixtures";
import { cleanStationName, cleanStopName } from "../cleanStopName";
import { parseJourneyResponse } from "../parseJourneyResponse";
import { createBody, createLeg } from "./journeyFixtures";

const parseLegs = (...legs) => parseJourneyResponse(createBody(legs), createRouteRequest());
const parseLeg = (mode, fields) => parseLegs(createLeg(mode, "12:00", "12:10", fields)).legs[0];

test("a transit leg has its line, stops, direction and stop ids", () => {
  const leg = parseLeg("tube", {
    departurePoint: { commonName: "Oval Underground Station", naptanId: "940GZZLUOVL" },
    arrivalPoint: { commonName: "Borough Underground Station", naptanId: "940GZZLUBOR" },
    routeOptions: [
      {
        lineIdentifier: { id: "northern", name: "Northern" },
        direction: "Outbound",
        directions: ["Edgware Station via Bank"],
      },
    ],
    path: { stopPoints: [{ name: "Kennington Underground Station" }, { name: "Borough" }] },
  });
  expect(leg).toMatchObject({
    lineId: "northern",
    lineName: "Northern",
    fromName: "Oval",
    toName: "Borough",
    departureStopId: "940GZZLUOVL",
    arrivalStopId: "940GZZLUBOR",
    direction: "outbound",
    towards: "Edgware via Bank",
    stops: ["Kennington", "Borough"],
  });
});

test("walking counts each interchange once", () => {
  const route = parseLegs(
    createLeg("walking", "12:00", "12:06", { interChangeDuration: "3" }),
    createLeg("tube", "12:06", "12:15", { interChangeDuration: "4", interChangePosition: "AFTER" }),
    createLeg("dlr", "12:21", "12:30"),
  );
  expect(route).toMatchObject({ walkMinutes: 10, changes: 1 });
  expect(route.legs.map(({ walkMinutes }) => walkMinutes)).toEqual([6, 4, 0]);
});

test("an interchange walk is capped at the gap before the next leg", () => {
  const route = parseLegs(
    createLeg("tube", "12:00", "12:15", { interChangeDuration: "9" }),
    createLeg("dlr", "12:17", "12:30"),
  );
  expect(route.walkMinutes).toBe(2);
});

test("a leg that overlaps the previous one starts when that one ends", () => {
  const route = parseLegs(
    createLeg("bus", "12:00", "12:15"),
    createLeg("walking", "12:14", "12:20"),
  );
  expect(route.legs.map(({ minutes }) => minutes)).toEqual([15, 5]);
  expectConsistentRoute(route);
});

test("a leg with no times takes them from its duration", () => {
  const route = parseLegs(
    createLeg("bus", "12:00", "12:15"),
    { mode: { id: "walking" }, duration: 3, departureTime: "0001-01-01T00:00:00" },
    createLeg("tube", "12:20", "12:30"),
  );
  expect(route.legs[1]).toMatchObject({ departureTime: "2027-06-15T11:15:00.000Z", minutes: 3 });
});

test.each([
  ["bus", { naptanId: "490G000417", individualStopId: "490000234E" }, "490000234E"],
  ["bus", { naptanId: "490G000417" }, null],
  ["elizabeth-line", { individualStopId: "9100LIVSTLL1" }, "910GLIVSTLL"],
  ["tube", { naptanId: "HUBSRA", individualStopId: "9400ZZLUSTD2" }, "940GZZLUSTD"],
  ["tube", { naptanId: "HUBSRA" }, null],
])("a %s leg from %j boards at %s", (mode, departurePoint, expectedStopId) => {
  expect(parseLeg(mode, { departurePoint }).departureStopId).toBe(expectedStopId);
});

test("the street address that TfL gives a coordinate is omitted", () => {
  const departurePoint = { commonName: "12 HIGH STREET, LONDON", icsCode: "99999997" };
  const arrivalPoint = { commonName: "3 LOW STREET, LONDON" };
  const leg = parseLeg("walking", { departurePoint, arrivalPoint });
  expect(leg).toMatchObject({ fromName: "", toName: "" });
});

test("disruption text is plain and listed once", () => {
  const description =
    'Bank &amp; Monument:<br/>closed.\\n See <a href="https://x.test">advice</a>.';
  const disruptions = [{ description }, { description }, { description: " " }, {}];
  expect(parseLeg("tube", { disruptions }).disruptions).toEqual([
    "Bank & Monument: closed. See advice.",
  ]);
});

test.each([
  ["Stratford (London) Rail Station", "Stratford"],
  ["Paddington (H&C Line)-Underground", "Paddington (H&C Line)"],
  ["Edgware Road (Bakerloo) Underground Station", "Edgware Road (Bakerloo)"],
  ["Battersea Power Station Underground Station", "Battersea Power Station"],
  ["New Cross ELL Rail Station", "New Cross"],
  ["Liverpool Street Station", "Liverpool Street"],
  ["Sandilands Tram Stop", "Sandilands"],
  ["Bank DLR Station", "Bank"],
])("the station name %s becomes %s", (name, expectedName) => {
  expect(cleanStationName(name)).toBe(expectedName);
});

test("a bus stop keeps the station in its name", () => {
  expect(cleanStopName("Tooting Station")).toBe("Tooting Station");
});
