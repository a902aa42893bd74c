const isOverlapping = (first, second) =>
  first.x < second.x + second.width &&
  second.x < first.x + first.width &&
  first.y < second.y + second.height &&
  second.y < first.y + first.height;

/** Returns whether any two of `rects` share an area. Touching edges do not count. */
export const hasOverlap = (rects) =>
  rects.some((rect, index) =>
    rects.slice(index + 1).some((other) => isOverlapping(rect, other)),
  );
