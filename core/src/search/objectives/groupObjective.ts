import type { PersonRoute, Station } from "../../model";
import { createResult } from "../ranking";
import { createRouteCall, type Schedule } from "../routeCall";
import { calculateScore, calculateScoreBound, type ScoredRoute } from "../score";
import {
  createOrigin,
  type Evaluation,
  type MissingCall,
  type Objective,
  type RouteLookup,
  type Traveller,
} from "./objective";
import { createRoutePredictor, type RoutePredictor, type Trip } from "./routePredictor";

/** The slowest and the fastest trip reveal the spread. The others follow, slowest first. */
function prioritizeTrips(trips: readonly Trip[], predictRoute: RoutePredictor): Trip[] {
  const sorted = [...trips].sort(
    (first, second) => predictRoute(second).minutes - predictRoute(first).minutes,
  );
  sorted.splice(1, 0, ...sorted.splice(-1));
  return sorted;
}

function evaluateCandidate(
  { station, trips }: { station: Station; trips: Trip[] },
  getRoute: RouteLookup,
  predictRoute: RoutePredictor,
): Evaluation {
  const routes: PersonRoute[] = [];
  for (const { personId, call } of trips) {
    const route = getRoute(call);
    if (route?.status === "noRoute") return { status: "dropped" };
    if (route) routes.push({ personId, ...route });
  }
  if (routes.length === trips.length) {
    return { status: "complete", result: createResult(station, routes, calculateScore(routes)) };
  }

  const predictedRoutes: ScoredRoute[] = [...routes];
  const missingCalls: MissingCall[] = [];
  for (const trip of prioritizeTrips(trips, predictRoute)) {
    if (getRoute(trip.call)) continue;
    const predictedBound = calculateScoreBound(predictedRoutes, trips.length);
    missingCalls.push({ call: trip.call, predictedBound });
    predictedRoutes.push(predictRoute(trip));
  }
  return {
    status: "incomplete",
    scoreBound: calculateScoreBound(routes, trips.length),
    predictedScore: calculateScore(predictedRoutes),
    missingCalls,
  };
}

/** Minimises `calculateScore` over one route per traveller. */
export function createGroupObjective(travellers: Traveller[], schedule: Schedule): Objective {
  return {
    origins: travellers.map(createOrigin),

    estimateScore: (estimatedMinutes) =>
      calculateScore(estimatedMinutes.map((minutes) => ({ minutes, walkMinutes: 0, changes: 0 }))),

    createEvaluator(selectedCandidates) {
      const candidates = selectedCandidates.map(({ station, estimatedMinutes }) => ({
        station,
        trips: travellers.map((traveller, index) => ({
          personId: traveller.id,
          call: createRouteCall(traveller, traveller.place, station, schedule),
          estimatedMinutes: estimatedMinutes[index] ?? 0,
        })),
      }));
      const allTrips = candidates.flatMap(({ trips }) => trips);

      return (getRoute) => {
        const predictRoute = createRoutePredictor(allTrips, getRoute);
        return candidates.map((candidate) => evaluateCandidate(candidate, getRoute, predictRoute));
      };
    },
  };
}
