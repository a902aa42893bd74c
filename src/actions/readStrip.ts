import type { Strip } from '@/models/strip';
import type { Services } from '@/services/services';

import { openLibrary } from './storage/openLibrary';
import { findStrip } from './storage/stripRecords';

/** Rejects when the library has no readable strip with `stripId`. */
export const readStrip = async (
  services: Services,
  stripId: string,
): Promise<Strip> => {
  const strip = await findStrip(services, await openLibrary(services), stripId);
  if (!strip) throw new Error(`No readable strip has the id "${stripId}"`);
  return strip;
};
