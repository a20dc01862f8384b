import {
  calculateDistanceMeters,
  formatLondonDateTime,
  MINUTE_MS,
  type Coordinates,
} from "@evenway/core";
import { getItem, getLastItem } from "../collections";
import type { Line, Stop } from "../network/types";
import { listBusCalls } from "../planner/buses";
import type { BusStep, Journey, RideStep, Step, WalkStep } from "../planner/types";
import { listDisruptions } from "./disruptions";
import {
  formatBusStopGroupId,
  formatBusStopPoint,
  formatStopPoint,
  formatWaypoint,
} from "./journeyPoints";
import { formatLineIdentifier, formatStopName, formatVia } from "./stopPoints";
import { describeBusRoute, formatBusStopName } from "./streetNames";

/** London wall-clock time with no offset. */
export function formatMinute(minute: number): string {
  return formatLondonDateTime(minute * MINUTE_MS);
}

function formatLineString(points: Coordinates[]): string {
  return JSON.stringify(points.map(({ lat, lon }) => [lat, lon]));
}

function formatLineTitle({ name, mode }: Line): string {
  return mode === "tube" || mode === "overground" ? `${name} line` : name;
}

function formatObstacles({ obstacles, station }: Stop, position: "BEFORE" | "AFTER") {
  return (obstacles.length > 0 ? obstacles : ["LIFT"]).map((type) => ({
    type,
    incline: position === "BEFORE" ? "DOWN" : "UP",
    stopId: Number(station.icsCode),
    position,
  }));
}

function describeWalk({ from, to }: WalkStep) {
  const arrivalPoint = formatWaypoint(to);
  const summary = `Walk to ${arrivalPoint.commonName}`;
  return {
    modeId: "walking",
    instruction: { summary, detailed: summary },
    departurePoint: formatWaypoint(from),
    arrivalPoint,
    path: { lineString: formatLineString([from.position, to.position]), stopPoints: [] },
    routeOptions: [{ name: "", directions: [""], direction: "" }],
    distance: Math.round(calculateDistanceMeters(from.position, to.position)),
    // On a walking leg, this time is already part of `duration`.
    ...(to.kind === "stop" && { interChangeDuration: "2", interChangePosition: "IDEST" }),
    obstacles: [],
    disruptions: [],
  };
}

function describeBus(step: BusStep) {
  const { routeNumber, destinationName } = describeBusRoute(step.from);
  const name = String(routeNumber);
  const arrivalPoint = formatBusStopPoint(step.to);
  const calls = listBusCalls(step);
  return {
    modeId: "bus",
    instruction: {
      summary: `${name} bus to ${arrivalPoint.commonName}`,
      detailed: `${name} bus towards ${destinationName}`,
    },
    departurePoint: formatBusStopPoint(step.from),
    arrivalPoint,
    path: {
      lineString: formatLineString([step.from, ...calls]),
      // As at TfL, some bus stops have no id.
      stopPoints: calls.map((stop, index) => ({
        id: index % 3 === 1 ? undefined : formatBusStopGroupId(stop),
        name: formatBusStopName(stop),
      })),
    },
    routeOptions: [
      {
        name,
        directions: [destinationName],
        lineIdentifier: formatLineIdentifier({ id: name, name }),
        direction: "Outbound",
      },
    ],
    obstacles: [],
    disruptions: [],
  };
}

function describeRide({ pattern, fromPosition, toPosition }: RideStep, departureMinute: number) {
  const { line, direction } = pattern;
  const stops = pattern.stops.slice(fromPosition, toPosition + 1);
  const [from, to] = [getItem(stops, 0), getLastItem(stops)];
  const terminus = getLastItem(pattern.stops);
  const lineTitle = formatLineTitle(line);
  return {
    modeId: line.mode,
    instruction: {
      summary: `${lineTitle} to ${to.name}`,
      detailed: `${lineTitle} towards ${terminus.name}`,
    },
    departurePoint: formatStopPoint(from),
    arrivalPoint: formatStopPoint(to),
    path: {
      lineString: formatLineString(stops),
      stopPoints: stops.slice(1).map((stop) => ({ id: stop.naptanId, name: formatStopName(stop) })),
    },
    routeOptions: [
      {
        name: line.name,
        directions: [`${formatStopName(terminus)}${formatVia(pattern, fromPosition)}`],
        lineIdentifier: formatLineIdentifier(line),
        direction: direction === "inbound" ? "Inbound" : "Outbound",
      },
    ],
    // As at TfL, an empty list does not prove that a leg is free of obstacles.
    obstacles:
      line.mode === "national-rail"
        ? []
        : [...formatObstacles(from, "BEFORE"), ...formatObstacles(to, "AFTER")],
    disruptions: listDisruptions(line, lineTitle, departureMinute),
  };
}

function describeStep(step: WalkStep | BusStep | RideStep, departureMinute: number) {
  if (step.kind === "walk") return describeWalk(step);
  return step.kind === "bus" ? describeBus(step) : describeRide(step, departureMinute);
}

/** An interchange is not a leg: TfL reports it on the leg before it, as a string. */
function formatInterchange(nextStep: Step | undefined) {
  if (nextStep?.kind !== "interchange") return {};
  return { interChangeDuration: String(nextStep.minutes), interChangePosition: "AFTER" };
}

export function formatJourney({ steps, departureMinute, arrivalMinute }: Journey) {
  const legs = steps.flatMap(({ step, departureMinute: legMinute }, index) => {
    if (step.kind === "interchange") return [];
    const { modeId, ...description } = describeStep(step, legMinute);
    const departureTime = formatMinute(legMinute);
    const arrivalTime = formatMinute(legMinute + step.minutes);
    return {
      duration: step.minutes,
      departureTime,
      arrivalTime,
      scheduledDepartureTime: departureTime,
      scheduledArrivalTime: arrivalTime,
      mode: { id: modeId, name: modeId, type: "Mode" },
      ...description,
      isDisrupted: description.disruptions.length > 0,
      plannedWorks: [],
      ...formatInterchange(steps[index + 1]?.step),
    };
  });
  return {
    startDateTime: formatMinute(departureMinute),
    duration: arrivalMinute - departureMinute,
    arrivalDateTime: formatMinute(arrivalMinute),
    legs,
  };
}
