import { createSceneSvg, type Scene } from './createSceneSvg';

export const getSceneUri = (scene: Scene): string =>
  `data:image/svg+xml,${encodeURIComponent(createSceneSvg(scene))}`;

export const loadSceneImage = async (
  scene: Scene,
): Promise<HTMLImageElement> => {
  const image = new Image();
  image.src = getSceneUri(scene);
  await image.decode();
  return image;
};
