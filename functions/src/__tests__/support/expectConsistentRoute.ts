import { isTransitLeg, MINUTE_MS, routeSchema } from "@evenway/core";

const getMinutesBetween = (start, end) => (Date.parse(end) - Date.parse(start)) / MINUTE_MS;

/** Asserts that the route is valid, and that legs, interchange walks and waits sum to it. */
export function expectConsistentRoute(route) {
  expect(routeSchema.parse(route)).toEqual(route);
  let previousTime = route.departureTime;
  let interchangeMinutes = 0;
  for (const leg of route.legs) {
    const gapMinutes = getMinutesBetween(previousTime, leg.departureTime);
    expect(gapMinutes).toBeGreaterThanOrEqual(interchangeMinutes);
    expect(leg.minutes).toBe(getMinutesBetween(leg.departureTime, leg.arrivalTime));
    previousTime = leg.arrivalTime;
    interchangeMinutes = isTransitLeg(leg) ? leg.walkMinutes : 0;
  }
  const finalGapMinutes = getMinutesBetween(previousTime, route.arrivalTime);
  expect(finalGapMinutes).toBeGreaterThanOrEqual(interchangeMinutes);
  expect(route.minutes).toBe(getMinutesBetween(route.departureTime, route.arrivalTime));
  expect(route.walkMinutes).toBe(route.legs.reduce((sum, leg) => sum + leg.walkMinutes, 0));
}
