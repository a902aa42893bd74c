import { type Href, router } from 'expo-router';

import { updateSettings } from '@/actions/updateSettings';
import { i18n } from '@/i18n/i18n';
import type { LanguageCode } from '@/models/language';
import type { Settings } from '@/models/settings';
import type { Services } from '@/services/services';
import { useSettingsStore } from '@/stores/settings.store';

import { useDeviceStore } from './device/device.store';
import { getEvents } from './device/deviceEvents';
import type { DeviceEvent, DeviceState, Fault } from './device/deviceState';
import { addFault } from './device/faults';
import type { DraftSample, StripSample } from './samples/sampleTypes';
import { seedDraft } from './samples/seedDraft';
import { seedStrips } from './samples/seedStrips';
import { createSnapshotArchiveService } from './services/createSnapshotArchiveService';
import { pressVolumeKey } from './services/createVolumeService';
import type { PersistentStorage } from './services/openPersistentStorage';

/** What the control panel and the browser tests can do to the running app from outside. */
export interface PreviewControls {
  getDevice: () => DeviceState;
  setDevice: (patch: Partial<DeviceState>) => void;
  /** Returns the function that removes the listener. */
  addDeviceListener: (listener: () => void) => () => void;
  addFault: (fault: Fault) => void;
  pressVolumeKey: (direction: 1 | -1) => void;
  getEvents: () => readonly DeviceEvent[];
  navigate: (path: string) => void;
  updateSettings: (patch: Partial<Settings>) => Promise<void>;
  /** Does not persist, so it also works while a write is stalled. */
  setLanguage: (language: LanguageCode) => void;
  seedStrips: (samples: number | StripSample[]) => Promise<void>;
  seedDraft: (sample: DraftSample) => Promise<void>;
  listDirectory: (path: string) => Promise<string[]>;
  readFile: (path: string) => Promise<Uint8Array>;
  deleteFile: (path: string) => Promise<void>;
  flushStorage: () => Promise<void>;
  /** Until a reload, skips the work that a phone does natively: encoding zips and writing to disk. */
  skipNativeStorageWork: () => void;
}

declare global {
  interface Window {
    previewControls?: PreviewControls;
  }
}

export const createPreviewControls = (
  appServices: Services,
  { files, keyValue, flushStorage, disableAutoFlush }: PersistentStorage,
): PreviewControls => {
  // The controls bypass the simulated faults.
  const services = { ...appServices, files, keyValue };
  return {
    getDevice: useDeviceStore.getState,
    setDevice: (patch) => void useDeviceStore.setState(patch),
    addDeviceListener: useDeviceStore.subscribe,
    addFault,
    pressVolumeKey,
    getEvents,
    navigate: (path) => router.push(path as Href),
    updateSettings: (patch) => updateSettings(services, patch),
    setLanguage: (language) => {
      useSettingsStore.setState({ language });
      // The crash screen replaces the root layout, which otherwise follows the setting.
      void i18n.changeLanguage(language);
    },
    seedStrips: (samples) => seedStrips(services, samples),
    seedDraft: (sample) => seedDraft(services, sample),
    listDirectory: files.listDirectory,
    readFile: files.readBytes,
    deleteFile: files.delete,
    flushStorage,
    skipNativeStorageWork: () => {
      disableAutoFlush();
      appServices.archive = createSnapshotArchiveService(files);
    },
  };
};
