import { pressButton, pressButtonAndWait, pressControl } from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import { identifyCut } from '@test/output/cutColors';
import { decodeGif } from '@test/output/decodeGif';
import { listTemporaryFiles } from '@test/output/listTemporaryFiles';
import {
  adjustSlider,
  advanceTime,
  renderApp,
  reportLayout,
} from '@test/renderApp';
import { seedStrip } from '@test/seedStrips';
import { screen } from '@testing-library/react-native';

import { getStripCellSources } from '@/actions/stripPaths';

const openGifMaker = async (
  stripOverrides = { layoutId: 'strip2' },
  services = createTestServices(),
) => {
  const strip = await seedStrip(services, stripOverrides);
  await renderApp(services, `/gif/${strip.id}`);
  await advanceTime(100);
  await reportLayout();
  await advanceTime(200);
  return { services, strip };
};

const decodeSavedGif = (services) =>
  decodeGif(services.gallery.savedFiles[0].bytes);

describe('GifScreen', () => {
  it('acceptance 9: saves a looping GIF of four frames at 500 ms from a 4-cut strip', async () => {
    const { services } = await openGifMaker({ layoutId: 'strip4' });

    await pressButtonAndWait('Save GIF');

    expect(await decodeSavedGif(services)).toMatchObject({
      delaysMs: [500, 500, 500, 500],
      hasLoopExtension: true,
      playCount: 0,
    });
    expect(screen.getByText('Saved to your gallery')).toBeOnTheScreen();
  });

  it('saves with the delay of the slider', async () => {
    const { services } = await openGifMaker();
    adjustSlider('Each frame', 'increment');

    await pressButtonAndWait('Save GIF');

    expect((await decodeSavedGif(services)).delaysMs).toEqual([600, 600]);
  });

  it('saves the original colours when the filter is switched off', async () => {
    const { services } = await openGifMaker({
      layoutId: 'strip2',
      filterId: 'mono',
    });
    await pressControl('switch', 'Filter: Mono');

    await pressButtonAndWait('Save GIF');

    const [frame] = (await decodeSavedGif(services)).frames;
    expect(identifyCut(frame.getPixel(100, 100))).toBe(0);
  });

  it('has no filter switch for a strip without a filter', async () => {
    await openGifMaker();

    expect(screen.queryByRole('switch', { name: /^Filter/ })).toBeNull();
  });

  it('shares a file with a readable name', async () => {
    const { services } = await openGifMaker();

    await pressButtonAndWait('Share');

    expect(services.sharing.sharedFiles).toMatchObject([
      { name: expect.stringMatching(/^FourCut-2027-01-\d\d-\d{6}\.gif$/) },
    ]);
  });

  it('leaves no temporary file after saving', async () => {
    const { services } = await openGifMaker();

    await pressButtonAndWait('Save GIF');

    expect(await listTemporaryFiles(services)).toEqual([]);
  });

  it('saves once for a double tap', async () => {
    const { services } = await openGifMaker();

    await pressButton('Save GIF');
    await pressButtonAndWait('Save GIF');

    expect(services.gallery.savedFiles).toHaveLength(1);
  });

  it('encodes the cuts that the preview has decoded', async () => {
    const { services } = await openGifMaker();
    const readBytes = jest.spyOn(services.files, 'readBytes');

    await pressButtonAndWait('Save GIF');

    expect(readBytes).not.toHaveBeenCalledWith(expect.stringContaining('cut-'));
  });

  it('saves nothing when encoding is cancelled', async () => {
    const services = createTestServices();
    const { readBytes } = services.files;
    services.files.readBytes = (path) =>
      new Promise((resolve) =>
        setTimeout(() => resolve(readBytes(path)), 1000),
      );
    await openGifMaker({ layoutId: 'strip2' }, services);
    await pressButtonAndWait('Save GIF');

    await pressButton('Cancel');
    await advanceTime(3000);

    expect(services.gallery.savedFiles).toEqual([]);
    expect(screen.getByRole('button', { name: 'Save GIF' })).not.toBeBusy();
  });

  it('says what to do when the file cannot be written', async () => {
    const { services } = await openGifMaker();
    jest
      .spyOn(services.files, 'writeBytes')
      .mockRejectedValue(new Error('ENOSPC'));

    await pressButtonAndWait('Save GIF');

    expect(
      screen.getByText(/Couldn’t make the GIF. Check your free space/),
    ).toBeOnTheScreen();
  });

  it('offers to play again after a preview without a loop ends', async () => {
    await openGifMaker();

    await pressControl('switch', 'Loop');
    await advanceTime(1000);

    expect(
      screen.getByRole('button', { name: 'Play the preview' }),
    ).toBeOnTheScreen();
  });

  it('explains that a one-cut strip cannot be a GIF', async () => {
    await openGifMaker({ layoutId: 'polaroid' });

    expect(screen.getByText('A GIF needs more cuts')).toBeOnTheScreen();
  });

  it('leads from an unknown id to the Library', async () => {
    const view = await renderApp(createTestServices(), '/gif/unknown');
    await advanceTime(100);

    await pressButtonAndWait('Go to Library');

    expect(view.getPathname()).toBe('/library');
  });

  it('recovers from an unreadable cut with Retry', async () => {
    const services = createTestServices();
    const strip = await seedStrip(services, { layoutId: 'strip2' });
    const [{ path }] = getStripCellSources(strip);
    await services.files.move(path, 'documents/moved.jpg');
    await renderApp(services, `/gif/${strip.id}`);
    await advanceTime(100);
    await services.files.move('documents/moved.jpg', path);

    await pressButtonAndWait('Retry');

    expect(screen.getByRole('button', { name: 'Save GIF' })).toBeOnTheScreen();
  });

  it('makes no GIF when the gallery permission is denied', async () => {
    const { services } = await openGifMaker();
    services.gallery.requestPermission.mockResolvedValue(false);
    const writeBytes = jest.spyOn(services.files, 'writeBytes');

    await pressButtonAndWait('Save GIF');

    expect(
      screen.getByRole('button', { name: 'Open Settings' }),
    ).toBeOnTheScreen();
    expect(writeBytes).not.toHaveBeenCalled();
  });
});
