import { createSearch, formatIsoTime, NO_ACCESS_FLAGS } from "@evenway/core";
import { getStation } from "../../__tests__/support/indexFixtures";
import { createProxyStarter, DEFAULT_NOW_MS } from "../../__tests__/support/startProxy";

const startProxy = createProxyStarter();

const PLAN = {
  id: "plan",
  timing: "now",
  time: null,
  createdAt: formatIsoTime(DEFAULT_NOW_MS),
  people: ["Ealing Broadway", "Stratford"].map((name) => ({
    ...NO_ACCESS_FLAGS,
    id: name,
    label: name,
    mode: "transit",
    place: { ...getStation(name), source: "search" },
  })),
};

async function runSearch(faults) {
  const limits = { tflCalls: { count: 15_000, windowMs: 1000 } };
  const { client, simulator } = await startProxy({ limits });
  simulator.configure({ faults });
  return new Promise((resolve) => {
    const resolveWhenFinished = (run) => ["done", "failed"].includes(run.state) && resolve(run);
    createSearch(PLAN, { client, now: () => DEFAULT_NOW_MS }, resolveWhenFinished).start();
  });
}

test.each(["status429", "status420"])("%s is retried and drops no candidate", async (kind) => {
  const expectedRun = await runSearch([]);
  const run = await runSearch([{ kinds: [kind], count: 3 }]);
  expect(expectedRun.results).toHaveLength(5);
  expect(run).toMatchObject({ state: "done", failedCount: 0, results: expectedRun.results });
});
