import { MINUTE_MS } from "@evenway/core";
import { createStationPlan, drawStationNames } from "./support/plans";
import { completeSearches, createStackStarter, listRanking } from "./support/searchStack";

const startStack = createStackStarter();

const FAULT_SEED_COUNT = 10;
const FAULT_KINDS = ["status429", "status420", "status500", "htmlBody", "stringBody", "hang"];

/** Mostly pairs, because the test's duration grows with the number of calls. */
const PERSON_COUNTS = [2, 2, 3, 2, 2, 5, 2, 2, 3, 2];

function createPlans() {
  return PERSON_COUNTS.map((personCount, seed) => {
    const [from, ...otherNames] = drawStationNames(personCount, seed + 1);
    return createStationPlan([{ from, mode: seed % 3 === 0 ? "drive" : "transit" }, ...otherNames]);
  });
}

function classifyRun(run, faultFreeRun) {
  if (run.state === "failed" || run.failedCount > 0) return "reported";
  return String(listRanking(run)) === String(listRanking(faultFreeRun)) ? "exact" : "silent";
}

it(
  "with 10% of provider calls failing, none of 100 searches differs silently",
  async () => {
    const { client, simulator } = await startStack();
    const plans = createPlans();
    const faultFreeRuns = await completeSearches(plans, client);
    expect(faultFreeRuns).toMatchObject(plans.map(() => ({ state: "done", failedCount: 0 })));

    const counts = { exact: 0, reported: 0, silent: 0 };
    for (let seed = 1; seed <= FAULT_SEED_COUNT; seed += 1) {
      simulator.configure({ seed, faults: [{ kinds: FAULT_KINDS, rate: 0.1 }] });
      const runs = await completeSearches(plans, client);
      runs.forEach((run, index) => (counts[classifyRun(run, faultFreeRuns[index])] += 1));
    }

    expect(counts.silent).toBe(0);
    // Both outcomes must occur, or the faults did not exercise the retry and the report.
    expect(counts.exact).toBeGreaterThan(0);
    expect(counts.reported).toBeGreaterThan(0);
  },
  5 * MINUTE_MS,
);
