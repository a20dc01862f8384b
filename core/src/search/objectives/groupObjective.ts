import type { PersonRoute } from "../../model";
import { createResult } from "../ranking";
import { createRouteCall, type RouteCall, type Schedule } from "../routeCall";
import { calculateScore, calculateScoreBound } from "../score";
import { createOrigin, type Objective, type Traveller } from "./objective";

interface Trip {
  personId: string;
  call: RouteCall;
  estimatedMinutes: number;
}

/** The slowest and the fastest trip reveal the spread. The others follow, slowest first. */
function prioritizeCalls(trips: readonly Trip[]): RouteCall[] {
  const calls = [...trips]
    .sort((first, second) => second.estimatedMinutes - first.estimatedMinutes)
    .map(({ call }) => call);
  return [...calls.slice(0, 1), ...calls.slice(-1), ...calls.slice(1, -1)];
}

/** Minimises `calculateScore` over one route per traveller. */
export function createGroupObjective(travellers: Traveller[], schedule: Schedule): Objective {
  return {
    origins: travellers.map(createOrigin),

    estimateScore: (estimatedMinutes) =>
      calculateScore(estimatedMinutes.map((minutes) => ({ minutes, walkMinutes: 0, changes: 0 }))),

    createEvaluator(station, estimatedMinutes) {
      const trips = travellers.map((traveller, index) => ({
        personId: traveller.id,
        call: createRouteCall(traveller, traveller.place, station, schedule),
        estimatedMinutes: estimatedMinutes[index] ?? 0,
      }));
      const calls = prioritizeCalls(trips);

      return (getRoute) => {
        const routes: PersonRoute[] = [];
        for (const { personId, call } of trips) {
          const route = getRoute(call);
          if (route?.status === "noRoute") return { status: "dropped" };
          if (route) routes.push({ personId, ...route });
        }
        if (routes.length < trips.length) {
          return {
            status: "incomplete",
            scoreBound: calculateScoreBound(routes, trips.length),
            missingCalls: calls.filter((call) => !getRoute(call)),
          };
        }
        const result = createResult(station, routes, calculateScore(routes));
        return { status: "complete", result };
      };
    },
  };
}
