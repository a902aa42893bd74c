/**
 * Synthesises the countdown, shutter and finish sounds into assets/sounds.
 * Run from the repository root: npx tsx dev/assets/generateSounds.ts
 */
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 44_100;
const FADE_OUT_SEC = 0.02;

/** Returns the amplitude at `timeSec` after the voice's start. */
type Voice = (timeSec: number) => number;

interface Sound {
  durationSec: number;
  peakDbfs: number;
  voices: [startSec: number, voice: Voice][];
}

/** A raised-cosine attack and an exponential decay. It starts at 0, so the onset has no click. */
const computeEnvelope = (
  timeSec: number,
  attackSec: number,
  decaySec: number,
): number =>
  Math.sin((Math.min(timeSec / attackSec, 1) * Math.PI) / 2) ** 2 *
  Math.exp(-timeSec / decaySec);

/** A mallet tone. Higher partials decay faster, as on a struck bar. */
const createTone = (frequencyHz: number, decaySec: number, gain = 1): Voice => {
  const partials = [
    { ratio: 1, level: 1 },
    { ratio: 2, level: 0.22 },
    { ratio: 4, level: 0.1 },
  ];
  return (timeSec) =>
    partials.reduce(
      (sum, { ratio, level }) =>
        sum +
        gain *
          level *
          computeEnvelope(timeSec, 0.003, decaySec / ratio) *
          Math.sin(2 * Math.PI * frequencyHz * ratio * timeSec),
      0,
    );
};

/** Band-limited noise: a sum of sines whose frequencies and phases follow low-discrepancy sequences. */
const createNoiseBurst = (
  [lowHz, highHz]: [number, number],
  decaySec: number,
  gain: number,
): Voice => {
  const components = Array.from({ length: 240 }, (_, index) => ({
    frequencyHz: lowHz * (highHz / lowHz) ** ((index * Math.SQRT2) % 1),
    phase: 2 * Math.PI * ((index * index * Math.E) % 1),
  }));
  return (timeSec) =>
    (gain / Math.sqrt(components.length)) *
    computeEnvelope(timeSec, 0.0015, decaySec) *
    components.reduce(
      (sum, { frequencyHz, phase }) =>
        sum + Math.sin(2 * Math.PI * frequencyHz * timeSec + phase),
      0,
    );
};

// Phone speakers reproduce little below 500 Hz, so the energy sits above it.
const SOUNDS: Record<string, Sound> = {
  tick: {
    durationSec: 0.2,
    peakDbfs: -6,
    voices: [[0, createTone(1046.5, 0.035)]],
  },
  // The two curtains of a mechanical shutter, with the travel between them.
  shutter: {
    durationSec: 0.26,
    peakDbfs: -2,
    voices: [
      [0, createNoiseBurst([1400, 7000], 0.011, 1)],
      [0, createTone(620, 0.012, 0.5)],
      [0.015, createNoiseBurst([2000, 5000], 0.04, 0.14)],
      [0.085, createNoiseBurst([800, 5200], 0.02, 1)],
      [0.085, createTone(440, 0.02, 0.6)],
    ],
  },
  // A rising C major arpeggio, one note a cut, that ends an octave above the tick.
  finish: {
    durationSec: 1.3,
    peakDbfs: -4,
    voices: [
      [0, createTone(1046.5, 0.12, 0.8)],
      [0.1, createTone(1318.5, 0.12, 0.8)],
      [0.2, createTone(1568, 0.14, 0.8)],
      [0.32, createTone(2093, 0.2, 0.7)],
      [0.32, createTone(1046.5, 0.22, 0.45)],
    ],
  },
};

const renderSamples = ({ durationSec, peakDbfs, voices }: Sound): number[] => {
  const sampleCount = Math.round(durationSec * SAMPLE_RATE);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const timeSec = index / SAMPLE_RATE;
    const fadeGain = Math.min(1, (durationSec - timeSec) / FADE_OUT_SEC);
    return voices
      .filter(([startSec]) => timeSec >= startSec)
      .reduce(
        (sum, [startSec, voice]) => sum + fadeGain * voice(timeSec - startSec),
        0,
      );
  });
  const peak = samples.reduce((max, value) => Math.max(max, Math.abs(value)));
  return samples.map((value) => (value / peak) * 10 ** (peakDbfs / 20));
};

/** Encodes mono 16-bit PCM. */
const encodeWav = (samples: number[]): Buffer => {
  const data = Buffer.from(
    Int16Array.from(samples, (value) => Math.round(value * 0x7fff)).buffer,
  );
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes a second
  header.writeUInt16LE(2, 32); // Bytes a sample
  header.writeUInt16LE(16, 34); // Bits a sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
};

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(`assets/sounds/${name}.wav`, encodeWav(renderSamples(sound)));
}
