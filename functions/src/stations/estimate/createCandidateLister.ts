import type { CandidatesRequest, EstimatedCandidate } from "@evenway/core";
import type { StationIndex } from "../stationIndex";
import { calculateDistanceKm } from "./locator";
import { findShortestMinutes } from "./shortestPaths";
import {
  buildTransitGraph,
  createStreetEdges,
  type StationNode,
  type TransitGraph,
} from "./transitGraph";
import { estimateDriveMinutes, estimateStreetMinutes } from "./travelTimes";

type Origin = CandidatesRequest["origins"][number];

function createEstimator(origin: Origin, graph: TransitGraph): (node: StationNode) => number {
  if (origin.mode === "drive") {
    return (node) => estimateDriveMinutes(calculateDistanceKm(origin, node));
  }
  const startEdges = createStreetEdges(origin, graph.stationNodes);
  const networkMinutes = findShortestMinutes(startEdges, graph.nodeCount);
  // The street estimate keeps the value finite where the network is disconnected.
  return (node) =>
    Math.min(
      networkMinutes[node.id] ?? Infinity,
      estimateStreetMinutes(calculateDistanceKm(origin, node)),
    );
}

function roundToTenth(minutes: number): number {
  return Math.round(minutes * 10) / 10;
}

/**
 * Builds the graph of `index` once, and returns a function that lists every station in a radius,
 * nearest first, with the estimated minutes from each origin.
 */
export function createCandidateLister(
  index: StationIndex,
): (request: CandidatesRequest) => EstimatedCandidate[] {
  const graph = buildTransitGraph(index);
  return ({ centroid, radiusMeters, origins }) => {
    const estimators = origins.map((origin) => createEstimator(origin, graph));
    return graph.stationNodes.findWithinRadius(centroid, radiusMeters).map((node) => {
      const { stopId, name, lat, lon, kind, lines } = node.station;
      const estimatedMinutes = estimators.map((estimate) => roundToTenth(estimate(node)));
      return { stopId, name, lat, lon, kind, lines, estimatedMinutes };
    });
  };
}
