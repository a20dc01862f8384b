import { calculateScore, formatIsoTime, NO_ACCESS_FLAGS } from "@evenway/core";
import { createStationPlace, createStationPlan } from "./support/plans";
import { completeSearch, createStackStarter, listRoutes } from "./support/searchStack";

const startStack = createStackStarter();

function fetchRoute(client, origin, destination, time) {
  const request = { origin, destination, mode: "transit", timing: "departAt", time };
  return client.fetchRoute({ ...request, ...NO_ACCESS_FLAGS }, new AbortController().signal);
}

/** Scores every candidate of `run` with no pruning, and returns the five lowest scores. */
async function listExhaustiveScores({ candidates }, scoreCandidate) {
  const scores = await Promise.all(candidates.map(({ candidate }) => scoreCandidate(candidate)));
  return scores.sort((first, second) => first - second).slice(0, 5);
}

const listScores = ({ results }) => results.map(({ score }) => score);

describe("a search through the client, the proxy and the simulator", () => {
  const plan = createStationPlan(["Ealing Broadway", "Stratford", "Brixton"]);

  it("returns the top five of an exhaustive search", async () => {
    const { client } = await startStack();
    const run = await completeSearch(plan, client);
    const expectedScores = await listExhaustiveScores(run, async (candidate) =>
      calculateScore(
        await Promise.all(
          plan.people.map(({ place }) => fetchRoute(client, place, candidate, plan.time)),
        ),
      ),
    );
    expect(run).toMatchObject({ state: "done", total: 30, checked: 30 });
    expect(listScores(run)).toEqual(expectedScores);
  });

  it("makes fewer provider calls than an exhaustive search", async () => {
    const { client, simulator } = await startStack();
    await completeSearch(plan, client);
    expect(simulator.getRequests().length).toBeLessThan(30 * plan.people.length);
  });

  it("mixes driving and public transport", async () => {
    const { client } = await startStack();
    const mixedPlan = createStationPlan(["Stratford", { from: "Richmond", mode: "drive" }]);
    const { results } = await completeSearch(mixedPlan, client);
    const driverModes = results.map(({ routes }) => routes[1].legs.map(({ mode }) => mode));
    expect(driverModes).toEqual(Array(5).fill(["drive"]));
  });

  it.each([
    ["outer London", ["Uxbridge", "Watford Junction"]],
    ["the commuter belt", ["Woking", "Chelmsford", "Sevenoaks"]],
  ])("finds five results for starts in %s", async (_, starts) => {
    const { client } = await startStack();
    expect((await completeSearch(createStationPlan(starts), client)).results).toHaveLength(5);
  });

  it("doubles the radius where stations are sparse", async () => {
    const { client } = await startStack();
    const run = await completeSearch(createStationPlan(["Epping", "Theydon Bois"]), client);
    expect(run).toMatchObject({ state: "done", area: { radiusMeters: 3000 }, total: 2 });
  });

  it("finds nothing in an area with no station", async () => {
    const { client } = await startStack();
    const place = { name: "Farm", lat: 52.2, lon: -0.6, stopId: null, source: "search" };
    const ruralPlan = createStationPlan(Array(2).fill({ from: "Bank", place }));
    expect(await completeSearch(ruralPlan, client)).toMatchObject({ state: "done", results: [] });
  });

  it("keeps nothing of a previous search", async () => {
    const [usedStack, freshStack] = [await startStack({ limits: {} }), await startStack()];
    await completeSearch(createStationPlan(["Ealing Broadway", "Stratford"]), usedStack.client);
    expect(listRoutes(await completeSearch(plan, usedStack.client))).toEqual(
      listRoutes(await completeSearch(plan, freshStack.client)),
    );
  });
});

describe("an en-route search from Ealing Broadway to Liverpool Street, meeting Brixton", () => {
  const destination = createStationPlace("Liverpool Street");
  const plan = createStationPlan(["Ealing Broadway", "Brixton"], {
    onwardDestination: destination,
  });
  const [start, otherStart] = plan.people.map(({ place }) => place);

  it("is sorted by the detour plus the other person's minutes", async () => {
    const { results } = await completeSearch(plan, (await startStack()).client);
    const sums = results.map(({ enRoute, routes }) => enRoute.detourMinutes + routes[1].minutes);
    expect(sums).toHaveLength(5);
    expect(sums).toEqual([...sums].sort((first, second) => first - second));
  });

  it("returns the top five of an exhaustive search over the same candidates", async () => {
    const { client } = await startStack();
    const run = await completeSearch(plan, client);
    const direct = await fetchRoute(client, start, destination, plan.time);
    const expectedScores = await listExhaustiveScores(run, async (candidate) => {
      const user = await fetchRoute(client, start, candidate, plan.time);
      const other = await fetchRoute(client, otherStart, candidate, plan.time);
      const meetingMs = Math.max(Date.parse(user.arrivalTime), Date.parse(other.arrivalTime));
      const onward = await fetchRoute(client, candidate, destination, formatIsoTime(meetingMs));
      return Math.max(0, user.minutes + onward.minutes - direct.minutes) + other.minutes;
    });
    expect(listScores(run)).toEqual(expectedScores);
  });
});
