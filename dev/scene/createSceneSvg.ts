/** The sizes of a 12-megapixel sensor. */
export const SCENE_SIZES = {
  portrait: { width: 3024, height: 4032 },
  landscape: { width: 4032, height: 3024 },
} as const;

export interface Scene {
  poseIndex: number;
  backdropIndex: number;
  orientation: keyof typeof SCENE_SIZES;
}

export const createSceneSvg = ({ poseIndex, orientation }: Scene): string => {
  const { width, height } = SCENE_SIZES[orientation];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="hsl(${poseIndex * 47},60%,75%)"/><circle cx="32%" cy="48%" r="450" fill="#f5c9a8"/><circle cx="68%" cy="52%" r="400" fill="#a86b48"/></svg>`;
};
