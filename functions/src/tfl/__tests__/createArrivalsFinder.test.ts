import { getSimulatorIndex, getStation } from "../../__tests__/support/indexFixtures";
import { createStationDirectory } from "../../stations/createStationDirectory";
import { createFeedFinder } from "./createFeedFinder";

const directory = createStationDirectory(getSimulatorIndex());
/** 23:28 in London. */
const NOW = "2027-07-01T22:28:00Z";

const getStopId = (name, lineId) =>
  getStation(name).stopPoints.find(({ lineIds }) => lineIds.includes(lineId)).id;

function createRow(lineId, destination, overrides = {}) {
  return {
    lineId,
    destinationName: `${destination} Underground Station`,
    destinationNaptanId: getStopId(destination, lineId),
    expectedArrival: "2027-07-01T22:32:00Z",
    ...overrides,
  };
}

function findHints({ lineId, from, to, ...overrides }, body) {
  const stopId = getStopId(from, lineId);
  const request = { lineId, stopId, alightingStopId: to && getStopId(to, lineId), ...overrides };
  return createFeedFinder(directory, { [stopId]: body }, NOW).findHints(request);
}

const VICTORIA_LEG = { lineId: "victoria", from: "Stockwell", to: "Finsbury Park" };
const createNorthboundRow = (overrides?) => createRow("victoria", "Walthamstow Central", overrides);

test("a prediction in UTC counts down from the current instant on a summer evening", async () => {
  expect(await findHints(VICTORIA_LEG, [createNorthboundRow({ timeToStation: 300 })])).toEqual([
    {
      stopId: getStopId("Stockwell", "victoria"),
      lineName: "Victoria",
      destination: "Walthamstow Central",
      expectedArrival: "2027-07-01T22:32:00.000Z",
      secondsLeft: 240,
      fetchedAt: "2027-07-01T22:28:00.000Z",
    },
  ]);
});

test("hints are sorted, with no duplicates and no past trains", async () => {
  const rows = ["22:35:00", "22:30:00", "22:27:50", "22:30:01"].map((time) =>
    createNorthboundRow({ expectedArrival: `2027-07-01T${time}Z` }),
  );
  const hints = await findHints(VICTORIA_LEG, rows);
  expect(hints.map(({ secondsLeft }) => secondsLeft)).toEqual([120, 420]);
});

test.each([
  ["an empty feed", []],
  ["another line", [createRow("northern", "Edgware")]],
  ["the opposite direction", [createRow("victoria", "Brixton")]],
  ["a train that ends before the alighting stop", [createRow("victoria", "Euston")]],
  ["a train that ends at the boarding stop", [createRow("victoria", "Stockwell")]],
  ["a train with no destination", [createNorthboundRow({ destinationNaptanId: "" })]],
  ["a row with no time", [createNorthboundRow({ expectedArrival: undefined })]],
])("%s gives no hint", async (_, rows) => {
  expect(await findHints(VICTORIA_LEG, rows)).toEqual([]);
});

test.each([
  ["Edgware via Bank", 0],
  ["Edgware via CX", 1],
])("a train towards %s gives %i hints for the Charing Cross branch", async (towards, count) => {
  const leg = { lineId: "northern", from: "Oval", to: "Leicester Square", direction: "outbound" };
  const row = createRow("northern", "Edgware", { towards, direction: "outbound" });
  expect(await findHints(leg, [row])).toHaveLength(count);
});

describe("at Edgware Road, where the Circle line calls twice", () => {
  const from = "Edgware Road (Circle Line)";

  test.each([
    ["a through train", "outbound", 1],
    ["a terminating train, which has no direction", "", 0],
  ])("to Baker Street, %s (%j) gives %i hints", async (_, direction, count) => {
    const leg = { lineId: "circle", from, to: "Baker Street", direction: "outbound" };
    expect(await findHints(leg, [createRow("circle", from, { direction })])).toHaveLength(count);
  });

  test.each([
    ["Ladbroke Grove", 1],
    ["Bayswater", 0],
  ])("to %s, a train that arrives for Hammersmith gives %i hints", async (to, count) => {
    const leg = { lineId: "circle", from, to, direction: "inbound" };
    const row = createRow("circle", "Hammersmith", { direction: "inbound" });
    expect(await findHints(leg, [row])).toHaveLength(count);
  });
});

test("the direction alone filters a leg with no alighting stop", async () => {
  const rows = [
    createNorthboundRow({ direction: "outbound" }),
    createRow("victoria", "Brixton", { direction: "inbound" }),
  ];
  const hints = await findHints({ ...VICTORIA_LEG, to: null, direction: "inbound" }, rows);
  expect(hints.map(({ destination }) => destination)).toEqual(["Brixton"]);
});

test.each([
  [{ departureStatus: "OnTime" }, [120]],
  [{ departureStatus: "Delayed", estimatedTimeOfDeparture: "2027-07-01T22:33:00Z" }, [300]],
  [{ departureStatus: "Delayed" }, []],
  [{ departureStatus: "Cancelled" }, []],
  [{ departureStatus: "NotStoppingAtStation" }, []],
  [{ departureStatus: "OnTime", scheduledTimeOfDeparture: undefined }, []],
])("a departure with %j has the countdowns %j", async (fields, expectedSeconds) => {
  const leg = { mode: "elizabeth-line", lineId: "elizabeth", from: "Farringdon", to: "Woolwich" };
  const row = {
    destinationNaptanId: getStopId("Abbey Wood", "elizabeth"),
    scheduledTimeOfDeparture: "2027-07-01T22:30:00Z",
    ...fields,
  };
  const hints = await findHints(leg, [row]);
  expect(hints.map(({ secondsLeft }) => secondsLeft)).toEqual(expectedSeconds);
});

test("a body that is not a list is a failed call", async () => {
  await expect(findHints(VICTORIA_LEG, "Service unavailable")).rejects.toMatchObject({
    code: "providerFailed",
  });
});

const STRATFORD_FEED_PATH = `/StopPoint/${getStopId("Stratford", "central")}/Arrivals`;

test.each([
  ["a hub", { stopId: "HUBSRA", lineId: "central" }, [STRATFORD_FEED_PATH]],
  ["an unknown stop", { stopId: "940GZZLUXXX", lineId: "central" }, []],
  [
    "an operator with no live data",
    { stopId: "910GSTFD", lineId: "c2c", mode: "national-rail" },
    [],
  ],
])("%s requests the expected feeds", async (_, request, expectedPaths) => {
  const finder = createFeedFinder(directory, {}, NOW);
  await finder.findHints(request);
  expect(finder.requestedPaths).toEqual(expectedPaths);
});
