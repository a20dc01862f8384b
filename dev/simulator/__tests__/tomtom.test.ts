import { setUpSimulator } from "./support/fixtures";

const api = setUpSimulator();
const EALING_TO_STRATFORD = "51.515,-0.3017:51.5416,-0.0042";

function calculateRoute(query = {}, locations = EALING_TO_STRATFORD) {
  const parameters = new URLSearchParams({ key: "test", ...query });
  return api.getJson(`/routing/1/calculateRoute/${locations}/json?${parameters}`);
}

const getSummary = async (query) => (await calculateRoute(query)).body.routes[0].summary;

async function search(text, limit = 8) {
  const path = `/search/2/search/${encodeURIComponent(text)}.json?key=test&limit=${limit}`;
  return (await api.getJson(path)).body.results;
}

describe("calculateRoute", () => {
  test("departs now by default, and gives times with the local offset", async () => {
    const { departureTime, arrivalTime, travelTimeInSeconds } = await getSummary();
    expect(departureTime).toBe("2027-06-15T12:00:00+01:00");
    expect(Date.parse(arrivalTime) - Date.parse(departureTime)).toBe(travelTimeInSeconds * 1000);
  });

  test("arrives exactly at arriveAt", async () => {
    const { arrivalTime } = await getSummary({ arriveAt: "2027-06-15T17:00:00Z" });
    expect(arrivalTime).toBe("2027-06-15T18:00:00+01:00");
  });

  test("reads a time with no offset as local time", async () => {
    const { departureTime } = await getSummary({ departAt: "2027-06-15T17:00:00" });
    expect(departureTime).toBe("2027-06-15T17:00:00+01:00");
  });

  test("is slower at the weekday peak than at noon, and at noon than at night", async () => {
    const [peak, noon, night] = await Promise.all(
      ["17:30", "12:00", "03:00"].map((time) => getSummary({ departAt: `2027-06-16T${time}:00` })),
    );
    expect(peak.travelTimeInSeconds).toBeGreaterThan(noon.travelTimeInSeconds);
    expect(noon.travelTimeInSeconds).toBeGreaterThan(night.travelTimeInSeconds);
  });

  test.each([
    ["a past time", { departAt: "2027-06-15T10:59:00Z" }, undefined],
    [
      "two times",
      { departAt: "2027-06-16T10:00:00Z", arriveAt: "2027-06-16T12:00:00Z" },
      undefined,
    ],
    ["a malformed time", { departAt: "tomorrow" }, undefined],
    ["a malformed point", {}, "51.5:51.6,0"],
  ])("refuses %s", async (_, query, locations) => {
    expect(await calculateRoute(query, locations)).toMatchObject({
      status: 400,
      body: { detailedError: { code: "BAD_INPUT" } },
    });
  });

  test("cannot match a point that is off its map", async () => {
    const { body } = await calculateRoute({}, "28.61,77.21:51.5,-0.1");
    expect(body.detailedError.code).toBe("MAP_MATCHING_FAILURE");
  });

  test("answers a missing key with 403 and a body that is not JSON", async () => {
    const response = await api.send(`/routing/1/calculateRoute/${EALING_TO_STRATFORD}/json`);
    expect([response.status, await response.text()]).toEqual([403, "<h1>Developer Inactive</h1>"]);
  });
});

describe("fuzzy search", () => {
  test.each(["SW1A 1AA", "sw1a1aa"])("resolves %s to a street with no name", async (text) => {
    expect(await search(text)).toMatchObject([
      {
        type: "Street",
        address: { streetName: "", postalCode: "SW1A", extendedPostalCode: "SW1A 1AA" },
        position: { lat: 51.5014, lon: -0.1419 },
      },
    ]);
  });

  test.each([
    ["tate mod", { type: "POI", poi: { name: "Tate Modern" } }],
    ["St. Paul’s Cathedral", { type: "POI", poi: { name: "St Paul's Cathedral" } }],
    ["portobelo road", { type: "Street", address: { streetName: "Portobello Road" } }],
    ["10 Downing Street, London", { type: "Point Address", address: { streetNumber: "10" } }],
    ["sevenoaks", { type: "Geography", address: { freeformAddress: "Sevenoaks" } }],
  ])("finds %s", async (text, expectedResult) => {
    expect((await search(text))[0]).toMatchObject(expectedResult);
  });

  test("keeps to the limit", async () => {
    expect(await search("road", 3)).toHaveLength(3);
  });

  test("answers 200 with no results when nothing matches", async () => {
    expect(await search("zzqx/100%?")).toEqual([]);
  });
});
