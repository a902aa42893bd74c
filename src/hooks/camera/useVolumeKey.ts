import { useEffect, useEffectEvent } from 'react';

import { listenToVolumeKeys } from '@/actions/session/listenToVolumeKeys';
import { startAbortableTask } from '@/helpers/startAbortableTask';
import { i18n } from '@/i18n/i18n';
import { showToast } from '@/stores/toast.store';

import { useServices } from '../useServices';

/** While `isEnabled`, a volume key calls `onPress` instead of changing the volume. */
export const useVolumeKey = (isEnabled: boolean, onPress: () => void): void => {
  const services = useServices();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return startAbortableTask(
      (signal) => listenToVolumeKeys(services, () => handlePress(), signal),
      () => showToast('error', i18n.t('camera.volumeKeysFailed')),
    );
  }, [services, isEnabled]);
};
