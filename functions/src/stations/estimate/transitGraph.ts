import type { Coordinates } from "@evenway/core";
import { mapStationsByStopId, type IndexedStation, type StationIndex } from "../stationIndex";
import { calculateDistanceKm, createLocator, type Locator } from "./locator";
import type { Edge, GraphNode } from "./shortestPaths";
import { BOARDING_MINUTES, estimateRailMinutes, estimateStreetMinutes } from "./travelTimes";

/** Each point is linked by street to this many of its nearest stations. */
const STREET_LINK_COUNT = 8;

export interface StationNode extends GraphNode, Coordinates {
  station: IndexedStation;
}

export interface TransitGraph {
  nodeCount: number;
  stationNodes: Locator<StationNode>;
}

export function createStreetEdges(from: Coordinates, stationNodes: Locator<StationNode>): Edge[] {
  return stationNodes.findNearest(from, STREET_LINK_COUNT).map((target) => ({
    target,
    minutes: estimateStreetMinutes(calculateDistanceKm(from, target)),
  }));
}

/**
 * Builds a graph with one node per station and one per stop of each line route. Staying on a route
 * costs only run time; changing to another passes through the station and pays the boarding time.
 */
export function buildTransitGraph(index: StationIndex): TransitGraph {
  const nodes = index.stations.map((station, id): StationNode => {
    return { id, edges: [], lat: station.lat, lon: station.lon, station };
  });
  const stationNodes = createLocator(nodes);
  for (const node of nodes) node.edges.push(...createStreetEdges(node, stationNodes));

  const stationsByStopId = mapStationsByStopId(index);
  const nodesByStation = new Map<IndexedStation | undefined, StationNode>(
    nodes.map((node) => [node.station, node]),
  );
  let nodeCount = nodes.length;

  function addRoute(stops: StationNode[], mode: string): void {
    let previous: { stop: StationNode; train: GraphNode } | null = null;
    for (const stop of stops) {
      const train: GraphNode = { id: nodeCount++, edges: [{ target: stop, minutes: 0 }] };
      stop.edges.push({ target: train, minutes: BOARDING_MINUTES });
      previous?.train.edges.push({
        target: train,
        minutes: estimateRailMinutes(calculateDistanceKm(previous.stop, stop), mode),
      });
      previous = { stop, train };
    }
  }

  for (const { mode, routes } of index.lines) {
    for (const { stopIds } of routes) {
      const stops = stopIds.flatMap((id) => nodesByStation.get(stationsByStopId.get(id)) ?? []);
      addRoute(stops, mode);
    }
  }
  return { nodeCount, stationNodes };
}
