/** Generates both native projects in a temporary copy of the app, and checks their configuration. */
import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import plist from '@expo/plist';

import { LANGUAGE_CODES } from '../src/models/language';
import { readReleasePermissions } from './readReleasePermissions';
import { runExpo } from './runExpo';

const INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins', 'src'];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'four-cut-prebuild-'));

const readOutput = (filePath: string): string =>
  readFileSync(path.join(projectDirectory, filePath), 'utf8');
const readManifest = (): string =>
  readOutput('android/app/src/main/AndroidManifest.xml');
const readInfoPlist = () => plist.parse(readOutput('ios/FourCut/Info.plist'));

describe('native projects', () => {
  before(() => {
    for (const input of INPUTS) {
      cpSync(input, path.join(projectDirectory, input), { recursive: true });
    }
    symlinkSync(
      path.resolve('node_modules'),
      path.join(projectDirectory, 'node_modules'),
    );
    runExpo(['prebuild', '--no-install'], projectDirectory);
  });

  after(() => rmSync(projectDirectory, { recursive: true }));

  it('prebuild leaves package.json unchanged', () => {
    assert.equal(
      readOutput('package.json'),
      readFileSync('package.json', 'utf8'),
    );
  });

  it('no package provides over-the-air updates', () => {
    assert.equal(existsSync('node_modules/expo-updates'), false);
  });

  it('an Android release has only the camera, sound, vibration and legacy gallery permissions', async () => {
    const permissions = await readReleasePermissions(
      path.join(projectDirectory, 'android/app/src'),
    );

    assert.deepEqual(permissions, {
      'android.permission.CAMERA': null,
      'android.permission.MODIFY_AUDIO_SETTINGS': null,
      'android.permission.VIBRATE': null,
      'android.permission.WRITE_EXTERNAL_STORAGE': '29',
    });
  });

  it('an Android development build keeps INTERNET for Metro', () => {
    assert.match(readManifest(), /"android\.permission\.INTERNET"\/>/);
  });

  it('Android Auto Backup is off', () => {
    assert.match(readManifest(), /android:allowBackup="false"/);
  });

  it('Android allows every orientation', () => {
    assert.match(readManifest(), /android:screenOrientation="unspecified"/);
  });

  it('Android caps AsyncStorage at 512 MB', () => {
    assert.match(
      readOutput('android/gradle.properties'),
      /^AsyncStorage_db_size_in_MB=512$/m,
    );
  });

  it('iOS asks for the camera and for adding photos', () => {
    const keys = Object.keys(readInfoPlist()).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    assert.deepEqual(keys.sort(), [
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  it("an iOS release drops the development launcher's local network prompt", () => {
    assert.match(
      readOutput('ios/FourCut.xcodeproj/project.pbxproj'),
      /Delete :NSLocalNetworkUsageDescription/,
    );
  });

  it('iOS has no background mode', () => {
    assert.equal(readInfoPlist().UIBackgroundModes, undefined);
  });

  it('iOS allows every orientation', () => {
    assert.equal(readInfoPlist().UISupportedInterfaceOrientations.length, 4);
  });

  it('iOS uses the dark interface style', () => {
    assert.equal(readInfoPlist().UIUserInterfaceStyle, 'Dark');
  });

  it('iOS excludes Documents from iCloud backup before JavaScript starts', () => {
    assert.match(
      readOutput('ios/FourCut/AppDelegate.swift'),
      /isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  it('iOS declares each language of the app', () => {
    const locales: string[] = readInfoPlist().CFBundleLocalizations;

    assert.deepEqual(
      locales.map((locale) => locale.split('-')[0]),
      LANGUAGE_CODES,
    );
  });

  it('iOS has its own text for both prompts in each language', () => {
    const locales: string[] = readInfoPlist().CFBundleLocalizations;

    const prompts = locales.flatMap((locale) =>
      readOutput(
        `ios/FourCut/Supporting/${locale}.lproj/InfoPlist.strings`,
      ).match(/^NS\w+UsageDescription = "[^"]+";$/gm),
    );

    assert.equal(new Set(prompts).size, locales.length * 2);
  });
});
