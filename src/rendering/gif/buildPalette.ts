/** Each channel runs from 0 to 255. */
export interface Color {
  red: number;
  green: number;
  blue: number;
}

/** A group of samples that becomes one palette entry. */
interface Cluster {
  samples: Color[];
  mean: Color;
  /** The channel in which the samples vary most. */
  splitChannel: keyof Color;
  /** The sum of squared deviations from the mean in `splitChannel`. */
  squaredError: number;
}

const MAX_COLOR_COUNT = 256;
const SAMPLE_COUNT = 32 * MAX_COLOR_COUNT;
const CHANNELS = ['red', 'green', 'blue'] as const;

/** Its multiples, modulo 1, spread evenly and never align with the rows of an image. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

const sampleColors = (rgba: Uint8Array): Color[] => {
  const pixelCount = rgba.length / 4;
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => {
    const offset = 4 * Math.floor(((index * GOLDEN_RATIO) % 1) * pixelCount);
    return {
      red: rgba[offset] ?? 0,
      green: rgba[offset + 1] ?? 0,
      blue: rgba[offset + 2] ?? 0,
    };
  });
};

const createCluster = (samples: Color[]): Cluster => {
  const sum = { red: 0, green: 0, blue: 0 };
  const squareSum = { red: 0, green: 0, blue: 0 };
  samples.forEach(({ red, green, blue }) => {
    sum.red += red;
    sum.green += green;
    sum.blue += blue;
    squareSum.red += red * red;
    squareSum.green += green * green;
    squareSum.blue += blue * blue;
  });

  const mean = {
    red: sum.red / samples.length,
    green: sum.green / samples.length,
    blue: sum.blue / samples.length,
  };
  const getSquaredError = (channel: keyof Color): number =>
    squareSum[channel] - sum[channel] * mean[channel];
  const splitChannel = CHANNELS.reduce((widest, channel) =>
    getSquaredError(channel) > getSquaredError(widest) ? channel : widest,
  );
  return {
    samples,
    mean,
    splitChannel,
    squaredError: getSquaredError(splitChannel),
  };
};

const splitCluster = ({ samples, mean, splitChannel }: Cluster): Cluster[] => {
  const threshold = mean[splitChannel];
  const lowerSamples: Color[] = [];
  const upperSamples: Color[] = [];
  samples.forEach((sample) => {
    const half = sample[splitChannel] < threshold ? lowerSamples : upperSamples;
    half.push(sample);
  });
  return [createCluster(lowerSamples), createCluster(upperSamples)];
};

/**
 * Returns up to 256 colours that represent the pixels of `rgba`.
 *
 * Samples of the image start in one cluster. The cluster with the largest error is split at its
 * mean until there are 256, and each mean becomes a palette entry. Large smooth areas, such as skin
 * and walls, have many samples and so receive many entries, which prevents banding without dither.
 */
export const buildPalette = (rgba: Uint8Array): Color[] => {
  const clusters = [createCluster(sampleColors(rgba))];
  while (clusters.length < MAX_COLOR_COUNT) {
    const worstCluster = clusters.reduce((worst, cluster) =>
      cluster.squaredError > worst.squaredError ? cluster : worst,
    );
    if (worstCluster.squaredError === 0) break;
    const worstIndex = clusters.indexOf(worstCluster);
    clusters.splice(worstIndex, 1, ...splitCluster(worstCluster));
  }
  return clusters.map(({ mean }) => ({
    red: Math.round(mean.red),
    green: Math.round(mean.green),
    blue: Math.round(mean.blue),
  }));
};
