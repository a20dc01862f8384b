import { MINUTE_MS, parseLondonDateTime } from "@evenway/core";
import { getStopId, NOW_MS, setUpSimulator } from "./support/fixtures";

const api = setUpSimulator();

const getArrivals = async (stopId) => (await api.getJson(`/StopPoint/${stopId}/Arrivals`)).body;
const getDepartures = (stopId, lineId) =>
  api.getJson(`/StopPoint/${stopId}/ArrivalDepartures?lineIds=${lineId}`);

/** Whether a live time is the leg's departure plus a delay of under a minute. */
function isLegDeparture(leg, liveTime) {
  const delayMs = Date.parse(liveTime) - parseLondonDateTime(leg.departureTime, NOW_MS);
  return delayMs >= 0 && delayMs < MINUTE_MS;
}

function findPrediction(predictions, leg) {
  const [{ lineIdentifier, direction }] = leg.routeOptions;
  return predictions.find(
    (row) =>
      row.lineId === lineIdentifier.id &&
      row.direction === direction.toLowerCase() &&
      isLegDeparture(leg, row.expectedArrival),
  );
}

describe("Arrivals", () => {
  test.each([
    ["tube", "Stockwell", "Euston"],
    ["dlr", "Poplar", "Cyprus"],
    ["tram", "Mitcham", "Sandilands"],
  ])("predicts the %s service of a planned leg", async (modeName, from, to) => {
    const journeys = await api.getJourneys(from, to);
    const { legs } = journeys.find((journey) => journey.legs[0].mode.id === modeName);
    const predictions = await getArrivals(legs[0].departurePoint.naptanId);
    expect(findPrediction(predictions, legs[0])).toMatchObject({ modeName });
  });

  test("predicts a planned bus under individualStopId, and not under its group", async () => {
    const { body } = await api.getJourneyResults("51.503,0.115", "51.5154,-0.1755");
    const leg = body.journeys[0].legs.find(({ mode }) => mode.id === "bus");
    const { individualStopId, naptanId } = leg.departurePoint;
    expect(findPrediction(await getArrivals(individualStopId), leg)).toBeDefined();
    expect(await getArrivals(naptanId)).toEqual([]);
  });

  test("mixes lines in no order of time", async () => {
    const predictions = await getArrivals(getStopId("Oxford Circus", "central"));
    const times = predictions.map(({ expectedArrival }) => expectedArrival);
    expect(new Set(predictions.map(({ lineId }) => lineId)).size).toBe(3);
    expect(times).not.toEqual([...times].sort());
  });

  test("counts timeToStation from a timestamp in the past", async () => {
    const [row] = await getArrivals(getStopId("Oxford Circus", "central"));
    const timestampMs = Date.parse(row.timestamp);
    expect(timestampMs).toBeLessThan(NOW_MS);
    expect(timestampMs + row.timeToStation * 1000).toBe(Date.parse(row.expectedArrival));
  });

  test("includes trains with no direction or destination", async () => {
    const predictions = await getArrivals(getStopId("Oxford Circus", "central"));
    const row = predictions.find(({ towards }) => towards === "Check Front of Train");
    expect(row).not.toHaveProperty("direction");
    expect(row).not.toHaveProperty("destinationNaptanId");
  });

  test("names the branch of a Northern line train", async () => {
    const predictions = await getArrivals(getStopId("Oval", "northern"));
    expect(predictions.map(({ towards }) => towards)).toEqual(
      expect.arrayContaining(["Edgware via Bank", "Edgware via CX", "Morden"]),
    );
  });

  test("lists only terminating trains at a terminus", async () => {
    const stopId = getStopId("Brixton", "victoria");
    const destinationIds = (await getArrivals(stopId)).map((row) => row.destinationNaptanId);
    expect([...new Set(destinationIds)]).toEqual([stopId]);
  });

  test("has no rows for a hub", async () => {
    expect(await getArrivals("HUBSRA")).toEqual([]);
  });

  test("has no rows after the last train", async () => {
    api.simulator.configure({ now: () => Date.parse("2027-06-15T03:00+01:00") });
    expect(await getArrivals(getStopId("Oxford Circus", "central"))).toEqual([]);
  });

  test("answers 404 for an unknown stop", async () => {
    expect((await api.getJson("/StopPoint/ZZZNOPE/Arrivals")).status).toBe(404);
  });
});

describe("ArrivalDepartures", () => {
  const getFarringdonRows = async () =>
    (await getDepartures(getStopId("Farringdon", "elizabeth"), "elizabeth")).body;

  test.each([
    ["elizabeth", "Woolwich", "Farringdon"],
    ["mildmay", "Richmond", "Acton Central"],
    ["thameslink", "St Albans", "City Thameslink"],
  ])("lists the %s train of a planned leg", async (lineId, from, to) => {
    const [{ legs }] = await api.getJourneys(from, to);
    const { body } = await getDepartures(legs[0].departurePoint.naptanId, lineId);
    const rows = body.filter((row) => isLegDeparture(legs[0], row.estimatedTimeOfDeparture));
    expect(rows.map((row) => row.destinationName)).toContain(legs[0].routeOptions[0].directions[0]);
  });

  test("includes cancelled trains, which have no estimate", async () => {
    const row = (await getFarringdonRows()).find((row) => row.departureStatus === "Cancelled");
    expect(row).toHaveProperty("scheduledTimeOfDeparture");
    expect(row).not.toHaveProperty("estimatedTimeOfDeparture");
  });

  test("includes duplicates", async () => {
    const rows = (await getFarringdonRows()).map((row) => JSON.stringify(row));
    expect(new Set(rows).size).toBeLessThan(rows.length);
  });

  test("gives a terminating train no departure time", async () => {
    const stopId = getStopId("Chingford", "weaver");
    const { body } = await getDepartures(stopId, "weaver");
    const row = body.find(({ destinationNaptanId }) => destinationNaptanId === stopId);
    expect(row).not.toHaveProperty("scheduledTimeOfDeparture");
  });

  test("has no Elizabeth line rows at Paddington's main line stop", async () => {
    const stopId = getStopId("Paddington", "great-western-railway");
    expect(await getDepartures(stopId, "elizabeth")).toEqual({ status: 200, body: [] });
  });

  test("answers 400 for an operator with no live data", async () => {
    expect((await getDepartures(getStopId("Balham", "southern"), "southern")).status).toBe(400);
  });
});
