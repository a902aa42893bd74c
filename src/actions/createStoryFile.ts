import { type ExportFile, formatExportFileName } from '@/models/exportFileName';
import { getStripDesign } from '@/models/strip';
import { renderStoryImage } from '@/rendering/renderStoryImage';
import type { Services } from '@/services/services';

import { readStrip } from './readStrip';
import { getStripCellSources } from './stripPaths';
import { writeExportFile } from './writeExportFile';

/** Renders a strip's story image to a temporary file, which the caller deletes. */
export const createStoryFile = async (
  services: Services,
  stripId: string,
): Promise<ExportFile> => {
  const strip = await readStrip(services, stripId);
  const { bytes } = await renderStoryImage(
    services,
    getStripDesign(strip),
    getStripCellSources(strip),
  );
  const fileName = formatExportFileName(
    new Date(strip.createdAt),
    'jpg',
    'Story',
  );
  return writeExportFile(services, fileName, bytes);
};
