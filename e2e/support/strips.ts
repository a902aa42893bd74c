import type { Rect } from '@/helpers/rect';
import type { Strip } from '@/models/strip';

import type { AppDriver } from './AppDriver';

export const STRIPS_DIRECTORY = 'documents/libraries/1/strips';

/** Returns a cell of the default 4-cut strip, in pixels at 1×. */
export const getCellRect = (cellIndex: number): Rect => ({
  x: 30,
  y: 30 + 400 * cellIndex,
  width: 540,
  height: 380,
});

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
