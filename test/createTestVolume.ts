const STEP_COUNT = 16;

/** A media volume with a phone's steps. It reports every change, the app's own included, and no key at the end of its range. */
export const createTestVolume = (initialVolume = 0.5) => {
  let volume = initialVolume;
  let listener = null;

  const changeVolume = (requestedVolume) => {
    const steppedVolume = Math.round(requestedVolume * STEP_COUNT) / STEP_COUNT;
    const nextVolume = Math.min(1, Math.max(0, steppedVolume));
    if (nextVolume === volume) return;
    volume = nextVolume;
    listener?.(volume);
  };

  return {
    getVolume: jest.fn(async () => volume),
    setVolume: jest.fn(async (nextVolume) => changeVolume(nextVolume)),
    setVolumeHudVisible: jest.fn(async () => {}),
    addVolumeListener: (nextListener) => {
      listener = nextListener;
      return () => {
        listener = null;
      };
    },
    /** One key event. `direction` is 1 for volume up and -1 for volume down. */
    sendKeyEvent: (direction = 1) =>
      changeVolume(volume + direction / STEP_COUNT),
  };
};
