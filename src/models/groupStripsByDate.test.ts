import fc from 'fast-check';

import { groupStripsByDate } from './groupStripsByDate';

const buildItem = (day, hour, minute) => ({
  createdAt: new Date(2027, 0, day, hour, minute).toISOString(),
});

const getLocalDay = ({ createdAt }) => new Date(createdAt).toDateString();

test('separates 23:59 from 00:01 of the next local day', () => {
  const strips = [buildItem(11, 0, 1), buildItem(10, 23, 59)];

  const groups = groupStripsByDate(strips);

  expect(groups.map((group) => group.strips)).toEqual([
    [strips[0]],
    [strips[1]],
  ]);
});

test('keeps local midnight with the day that it starts', () => {
  const strips = [
    buildItem(10, 23, 59),
    buildItem(11, 0, 0),
    buildItem(11, 23, 59),
  ];

  const groups = groupStripsByDate(strips);

  expect(groups.map((group) => group.strips.length)).toEqual([1, 2]);
});

test('returns one group for each local day, in either time order', () => {
  const dateArbitrary = fc.date({
    min: new Date('2027-03-01'),
    max: new Date('2027-04-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(
      fc.array(dateArbitrary, { maxLength: 60 }),
      fc.boolean(),
      (dates, isNewestFirst) => {
        const timestamps = dates.map((date) => date.toISOString()).sort();
        if (isNewestFirst) timestamps.reverse();
        const strips = timestamps.map((createdAt) => ({ createdAt }));
        const expectedGroups = [...new Set(strips.map(getLocalDay))].map(
          (day) => strips.filter((strip) => getLocalDay(strip) === day),
        );

        const groups = groupStripsByDate(strips);

        expect(groups.map((group) => group.strips)).toEqual(expectedGroups);
      },
    ),
    { seed: 1 },
  );
});
