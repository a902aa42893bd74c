import { Skia } from '@shopify/react-native-skia';
import { pressButton, pressControl, waitForUiUpdate } from '@test/controls';
import { createTestServices } from '@test/createTestServices';
import { getDraft, openEditor } from '@test/editorScreenSupport';
import { adjustSlider, advanceTime, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { getShotPath } from '@/models/draft';

const FAMILY_EMOJI = '👩‍👩‍👧';

const getNativeSlider = (name) =>
  screen.getByRole('adjustable', { name }).findByProps({ tapToSeek: true });

const dragSlider = async (name, values) => {
  for (const value of values) {
    fireEvent(getNativeSlider(name), 'valueChange', value);
    await advanceTime(20);
  }
};

const releaseSlider = async (name, value) => {
  fireEvent(getNativeSlider(name), 'slidingComplete', value);
  await waitForUiUpdate();
};

const openCaptionField = async () => {
  await openEditor();
  await pressControl('tab', 'Caption');
  await pressControl('radio', 'Text');
  return screen.getByLabelText('Caption text');
};

const typeTexts = async (field, texts) => {
  for (const text of texts) fireEvent.changeText(field, text);
  await waitForUiUpdate();
};

afterEach(() => jest.restoreAllMocks());

describe('with a missing or damaged draft', () => {
  it('offers a way to the Camera', async () => {
    await renderApp(createTestServices(), '/editor');

    await pressButton('Open the camera');

    expect(screen).toHavePathname('/');
  });

  it('does not edit a session that still has empty cuts', async () => {
    await openEditor({ stage: 'shooting', takenCount: 2 });

    expect(screen.getByText('Nothing to edit yet')).toBeOnTheScreen();
  });

  it('reports a cut that cannot be read', async () => {
    const services = await openEditor();
    await services.files.delete(getShotPath(getDraft().id, 'shot-0.jpg'));
    await pressControl('tab', 'Layout');
    await pressControl('radio', 'Cuts');

    await pressControl('radio', '4-cut 2×2');
    await waitForUiUpdate();

    expect(screen.getByText('A cut couldn’t be opened')).toBeOnTheScreen();
  });
});

describe('a slider drag', () => {
  it('writes the draft once, at the release', async () => {
    const services = await openEditor();
    await pressControl('tab', 'Layout');
    const writeText = jest.spyOn(services.files, 'writeText');

    await dragSlider('Margin', [40, 50, 60]);
    await releaseSlider('Margin', 60);

    expect(writeText).toHaveBeenCalledTimes(1);
    expect(getDraft().design.margin).toBe(60);
  });

  it('is one undo step', async () => {
    await openEditor();
    await pressControl('tab', 'Layout');
    await dragSlider('Gap', [30, 40, 50]);
    await releaseSlider('Gap', 50);

    await pressButton('Undo');

    expect(getDraft().design.gap).toBe(20);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it.each(['Margin', 'Gap', 'Corners'])(
    'of %s decodes no image',
    async (name) => {
      await openEditor();
      await pressControl('tab', 'Layout');
      const decodeImage = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');

      await dragSlider(name, [35, 45, 55]);
      await releaseSlider(name, 55);

      expect(decodeImage).not.toHaveBeenCalled();
    },
  );

  it('of Zoom decodes only the adjusted cut, at the release', async () => {
    await openEditor();
    await pressButton('Adjust cut 2');
    const decodeImage = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');

    await dragSlider('Zoom', [1.5, 2, 2.5]);
    await releaseSlider('Zoom', 2.5);

    expect(decodeImage).toHaveBeenCalledTimes(1);
  });
});

describe('the Layout tab', () => {
  it('shows the pixel size of the export', async () => {
    await openEditor();
    await pressControl('tab', 'Layout');
    await pressControl('radio', 'Export');

    await pressControl('radio', '2×');

    expect(screen.getByText('1200 × 3600 px')).toBeOnTheScreen();
  });

  it('offers only layouts with the same cut count', async () => {
    await openEditor();
    await pressControl('tab', 'Layout');

    await pressControl('radio', 'Cuts');

    expect(screen.getAllByRole('radio', { name: /-cut / })).toHaveLength(2);
  });

  it('starts the margin of a sprocket frame at the margin that is drawn', async () => {
    await openEditor({ design: { frameId: 'film' } });

    await pressControl('tab', 'Layout');

    expect(
      screen.getByRole('adjustable', { name: 'Margin' }),
    ).toHaveAccessibilityValue({ text: '70' });
  });
});

describe('the caption field', () => {
  // React Native keeps the keyboard's state in a module.
  afterEach(() =>
    act(async () => DeviceEventEmitter.emit('keyboardDidHide', {})),
  );

  it('counts a family emoji as one character and never splits it', async () => {
    const field = await openCaptionField();

    await typeTexts(field, [FAMILY_EMOJI.repeat(41)]);

    expect(getDraft().design.caption.text).toBe(FAMILY_EMOJI.repeat(40));
  });

  it('leaves a Korean syllable in the field while it is composed past the limit', async () => {
    const field = await openCaptionField();
    const prefix = '가'.repeat(39);

    // On a 12-key keyboard, a vowel stroke is its own character until the next key joins it.
    await typeTexts(field, [`${prefix}ㄴ`, `${prefix}ㄴㆍ`]);

    expect(field).toHaveDisplayValue(`${prefix}ㄴㆍ`);
    expect(
      screen.getByText('Only the first 40 characters fit.'),
    ).toBeOnTheScreen();
  });

  it('drops the excess text when it loses focus', async () => {
    const field = await openCaptionField();
    await typeTexts(field, ['a'.repeat(45)]);

    fireEvent(field, 'blur');

    expect(field).toHaveDisplayValue('a'.repeat(40));
  });

  it('undoes each run of typing as one step', async () => {
    const field = await openCaptionField();
    await typeTexts(field, ['h', 'hi']);
    fireEvent(field, 'blur');
    await typeTexts(field, ['hi ', 'hi a', 'hi all']);

    await pressButton('Undo');

    expect(field).toHaveDisplayValue('hi');
  });

  it('is the only control under the strip while the keyboard is open', async () => {
    const field = await openCaptionField();
    const endCoordinates = {
      screenX: 0,
      screenY: 300,
      width: 390,
      height: 300,
    };

    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }),
    );

    expect(field).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toEqual([]);
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });
});

describe('adjusting a cut without gestures', () => {
  it('zooms and moves only that cut', async () => {
    await openEditor();
    await pressButton('Adjust cut 2');

    adjustSlider('Zoom', 'increment');
    await pressButton('Move left');

    const [firstCrop, secondCrop] = getDraft().cells.map(({ crop }) => crop);
    expect(firstCrop).toEqual({ zoom: 1, centerX: 0.5, centerY: 0.5 });
    expect(secondCrop.zoom).toBeGreaterThan(1);
    expect(secondCrop.centerX).toBeGreaterThan(0.5);
  });

  it('swaps two cuts', async () => {
    await openEditor();
    await pressButton('Adjust cut 1');

    await pressButton('Swap with cut 3');

    expect(getDraft().cells.map(({ shotIndex }) => shotIndex)).toEqual([
      2, 1, 0, 3,
    ]);
  });
});
