import { useDeviceStore } from './device.store';
import type { Fault, Operation } from './deviceState';

export const addFault = (fault: Fault): void => {
  useDeviceStore.setState(({ faults }) => ({ faults: [...faults, fault] }));
};

const removeFault = (fault: Fault): void => {
  useDeviceStore.setState(({ faults }) => ({
    faults: faults.filter((otherFault) => otherFault !== fault),
  }));
};

const waitUntilRemoved = (fault: Fault): Promise<void> =>
  new Promise((resolve) => {
    const unsubscribe = useDeviceStore.subscribe(({ faults }) => {
      if (faults.includes(fault)) return;
      unsubscribe();
      resolve();
    });
  });

/** Rejects or stalls when a fault matches `operation` on one of `targets` (paths or keys). */
export const applyFault = async (
  operation: Operation,
  targets: readonly string[],
): Promise<void> => {
  const isMatch = ({ target, ...fault }: Fault): boolean =>
    fault.operation === operation &&
    (!target || targets.some((name) => name.includes(target)));
  const fault = useDeviceStore.getState().faults.find(isMatch);
  if (!fault) return;
  if (fault.effect === 'stall') {
    await waitUntilRemoved(fault);
    return;
  }
  if (fault.effect === 'failOnce') removeFault(fault);
  throw new Error(`Simulated failure of operation "${operation}"`);
};
