import { Skia } from '@shopify/react-native-skia';
import { buildSticker } from '@test/buildSticker';
import { pressButton, pressControl, waitForUiUpdate } from '@test/controls';
import { dragGesture, getDraft, openEditor } from '@test/editorScreenSupport';
import { screen } from '@testing-library/react-native';

const STICKER = buildSticker();

/** The centre of the 390×500 canvas, and so of `STICKER`. */
const CENTER = { x: 195, y: 250 };

const getStickers = () => getDraft().design.stickers;

const openWithStickers = async (stickers) => {
  await openEditor({ design: { stickers } });
  await pressControl('tab', 'Stickers');
};

afterEach(() => jest.restoreAllMocks());

it('adds and selects a sticker from any set', async () => {
  await openWithStickers([]);
  await pressControl('radio', 'Stars');

  await pressButton('Moon');

  expect(screen.getByRole('radio', { name: 'Sticker 1: Moon' })).toBeChecked();
});

it('explains the limit instead of adding a 41st sticker', async () => {
  await openWithStickers(Array(40).fill(STICKER));

  await pressButton('Red heart');

  expect(getStickers()).toHaveLength(40);
  expect(screen.getByText(/holds up to 40 stickers/)).toBeOnTheScreen();
});

it('deletes the selected sticker with its handle', async () => {
  await openWithStickers([STICKER, { ...STICKER, glyphId: 'twoHearts' }]);
  await pressControl('radio', 'Sticker 1: Red heart');

  await pressButton('Delete');

  expect(getStickers()).toMatchObject([{ glyphId: 'twoHearts' }]);
});

describe('a drag', () => {
  it('stops with the centre on the edge of the strip', async () => {
    await openWithStickers([STICKER]);

    await dragGesture('sticker-drag', CENTER, { x: 900, y: -900 });

    expect(getStickers()).toMatchObject([{ x: 1, y: 0 }]);
  });

  it('is one undo step', async () => {
    await openWithStickers([STICKER]);
    await dragGesture('sticker-drag', CENTER, { x: 40, y: 80 });

    await pressButton('Undo');

    expect(getStickers()).toEqual([STICKER]);
    expect(screen.getByRole('button', { name: 'Redo' })).toBeEnabled();
  });

  it('decodes no image', async () => {
    await openWithStickers([STICKER]);
    const decodeImage = jest.spyOn(Skia.Image, 'MakeImageFromEncoded');

    await dragGesture('sticker-drag', CENTER, { x: 40, y: 80 });
    await waitForUiUpdate();

    expect(getStickers()).not.toEqual([STICKER]);
    expect(decodeImage).not.toHaveBeenCalled();
  });

  it('of the resize handle scales the selected sticker', async () => {
    await openWithStickers([STICKER]);
    await pressControl('radio', 'Sticker 1: Red heart');

    await dragGesture('sticker-resize', { x: 0, y: 0 }, { x: 30, y: 30 });

    expect(getStickers()[0].scale).toBeCloseTo(2);
  });
});

describe('without gestures', () => {
  it.each([
    ['Move left', { x: 0.45 }],
    ['Make larger', { scale: 1.2 }],
    ['Rotate right', { rotation: 15 }],
  ])('"%s" changes the sticker', async (name, expectedChange) => {
    await openWithStickers([STICKER]);
    await pressButton('Adjust sticker');

    await pressButton(name);

    expect(getStickers()).toEqual([{ ...STICKER, ...expectedChange }]);
  });

  it('reaches and deletes a sticker that another one covers', async () => {
    await openWithStickers([STICKER, { ...STICKER, glyphId: 'twoHearts' }]);
    await pressButton('Adjust sticker');

    await pressButton('Next sticker');
    await pressButton('Delete sticker');

    expect(getStickers()).toMatchObject([{ glyphId: 'twoHearts' }]);
  });
});
