import { Skia } from '@shopify/react-native-skia';
import {
  navigateTo,
  pressButton,
  pressButtonAndWait,
  pressControl,
  waitForUiUpdate,
} from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import {
  getDraft,
  openEditor,
  readSavedStrip,
} from '@test/editorScreenSupport';
import { limitSurfaceHeight } from '@test/limitSurfaceHeight';
import { expectColor, findInkBounds } from '@test/pixels';
import { renderApp } from '@test/renderApp';
import { seedStrip } from '@test/seedStrips';
import { resetStores } from '@test/zustandMock';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { startStripEdit } from '@/actions/startStripEdit';
import { useLibraryStore } from '@/stores/library.store';

const getSummaries = () => useLibraryStore.getState().summaries;

const goBack = () => act(async () => router.back());

/** Opens a saved strip in the Viewer, and then in the Editor. */
const openSavedStrip = async () => {
  const services = createTestServices();
  const strip = await seedStrip(services, { frameId: 'white' });
  await renderApp(services, `/viewer/${strip.id}`);
  await act(() => startStripEdit(services, strip.id));
  await navigateTo('/editor');
  return { services, strip };
};

afterEach(() => jest.restoreAllMocks());

it('acceptance 5: sepia, a custom gradient, a date caption and 2× PNG give a double-size PNG with the caption', async () => {
  const services = await openEditor();
  await pressControl('radio', 'Custom');
  await pressControl('radio', 'Gradient');
  await pressButton('Done');
  await pressControl('tab', 'Filter');
  await pressControl('radio', 'Sepia');
  await pressControl('tab', 'Caption');
  await pressControl('radio', 'Date');
  await pressControl('radio', 'Bottom');
  await pressControl('tab', 'Layout');
  await pressControl('radio', 'Export');
  await pressControl('radio', '2×');
  await pressControl('radio', 'PNG');

  await pressButtonAndWait('Save');

  const { image } = await readSavedStrip(services);
  expect(image).toMatchObject({ format: 'png', width: 1200, height: 3600 });
  expectColor(image.getPixel(600, 4), '#8EC5FC');
  expectColor(image.getPixel(600, 3595), '#FFB3D1');
  // The third cut was blue.
  const [red, , blue] = image.getPixel(600, 2040);
  expect(red).toBeGreaterThan(blue);
  const captionRect = { x: 60, y: 3240, width: 1080, height: 300 };
  const { left, right } = findInkBounds(image, captionRect, '#FFB3D1');
  expect(right - left).toBeGreaterThan(300);
  expect(right - left).toBeLessThan(1000);
});

describe('saving a new strip', () => {
  it('shows it in the Viewer, directly above the Camera', async () => {
    await openEditor();

    await pressButtonAndWait('Save');

    expect(screen).toHavePathname(`/viewer/${getSummaries()[0].id}`);
    await goBack();
    expect(screen).toHavePathname('/');
  });

  it('shows the busy state before rendering starts', async () => {
    await openEditor();
    const makeSurface = jest.spyOn(Skia.Surface, 'Make');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(
      screen.getByRole('progressbar', { name: 'Saving your strip' }),
    ).toBeOnTheScreen();
    expect(makeSurface).not.toHaveBeenCalled();
    await waitForUiUpdate();
  });

  it('saves once and opens one Viewer after a double tap', async () => {
    await openEditor();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitForUiUpdate();
    await goBack();

    expect(getSummaries()).toHaveLength(1);
    expect(screen).toHavePathname('/');
  });

  it('says so when 2× falls back to 1×', async () => {
    const services = await openEditor({
      exportOptions: { format: 'jpg', scale: 2 },
    });
    limitSurfaceHeight(1800);

    await pressButtonAndWait('Save');

    expect(screen.getByText('Exported at standard size')).toBeOnTheScreen();
    expect((await readSavedStrip(services)).strip.scale).toBe(1);
  });

  it('keeps the draft after a failure, and saves it on Retry', async () => {
    const services = await openEditor({ design: { frameId: 'mint' } });
    jest
      .spyOn(services.files, 'writeBytes')
      .mockRejectedValueOnce(new Error('EIO'));
    await pressButtonAndWait('Save');
    expect(screen.getByText('Your strip wasn’t saved')).toBeOnTheScreen();

    await pressButtonAndWait('Retry');

    expect(getSummaries()).toMatchObject([{ frameId: 'mint' }]);
  });

  it('names a full disk as the cause of a failure', async () => {
    const services = await openEditor();
    jest
      .spyOn(services.files, 'writeBytes')
      .mockRejectedValue(new Error('ENOSPC'));
    jest.spyOn(services.files, 'getFreeByteCount').mockResolvedValue(0);

    await pressButtonAndWait('Save');

    expect(screen.getByText('Your phone’s storage is full')).toBeOnTheScreen();
  });
});

describe('Back from a new strip', () => {
  it('opens Review with the design kept, although Review was not in the stack', async () => {
    await openEditor();
    await pressControl('radio', 'Mint');

    await pressButtonAndWait('Back');

    expect(screen).toHavePathname('/review');
    expect(getDraft()).toMatchObject({
      stage: 'review',
      design: { frameId: 'mint' },
    });
  });

  it('closes an open tool first', async () => {
    await openEditor();
    await pressButton('Adjust cut 1');

    await pressButtonAndWait('Back');

    expect(screen.getByRole('tab', { name: 'Frame' })).toBeOnTheScreen();
  });
});

describe('editing a saved strip', () => {
  it('saves over it and returns to its Viewer', async () => {
    const { strip } = await openSavedStrip();
    await pressControl('radio', 'Mint');

    await pressButtonAndWait('Save');
    await pressButtonAndWait('Save over this strip');

    expect(getSummaries()).toMatchObject([{ id: strip.id, frameId: 'mint' }]);
    expect(screen).toHavePathname(`/viewer/${strip.id}`);
  });

  it('shows a copy in the same Viewer', async () => {
    const { strip } = await openSavedStrip();

    await pressButtonAndWait('Save');
    await pressButtonAndWait('Save as a copy');

    const copy = getSummaries().find(({ id }) => id !== strip.id);
    expect(screen).toHavePathname(`/viewer/${copy.id}`);
    await goBack();
    expect(screen).toHavePathname('/');
  });

  it('leaves without a question when nothing has changed', async () => {
    const { strip } = await openSavedStrip();

    await pressButtonAndWait('Back');

    expect(screen).toHavePathname(`/viewer/${strip.id}`);
    expect(getDraft()).toBeNull();
  });

  it('discards changes only after a confirmation', async () => {
    await openSavedStrip();
    await pressControl('radio', 'Mint');
    await pressButtonAndWait('Back');
    expect(getDraft()).not.toBeNull();

    await pressButtonAndWait('Discard');

    expect(getDraft()).toBeNull();
    expect(getSummaries()).toMatchObject([{ frameId: 'white' }]);
  });

  it('asks about changes that were made before a restart', async () => {
    const { services } = await openSavedStrip();
    await pressControl('radio', 'Mint');
    screen.unmount();
    resetStores();
    await renderApp(services, '/editor');

    await pressButtonAndWait('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
