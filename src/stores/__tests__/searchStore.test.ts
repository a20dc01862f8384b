import { formatIsoTime, HOUR_MS, MINUTE_MS } from "@evenway/core";
import { createFakeJourneyClient } from "../../__tests__/support/fakeJourneyClient";
import { createDraft } from "../../__tests__/support/fixtures";
import { createSearchStore } from "../searchStore";

const START_MS = Date.parse("2027-01-15T17:00:00Z");

/** Pauses a search for `pauseMs`, and returns the departure time of its winning route. */
async function getDepartureAfterPause(pauseMs, draftOverrides = {}) {
  jest.useFakeTimers({ now: START_MS });
  const onComplete = jest.fn();
  const store = createSearchStore({ client: createFakeJourneyClient(), onComplete });
  const { startSearch, pauseSearch, resumeSearch } = store.getState();

  startSearch({ ...createDraft(draftOverrides), id: "plan" });
  pauseSearch();
  await jest.advanceTimersByTimeAsync(pauseMs);
  resumeSearch();
  await jest.runAllTimersAsync();

  return Date.parse(onComplete.mock.lastCall[0].results[0].routes[0].departureTime);
}

describe("resumeSearch", () => {
  it("keeps the submit time after a pause of 2 minutes", async () => {
    expect(await getDepartureAfterPause(2 * MINUTE_MS)).toBe(START_MS);
  });

  it("departs at the present time after a longer pause", async () => {
    expect(await getDepartureAfterPause(3 * MINUTE_MS)).toBe(START_MS + 3 * MINUTE_MS);
  });

  it("keeps a chosen time after a longer pause", async () => {
    const schedule = { timing: "departAt", time: formatIsoTime(START_MS + HOUR_MS) };

    expect(await getDepartureAfterPause(3 * MINUTE_MS, schedule)).toBe(START_MS + HOUR_MS);
  });
});
