import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createSoundService } from './createSoundService';

jest.mock('@assets/sounds/tick.wav', () => 'tick');
jest.mock('@assets/sounds/shutter.wav', () => 'shutter');
jest.mock('@assets/sounds/finish.wav', () => 'finish');
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: jest.fn((source) => ({
    source,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    addListener: jest.fn(),
  })),
}));

const getPlayer = (name) =>
  createAudioPlayer.mock.results
    .map(({ value }) => value)
    .find(({ source }) => source === name);

const createPreparedService = async () => {
  const sound = createSoundService();
  await sound.prepareSounds();
  return sound;
};

it('acceptance 4: the tick and shutter play on the media channel, which ignores touch sounds and silent mode', async () => {
  const sound = await createPreparedService();

  sound.playSound('tick');
  sound.playSound('shutter');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
  expect(getPlayer('tick').play).toHaveBeenCalledTimes(1);
  expect(getPlayer('shutter').play).toHaveBeenCalledTimes(1);
});

it('keeps the audio session active for the volume keys', async () => {
  await createPreparedService();

  expect(createAudioPlayer.mock.calls.map(([, options]) => options)).toEqual(
    Array(3).fill({ keepAudioSessionActive: true }),
  );
});

it('creates each player once', async () => {
  const sound = await createPreparedService();

  await sound.prepareSounds();

  expect(createAudioPlayer).toHaveBeenCalledTimes(3);
});

it('pauses and rewinds a sound when it finishes', async () => {
  await createPreparedService();
  const player = getPlayer('tick');
  const [, onStatus] = player.addListener.mock.lastCall;

  onStatus({ didJustFinish: false });
  onStatus({ didJustFinish: true });

  expect(player.pause).toHaveBeenCalledTimes(1);
  expect(player.seekTo.mock.calls).toEqual([[0, 0, 0]]);
});

it('resolves when the system refuses the audio mode', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('A call is active'));

  await expect(createSoundService().prepareSounds()).resolves.toBeUndefined();
});

it('does not throw when the system refuses playback', async () => {
  const sound = await createPreparedService();
  getPlayer('tick').play.mockImplementation(() => {
    throw new Error('A call is active');
  });

  expect(() => sound.playSound('tick')).not.toThrow();
});
