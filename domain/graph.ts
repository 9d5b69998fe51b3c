/** Returns `startNodes` and every node that can be reached from them. */
export function findReachableNodes<Node>(
  startNodes: Iterable<Node>,
  getNeighbors: (node: Node) => Iterable<Node>
): Set<Node> {
  const reachableNodes = new Set(startNodes);
  // A Set iterator also visits the elements that are added during iteration.
  for (const node of reachableNodes) {
    for (const neighbor of getNeighbors(node)) reachableNodes.add(neighbor);
  }
  return reachableNodes;
}

/** Returns the adjacency list of `graph` with every edge reversed. */
export function reverseGraph<Node>(graph: ReadonlyMap<Node, readonly Node[]>): Map<Node, Node[]> {
  const reversedGraph = new Map<Node, Node[]>();
  for (const [source, targets] of graph) {
    for (const target of targets) {
      const sources = reversedGraph.get(target) ?? [];
      sources.push(source);
      reversedGraph.set(target, sources);
    }
  }
  return reversedGraph;
}
