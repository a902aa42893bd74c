import type { Jpeg } from '../browser/drawJpeg';
import { SCENE_SIZES } from '../scene/createSceneSvg';
import { loadSceneImage } from '../scene/loadSceneImage';
import { drawPhoto } from '../services/camera/drawPhoto';

/** Smaller than any quality preset, so that seeding is quick. */
const SAMPLE_PHOTO_EDGE_PX = 960;

/** Returns the scene as the upright, mirrored front camera takes it. */
export const drawScenePhoto = async (
  poseIndex: number,
  backdropIndex: number,
): Promise<Jpeg> =>
  drawPhoto(
    await loadSceneImage({ poseIndex, backdropIndex, orientation: 'portrait' }),
    {
      sensorSize: SCENE_SIZES.portrait,
      zoom: 1,
      isMirrored: true,
      brightness: 1,
    },
    SAMPLE_PHOTO_EDGE_PX,
  );
