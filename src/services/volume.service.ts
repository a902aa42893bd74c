/** The system's media volume, from 0 to 1. It reports changes, not key presses. */
export interface VolumeService {
  getVolume: () => Promise<number>;
  /** The system rounds `volume` to its own steps, and can report the change to the listener. */
  setVolume: (volume: number) => Promise<void>;
  setVolumeHudVisible: (isVisible: boolean) => Promise<void>;
  /** Supports one listener at a time. Returns the function that removes it. */
  addVolumeListener: (listener: (volume: number) => void) => () => void;
}
