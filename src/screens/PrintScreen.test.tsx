import { Skia } from '@shopify/react-native-skia';
import { pressButtonAndWait, pressControl } from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import { decodeImage } from '@test/images';
import { advanceTime, renderApp, reportLayout } from '@test/renderApp';
import { seedStrips } from '@test/seedStrips';
import { watchSkiaObjects } from '@test/watchSkiaObjects';
import { screen } from '@testing-library/react-native';

import { getStripCellSources } from '@/actions/stripPaths';

/** Seeds a strip for each layout, with the ids `a`, `b` and so on. */
const createLibrary = async (...layoutIds) => {
  const services = createTestServices();
  const strips = await seedStrips(
    services,
    layoutIds.map((layoutId, index) => ({ id: 'abc'[index], layoutId })),
  );
  return { services, strips };
};

const openPrintSheet = async (services, ids) => {
  await renderApp(services, `/print?ids=${ids}`);
  await advanceTime(100);
  await reportLayout();
  await advanceTime(300);
};

const getPickedStrips = () =>
  screen.queryAllByRole('button', { name: /^Remove .+,/ });

afterEach(() => jest.restoreAllMocks());

describe('PrintScreen', () => {
  it('acceptance 10: saves one 1200×1800 sheet at 300 dpi from two strips', async () => {
    const { services } = await createLibrary('strip4', 'strip4');
    await openPrintSheet(services, 'a,b');

    await pressButtonAndWait('Save sheet');

    const { savedFiles } = services.gallery;
    expect(savedFiles).toHaveLength(1);
    expect(await decodeImage(savedFiles[0].bytes)).toMatchObject({
      width: 1200,
      height: 1800,
      density: 300,
    });
  });

  it('saves the previewed sheet without decoding a cut again', async () => {
    const { services } = await createLibrary('strip4');
    await openPrintSheet(services, 'a');
    const decodeSpy = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');

    await pressButtonAndWait('Save sheet');

    expect(services.gallery.savedFiles).toHaveLength(1);
    expect(decodeSpy).not.toHaveBeenCalled();
  });

  it('disposes the cuts of a sheet that leaves the screen', async () => {
    const { services } = await createLibrary('square');
    const watcher = watchSkiaObjects();
    await openPrintSheet(services, 'a');

    await pressButtonAndWait(/^Remove Square/);

    watcher.stop();
    expect(watcher.listLiveTypes()).not.toContain('Image');
  });

  it('starts at two a sheet for a lone 2×6 strip', async () => {
    const { services } = await createLibrary('strip2');

    await openPrintSheet(services, 'a');

    expect(screen.getByRole('radio', { name: '2' })).toBeChecked();
  });

  it('pages through the sheets', async () => {
    const { services } = await createLibrary('square', 'single');
    await openPrintSheet(services, 'a,b');
    await pressControl('radio', '1');

    await pressButtonAndWait('Next sheet');

    expect(screen.getByText('Sheet 2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next sheet' })).toBeDisabled();
  });

  it('shares every sheet in one share sheet', async () => {
    const { services } = await createLibrary('square', 'single');
    await openPrintSheet(services, 'a,b');
    await pressControl('radio', '1');

    await pressButtonAndWait('Share');

    expect(services.sharing.shareFiles).toHaveBeenCalledTimes(1);
    expect(
      new Set(services.sharing.sharedFiles.map(({ name }) => name)).size,
    ).toBe(2);
  });

  it('adds a strip from the picker', async () => {
    const { services } = await createLibrary('square', 'single');
    await openPrintSheet(services, 'a');
    await pressButtonAndWait('Choose strips');

    await pressControl('checkbox', /^Single/);
    await pressButtonAndWait('Done');

    expect(getPickedStrips()).toHaveLength(2);
  });

  it('keeps the picked strips when the picker is closed', async () => {
    const { services } = await createLibrary('square', 'single');
    await openPrintSheet(services, 'a');
    await pressButtonAndWait('Choose strips');

    await pressControl('checkbox', /^Single/);
    await pressButtonAndWait('Close');

    expect(getPickedStrips()).toHaveLength(1);
  });

  it('asks for strips after the last one is removed', async () => {
    const { services } = await createLibrary('square');
    await openPrintSheet(services, 'a');

    await pressButtonAndWait(/^Remove Square/);

    expect(screen.getByText('Pick strips to print')).toBeOnTheScreen();
  });

  it('ignores unknown and repeated ids', async () => {
    const { services } = await createLibrary('square');

    await openPrintSheet(services, 'a,unknown,,a');

    expect(getPickedStrips()).toHaveLength(1);
  });

  it('points to the Camera when the library is empty', async () => {
    await openPrintSheet(createTestServices(), 'a');

    expect(
      screen.getByRole('button', { name: 'Open the camera' }),
    ).toBeOnTheScreen();
  });

  it('removes a strip whose cut cannot be read', async () => {
    const { services, strips } = await createLibrary('square', 'single');
    await services.files.delete(getStripCellSources(strips[1])[0].path);
    await openPrintSheet(services, 'a,b');

    await pressButtonAndWait('Remove it');

    expect(getPickedStrips()).toEqual([
      screen.getByRole('button', { name: /^Remove Square/ }),
    ]);
  });

  it('names the sheet with an unreadable strip, and saves nothing', async () => {
    const { services, strips } = await createLibrary('square', 'single');
    await openPrintSheet(services, 'a,b');
    await pressControl('radio', '1');
    await services.files.delete(getStripCellSources(strips[1])[0].path);

    await pressButtonAndWait('Save all');

    expect(
      screen.getByText(/^A strip on sheet 2 can’t be read/),
    ).toBeOnTheScreen();
    expect(services.gallery.savedFiles).toEqual([]);
  });
});
