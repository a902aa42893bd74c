import { pressButtonAndWait } from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import { drawJpeg } from '@test/images';
import { renderApp } from '@test/renderApp';
import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/actions/updateSettings';
import { DRAFTS_DIRECTORY } from '@/models/draft';
import { useStatsStore } from '@/stores/stats.store';

const createPhoto = (
  { files },
  name = 'photo.jpg',
  size = { width: 800, height: 600 },
) => ({
  name,
  saveAsJpeg: jest.fn(async ({ outputPath }) => {
    const bytes = drawJpeg({ width: 8, height: 6 }, 'red');
    await files.writeBytes(outputPath, bytes);
    return { ...size, bytes: bytes.length };
  }),
});

const createUnreadablePhoto = (name) => ({
  name,
  saveAsJpeg: async () => {
    throw new Error('Decoding failed');
  },
});

const importPhotos = async (services, photos) => {
  services.photoPicker.pickPhotos.mockResolvedValue(photos);
  const view = await renderApp(services);
  await pressButtonAndWait('Import photos');
  return view;
};

describe('importing photos', () => {
  it('resizes each photo to the quality preset', async () => {
    const services = createTestServices();
    await updateSettings(services, { quality: 'high' });
    const photo = createPhoto(services);

    await importPhotos(services, [photo]);

    expect(photo.saveAsJpeg).toHaveBeenCalledWith(
      expect.objectContaining({ maxEdgePx: 2400 }),
    );
  });

  it('stays on the Camera when the picker is cancelled', async () => {
    const view = await importPhotos(createTestServices(), []);

    expect(view.getPathname()).toBe('/');
  });

  it('opens Review in a layout that fits too few photos', async () => {
    const services = createTestServices();
    await importPhotos(services, [
      createPhoto(services),
      createPhoto(services),
    ]);

    await pressButtonAndWait('2-cut wide');

    expect(
      screen.getAllByRole('button', { name: /^Reshoot cut/ }),
    ).toHaveLength(2);
  });

  it('names an unreadable photo', async () => {
    const services = createTestServices();

    await importPhotos(services, [
      createPhoto(services),
      createUnreadablePhoto('broken.heic'),
    ]);

    expect(
      screen.getByText('Could not be read: broken.heic'),
    ).toBeOnTheScreen();
  });

  it('reports the storage, not the photo, as the cause when the disk is full', async () => {
    const services = createTestServices();
    services.files.getFreeByteCount = async () => 0;

    await importPhotos(services, [createUnreadablePhoto('photo.jpg')]);

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  it('leaves no file when the user cancels the layout choice', async () => {
    const services = createTestServices();
    await importPhotos(services, [createPhoto(services)]);

    await pressButtonAndWait('Cancel');

    expect(await services.files.listDirectory(DRAFTS_DIRECTORY)).toEqual([]);
  });

  it('does not count imported photos as cuts taken', async () => {
    const services = createTestServices();
    await importPhotos(services, [createPhoto(services)]);

    await pressButtonAndWait('Polaroid');

    expect(useStatsStore.getState().cutsTaken).toBe(0);
  });
});
