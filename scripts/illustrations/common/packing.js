/** Greedy packing: keeps each candidate for which isSeparate(candidate, other) holds with every one kept before it. */
export function packShapes(candidates, isSeparate) {
  const shapes = [];
  for (const candidate of candidates) {
    if (shapes.every((other) => isSeparate(candidate, other))) shapes.push(candidate);
  }
  return shapes;
}
