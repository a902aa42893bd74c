import { colord } from 'colord';

import { PRESET_FRAMES } from './frame';
import { chooseTextColor } from './textColor';

const TOP = 0.05;
const BOTTOM = 0.95;

it.each([
  ['white', BOTTOM, 'dark'],
  ['black', BOTTOM, 'light'],
  ['cherry', BOTTOM, 'light'],
  ['forest', TOP, 'dark'],
  ['forest', BOTTOM, 'light'],
  ['ocean', BOTTOM, 'dark'],
  ['film', BOTTOM, 'light'],
])(
  'writes on the %s frame at %d of its height in %s text',
  (frameId, yFraction, expectedTone) => {
    const textColor = chooseTextColor(PRESET_FRAMES[frameId], yFraction);

    expect(colord(textColor).isDark() ? 'dark' : 'light').toBe(expectedTone);
  },
);

it('follows a gradient from light text to dark text', () => {
  const frame = { style: 'gradient', colors: ['#000000', '#FFFFFF'] };

  expect([chooseTextColor(frame, TOP), chooseTextColor(frame, BOTTOM)]).toEqual(
    ['#FFFFFF', '#1A1A1A'],
  );
});
