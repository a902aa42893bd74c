import { useCallback, useEffect, useState } from 'react';

import { getStorageUsage, type StorageUsage } from '@/actions/storageUsage';

import { useServices } from './useServices';

type UsageState =
  | { status: 'loading' }
  | { status: 'error' }
  | { status: 'ready'; usage: StorageUsage };

/** Measures the library on mount. Returns the result and a function that measures it again. */
export const useStorageUsage = (): [UsageState, () => void] => {
  const services = useServices();
  const [state, setState] = useState<UsageState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    getStorageUsage(services).then(
      (usage) => setState({ status: 'ready', usage }),
      () => setState({ status: 'error' }),
    );
  }, [isLoading, services]);

  return [state, useCallback(() => setState({ status: 'loading' }), [])];
};
