import { createTestServices } from '@test/createTestServices';
import { seedStrips } from '@test/seedStrips';
import { FAULT_TYPES, runWithEachFault } from '@test/storage/faults';
import { resetKeyValueStore, restartApp } from '@test/storage/libraryState';
import { resetStores } from '@test/zustandMock';

import { DEFAULT_SETTINGS } from '@/models/settings';
import { useSettingsStore } from '@/stores/settings.store';
import { useStatsStore } from '@/stores/stats.store';
import { useToastStore } from '@/stores/toast.store';

import { initializeStorage } from './initializeStorage';
import { recordCutTaken } from './recordStats';
import { createTemporaryPath } from './temporaryFiles';
import { updateSettings } from './updateSettings';

const listLaunchCalls = async (stripCount) => {
  resetStores();
  const services = createTestServices();
  await updateSettings(services, { leadInSec: 5 });
  await seedStrips(services, Array(stripCount).fill({ layoutId: 'square' }));
  resetStores();
  const spies = [services.files, services.keyValue].flatMap((service) =>
    Object.keys(service).map((method) => jest.spyOn(service, method)),
  );
  await initializeStorage(services);
  return spies.map((spy) => spy.mock.calls);
};

describe('launch', () => {
  it('makes the same storage calls with many strips as with none', async () => {
    expect(await listLaunchCalls(20)).toEqual(await listLaunchCalls(0));
  });

  it('deletes the temporary files of the last run', async () => {
    const services = createTestServices();
    await services.files.writeText(createTemporaryPath('shared.jpg'), 'photo');

    await restartApp(services);

    expect(await services.files.listDirectory('cache')).toEqual([]);
  });
});

describe('settings', () => {
  it('survive a restart', async () => {
    const services = createTestServices();
    await Promise.all([
      updateSettings(services, { leadInSec: 7 }),
      updateSettings(services, { language: 'ko' }),
    ]);

    await restartApp(services);

    expect(useSettingsStore.getState()).toEqual({
      ...DEFAULT_SETTINGS,
      leadInSec: 7,
      language: 'ko',
    });
  });

  it('survive an emptied key-value store', async () => {
    const services = createTestServices();
    await updateSettings(services, { leadInSec: 7 });
    await resetKeyValueStore(services);

    await restartApp(services);

    expect(useSettingsStore.getState().leadInSec).toBe(7);
  });

  it('are the defaults when they cannot be read', async () => {
    const services = createTestServices();
    await updateSettings(services, { leadInSec: 7 });
    jest
      .spyOn(services.keyValue, 'getItem')
      .mockRejectedValue(new Error('I/O error'));

    await restartApp(services);

    expect(useSettingsStore.getState()).toEqual(DEFAULT_SETTINGS);
  });

  it('report a failed write with a toast', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.files, 'writeText')
      .mockRejectedValue(new Error('Disk full'));

    await updateSettings(services, { leadInSec: 7 });

    expect(useToastStore.getState().toast.tone).toBe('error');
  });

  it.each(FAULT_TYPES)(
    'are the old or the new ones after a %s at each write',
    (type) =>
      runWithEachFault(type, {
        arrange: (services) => updateSettings(services, { leadInSec: 7 }),
        act: (services) => updateSettings(services, { leadInSec: 9 }),
        assert: async (services) => {
          await resetKeyValueStore(services);
          await restartApp(services);
          expect([7, 9]).toContain(useSettingsStore.getState().leadInSec);
        },
      }),
  );
});

describe('stats', () => {
  it('count concurrent captures', async () => {
    const services = createTestServices();
    await Promise.all([1, 2, 3].map(() => recordCutTaken(services)));

    await restartApp(services);

    expect(useStatsStore.getState().cutsTaken).toBe(3);
  });

  it('survive an emptied key-value store', async () => {
    const services = createTestServices();
    await recordCutTaken(services);
    await resetKeyValueStore(services);

    await restartApp(services);

    expect(useStatsStore.getState().cutsTaken).toBe(1);
  });

  it('are not reset by a capture after a failed read', async () => {
    const services = createTestServices();
    await recordCutTaken(services);
    const getItem = jest
      .spyOn(services.keyValue, 'getItem')
      .mockRejectedValue(new Error('I/O error'));
    await restartApp(services);
    getItem.mockRestore();

    await recordCutTaken(services);

    expect(useStatsStore.getState().cutsTaken).toBe(2);
  });
});
