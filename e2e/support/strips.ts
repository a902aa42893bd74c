import type { Strip } from '@/models/strip';

import type { AppDriver } from './AppDriver';

export const STRIPS_DIRECTORY = 'documents/libraries/1/strips';

export const readStrip = async (
  app: AppDriver,
  stripId: string,
): Promise<{ strip: Strip; image: Buffer }> => {
  const directory = `${STRIPS_DIRECTORY}/${stripId}`;
  const strip = JSON.parse(
    String(await app.readFile(`${directory}/strip.json`)),
  );
  return { strip, image: await app.readFile(`${directory}/${strip.filePath}`) };
};
