import { createTestServices } from '@test/createTestServices';
import { seedDraft } from '@test/seedStrips';
import { createBackupBytes, restoreBytes } from '@test/storage/backupFiles';
import { FAULT_TYPES, injectFault } from '@test/storage/faults';
import {
  expectConsistentStorage,
  getStripIds,
  resetKeyValueStore,
  restartApp,
  snapshotStrips,
} from '@test/storage/libraryState';
import fc from 'fast-check';

import { getShotPath } from '@/models/draft';
import { useDraftStore } from '@/stores/draft.store';

import { deleteStrips } from './deleteStrips';
import { discardDraft } from './draft';
import { saveStrip } from './saveStrip';
import { startStripEdit } from './startStripEdit';
import { updateStrip } from './updateStrip';

jest.mock('@/rendering/exportStrip', () =>
  require('@test/storage/fakeExportStrip'),
);

/** Each takes the services and `{ stripId, backup }`. An action without its target rejects. */
const ACTIONS = {
  shoot: (services) => seedDraft(services, { layoutId: 'strip2' }),
  shootAndSave: async (services) => {
    await seedDraft(services, { layoutId: 'square' });
    await saveStrip(services, { mode: 'new' });
  },
  saveDraft: (services) => saveStrip(services, { mode: 'overwrite' }),
  discardDraft,
  editAndOverwrite: async (services, { stripId }) => {
    await startStripEdit(services, stripId);
    await saveStrip(services, { mode: 'overwrite' });
  },
  editAndCopy: async (services, { stripId }) => {
    await startStripEdit(services, stripId);
    await saveStrip(services, { mode: 'copy' });
  },
  writeNote: (services, { stripId }) =>
    updateStrip(services, stripId, { note: 'Changed', favourite: true }),
  delete: (services, { stripId }) => deleteStrips(services, [stripId]),
  backUp: async (services, { backup }) => {
    backup.bytes = await createBackupBytes(services);
    backup.stripIds = getStripIds();
  },
  merge: (services, { backup }) =>
    restoreBytes(services, backup.bytes, 'merge'),
  replace: (services, { backup }) =>
    restoreBytes(services, backup.bytes, 'replace'),
  restart: restartApp,
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  stripIndex: fc.nat(),
  faultOptions: fc.record({
    type: fc.constantFrom(...FAULT_TYPES),
    writeIndex: fc.nat(40),
  }),
  isStoreLostAtRestart: fc.boolean(),
});

/** Returns the strips that `actionName` must not remove. */
const getProtectedIds = (actionName, stripIds, { stripId, backup }) => {
  if (actionName === 'delete') return stripIds.filter((id) => id !== stripId);
  if (actionName === 'replace')
    return stripIds.filter((id) => backup.stripIds.includes(id));
  return stripIds;
};

const expectWholeDraft = async ({ files }) => {
  const { draft } = useDraftStore.getState();
  for (const shot of draft?.shots ?? []) {
    expect(await files.getByteCount(getShotPath(draft.id, shot.filePath))).toBe(
      shot.bytes,
    );
  }
};

const runStep = async (services, backup, step) => {
  const { actionName, stripIndex, faultOptions, isStoreLostAtRestart } = step;
  const stripIds = getStripIds();
  const target = {
    stripId: stripIds[stripIndex % stripIds.length] ?? 'absent',
    backup,
  };
  const protectedIds = getProtectedIds(actionName, stripIds, target);
  const { fault, faultyServices } = injectFault(services, faultOptions);

  await Promise.allSettled([ACTIONS[actionName](faultyServices, target)]);

  if (fault.isTriggered && faultOptions.type === 'kill') {
    if (isStoreLostAtRestart) await resetKeyValueStore(services);
    await restartApp(services);
    await expectConsistentStorage(services);
  }
  const wholeStrips = await snapshotStrips(services);
  expect(wholeStrips.map(({ id }) => id)).toEqual(
    expect.arrayContaining(protectedIds),
  );
  await expectWholeDraft(services);
};

it('keeps records and files in agreement through random actions, failures and restarts', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 25, maxLength: 40 }),
      async (steps) => {
        const services = createTestServices();
        await restartApp(services);
        await ACTIONS.shootAndSave(services);
        const backup = {};
        await ACTIONS.backUp(services, { backup });

        for (const step of steps) await runStep(services, backup, step);

        const expectedStrips = await snapshotStrips(services);
        await restartApp(services);
        expect(await snapshotStrips(services)).toEqual(expectedStrips);
        await expectConsistentStorage(services);
      },
    ),
    { seed: 10, numRuns: 30 },
  ));
