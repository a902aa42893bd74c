import { Mutex } from 'async-mutex';

import type { Services } from '@/services/services';

import { openLibrary } from './openLibrary';

const libraryMutex = new Mutex();

/**
 * Runs `task` once the earlier ones have finished, a load in progress included. Every change to the
 * strips goes through it. It is not reentrant.
 */
export const runWithLibraryLock = <Result>(
  services: Services,
  task: (libraryId: number) => Promise<Result>,
): Promise<Result> =>
  libraryMutex.runExclusive(async () => task(await openLibrary(services)));
