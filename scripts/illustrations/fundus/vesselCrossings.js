// A retinal vein crosses arteries but never another vein, and the same holds for arteries.
import pull from 'lodash/pull.js';

/** Grid cells are wider than any segment, so two segments that cross end in the same or adjacent cells. */
const CELL_SIZE = 0.25;
const CELLS_PER_ROW = 1000;
const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column));

const getCellKey = ({x, y}) => Math.floor(y / CELL_SIZE) * CELLS_PER_ROW + Math.floor(x / CELL_SIZE);

const getSide = ({parent, x, y}, point) =>
  (x - parent.x) * (point.y - parent.y) - (y - parent.y) * (point.x - parent.x);

const isStraddling = (node, other) => getSide(other, node) * getSide(other, node.parent) < 0;

/** Whether the segments that join two nodes to their parents cross. */
const isCrossing = (node, other) => isStraddling(node, other) && isStraddling(other, node);

/** Turns each crossing within one tree into a junction: the distal part of the smaller vessel joins the larger. */
export function mergeSelfCrossings(nodes) {
  const nodesByCell = new Map();
  const removedNodes = new Set();
  // In order of falling flow, no descendant of a node is in the grid before it, so a merge cannot form a cycle.
  for (const node of nodes.slice(1).sort((first, second) => second.flow - first.flow)) {
    const cellKey = getCellKey(node);
    const neighbors = NEIGHBOR_OFFSETS.flatMap((offset) => nodesByCell.get(cellKey + offset) ?? []);
    const crossedNode = neighbors.find((other) => !removedNodes.has(other) && isCrossing(node, other));
    if (crossedNode) {
      crossedNode.children.push(node);
      pull(node.parent.children, node);
      for (let stub = node.parent; stub.children.length === 0; stub = stub.parent) {
        pull(stub.parent.children, stub);
        removedNodes.add(stub);
      }
      node.parent = crossedNode;
    }
    nodesByCell.set(cellKey, [...(nodesByCell.get(cellKey) ?? []), node]);
  }
}
