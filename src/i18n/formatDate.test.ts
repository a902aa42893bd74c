import { formatDate, formatRelativeDay } from './formatDate';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 1, 0, 1) }));
afterEach(() => jest.useRealTimers());

test.each([
  ['Today', new Date(2027, 2, 1, 0, 0)],
  ['Yesterday', new Date(2027, 1, 28, 23, 59)],
  ['Friday, January 8', new Date(2027, 0, 8)],
  ['December 31, 2026', new Date(2026, 11, 31)],
])('names a day as "%s"', (expectedText, date) => {
  expect(formatRelativeDay(date, 'en-US')).toBe(expectedText);
});

test('formats in the given locale', () => {
  expect(formatRelativeDay(new Date(2027, 0, 8), 'de')).toBe(
    'Freitag, 8. Januar',
  );
});

test('constructs one formatter for many dates', () => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');

  for (const day of [1, 2, 3]) formatDate(new Date(2027, 0, day), 'time', 'fr');

  expect(constructorSpy).toHaveBeenCalledTimes(1);
});
