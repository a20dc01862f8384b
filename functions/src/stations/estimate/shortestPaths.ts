import FlatQueue from "flatqueue";

export interface Edge {
  target: GraphNode;
  minutes: number;
}

export interface GraphNode {
  /** Unique within a graph, and below its node count. */
  id: number;
  edges: Edge[];
}

/** Dijkstra's algorithm. Returns the minutes to each node by id; Infinity if it is unreachable. */
export function findShortestMinutes(startEdges: readonly Edge[], nodeCount: number): Float64Array {
  const bestMinutes = new Float64Array(nodeCount).fill(Infinity);
  const isSettled = new Uint8Array(nodeCount);
  const queue = new FlatQueue<GraphNode>();

  function relaxEdges(edges: readonly Edge[], elapsedMinutes: number): void {
    for (const { target, minutes } of edges) {
      const arrivalMinutes = elapsedMinutes + minutes;
      if (arrivalMinutes >= (bestMinutes[target.id] ?? Infinity)) continue;
      bestMinutes[target.id] = arrivalMinutes;
      queue.push(target, arrivalMinutes);
    }
  }

  relaxEdges(startEdges, 0);
  for (let node = queue.pop(); node; node = queue.pop()) {
    if (isSettled[node.id]) continue;
    isSettled[node.id] = 1;
    relaxEdges(node.edges, bestMinutes[node.id] ?? Infinity);
  }
  return bestMinutes;
}
