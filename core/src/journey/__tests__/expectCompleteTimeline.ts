import { sumBy } from "../../search/sumBy";
import { MINUTE_MS } from "../../time";
import { buildTimeline } from "../timeline";

function listSteps({ segment }) {
  if (!segment) return [];
  return segment.steps ?? [{ kind: "vehicle", minutes: segment.leg.minutes }];
}

const sumMinutes = (steps) => sumBy(steps, ({ minutes }) => minutes);

/** Asserts that the rows of `route` account for its minutes, its walking and their clock times. */
export function expectCompleteTimeline(route) {
  const rows = buildTimeline(route, "Origin", "Destination");
  const steps = rows.flatMap(listSteps);
  expect(sumMinutes(steps)).toBe(route.minutes);
  expect(sumMinutes(steps.filter(({ kind }) => kind === "walk"))).toBe(route.walkMinutes);

  let expectedMs = Date.parse(route.departureTime);
  for (const row of rows) {
    expect(row.timeMs).toBe(expectedMs);
    expect(row.name).not.toBe("");
    expectedMs += sumMinutes(listSteps(row)) * MINUTE_MS;
  }
}
