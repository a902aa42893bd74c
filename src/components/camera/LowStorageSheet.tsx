import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { startSessionOnLowStorage } from '@/actions/session/startSession';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useServices } from '@/hooks/useServices';
import { formatByteCount } from '@/i18n/formatByteCount';
import {
  dismissLowStorageWarning,
  useSessionStore,
} from '@/stores/session.store';

export const LowStorageSheet = (): ReactElement => {
  const { t } = useTranslation();
  const services = useServices();
  const warning = useSessionStore((state) => state.lowStorageWarning);

  const openLibrary = (): void => {
    dismissLowStorageWarning();
    router.navigate('/library');
  };

  return (
    <ConfirmSheet
      isOpen={warning !== null}
      onClose={dismissLowStorageWarning}
      title={t('session.lowStorage.title')}
      message={t('session.lowStorage.message', {
        size: formatByteCount(warning?.freeByteCount ?? 0),
      })}
      actions={[
        {
          label: t('session.lowStorage.continue'),
          onPress: () => void startSessionOnLowStorage(services),
        },
        { label: t('common.goToLibrary'), onPress: openLibrary },
        { label: t('common.cancel'), onPress: dismissLowStorageWarning },
      ]}
    />
  );
};
