declare module 'strongly-connected-components' {
  /** Tarjan's algorithm, without recursion. `components` is in reverse topological order. */
  export default function findComponents(adjacencyList: number[][]): { components: number[][] };
}
