import { colord } from 'colord';

import { PRESET_FRAMES } from './frame';
import { chooseInkColor } from './inkColor';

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
  'writes on the %s frame at %d of its height in %s ink',
  (frameId, yFraction, expectedTone) => {
    const inkColor = chooseInkColor(PRESET_FRAMES[frameId], yFraction);

    expect(colord(inkColor).isDark() ? 'dark' : 'light').toBe(expectedTone);
  },
);

it('follows a gradient from light ink to dark ink', () => {
  const frame = { style: 'gradient', colors: ['#000000', '#FFFFFF'] };

  expect([chooseInkColor(frame, TOP), chooseInkColor(frame, BOTTOM)]).toEqual([
    '#FFFFFF',
    '#1A1A1A',
  ]);
});
