import type { FoundRoute, Place } from "../../model";
import { formatIsoTime, MINUTE_MS, roundTimeUp } from "../../time";
import { createResult } from "../ranking";
import { createRouteCall, type RouteCall, type Schedule } from "../routeCall";
import { sumBy } from "../sumBy";
import { createOrigin, type Evaluation, type Objective, type Traveller } from "./objective";

/** The onward trip departs once both people have arrived. */
function getOnwardSchedule(routes: FoundRoute[]): Schedule {
  const meetingMs = Math.max(...routes.map(({ arrivalTime }) => Date.parse(arrivalTime)));
  return { timing: "departAt", time: formatIsoTime(roundTimeUp(meetingMs, MINUTE_MS)) };
}

/** Minimises the detour of `user` on the way to `destination`, plus the minutes of `other`. */
export function createEnRouteObjective(
  user: Traveller,
  other: Traveller,
  destination: Place,
  schedule: Schedule,
): Objective {
  const directCall = createRouteCall(user, user.place, destination, schedule);

  return {
    origins: [user, other, { ...user, place: destination }].map(createOrigin),

    // The direct trip is the same for every candidate, so omitting it preserves their order.
    estimateScore: (estimatedMinutes) => sumBy(estimatedMinutes, (minutes) => minutes),

    createEvaluator(station) {
      const userCall = createRouteCall(user, user.place, station, schedule);
      const otherCall = createRouteCall(other, other.place, station, schedule);

      return (getRoute) => {
        const calls = [directCall, otherCall, userCall];
        const [direct, otherRoute, userRoute] = calls.map(getRoute);
        if (
          direct?.status === "noRoute" ||
          otherRoute?.status === "noRoute" ||
          userRoute?.status === "noRoute"
        ) {
          return { status: "dropped" };
        }

        // A detour is never negative, so the other person's minutes bound the score.
        const requireCalls = (requiredCalls: RouteCall[]): Evaluation => ({
          status: "incomplete",
          scoreBound: otherRoute?.minutes ?? 0,
          missingCalls: requiredCalls.filter((call) => !getRoute(call)),
        });
        if (!direct || !otherRoute || !userRoute) return requireCalls(calls);

        const onwardSchedule = getOnwardSchedule([userRoute, otherRoute]);
        const onwardCall = createRouteCall(user, station, destination, onwardSchedule);
        const onward = getRoute(onwardCall);
        if (!onward) return requireCalls([onwardCall]);
        if (onward.status === "noRoute") return { status: "dropped" };

        const detourMinutes = Math.max(0, userRoute.minutes + onward.minutes - direct.minutes);
        const routes = [
          { personId: user.id, ...userRoute },
          { personId: other.id, ...otherRoute },
        ];
        const result = {
          ...createResult(station, routes, detourMinutes + otherRoute.minutes),
          enRoute: { detourMinutes, onwardRoute: { personId: user.id, ...onward } },
        };
        return { status: "complete", result };
      };
    },
  };
}
