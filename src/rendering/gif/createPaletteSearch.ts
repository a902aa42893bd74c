import type { Color } from './buildPalette';

type FindNearestIndex = (red: number, green: number, blue: number) => number;

/**
 * Returns a function that finds the index of the `palette` entry nearest to a colour.
 *
 * Two colours whose channel sums differ by `d` have a squared distance of at least `d² / 3`. So the
 * search starts among the entries with the same sum, and stops in each direction once that bound
 * exceeds the least distance found. The result is exact, and most entries are never compared.
 */
export const createPaletteSearch = (
  palette: readonly Color[],
): FindNearestIndex => {
  const entries = palette
    .map(({ red, green, blue }, index) => ({
      red,
      green,
      blue,
      sum: red + green + blue,
      index,
    }))
    .sort((first, second) => first.sum - second.sum);

  const startPositionBySum: number[] = [];
  entries.forEach(({ sum }, position) => {
    while (startPositionBySum.length <= sum) startPositionBySum.push(position);
  });

  return (red, green, blue) => {
    const sum = red + green + blue;
    const startPosition = startPositionBySum[sum] ?? entries.length;
    let nearestIndex = 0;
    let leastDistance = Infinity;

    for (let step = -1; step <= 1; step += 2) {
      const firstPosition = step === 1 ? startPosition : startPosition - 1;
      for (let position = firstPosition; ; position += step) {
        const entry = entries[position];
        if (!entry) break;
        const sumDelta = entry.sum - sum;
        if (sumDelta * sumDelta >= 3 * leastDistance) break;

        const redDelta = entry.red - red;
        const greenDelta = entry.green - green;
        const blueDelta = entry.blue - blue;
        const distance =
          redDelta * redDelta + greenDelta * greenDelta + blueDelta * blueDelta;
        if (distance < leastDistance) {
          leastDistance = distance;
          nearestIndex = entry.index;
        }
      }
    }
    return nearestIndex;
  };
};
