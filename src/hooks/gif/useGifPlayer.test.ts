import { act, renderHook } from '@testing-library/react-native';

import { DEFAULT_GIF_PLAYBACK } from '@/models/gif';

import { useGifPlayer } from './useGifPlayer';

const renderPlayer = ({ loadedCutCount = 3, ...playback } = {}) =>
  renderHook(() =>
    useGifPlayer(3, loadedCutCount, { ...DEFAULT_GIF_PLAYBACK, ...playback }),
  ).result;

/** Returns the cut on screen after each of `stepCount` steps of `stepMs`. */
const recordCuts = (player, stepCount, stepMs = 500) =>
  Array.from({ length: stepCount }, () => {
    act(() => jest.advanceTimersByTime(stepMs));
    return player.current.cutIndex;
  });

describe('useGifPlayer', () => {
  beforeEach(() => jest.useFakeTimers());

  it('loops through the cuts', () => {
    expect(recordCuts(renderPlayer(), 4)).toEqual([1, 2, 0, 1]);
  });

  it('holds each cut for the delay', () => {
    expect(recordCuts(renderPlayer({ delayMs: 1000 }), 4)).toEqual([
      0, 1, 1, 2,
    ]);
  });

  it('plays back and forth', () => {
    expect(recordCuts(renderPlayer({ isBackAndForth: true }), 5)).toEqual([
      1, 2, 1, 0, 1,
    ]);
  });

  it('stops on the last cut without a loop', () => {
    expect(recordCuts(renderPlayer({ isLooping: false }), 4)).toEqual([
      1, 2, 2, 2,
    ]);
  });

  it('waits for a cut that has not loaded', () => {
    expect(recordCuts(renderPlayer({ loadedCutCount: 2 }), 3)).toEqual([
      1, 1, 1,
    ]);
  });

  it('pauses on request', () => {
    const player = renderPlayer();

    act(() => player.current.togglePlaying());

    expect(recordCuts(player, 2)).toEqual([0, 0]);
  });

  it('restarts a play that has ended', () => {
    const player = renderPlayer({ isLooping: false });
    recordCuts(player, 2);

    act(() => player.current.togglePlaying());

    expect(player.current).toMatchObject({ cutIndex: 0, isPlaying: true });
  });
});
