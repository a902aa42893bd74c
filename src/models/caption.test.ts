import { createDateCaption, getCaptionText } from './caption';

const CAPTURED_AT = new Date(2027, 0, 10, 16, 12);

const createTextCaption = (text) => ({
  ...createDateCaption(CAPTURED_AT, 'en-US', 0),
  mode: 'text',
  text,
});

it.each([
  ['en-US', 'Jan 10, 2027'],
  ['de-DE', '10. Jan. 2027'],
  ['ko-KR', '2027년 1월 10일'],
])('writes the date for the locale %s', (locale, expectedText) => {
  expect(getCaptionText(createDateCaption(CAPTURED_AT, locale, 0))).toBe(
    expectedText,
  );
});

it('writes the time with a space that the caption fonts have', () => {
  const caption = createDateCaption(CAPTURED_AT, 'en-US', 0);

  expect(getCaptionText({ ...caption, mode: 'datetime' })).toBe(
    'Jan 10, 2027, 4:12 PM',
  );
});

it('ignores typed text when the mode is none', () => {
  expect(getCaptionText({ ...createTextCaption('hello'), mode: 'none' })).toBe(
    '',
  );
});

it('composes decomposed letters', () => {
  expect(getCaptionText(createTextCaption('Vie\u0323\u0302t'))).toBe(
    'Vi\u1ec7t',
  );
});

it('joins pasted lines into one', () => {
  expect(getCaptionText(createTextCaption(' best\n\tday '))).toBe('best day');
});

it('leaves markup and placeholders as typed', () => {
  const text = '<b>{{name}}</b> $t(common.off) &amp;';

  expect(getCaptionText(createTextCaption(text))).toBe(text);
});
