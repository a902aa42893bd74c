export type SoundName = 'tick' | 'shutter' | 'finish';

export interface SoundService {
  /** Selects the media channel and preloads the sounds. Safe to call again. Never rejects. */
  prepareSounds: () => Promise<void>;
  playSound: (name: SoundName) => void;
}
