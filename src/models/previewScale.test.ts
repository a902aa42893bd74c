import { choosePreviewScale } from './previewScale';

it.each([1, 2])('follows a %i× export for a small cell', (exportScale) => {
  expect(choosePreviewScale('grid9', exportScale)).toBe(exportScale);
});

it('stays at 1× for the large cell of a single photo', () => {
  expect(choosePreviewScale('single', 2)).toBe(1);
});
