import { addStrip } from '@/actions/addStrip';
import { createId } from '@/helpers/createId';
import { createDateCaption } from '@/models/caption';
import { DEFAULT_CROP } from '@/models/crop';
import { designSchema } from '@/models/design';
import { createDraft } from '@/models/draft';
import { getCutCount } from '@/models/layout';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { FORMAT_VERSION, type Strip } from '@/models/strip';
import type { EncodedImage } from '@/rendering/encodeImage';
import { exportStrip } from '@/rendering/exportStrip';
import type { Services } from '@/services/services';

import { writeJpeg } from '../browser/drawJpeg';
import { drawScenePhoto } from './drawScenePhoto';
import type { StripSample } from './sampleTypes';

/** Renders `sample` with the app's own export, and adds it to the library. `sceneIndex` varies the photos. */
export const addSampleStrip = async (
  services: Services,
  sample: StripSample & Pick<Strip, 'id' | 'createdAt'>,
  sceneIndex: number,
): Promise<Strip> => {
  const { files, system } = services;
  const { id, createdAt, layoutId = 'strip4', format = 'jpg' } = sample;
  const [locale] = system.getLocales();
  const shotCount = getCutCount(layoutId);
  const settings = DEFAULT_SETTINGS;
  const design = designSchema.parse({
    ...createDraft({ settings, layoutId, shotCount, locale }).design,
    ...sample,
    caption: {
      ...createDateCaption(new Date(createdAt), locale, 0),
      ...sample.caption,
    },
  });

  const directory = `cache/${createId()}`;
  const cuts = await Promise.all(
    Array.from({ length: shotCount }, async (_, index) => {
      const filePath = `cut-${index}.jpg`;
      const photo = await drawScenePhoto(sceneIndex * 3 + index, sceneIndex);
      return {
        ...(await writeJpeg(files, `${directory}/${filePath}`, photo)),
        id: createId(),
        stripId: id,
        index,
        filePath,
        retaken: false,
        crop: DEFAULT_CROP,
      };
    }),
  );
  const { image, thumbnail, scale } = await exportStrip(
    services,
    design,
    cuts.map((cut) => ({ ...cut, path: `${directory}/${cut.filePath}` })),
    { format, scale: sample.scale ?? 1 },
  );

  const writeImage = async (
    filePath: string,
    { bytes, width, height }: EncodedImage,
  ): Promise<Strip['thumbnail']> => {
    await files.writeBytes(`${directory}/${filePath}`, bytes);
    return { filePath, width, height, bytes: bytes.length };
  };
  const strip: Strip = {
    formatVersion: FORMAT_VERSION,
    id,
    createdAt,
    ...design,
    format,
    scale,
    ...(await writeImage(`strip.${format}`, image)),
    thumbnail: await writeImage('thumbnail.jpg', thumbnail),
    favourite: sample.favourite ?? false,
    note: sample.note ?? '',
    cuts,
  };
  await addStrip(services, strip, (path) => files.move(directory, path));
  return strip;
};
