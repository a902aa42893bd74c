import { startDraft } from '@/actions/draft';
import { DEFAULT_CROP } from '@/models/crop';
import { createDraft, getShotPath } from '@/models/draft';
import { getCutCount } from '@/models/layout';
import type { Services } from '@/services/services';
import { useSettingsStore } from '@/stores/settings.store';

import { writeJpeg } from '../browser/drawJpeg';
import { useDeviceStore } from '../device/device.store';
import { drawScenePhoto } from './drawScenePhoto';
import type { DraftSample } from './sampleTypes';

/** Starts a draft whose shots show the scene's first poses. */
export const seedDraft = async (
  services: Services,
  sample: DraftSample,
): Promise<void> => {
  const { stage, extraShotCount, ...design } = sample;
  const layoutId = design.layoutId ?? 'strip4';
  const cutCount = getCutCount(layoutId);
  const shotCount = cutCount + (extraShotCount ?? 0);
  const draft = createDraft({
    settings: useSettingsStore.getState(),
    layoutId,
    shotCount,
    locale: services.system.getLocales()[0],
  });

  const photoCount =
    stage === 'shooting' ? Math.floor(shotCount / 2) : shotCount;
  const shots = await Promise.all(
    draft.shots.map(async (_, index) => {
      if (index >= photoCount) return null;
      const filePath = `shot-${index}.jpg`;
      const image = await writeJpeg(
        services.files,
        getShotPath(draft.id, filePath),
        await drawScenePhoto(index, 0),
      );
      return { ...image, filePath, retaken: false };
    }),
  );
  useDeviceStore.setState({ poseIndex: photoCount });

  const pickedCells = Array.from({ length: cutCount }, (_, shotIndex) => ({
    shotIndex,
    crop: DEFAULT_CROP,
  }));
  await startDraft(services, {
    ...draft,
    stage,
    shots,
    cells: stage === 'editing' ? pickedCells : draft.cells,
    design: {
      ...draft.design,
      ...design,
      caption: { ...draft.design.caption, ...design.caption },
    },
  });
};
