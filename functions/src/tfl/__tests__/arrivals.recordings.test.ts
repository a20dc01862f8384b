import { PROXY_ENDPOINTS } from "@evenway/core";
import {
  buildRecordedIndex,
  listRecordings,
  readRecording,
} from "../../__tests__/support/recordings";
import { createStationDirectory } from "../../stations/createStationDirectory";
import { parseDepartures, parsePredictions } from "../parseLiveServices";
import { createFeedFinder } from "./createFeedFinder";

const directory = createStationDirectory(buildRecordedIndex());
const BEFORE_ALL_RECORDINGS = "2020-01-01T00:00:00Z";

/** Returns the number of hints per destination. */
async function countHints(file, request, feedStopId = request.stopId) {
  const bodies = { [feedStopId]: readRecording(`tfl/${file}.json`) };
  const hints = await createFeedFinder(directory, bodies, BEFORE_ALL_RECORDINGS).findHints(request);
  const times = hints.map(({ expectedArrival }) => expectedArrival);
  expect(PROXY_ENDPOINTS.arrivals.response.parse(hints)).toEqual(hints);
  expect(times).toEqual([...times].sort());
  const counts = {};
  for (const { destination } of hints) counts[destination] = (counts[destination] ?? 0) + 1;
  return counts;
}

const createTubeRequest = (lineId, from, to, direction = null) => ({
  lineId,
  direction,
  stopId: `940GZZLU${from}`,
  alightingStopId: `940GZZLU${to}`,
});

test.each(listRecordings("tfl/arrivals"))("every row of %s parses", (file) => {
  const rows = readRecording(file);
  expect(parsePredictions(rows).map(({ timeMs }) => timeMs)).toEqual(
    rows.map(({ expectedArrival }) => Date.parse(expectedArrival)),
  );
});

test.each(listRecordings("tfl/arrival-departures"))("%s keeps its running trains", (file) => {
  const rows = readRecording(file);
  const runningRows = rows.filter(
    (row) => row.estimatedTimeOfDeparture && row.departureStatus !== "Cancelled",
  );
  expect(parseDepartures(rows)).toHaveLength(runningRows.length);
});

test("a station with several lines lists one line and direction", async () => {
  const request = createTubeRequest("victoria", "OXC", "VIC", "inbound");
  expect(await countHints("arrivals/tube-oxford-circus", request)).toEqual({ Brixton: 3 });
});

test.each([
  ["Woodford", "WOF", { "Grange Hill": 1 }],
  ["Newbury Park", "NBP", {}],
])("a train via Woodford is matched against %s", async (_, to, expectedCounts) => {
  const request = createTubeRequest("central", "OXC", to, "outbound");
  expect(await countHints("arrivals/tube-oxford-circus", request)).toEqual(expectedCounts);
});

test.each([
  ["circle", "LVT", "outbound", { "Edgware Road (Circle Line)": 4 }],
  ["circle", "BST", "inbound", {}],
  ["circle", "BST", null, {}],
  ["hammersmith-city", "BST", null, { "Hammersmith (H&C Line)": 2 }],
  ["metropolitan", "BST", "inbound", { Uxbridge: 1 }],
])("shared platforms: %s to %s, direction %s", async (lineId, to, direction, expectedCounts) => {
  const request = createTubeRequest(lineId, "KSX", to, direction);
  const counts = await countHints("arrivals/tube-kings-cross-shared-platforms", request);
  expect(counts).toEqual(expectedCounts);
});

test("a terminus whose trains all end there has no hint", async () => {
  const request = createTubeRequest("jubilee", "STD", "WHM", "inbound");
  expect(await countHints("arrivals/tube-stratford-jubilee-terminus", request)).toEqual({});
});

test("a terminus lists only the departing train among a whole line's rows", async () => {
  const request = createTubeRequest("victoria", "BXN", "OXC", "outbound");
  const counts = await countHints("arrivals/tube-victoria-line-all-stations", request);
  expect(counts).toEqual({ "Walthamstow Central": 1 });
});

test("a DLR terminus lists the trains of one branch", async () => {
  const stops = { stopId: "940GZZDLBNK", alightingStopId: "940GZZDLCAN" };
  const request = { ...stops, mode: "dlr", lineId: "dlr", direction: "outbound" };
  expect(await countHints("arrivals/dlr-bank-terminus", request)).toEqual({ Lewisham: 2 });
});

test("a bus stop is filtered by line alone", async () => {
  const request = { stopId: "490013766E", mode: "bus", lineId: "87", direction: "inbound" };
  expect(await countHints("arrivals/bus-charing-cross-stop-e", request)).toEqual({ Aldwych: 3 });
});

test("two stop ids of one destination are the same branch", async () => {
  const stops = { stopId: "910GHGHI", alightingStopId: "910GSHPDSB" };
  // The mode selects the prediction feed, which the proxy does not use for the Overground.
  const request = { ...stops, mode: "tube", lineId: "mildmay", direction: "outbound" };
  const counts = await countHints("arrivals/overground-highbury-and-islington", request);
  expect(Object.keys(counts)).toEqual(["Clapham Junction"]);
});

test("cancelled trains are omitted", async () => {
  const stops = { stopId: "910GACTNCTL", alightingStopId: "910GHGHI" };
  const request = { ...stops, mode: "overground", lineId: "mildmay" };
  const file = "arrival-departures/mildmay-acton-central-cancellations";
  expect(await countHints(file, request)).toEqual({ Stratford: 8 });
});

describe("the Elizabeth line", () => {
  const line = { mode: "elizabeth-line", lineId: "elizabeth" };

  test("lists the trains of one branch", async () => {
    const request = { ...line, stopId: "910GTOTCTRD", alightingStopId: "910GCANWHRF" };
    const file = "arrival-departures/elizabeth-tottenham-court-road";
    expect(await countHints(file, request)).toEqual({ "Abbey Wood": 19 });
  });

  test("finds Paddington's trains under the hub's other stop, each once", async () => {
    const request = { ...line, stopId: "910GPADTON", alightingStopId: "910GSTFD" };
    const file = "arrival-departures/elizabeth-paddington-duplicates";
    expect(await countHints(file, request, "910GPADTLL")).toEqual({
      "Gidea Park": 2,
      Shenfield: 5,
    });
  });
});
