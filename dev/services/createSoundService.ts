import finishSound from '@assets/sounds/finish.wav';
import shutterSound from '@assets/sounds/shutter.wav';
import tickSound from '@assets/sounds/tick.wav';
import { Asset } from 'expo-asset';

import type { SoundName, SoundService } from '@/services/sound.service';

import { recordEvent } from '../device/deviceEvents';

const createPlayer = (assetModule: number): HTMLAudioElement =>
  new Audio(Asset.fromModule(assetModule).uri);

export const createSoundService = (): SoundService => {
  const players: Record<SoundName, HTMLAudioElement> = {
    tick: createPlayer(tickSound),
    shutter: createPlayer(shutterSound),
    finish: createPlayer(finishSound),
  };
  return {
    // An audio element preloads its source when it is created.
    prepareSounds: () => Promise.resolve(),
    playSound: (name) => {
      recordEvent('sound', name);
      // A browser rejects playback until the user has interacted with the page.
      if (!navigator.userActivation.hasBeenActive) return;
      players[name].currentTime = 0;
      void players[name].play();
    },
  };
};
