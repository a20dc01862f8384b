import { getLastArrivalMs, type FoundRoute, type Place } from "../../model";
import { formatIsoTime, MINUTE_MS, roundTimeUp } from "../../time";
import { createResult } from "../ranking";
import { createRouteCall, type RouteCall, type Schedule } from "../routeCall";
import { sumBy } from "../sumBy";
import {
  createOrigin,
  type Evaluation,
  type Objective,
  type RouteLookup,
  type SelectedCandidate,
  type Traveller,
} from "./objective";

/** The direct trip is the same for every candidate, so omitting it preserves their order. */
function estimateScore(estimatedMinutes: readonly number[]): number {
  return sumBy(estimatedMinutes, (minutes) => minutes);
}

/** The onward trip departs once both people have arrived. */
function getOnwardSchedule(routes: FoundRoute[]): Schedule {
  const meetingMs = getLastArrivalMs(routes);
  return { timing: "departAt", time: formatIsoTime(roundTimeUp(meetingMs, MINUTE_MS)) };
}

/** Minimises the detour of `user` on the way to `destination`, plus the minutes of `other`. */
export function createEnRouteObjective(
  user: Traveller,
  other: Traveller,
  destination: Place,
  schedule: Schedule,
): Objective {
  function evaluateCandidate(
    { station, estimatedMinutes }: SelectedCandidate,
    getRoute: RouteLookup,
  ): Evaluation {
    const calls = [
      createRouteCall(user, user.place, destination, schedule),
      createRouteCall(other, other.place, station, schedule),
      createRouteCall(user, user.place, station, schedule),
    ];
    const [directRoute, otherRoute, userRoute] = calls.map(getRoute);
    if (
      directRoute?.status === "noRoute" ||
      otherRoute?.status === "noRoute" ||
      userRoute?.status === "noRoute"
    ) {
      return { status: "dropped" };
    }

    // A detour is never negative, so the other person's minutes bound the score.
    const scoreBound = otherRoute?.minutes ?? 0;
    const requireCalls = (requiredCalls: RouteCall[]): Evaluation => ({
      status: "incomplete",
      scoreBound,
      predictedScore: estimateScore(estimatedMinutes),
      missingCalls: requiredCalls
        .filter((call) => !getRoute(call))
        .map((call) => ({ call, predictedBound: scoreBound })),
    });
    if (!directRoute || !otherRoute || !userRoute) return requireCalls(calls);

    const onwardSchedule = getOnwardSchedule([userRoute, otherRoute]);
    const onwardCall = createRouteCall(user, station, destination, onwardSchedule);
    const onwardRoute = getRoute(onwardCall);
    if (!onwardRoute) return requireCalls([onwardCall]);
    if (onwardRoute.status === "noRoute") return { status: "dropped" };

    const detourMinutes = Math.max(
      0,
      userRoute.minutes + onwardRoute.minutes - directRoute.minutes,
    );
    const routes = [
      { personId: user.id, ...userRoute },
      { personId: other.id, ...otherRoute },
    ];
    const result = {
      ...createResult(station, routes, detourMinutes + otherRoute.minutes),
      enRoute: { detourMinutes, onwardRoute: { personId: user.id, ...onwardRoute } },
    };
    return { status: "complete", result };
  }

  return {
    origins: [user, other, { ...user, place: destination }].map(createOrigin),
    estimateScore,
    createEvaluator: (candidates) => (getRoute) =>
      candidates.map((candidate) => evaluateCandidate(candidate, getRoute)),
  };
}
