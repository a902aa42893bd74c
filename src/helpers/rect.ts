export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** Returns the largest rectangle with the aspect ratio of `content`, centred inside `container`. */
export const computeContainedRect = (content: Size, container: Size): Rect => {
  'worklet';
  const scale = Math.min(
    container.width / content.width,
    container.height / content.height,
  );
  const width = content.width * scale;
  const height = content.height * scale;
  return {
    x: (container.width - width) / 2,
    y: (container.height - height) / 2,
    width,
    height,
  };
};

/** Scales `size` down to whole pixels with a longest edge of at most `maxEdgePx`. Never upscales. */
export const limitLongestEdge = (size: Size, maxEdgePx: number): Size => {
  const scale = Math.min(1, maxEdgePx / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
};
