import { createDraft, createTestPerson, EALING } from "../../__tests__/support/fixtures";
import { createRecentPlansStore } from "../recentPlansStore";

const TIME = "2027-01-15T17:00:00.000Z";

function createSearch(planId, label = planId) {
  const people = [createTestPerson(label, EALING), createTestPerson("Guest", EALING)];
  const plan = { ...createDraft({ people }), id: planId, createdAt: TIME };
  return { plan, results: [], candidateCount: 0, failedCount: 0, checkedAt: TIME };
}

async function loadStore(searches) {
  const record = JSON.stringify({ state: { searches }, version: 1 });
  const store = createRecentPlansStore({ getItem: async () => record, setItem: async () => {} });
  await store.persist.rehydrate();
  return store;
}

const listPlanIds = (store) => store.getState().searches.map(({ plan }) => plan.id);

describe("createRecentPlansStore", () => {
  it("keeps the last 10 plans, newest first", async () => {
    const store = await loadStore([..."9876543210"].map((id) => createSearch(id)));

    store.getState().addSearch(createSearch("new"));

    expect(listPlanIds(store)).toEqual(["new", ..."987654321"]);
  });

  it("replaces an earlier search with the same input", async () => {
    const store = await loadStore([createSearch("other"), createSearch("first", "Host")]);

    store.getState().addSearch(createSearch("second", "Host"));

    expect(listPlanIds(store)).toEqual(["second", "other"]);
  });

  it("drops a corrupt plan and keeps the others", async () => {
    const store = await loadStore([createSearch("a"), { plan: 7 }, null, createSearch("b")]);

    expect(listPlanIds(store)).toEqual(["a", "b"]);
  });
});
