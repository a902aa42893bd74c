import { useEffect, useState } from 'react';

import { createStoryFile } from '@/actions/createStoryFile';
import { deleteTemporaryFile } from '@/actions/deleteTemporaryFile';
import type { ExportFile } from '@/models/exportFileName';

import { useServices } from '../useServices';

/** Rendering blocks the JavaScript thread, so it waits until the sheet has slid in. */
const RENDER_DELAY_MS = 300;

type StoryImage =
  | { status: 'rendering' }
  | { status: 'ready'; file: ExportFile }
  | { status: 'error' };

/** Renders the strip's story image to a file that is deleted on unmount. Remount to try again. */
export const useStoryImage = (stripId: string): StoryImage => {
  const services = useServices();
  const [storyImage, setStoryImage] = useState<StoryImage>({
    status: 'rendering',
  });

  useEffect(() => {
    let filePromise: Promise<ExportFile | null> | undefined;
    const timer = setTimeout(async () => {
      filePromise = createStoryFile(services, stripId).catch(() => null);
      const file = await filePromise;
      setStoryImage(file ? { status: 'ready', file } : { status: 'error' });
    }, RENDER_DELAY_MS);

    return () => {
      clearTimeout(timer);
      void filePromise?.then(
        (file) => file && deleteTemporaryFile(services, file.path),
      );
    };
  }, [services, stripId]);

  return storyImage;
};
