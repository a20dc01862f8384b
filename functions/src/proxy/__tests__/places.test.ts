import { getStation } from "../../__tests__/support/indexFixtures";
import { createCandidatesRequest, SIGNAL } from "../../__tests__/support/requestFixtures";
import { createProxyStarter } from "../../__tests__/support/startProxy";

const startProxy = createProxyStarter();
const FAILING_STORAGE = { readLines: () => Promise.reject(new Error("Unavailable")) };

test("a query gives stations and addresses", async () => {
  const { client } = await startProxy();
  const { stations, addresses, failedSource } = await client.searchPlaces(
    { query: "victoria" },
    SIGNAL,
  );
  expect(stations[0].name).toBe("Victoria");
  expect(addresses.map(({ name }) => name)).toContain("Victoria and Albert Museum");
  expect(failedSource).toBeNull();
});

test("every spelling of a postcode is the same provider query and the same place", async () => {
  const { client, simulator } = await startProxy();
  const [first, ...others] = await Promise.all(
    ["sw1a1aa", "SW1A 1AA", " Sw1a   1aA "].map((query) => client.searchPlaces({ query }, SIGNAL)),
  );
  expect(first.stations).toEqual([]);
  expect(first.addresses[0].lat).toBeCloseTo(51.5014, 2);
  expect(others).toEqual([first, first]);
  expect(new Set(simulator.getRequests().map(({ url }) => url)).size).toBe(1);
});

test("a postcode is named after its full code", async () => {
  const { client } = await startProxy();
  const { addresses } = await client.searchPlaces({ query: "sw1a1aa" }, SIGNAL);
  expect(addresses).toMatchObject([{ name: "SW1A 1AA" }]);
});

test.each([
  ["../../routing?key=x#y", "../../routing?key=x#y"],
  ["50% & more", "50% & more"],
  ["café \ud83d", "café"],
])("the query %j stays text in the provider's path", async (query, expectedText) => {
  const { client, simulator } = await startProxy();
  expect((await client.searchPlaces({ query }, SIGNAL)).failedSource).toBeNull();
  expect(simulator.getRequests()[0].path).toBe(`/search/2/search/${expectedText}.json`);
});

test.each(["status500", "rejectedKey", "hang"])(
  "%s from TomTom leaves the stations",
  async (kind) => {
    const { client, simulator } = await startProxy({ limits: { addressSearchTimeoutMs: 100 } });
    simulator.configure({ faults: [{ kinds: [kind], provider: "tomtom" }] });
    const { stations, failedSource } = await client.searchPlaces({ query: "bank" }, SIGNAL);
    expect([stations[0].name, failedSource]).toEqual(["Bank", "addresses"]);
  },
);

test("a failed station index leaves the addresses", async () => {
  const { client } = await startProxy({ indexStorage: FAILING_STORAGE });
  const { addresses, failedSource } = await client.searchPlaces({ query: "tate modern" }, SIGNAL);
  expect([addresses[0].name, failedSource]).toEqual(["Tate Modern", "stations"]);
});

test("the search fails when both sources fail", async () => {
  const { client, simulator } = await startProxy({ indexStorage: FAILING_STORAGE });
  simulator.configure({ faults: [{ kinds: ["status500"] }] });
  await expect(client.searchPlaces({ query: "bank" }, SIGNAL)).rejects.toMatchObject({
    code: "providerFailed",
  });
});

test("the candidates near King's Cross hold its hub once", async () => {
  const { client } = await startProxy();
  const request = createCandidatesRequest(getStation("Euston"));
  const candidates = await client.listCandidates(request, SIGNAL);
  expect(candidates.filter(({ name }) => /King's Cross|Pancras/.test(name))).toMatchObject([
    { stopId: "HUBKGX", kind: "interchange" },
  ]);
});
