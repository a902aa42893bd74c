import { createTestServices } from '@test/createTestServices';
import { seedDraft } from '@test/seedStrips';
import {
  FAULT_TYPES,
  injectFault,
  runWithEachFault,
} from '@test/storage/faults';
import { resetKeyValueStore, restartApp } from '@test/storage/libraryState';

import { DRAFTS_DIRECTORY, getDraftDirectory } from '@/models/draft';
import { useDraftStore } from '@/stores/draft.store';
import { useToastStore } from '@/stores/toast.store';

import { discardDraft, updateDraft } from './draft';

const setGap = (services, gap) =>
  updateDraft(services, (draft) => ({
    ...draft,
    design: { ...draft.design, gap },
  }));

const getGap = () => useDraftStore.getState().draft?.design.gap;

describe('the draft', () => {
  it('is offered for resuming after a restart', async () => {
    const services = createTestServices();
    const draft = await seedDraft(services, {
      stage: 'shooting',
      takenCount: 2,
    });

    await restartApp(services);

    expect(useDraftStore.getState()).toEqual({ draft, isResumePending: true });
  });

  it('survives an emptied key-value store', async () => {
    const services = createTestServices();
    const draft = await seedDraft(services);
    await resetKeyValueStore(services);

    await restartApp(services);

    expect(useDraftStore.getState().draft).toEqual(draft);
  });

  it('changes in the store before it is written', async () => {
    const services = createTestServices();
    await seedDraft(services);

    const write = setGap(services, 5);

    expect(getGap()).toBe(5);
    await write;
  });

  it('is written once for a burst of changes', async () => {
    const services = createTestServices();
    await seedDraft(services);
    const writeText = jest.spyOn(services.files, 'writeText');

    await Promise.all([1, 2, 3, 4].map((gap) => setGap(services, gap)));

    expect(writeText).toHaveBeenCalledTimes(1);
    await restartApp(services);
    expect(getGap()).toBe(4);
  });

  it('reports a failed write with a toast', async () => {
    const services = createTestServices();
    await seedDraft(services);
    jest
      .spyOn(services.files, 'writeText')
      .mockRejectedValue(new Error('Disk full'));

    await setGap(services, 5);

    expect(useToastStore.getState().toast.tone).toBe('error');
  });

  it.each(FAULT_TYPES)(
    'is the old or the new one after a %s at each write',
    (type) =>
      runWithEachFault(type, {
        arrange: (services) =>
          seedDraft(services, { layoutId: 'square', design: { gap: 1 } }),
        act: (services) => setGap(services, 2),
        assert: async (services) => {
          await restartApp(services);
          expect([1, 2]).toContain(getGap());
        },
      }),
  );

  it('survives a kill during a write that follows an interrupted rename', () =>
    runWithEachFault('kill', {
      arrange: async (services) => {
        await seedDraft(services, { layoutId: 'square', design: { gap: 1 } });
        const { faultyServices } = injectFault(services, {
          type: 'kill',
          writeIndex: 2,
        });
        await setGap(faultyServices, 2);
        await restartApp(services);
      },
      act: (services) => setGap(services, 3),
      assert: async (services) => {
        await restartApp(services);
        expect([2, 3]).toContain(getGap());
      },
    }));

  it('keeps its shots when its record cannot be read', async () => {
    const services = createTestServices();
    const draft = await seedDraft(services);
    jest
      .spyOn(services.files, 'readText')
      .mockRejectedValue(new Error('I/O error'));

    await restartApp(services);

    expect(
      await services.files.listDirectory(getDraftDirectory(draft.id)),
    ).toHaveLength(4);
  });

  it('replaces the previous draft and its shots', async () => {
    const services = createTestServices();
    await seedDraft(services);

    const draft = await seedDraft(services);

    expect(await services.files.listDirectory(DRAFTS_DIRECTORY)).toEqual([
      draft.id,
    ]);
  });

  it('does not return when a change is still queued as it is discarded', async () => {
    const services = createTestServices();
    await seedDraft(services);

    await Promise.all([setGap(services, 5), discardDraft(services)]);

    await restartApp(services);
    expect(useDraftStore.getState().draft).toBeNull();
  });

  it.each(FAULT_TYPES)(
    'is whole or gone after a %s at each write of its discard',
    (type) =>
      runWithEachFault(type, {
        arrange: (services) => seedDraft(services, { layoutId: 'strip2' }),
        act: discardDraft,
        assert: async (services, { id }) => {
          await restartApp(services);
          const shotNames = await services.files.listDirectory(
            getDraftDirectory(id),
          );
          expect(shotNames).toHaveLength(
            useDraftStore.getState().draft ? 2 : 0,
          );
        },
      }),
  );
});
