/** Exports both phone bundles, and checks from their source maps what ships. */
import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];

const DEVELOPMENT_MODULES = {
  'development code': /^\/(dev|test|e2e|benchmarks|scripts)\//,
  tests: /^\/(app|src)\/.*\.test\.tsx?$/,
  'preview libraries': /\/node_modules\/(jszip|idb|react-native-web)\//,
  CanvasKit: /\/node_modules\/canvaskit-wasm\//,
  'fallback fonts': /\/node_modules\/@expo-google-fonts\/noto-/,
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'four-cut-export-'));

/** Returns the path of every module in the bundle, from the repository root. */
const readModulePaths = (platform: string): string[] => {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => {
      const sourceMap = readFileSync(path.join(directory, name), 'utf8');
      return JSON.parse(sourceMap).sources;
    });
};

describe('phone bundles', () => {
  before(() => {
    runExpo(
      [
        'export',
        ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
        '--source-maps',
        ...['--max-workers', '2'],
        ...['--output-dir', outputDirectory],
      ],
      process.cwd(),
    );
  });

  after(() => rmSync(outputDirectory, { recursive: true }));

  for (const platform of PLATFORMS) {
    it(`${platform} contains the device services and the routes`, () => {
      const modulePaths = readModulePaths(platform);

      assert.ok(
        modulePaths.includes('/src/services/device/createDeviceServices.ts'),
      );
      assert.ok(modulePaths.includes('/app/index.tsx'));
    });

    for (const [name, pattern] of Object.entries(DEVELOPMENT_MODULES)) {
      it(`${platform} contains no ${name}`, () => {
        const matches = readModulePaths(platform).filter((modulePath) =>
          pattern.test(modulePath),
        );

        assert.deepEqual(matches, []);
      });
    }
  }
});
