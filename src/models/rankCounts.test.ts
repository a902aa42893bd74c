import { rankCounts } from './rankCounts';

describe('rankCounts', () => {
  it('returns the three largest counts, largest first', () => {
    const ranking = rankCounts(['a', 'b', 'c', 'd'], {
      a: 1,
      b: 9,
      c: 4,
      d: 5,
    });

    expect(ranking.map(({ id }) => id)).toEqual(['b', 'd', 'c']);
  });

  it('leaves out ids that were never used', () => {
    expect(rankCounts(['a', 'b'], { b: 2 })).toEqual([{ id: 'b', count: 2 }]);
  });
});
