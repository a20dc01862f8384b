import { getStation, getStopId, setUpSimulator } from "./support/fixtures";

const api = setUpSimulator();
const BANK = getStation("Bank").icsCode;

describe("endpoints", () => {
  test("a hub id gives 300 with its ICS code as an option", async () => {
    const { status, body } = await api.getJourneyResults("HUBSRA", BANK);
    expect(status).toBe(300);
    expect(body.fromLocationDisambiguation.disambiguationOptions).toMatchObject([
      { parameterValue: getStation("Stratford").icsCode },
    ]);
  });

  test("a NaPTAN id gives the same journeys as its ICS code", async () => {
    const { body } = await api.getJourneyResults(getStopId("Angel", "northern"), BANK);
    expect(body.journeys).toEqual(await api.getJourneys("Angel", "Bank"));
  });

  test("a postcode is accepted", async () => {
    const { body } = await api.getJourneyResults("sw1a1aa", BANK);
    expect(body.journeys[0].legs[0].departurePoint).toMatchObject({ lat: 51.5014, lon: -0.1419 });
  });

  test("Camden Town's centre gives a false 404, and a point 50 m away does not", async () => {
    const { lat, lon } = getStation("Camden Town");
    expect(await api.getJourneyResults(`${lat},${lon}`, BANK)).toMatchObject({
      status: 404,
      body: { message: "No journey found for your inputs." },
    });
    expect((await api.getJourneyResults(`${lat + 0.00045},${lon}`, BANK)).status).toBe(200);
  });

  test("an unknown id gives 404 with another message", async () => {
    expect(await api.getJourneyResults("940GZZLUZZZ", BANK)).toMatchObject({
      status: 404,
      body: { message: "The following stop point is not recognised: 940GZZLUZZZ" },
    });
  });

  test("a coordinate is named with a street address", async () => {
    const { body } = await api.getJourneyResults("51.54,-0.1", BANK);
    expect(body.journeys[0].legs[0].departurePoint).toMatchObject({
      icsCode: "99999997",
      commonName: expect.stringMatching(/^\d+ [A-Z ]+, LONDON$/),
    });
  });
});

describe("parameters", () => {
  test.each([
    { date: "2027-06-15" },
    { date: "20270231" },
    { time: "2460" },
    { timeIs: "Leaving" },
    { accessibilityPreference: "NoSolidStairs,Wheelchair" },
  ])("%j gives 400", async (query) => {
    expect((await api.getJourneyResults("51.54,-0.1", BANK, query)).status).toBe(400);
  });

  test("a date months ahead gives 500", async () => {
    expect(await api.getJourneyResults("51.54,-0.1", BANK, { date: "20271001" })).toMatchObject({
      status: 500,
      body: { exceptionType: "ArgumentException" },
    });
  });

  test("a key in the query string is echoed", async () => {
    const { body } = await api.getJourneyResults("51.54,-0.1", BANK, { app_key: "secret" });
    expect(body.journeyVector.uri).toContain("app_key=secret");
  });

  test("without calcOneDirection, a journey can start before the requested time", async () => {
    const [journey] = await api.getJourneys("Brixton", "Euston", { calcOneDirection: "false" });
    expect(journey.startDateTime).toMatch(/T11:5/);
  });
});

describe("journeys", () => {
  test("use London wall-clock time with no offset", async () => {
    const [journey] = await api.getJourneys("Brixton", "Euston", { time: "1800" });
    expect(journey.startDateTime).toMatch(/^2027-06-15T18:0\d:00$/);
  });

  test("leave the initial wait out of the duration", async () => {
    const [journey] = await api.getJourneys("Woking", "Waterloo", { time: "0230" });
    expect(journey.startDateTime).toMatch(/T05:/);
    expect(journey.duration).toBeLessThan(45);
  });

  test("are listed earliest first when arriving", async () => {
    const query = { timeIs: "Arriving", time: "1800" };
    const journeys = await api.getJourneys("Brixton", "Euston", query);
    const arrivalTimes = journeys.map(({ arrivalDateTime }) => arrivalDateTime);
    expect(arrivalTimes).toHaveLength(3);
    expect(arrivalTimes).toEqual([...arrivalTimes].sort());
    expect(arrivalTimes[2]).toMatch(/T(17:5[89]|18:00)/);
  });

  test("end with a walking journey over a short distance", async () => {
    const journeys = await api.getJourneys("Westminster", "Green Park");
    expect(journeys).toHaveLength(4);
    expect(journeys[3].legs).toMatchObject([{ mode: { id: "walking" } }]);
  });

  test("report an interchange on the preceding leg", async () => {
    const [{ legs }] = await api.getJourneys("Woking", "Canada Water");
    expect(legs).toMatchObject([
      { interChangeDuration: expect.stringMatching(/^\d+$/), interChangePosition: "AFTER" },
      { mode: { id: "tube" }, routeOptions: [{ lineIdentifier: { id: "jubilee" } }] },
    ]);
  });

  test("list the stops after boarding", async () => {
    const [{ legs }] = await api.getJourneys("Brixton", "Vauxhall");
    expect(legs[0].path.stopPoints.map(({ name }) => name)).toEqual([
      "Stockwell Underground Station",
      "Vauxhall Underground Station",
    ]);
  });

  test("list the obstacles at a station that is not step-free", async () => {
    const [{ legs }] = await api.getJourneys("Brixton", "Oxford Circus");
    expect(legs[0].obstacles).toContainEqual(
      expect.objectContaining({ type: "ESCALATOR", position: "AFTER" }),
    );
  });

  test("add the walks to and from the street under an access preference", async () => {
    const query = { accessibilityPreference: "StepFreeToVehicle" };
    const [{ legs }] = await api.getJourneys("Brixton", "Green Park", query);
    expect(legs.map(({ mode }) => mode.id)).toEqual(["walking", "tube", "walking"]);
  });

  test("give the main line stop's id for the Elizabeth line at Paddington", async () => {
    const [{ legs }] = await api.getJourneys("Paddington", "Woolwich");
    expect(legs[0].mode.id).toBe("elizabeth-line");
    expect(legs[0].departurePoint.naptanId).toBe(getStopId("Paddington", "great-western-railway"));
  });

  test("give only a platform id for the Elizabeth line at Liverpool Street", async () => {
    const [{ legs }] = await api.getJourneys("Liverpool Street", "Woolwich");
    expect(legs[0].departurePoint).not.toHaveProperty("naptanId");
    expect(legs[0].departurePoint.individualStopId).toMatch(/^9100[A-Z]+LL1$/);
  });

  test("carry a disruption notice on a minority of days", async () => {
    const dates = Array.from({ length: 30 }, (_, index) => String(20270601 + index));
    const results = await Promise.all(
      dates.map((date) => api.getJourneys("Brixton", "Euston", { date })),
    );
    const notices = results.flatMap(([{ legs }]) => legs[0].disruptions);
    expect(notices[0].description).toMatch(/^Victoria line: Minor delays/);
    expect(notices.length).toBeLessThan(dates.length / 2);
  });
});
