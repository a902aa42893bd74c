import { EMPTY_STATS, mergeStats } from './stats';

describe('mergeStats', () => {
  it("takes the larger of the local and the backup's value for each counter", () => {
    const localStats = {
      stripsMade: 9,
      cutsTaken: 10,
      layoutCounts: { strip4: 9 },
      frameCounts: { white: 2 },
    };
    const backupStats = {
      stripsMade: 4,
      cutsTaken: 30,
      layoutCounts: { strip4: 1, grid9: 3 },
      frameCounts: { white: 4 },
    };

    expect(mergeStats(localStats, backupStats, [])).toEqual({
      stripsMade: 9,
      cutsTaken: 30,
      layoutCounts: { strip4: 9, grid9: 3 },
      frameCounts: { white: 4 },
    });
  });

  it('is at least what the merged library holds', () => {
    const strips = [
      { layoutId: 'strip4', frameId: 'mint' },
      { layoutId: 'grid9', frameId: 'mint' },
    ];

    expect(mergeStats(EMPTY_STATS, EMPTY_STATS, strips)).toEqual({
      stripsMade: 2,
      cutsTaken: 13,
      layoutCounts: { strip4: 1, grid9: 1 },
      frameCounts: { mint: 2 },
    });
  });
});
