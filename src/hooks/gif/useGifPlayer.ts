import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { type GifPlayback, orderGifFrames } from '@/models/gif';

interface GifPlayer {
  cutIndex: number;
  isPlaying: boolean;
  /** Pauses, resumes, or restarts a play that has ended. */
  togglePlaying: () => void;
}

/**
 * Steps through the cuts as the GIF does, and waits for any beyond the first `loadedCutCount`.
 * With Reduce Motion it starts paused.
 */
export const useGifPlayer = (
  cutCount: number,
  loadedCutCount: number,
  playback: GifPlayback,
): GifPlayer => {
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [storedPosition, setPosition] = useState(0);

  const cutIndices = Array.from({ length: cutCount }, (_, index) => index);
  const frameOrder = orderGifFrames(cutIndices, playback);
  // A change of `playback` can shorten the order.
  const position = storedPosition < frameOrder.length ? storedPosition : 0;
  const nextPosition = (position + 1) % frameOrder.length;
  const hasEnded = !playback.isLooping && nextPosition === 0;
  const isPlaying = !isPaused && !hasEnded;
  const isNextCutLoaded = (frameOrder[nextPosition] ?? 0) < loadedCutCount;

  useEffect(() => {
    if (!isPlaying || !isNextCutLoaded) return undefined;
    const timer = setTimeout(() => setPosition(nextPosition), playback.delayMs);
    return () => clearTimeout(timer);
  }, [isPlaying, isNextCutLoaded, nextPosition, playback.delayMs]);

  return {
    cutIndex: frameOrder[position] ?? 0,
    isPlaying,
    togglePlaying: () => {
      if (hasEnded) setPosition(0);
      setIsPaused(isPlaying);
    },
  };
};
