import { buildStrip } from '@test/buildStrip';
import { createTestServices } from '@test/createTestServices';
import { seedStrip, seedStrips } from '@test/seedStrips';
import { injectFault } from '@test/storage/faults';
import {
  expectConsistentStorage,
  getStripIds,
  resetKeyValueStore,
  restartApp,
  snapshotStrips,
} from '@test/storage/libraryState';

import { DEFAULT_CROP } from '@/models/crop';
import { useLibraryStore } from '@/stores/library.store';

import { addStrip } from './addStrip';
import { loadLibrary } from './loadLibrary';
import { readStrip } from './readStrip';
import { getStripDirectory, getStripLocation } from './storage/locations';
import { getStripFilePath } from './stripPaths';
import { updateStrip } from './updateStrip';

describe('loadLibrary', () => {
  it('is ready and empty on a fresh install', async () => {
    await restartApp(createTestServices());

    expect(useLibraryStore.getState()).toMatchObject({
      status: 'ready',
      summaries: [],
    });
  });

  it('lists the newest strip first', async () => {
    const services = createTestServices();
    await seedStrips(services, [
      { id: 'middle', createdAt: '2026-12-31T23:59:59.999Z' },
      { id: 'newest', createdAt: '2027-01-01T00:00:00.000Z' },
      { id: 'oldest', createdAt: '2025-06-01T10:00:00.000Z' },
    ]);

    await restartApp(services);

    expect(getStripIds()).toEqual(['newest', 'middle', 'oldest']);
  });

  it('lists every strip of a library that takes several reads', async () => {
    const services = createTestServices();
    for (const strip of Array.from({ length: 250 }, () => buildStrip())) {
      await addStrip(services, strip, async () => {});
    }

    await restartApp(services);

    expect(new Set(getStripIds()).size).toBe(250);
  });

  it('opens every strip after the documents directory moves', async () => {
    const services = createTestServices();
    services.files.getUri = (path) => `file:///old-container/${path}`;
    await seedStrips(services, [{}, {}]);
    const expectedStrips = await snapshotStrips(services);
    services.files.getUri = (path) => `file:///new-container/${path}`;

    await restartApp(services);

    const strips = await snapshotStrips(services);
    expect(strips).toEqual(expectedStrips);
    expect(JSON.stringify(strips)).not.toMatch(/container|documents/);
  });

  it('returns every strip with its note after the key-value store is emptied', async () => {
    const services = createTestServices();
    await seedStrips(services, [{ id: 'a', note: '생일 🎂' }, { id: 'b' }]);
    await updateStrip(services, 'b', { note: 'Added later', favourite: true });
    const expectedStrips = await snapshotStrips(services);
    await resetKeyValueStore(services);

    await restartApp(services);

    expect(await snapshotStrips(services)).toEqual(expectedStrips);
    await expectConsistentStorage(services);
  });

  it('rebuilds a corrupt key from strip.json', async () => {
    const services = createTestServices();
    const strip = await seedStrip(services);
    const { key } = getStripLocation(1, strip.id);
    await services.keyValue.setItem(key, '{"id":');

    await restartApp(services);

    expect(JSON.parse(await services.keyValue.getItem(key))).toEqual(strip);
  });

  it('reads strip.json when the key is corrupt only in a field that lists do not use', async () => {
    const services = createTestServices();
    const strip = await seedStrip(services);
    const { key } = getStripLocation(1, strip.id);
    await services.keyValue.setItem(key, JSON.stringify({ ...strip, cuts: 7 }));

    await restartApp(services);

    expect(await readStrip(services, strip.id)).toEqual(strip);
  });

  it('hides only the strip whose record is corrupt in both copies, and keeps its files', async () => {
    const services = createTestServices();
    await seedStrips(services, [{ id: 'a' }, { id: 'corrupt' }, { id: 'c' }]);
    const { key, path } = getStripLocation(1, 'corrupt');
    await services.keyValue.setItem(key, 'null');
    await services.files.writeText(path, '{');

    await restartApp(services);

    expect(getStripIds()).toEqual(['a', 'c']);
    expect(
      await services.files.listDirectory(getStripDirectory(1, 'corrupt')),
    ).toHaveLength(7);
  });

  it('still lists a strip whose image is missing', async () => {
    const services = createTestServices();
    const strip = await seedStrip(services);
    await services.files.delete(getStripFilePath(strip.id, strip.filePath));

    await restartApp(services);

    expect(getStripIds()).toEqual([strip.id]);
  });

  it('drops a key whose directory is absent', async () => {
    const services = createTestServices();
    await seedStrips(services, [{ id: 'retained' }, { id: 'absent' }]);
    await services.files.delete(getStripDirectory(1, 'absent'));

    await restartApp(services);

    expect(await services.keyValue.getAllKeys()).toEqual([
      getStripLocation(1, 'retained').key,
    ]);
  });

  it('opens a record from before cuts had a crop', async () => {
    const services = createTestServices();
    const strip = await seedStrip(services, { layoutId: 'square' });
    const cuts = [{ ...strip.cuts[0], crop: undefined }];
    await services.keyValue.setItem(
      getStripLocation(1, strip.id).key,
      JSON.stringify({ ...strip, cuts }),
    );

    await restartApp(services);

    expect((await readStrip(services, strip.id)).cuts[0].crop).toEqual(
      DEFAULT_CROP,
    );
  });

  it.each([
    ['keyValue', 'getItem'],
    ['keyValue', 'multiGet'],
    ['files', 'listDirectory'],
  ])(
    'reports an error and writes nothing when %s.%s fails',
    async (serviceName, method) => {
      const services = createTestServices();
      await seedStrip(services);
      jest
        .spyOn(services[serviceName], method)
        .mockRejectedValue(new Error('I/O error'));
      const { fault, faultyServices } = injectFault(services, {
        type: 'failure',
        writeIndex: -1,
      });

      await restartApp(faultyServices);

      expect(useLibraryStore.getState().status).toBe('error');
      expect(fault.writeCount).toBe(0);
    },
  );

  it('recovers on a retry', async () => {
    const services = createTestServices();
    const strip = await seedStrip(services);
    jest
      .spyOn(services.keyValue, 'multiGet')
      .mockRejectedValueOnce(new Error('I/O error'));
    await restartApp(services);

    await loadLibrary(services);

    expect(getStripIds()).toEqual([strip.id]);
  });
});
