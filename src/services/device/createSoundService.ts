import finishSound from '@assets/sounds/finish.wav';
import shutterSound from '@assets/sounds/shutter.wav';
import tickSound from '@assets/sounds/tick.wav';
import {
  type AudioPlayer,
  createAudioPlayer,
  setAudioModeAsync,
} from 'expo-audio';

import { runBestEffort } from '@/helpers/runBestEffort';

import type { SoundName, SoundService } from '../sound.service';

const rewindPlayer = async (player: AudioPlayer): Promise<void> => {
  // Android stays in the playing state after the end, so seeking alone would replay the sound.
  player.pause();
  // Without explicit tolerances, iOS may land anywhere in the file.
  await player.seekTo(0, 0, 0);
};

/** `play` does not rewind and `seekTo` is asynchronous, so the player rewinds when it finishes. */
const createPlayer = (assetModule: number): AudioPlayer => {
  // iOS reports volume key presses only while the audio session is active.
  const player = createAudioPlayer(assetModule, {
    keepAudioSessionActive: true,
  });
  player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
    if (didJustFinish) void runBestEffort(() => rewindPlayer(player));
  });
  return player;
};

export const createSoundService = (): SoundService => {
  let players: Record<SoundName, AudioPlayer> | undefined;

  return {
    prepareSounds: async () => {
      await runBestEffort(async () => {
        players ??= {
          tick: createPlayer(tickSound),
          shutter: createPlayer(shutterSound),
          finish: createPlayer(finishSound),
        };
        // The media channel ignores the touch-sound setting. Mixing keeps the party's music playing.
        await setAudioModeAsync({
          playsInSilentMode: true,
          interruptionMode: 'mixWithOthers',
        });
      });
    },
    // iOS throws when it cannot activate the audio session, as during a call.
    playSound: (name) => void runBestEffort(async () => players?.[name].play()),
  };
};
