import { createArchiveService } from '../../dev/services/createArchiveService';
import { createTestServices } from '../createTestServices';
import { resetStores } from '../zustandMock';

const WRITE_METHODS = new Set([
  ...['createDirectory', 'writeBytes', 'writeText', 'copy', 'move', 'delete'],
  ...['setItem', 'multiSet', 'multiRemove'],
]);

/** Leaves what a phone can leave when the call stops half-way. */
const applyPartially = async (service, method, [target, content]) => {
  if (method === 'writeBytes' || method === 'writeText') {
    await service[method](target, content.slice(0, content.length / 2));
  } else if (method === 'multiSet' || method === 'multiRemove') {
    await service[method](target.slice(0, target.length / 2));
  }
};

/**
 * Wraps `services` so that write number `writeIndex`, counted from 0, stops half-way and rejects.
 * With the type `kill`, every later call rejects too, so no clean-up code has any effect.
 */
export const injectFault = (services, { type, writeIndex }) => {
  const fault = { isTriggered: false, writeCount: 0 };
  const wrapMethod =
    (service, method) =>
    async (...args) => {
      if (fault.isTriggered && type === 'kill')
        throw new Error('Injected kill');
      if (WRITE_METHODS.has(method) && fault.writeCount++ === writeIndex) {
        fault.isTriggered = true;
        await applyPartially(service, method, args);
        throw new Error(`Injected failure of ${method}`);
      }
      return service[method](...args);
    };
  const wrapService = (service) =>
    Object.fromEntries(
      Object.keys(service).map((method) => [
        method,
        wrapMethod(service, method),
      ]),
    );

  const files = {
    ...wrapService(services.files),
    getUri: services.files.getUri,
  };
  const keyValue = wrapService(services.keyValue);
  return {
    fault,
    faultyServices: {
      ...services,
      files,
      keyValue,
      archive: createArchiveService(files),
    },
  };
};

export const FAULT_TYPES = ['failure', 'kill'];

/**
 * Runs a scenario once for each write that `act` makes, with a fault of `type` at that write.
 * `assert` receives the result of `arrange` and whether `act` resolved.
 */
export const runWithEachFault = async (type, { arrange, act, assert }) => {
  for (let writeIndex = 0; ; writeIndex++) {
    resetStores();
    const services = createTestServices();
    const context = await arrange(services);
    const { fault, faultyServices } = injectFault(services, {
      type,
      writeIndex,
    });
    const [outcome] = await Promise.allSettled([act(faultyServices, context)]);
    if (!fault.isTriggered) {
      if (outcome.status === 'rejected') throw outcome.reason;
      if (writeIndex === 0) throw new Error('act made no write');
      return;
    }
    try {
      await assert(services, {
        ...context,
        isResolved: outcome.status === 'fulfilled',
      });
    } catch (error) {
      error.message = `With a ${type} at write ${writeIndex}:\n${error.message}`;
      throw error;
    }
  }
};
