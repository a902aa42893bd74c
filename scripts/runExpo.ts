import { execFileSync } from 'node:child_process';

/** Runs the project's Expo CLI offline. Throws with its output when it fails. */
export const runExpo = (args: string[], projectDirectory: string): void => {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
};
