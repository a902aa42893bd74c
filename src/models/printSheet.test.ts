import fc from 'fast-check';

import {
  getDefaultTileCount,
  splitIntoSheets,
  TILE_COUNTS,
} from './printSheet';

describe('getDefaultTileCount', () => {
  it.each([
    [1, 1],
    [2, 2],
    [3, 4],
    [4, 4],
    [5, 8],
    [9, 8],
  ])('holds %i strips with %i tiles a sheet', (stripCount, expected) => {
    expect(getDefaultTileCount(Array(stripCount).fill('grid4'))).toBe(expected);
  });

  it.each(['strip2', 'strip3', 'strip4'])(
    'prints a lone %s twice',
    (layoutId) => {
      expect(getDefaultTileCount([layoutId])).toBe(2);
    },
  );
});

describe('splitIntoSheets', () => {
  it('repeats the strips in the spare tiles of the last sheet', () => {
    expect(splitIntoSheets([...'abcde'], 4)).toEqual([
      [...'abcd'],
      [...'eabc'],
    ]);
  });

  it('repeats a few strips until the sheet is full', () => {
    expect(splitIntoSheets([...'abc'], 8)).toEqual([[...'abcabcab']]);
  });

  it('makes no sheet from no strips', () => {
    expect(splitIntoSheets([], 2)).toEqual([]);
  });

  it('uses the fewest full sheets, for any count', () => {
    const property = fc.property(
      fc.array(fc.nat(), { maxLength: 50 }),
      fc.constantFrom(...TILE_COUNTS),
      (strips, tileCount) => {
        const sheets = splitIntoSheets(strips, tileCount);

        expect(sheets.map((sheet) => sheet.length)).toEqual(
          Array(Math.ceil(strips.length / tileCount)).fill(tileCount),
        );
      },
    );

    fc.assert(property, { seed: 6 });
  });
});
